import { z } from 'zod';
import { formatDecimal, type AmountFormat } from './amountFormat';
import { parseAmount } from './amountParser';
import { paymentSchema } from './records';

/** Parses the text of an amount field to minor units; blank text is null. */
export function createAmountTextSchema(
  format: AmountFormat,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') {
      return null;
    }
    const result = parseAmount(text, format);
    if (!result.isValid) {
      context.addIssue(result.message);
      return z.NEVER;
    }
    return result.amountMinor;
  });
}

/** Like createAmountTextSchema, but refuses blank text and 0. */
export function createPositiveAmountTextSchema(
  format: AmountFormat,
): z.ZodType<number, string> {
  return createAmountTextSchema(format).pipe(paymentSchema.shape.amountMinor);
}

/** The inverse of createAmountTextSchema. */
export function formatAmountText(
  amountMinor: number | null,
  format: AmountFormat,
): string {
  return amountMinor === null ? '' : formatDecimal(amountMinor, format);
}
