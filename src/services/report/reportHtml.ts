import {
  formatAmount,
  formatDecimal,
  type AmountFormat,
} from '../../domain/amountFormat';
import { formatLongDate } from '../../domain/dates';
import { formatCount, STATUS_LABELS } from '../../domain/labels';
import type { RefundSummary } from '../../domain/refunds';
import type { TaskDetails } from '../../domain/taskDetails';
import { buildHtml, renderUserText, type Html } from './html';
import type { ClosureReport } from './reportData';
import {
  renderAmountRow,
  renderOutstandingRows,
  renderTextRow,
} from './reportRows';
import { REPORT_STYLES } from './reportStyles';
import { renderTaskSection } from './taskSectionHtml';

const SUMMARY_COLUMNS = [
  ['Expected', 'expectedMinor'],
  ['Received', 'receivedMinor'],
  ['Deducted', 'deductedMinor'],
  ['Outstanding', 'outstandingMinor'],
] as const;

function renderHeader({ move, date }: ClosureReport): Html {
  return buildHtml`
<header>
  <p class="document-type">Move-out closure report</p>
  <h1>${renderUserText(move.name)}</h1>
  <table>
    ${renderTextRow('Prepared by', move.senderName)}
    ${renderTextRow('Prepared on', formatLongDate(date))}
    ${renderTextRow('Departure date', formatLongDate(move.departureDate))}
    ${renderTextRow('Moving from', move.origin)}
    ${renderTextRow('Moving to', move.destination)}
    ${renderTextRow('Forwarding address', move.forwardingAddress)}
  </table>
</header>`;
}

function renderSummaryCells(
  refund: RefundSummary,
  format: AmountFormat,
): Html[] {
  const hasAmounts = SUMMARY_COLUMNS.some(([, field]) => refund[field] > 0);
  return SUMMARY_COLUMNS.map(
    ([, field]) =>
      buildHtml`<td class="amount">${hasAmounts ? formatDecimal(refund[field], format) : '–'}</td>`,
  );
}

function renderSummaryRow(
  { task, refund }: TaskDetails,
  taskNumber: number,
  format: AmountFormat,
): Html {
  return buildHtml`
<tr>
  <td class="index">${taskNumber}</td>
  <td>${renderUserText(task.title)} <span class="secondary">· ${STATUS_LABELS[task.status]}</span></td>
  ${renderSummaryCells(refund, format)}
</tr>`;
}

function renderSummary({ tasks, total, amountFormat }: ClosureReport): Html {
  const closedCount = tasks.filter(
    ({ task }) => task.status === 'closed',
  ).length;
  const disputedText =
    total.disputedMinor > 0 &&
    `, of which ${formatAmount(total.disputedMinor, amountFormat)} is disputed`;
  return buildHtml`
<h2>Summary</h2>
<p><strong>${formatAmount(total.outstandingMinor, amountFormat)} is outstanding</strong>${disputedText}. ${closedCount} of ${formatCount(tasks.length, 'task')} closed.</p>
<table class="ruled">
  <thead><tr><th colspan="2">Amounts in ${amountFormat.currency}</th>${SUMMARY_COLUMNS.map(([label]) => buildHtml`<th class="amount">${label}</th>`)}</tr></thead>
  <tbody>
    ${tasks.map((details, index) => renderSummaryRow(details, index + 1, amountFormat))}
    <tr class="total"><td colspan="2">Total</td>${renderSummaryCells(total, amountFormat)}</tr>
  </tbody>
</table>`;
}

function renderTotal({
  total,
  isWholeMove,
  amountFormat,
}: ClosureReport): Html {
  return buildHtml`
<section class="unbroken">
  <h2>${isWholeMove ? 'Move total' : 'Total for the tasks in this report'}</h2>
  <table>
    ${renderAmountRow('Expected refunds', '', formatAmount(total.expectedMinor, amountFormat))}
    ${renderAmountRow('Payments received', '', formatAmount(total.receivedMinor, amountFormat))}
    ${total.deductedMinor > 0 && renderAmountRow('Deductions accepted', '', formatAmount(total.deductedMinor, amountFormat))}
    ${renderOutstandingRows(total, amountFormat)}
  </table>
</section>`;
}

export function renderReportHtml(report: ClosureReport): string {
  return buildHtml`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>Closure report: ${report.move.name}</title>
  <style>${REPORT_STYLES}</style>
</head>
<body>
  ${renderHeader(report)}
  ${renderSummary(report)}
  <p class="secondary">Compiled from the sender’s own records. Evidence is listed by file name only.</p>
  ${report.tasks.map((details, index) => renderTaskSection(details, index + 1, report.amountFormat))}
  ${renderTotal(report)}
</body>
</html>`.markup;
}
