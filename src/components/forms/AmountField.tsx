import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { formatAmount } from '../../domain/amountFormat';
import { parseAmount } from '../../domain/amountParser';
import { useAmountFormat } from '../../hooks/useMove';
import { SplitRow } from '../ui/SplitRow';
import { Text } from '../ui/Text';
import { TextField, type TextFieldProps } from './TextField';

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
  const result = parseAmount(
    useWatch({ control: props.control, name: props.name }),
    format,
  );
  return (
    <TextField
      {...props}
      prefix={format.currency}
      placeholder="0"
      inputMode="decimal"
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
