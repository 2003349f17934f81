import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { IconCircle } from '../../../components/ui/IconCircle';
import { SplitRow, useLeadingCellStyle } from '../../../components/ui/SplitRow';
import { Text } from '../../../components/ui/Text';
import { PressTarget } from '../../../components/ui/PressTarget';
import { formatAmount } from '../../../domain/amountFormat';
import { formatShortDate } from '../../../domain/dates';
import { DEDUCTION_STATUS_LABELS, joinLabels } from '../../../domain/labels';
import type { Deduction, Payment } from '../../../domain/records';
import { useAmountFormat } from '../../../hooks/useMove';
import { useToday } from '../../../hooks/useToday';
import { FADE_IN, LAYOUT_TRANSITION, SIZES, SPACING } from '../../../theme';

const ICON_STYLES = {
  payment: { icon: 'arrow-down', tone: 'primary' },
  accepted: { icon: 'remove', tone: 'secondary' },
  disputed: { icon: 'alert', tone: 'warning' },
} as const;

interface AmountRecordRowProps {
  record: Payment | Deduction;
  onPress(): unknown;
}

export function AmountRecordRow({
  record,
  onPress,
}: AmountRecordRowProps): ReactElement {
  const amountText = formatAmount(record.amountMinor, useAmountFormat());
  const dateText = formatShortDate(record.date, useToday());
  const textStyle = useLeadingCellStyle();
  const isDeduction = 'reason' in record;
  const description = isDeduction ? record.reason : record.note;
  const statusText = isDeduction && DEDUCTION_STATUS_LABELS[record.status];
  return (
    <Animated.View entering={FADE_IN} layout={LAYOUT_TRANSITION}>
      <PressTarget
        label={joinLabels(
          [
            `${isDeduction ? 'Deduction' : 'Payment'} of ${amountText}`,
            description,
            dateText,
            statusText,
          ],
          ', ',
        )}
        onPress={onPress}
        style={styles.row}
      >
        <IconCircle
          {...ICON_STYLES[isDeduction ? record.status : 'payment']}
          size={36}
        />
        <SplitRow style={styles.content}>
          <View style={textStyle}>
            <Text variant="smallMedium" numberOfLines={2}>
              {description ?? 'Payment'}
            </Text>
            <Text variant="caption" color="textSecondary">
              {joinLabels([dateText, statusText])}
            </Text>
          </View>
          <Text
            variant="label"
            color={isDeduction ? 'text' : 'primary'}
            isNumeric
          >
            {amountText}
          </Text>
        </SplitRow>
      </PressTarget>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  content: { flex: 1 },
});
