import { formatAmount, type AmountFormat } from '../../domain/amountFormat';
import type { RefundSummary } from '../../domain/refunds';
import { buildHtml, renderUserText, type Html, type HtmlContent } from './html';

/** Renders nothing when text is empty. */
export function renderTextRow(label: string, text: string | null): HtmlContent {
  return (
    text &&
    buildHtml`<tr><th>${label}</th><td>${renderUserText(text)}</td></tr>`
  );
}

export function renderAmountRow(
  label: string,
  description: HtmlContent,
  amountText: string,
  className: string = '',
): Html {
  return buildHtml`<tr class="${className}"><th>${label}</th><td>${description}</td><td class="amount">${amountText}</td></tr>`;
}

/** The outstanding amount, followed by the amounts that qualify it. */
export function renderOutstandingRows(
  refund: RefundSummary,
  format: AmountFormat,
): HtmlContent {
  const qualifiers = [
    ['Of which disputed', refund.disputedMinor],
    ['Received beyond the expected amount', refund.overReceivedMinor],
    ['Deducted beyond the expected amount', refund.excessDeductionMinor],
  ] as const;
  return [
    renderAmountRow(
      'Outstanding',
      '',
      formatAmount(refund.outstandingMinor, format),
      'total',
    ),
    qualifiers.map(
      ([label, amountMinor]) =>
        amountMinor > 0 &&
        buildHtml`<tr><th colspan="2">${label}</th><td class="amount">${formatAmount(amountMinor, format)}</td></tr>`,
    ),
  ];
}
