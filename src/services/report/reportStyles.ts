import { LIGHT_COLORS } from '../../theme/colors';
import type { Html } from './html';

export const PAGE_MARGIN_PT = 48;

const { border, brand, surfaceVariant, text, textSecondary } = LIGHT_COLORS;

// System fonts cover Arabic, Japanese and other scripts through fallback.
export const REPORT_STYLES: Html = {
  markup: `
@page { margin: ${PAGE_MARGIN_PT}pt; }
@page { @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt sans-serif; color: ${textSecondary}; } }
* { box-sizing: border-box; }
body { margin: 0; color: ${text}; font: 10pt/1.4 -apple-system, Roboto, "Noto Sans", sans-serif; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
bdi { white-space: pre-wrap; }
h1, h2, h3, h4, p { margin: 0; }
h1 { font-size: 21pt; line-height: 1.2; margin: 2pt 0 10pt; }
h2 { font-size: 13pt; margin: 20pt 0 6pt; }
h3 { font-size: 12pt; padding: 5pt 8pt; margin-bottom: 4pt; background: ${surfaceVariant}; border-left: 3pt solid ${brand}; }
h4 { font-size: 8pt; letter-spacing: 0.06em; text-transform: uppercase; color: ${brand}; margin: 8pt 0 2pt; }
h2, h3, h4 { break-after: avoid; }
header { padding-bottom: 10pt; border-bottom: 2pt solid ${brand}; }
section { margin-top: 18pt; }
table { width: 100%; border-collapse: collapse; }
tr, .unbroken { break-inside: avoid; }
th, td { padding: 2pt 0; text-align: left; vertical-align: top; font-weight: normal; }
th { width: 112pt; padding-right: 8pt; color: ${textSecondary}; white-space: nowrap; }
thead th { width: auto; padding-right: 0; font-size: 8.5pt; border-bottom: 1pt solid ${text}; }
.ruled { margin-top: 8pt; }
.ruled td { padding-top: 4pt; padding-bottom: 4pt; border-bottom: 0.5pt solid ${border}; }
.ruled .index { width: 22pt; white-space: nowrap; color: ${textSecondary}; }
.amount { padding-left: 12pt; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.total th, .total td { color: ${text}; font-weight: bold; border-top: 1pt solid ${text}; border-bottom: none; }
.document-type { color: ${brand}; font-size: 9pt; font-weight: bold; letter-spacing: 0.08em; text-transform: uppercase; }
.secondary { color: ${textSecondary}; font-size: 8.5pt; }
p.secondary { margin-top: 8pt; }
`,
};
