import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { formatAmount } from '../../domain/amountFormat';
import { parseAmount } from '../../domain/amountParser';
import { useIsSingleColumn } from '../../hooks/useIsSingleColumn';
import { useAmountFormat } from '../../hooks/useMove';
import { SplitRow } from '../ui/SplitRow';
import { Text } from '../ui/Text';
import { TextField, type TextFieldProps } from './TextField';

/** Longer text does not fit the field in a large variant. */
const MAX_LARGE_TEXT_LENGTH = 13;
/** Fits 11 integer digits into 320 dp. The line under the field repeats them at full scale. */
const MAX_LONG_TEXT_FONT_SCALE = 1.2;

interface AmountFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps<Values, Output> {
  /** Returns the text that follows the parsed amount under the field. */
  describeEffect?(amountMinor: number): string;
}

/** Shows the typed text as the parser understands it. */
export function AmountField<Values extends FieldValues, Output>({
  describeEffect,
  children,
  ...props
}: AmountFieldProps<Values, Output>): ReactElement {
  const format = useAmountFormat();
  const text: string = useWatch({ control: props.control, name: props.name });
  const result = parseAmount(text, format);
  const variant =
    useIsSingleColumn() || text.length > MAX_LARGE_TEXT_LENGTH
      ? 'body'
      : props.variant;
  return (
    <TextField
      {...props}
      variant={variant}
      prefix={format.currency}
      placeholder="0"
      inputMode="decimal"
      maxFontSizeMultiplier={
        text.length > MAX_LARGE_TEXT_LENGTH
          ? MAX_LONG_TEXT_FONT_SCALE
          : undefined
      }
      autoCorrect={false}
    >
      {(result.isValid || children) && (
        <SplitRow>
          <Text variant="caption" color="textSecondary" isNumeric>
            {result.isValid &&
              formatAmount(result.amountMinor, format) +
                (describeEffect?.(result.amountMinor) ?? '')}
          </Text>
          {children}
        </SplitRow>
      )}
    </TextField>
  );
}
