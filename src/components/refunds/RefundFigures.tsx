import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAmount, formatDecimal } from '../../domain/amountFormat';
import type { RefundSummary } from '../../domain/refunds';
import { useAmountFormat } from '../../hooks/useMove';
import { RADII, SPACING, useTheme, type ColorName } from '../../theme';
import { FittedText } from '../ui/FittedText';
import { Text } from '../ui/Text';
import { RefundBar } from './RefundBar';

interface FigureProps {
  label: string;
  amountMinor: number;
  /** The color of this amount in the bar. */
  color?: ColorName;
}

function Figure({ label, amountMinor, color }: FigureProps): ReactElement {
  const { colors } = useTheme();
  const amountText = formatAmount(amountMinor, useAmountFormat());
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${amountText}`}
      style={styles.figure}
    >
      <View style={styles.label}>
        {color && (
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
        )}
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </View>
      <Text variant="label" isNumeric>
        {amountText}
      </Text>
    </View>
  );
}

/** The outstanding amount, with a bar and a legend that show how it comes about. */
export function RefundFigures({
  refund,
  barHeight,
}: {
  refund: RefundSummary;
  barHeight?: number;
}): ReactElement {
  const format = useAmountFormat();
  return (
    <>
      <View
        accessible
        role="group"
        aria-label={`Outstanding ${formatAmount(refund.outstandingMinor, format)}`}
      >
        <FittedText
          variant="largeAmount"
          prefix={format.currency}
          text={formatDecimal(refund.outstandingMinor, format)}
        />
        <Text variant="small" color="textSecondary">
          Outstanding
        </Text>
      </View>
      <RefundBar refund={refund} height={barHeight} />
      <View style={styles.figures}>
        <Figure label="Expected" amountMinor={refund.expectedMinor} />
        <Figure
          label="Received"
          amountMinor={refund.receivedMinor}
          color="progressPrimary"
        />
        {refund.deductedMinor > 0 && (
          <Figure
            label="Deducted"
            amountMinor={refund.deductedMinor}
            color="progressSecondary"
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, maxWidth: '100%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.full },
});
