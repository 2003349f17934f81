import { formatAmount, type AmountFormat } from '../../domain/amountFormat';
import { formatMediumDate } from '../../domain/dates';
import { STATUS_LABELS } from '../../domain/labels';
import type { Step } from '../../domain/steps';
import type { TaskDetails } from '../../domain/taskDetails';
import { buildHtml, renderUserText, type Html, type HtmlContent } from './html';
import {
  renderAmountRow,
  renderOutstandingRows,
  renderTextRow,
} from './reportRows';

/** A longer task may break across pages; keeping it whole would leave most of a page empty. */
const MAX_UNBROKEN_ROW_COUNT = 8;

function renderSubsection(
  title: string,
  rows: readonly HtmlContent[],
): HtmlContent {
  const className = rows.length <= MAX_UNBROKEN_ROW_COUNT ? 'unbroken' : '';
  return (
    rows.length > 0 &&
    buildHtml`<div class="${className}"><h4>${title}</h4><table>${rows}</table></div>`
  );
}

function renderStepRow({ status, state, event }: Step): HtmlContent {
  const fallbackText = state === 'skipped' ? 'Skipped' : 'Date not recorded';
  return renderTextRow(
    STATUS_LABELS[status],
    event ? formatMediumDate(event.date) : fallbackText,
  );
}

function listRefundRows(
  { task, refund, payments, deductions }: TaskDetails,
  format: AmountFormat,
): HtmlContent[] {
  const hasExpectedRefund = task.expectedRefundMinor !== null;
  const formatTerm = (amountMinor: number): string =>
    `${hasExpectedRefund ? '− ' : ''}${formatAmount(amountMinor, format)}`;
  const termRows = [
    ...payments.map(({ date, note, amountMinor }) =>
      renderAmountRow(
        formatMediumDate(date),
        ['Payment received', note && [': ', renderUserText(note)]],
        formatTerm(amountMinor),
      ),
    ),
    ...deductions
      .filter(({ status }) => status === 'accepted')
      .map(({ date, reason, amountMinor }) =>
        renderAmountRow(
          formatMediumDate(date),
          ['Deduction accepted: ', renderUserText(reason)],
          formatTerm(amountMinor),
        ),
      ),
  ];
  if (!hasExpectedRefund) {
    return termRows;
  }
  return [
    renderAmountRow(
      'Expected refund',
      '',
      formatAmount(refund.expectedMinor, format),
    ),
    ...termRows,
    renderOutstandingRows(refund, format),
  ];
}

export function renderTaskSection(
  details: TaskDetails,
  taskNumber: number,
  format: AmountFormat,
): Html {
  const { task, steps, deductions, entries, attachments } = details;
  const subsections: [string, HtmlContent[]][] = [
    [
      'Steps',
      steps
        .filter(({ state }) => state === 'recorded' || state === 'skipped')
        .map(renderStepRow),
    ],
    ['Refund', listRefundRows(details, format)],
    [
      'Disputed deductions',
      deductions
        .filter(({ status }) => status === 'disputed')
        .map(({ date, reason, amountMinor }) =>
          renderAmountRow(
            formatMediumDate(date),
            renderUserText(reason),
            formatAmount(amountMinor, format),
          ),
        ),
    ],
    [
      'Activity',
      entries.map(({ date, text }) =>
        renderTextRow(formatMediumDate(date), text),
      ),
    ],
    [
      'Evidence on file',
      attachments.map(({ filename }, index) =>
        renderTextRow(`File ${index + 1}`, filename),
      ),
    ],
  ];
  const rowCount = subsections.reduce((sum, [, rows]) => sum + rows.length, 0);

  return buildHtml`
<section class="${rowCount <= MAX_UNBROKEN_ROW_COUNT ? 'unbroken' : ''}">
  <div class="unbroken">
    <h3>${taskNumber}. ${renderUserText(task.title)}</h3>
    <table>
      ${renderTextRow('Status', STATUS_LABELS[task.status])}
      ${renderTextRow('Provider', task.provider)}
      ${renderTextRow('Reference', task.reference)}
      ${renderTextRow('Deadline', task.deadline && formatMediumDate(task.deadline))}
    </table>
  </div>
  ${subsections.map(([title, rows]) => renderSubsection(title, rows))}
</section>`;
}
