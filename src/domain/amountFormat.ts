export const MAX_INTEGER_DIGITS = 11;

export interface NumberSeparators {
  decimalSeparator: string;
  groupingSeparator: string;
}

/** The move's currency and exponent with the device's separators. */
export interface AmountFormat extends NumberSeparators {
  currency: string;
  minorUnitExponent: number;
}

/** Returns "1,385.00" for a non-negative integer amountMinor. */
export function formatDecimal(
  amountMinor: number,
  format: AmountFormat,
): string {
  const digits = String(amountMinor).padStart(
    format.minorUnitExponent + 1,
    '0',
  );
  const fractionIndex = digits.length - format.minorUnitExponent;
  const integerText = digits
    .slice(0, fractionIndex)
    .replace(/\B(?=(\d{3})+$)/g, format.groupingSeparator);
  const fractionText = digits.slice(fractionIndex);
  return fractionText
    ? integerText + format.decimalSeparator + fractionText
    : integerText;
}

/** Returns "EUR 1,385.00". */
export function formatAmount(
  amountMinor: number,
  format: AmountFormat,
): string {
  return `${format.currency} ${formatDecimal(amountMinor, format)}`;
}
