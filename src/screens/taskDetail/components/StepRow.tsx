import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { SplitRow, useLeadingCellStyle } from '../../../components/ui/SplitRow';
import { Text } from '../../../components/ui/Text';
import { PressTarget } from '../../../components/ui/PressTarget';
import { formatShortDate } from '../../../domain/dates';
import { joinLabels, STATUS_LABELS } from '../../../domain/labels';
import type { StepEvent } from '../../../domain/records';
import type { Step } from '../../../domain/steps';
import { useToday } from '../../../hooks/useToday';
import { createThemedStyles, RADII, SIZES, SPACING } from '../../../theme';

interface StepRowProps {
  step: Step;
  isCurrent: boolean;
  onRecord(): unknown;
  onEditDate(event: StepEvent): unknown;
}

/** The label of one step, with its date or its action. */
export function StepRow({
  step: { status, state, event },
  isCurrent,
  onRecord,
  onEditDate,
}: StepRowProps): ReactElement {
  const styles = useStyles();
  const titleStyle = useLeadingCellStyle();
  const today = useToday();
  const name = STATUS_LABELS[status];
  const currentLabel = isCurrent && 'current step';
  const title = (
    <Text
      variant="bodyMedium"
      style={titleStyle}
      color={
        state === 'pending' || state === 'skipped' ? 'textSecondary' : 'text'
      }
    >
      {name}
    </Text>
  );

  if (state === 'next') {
    return (
      <PressTarget
        label={`Mark done: ${name}`}
        onPress={onRecord}
        style={styles.row}
      >
        <SplitRow>
          {title}
          <View style={styles.action}>
            <Text variant="label" color="onPrimary">
              Mark done
            </Text>
          </View>
        </SplitRow>
      </PressTarget>
    );
  }
  if (event) {
    const dateText = formatShortDate(event.date, today);
    return (
      <PressTarget
        label={joinLabels([name, currentLabel, dateText, 'change date'], ', ')}
        onPress={() => onEditDate(event)}
        style={styles.row}
      >
        <SplitRow>
          {title}
          <View style={styles.date}>
            <Text variant="small" color="textSecondary">
              {dateText}
            </Text>
            <Icon name="pencil" size={14} />
          </View>
        </SplitRow>
      </PressTarget>
    );
  }
  return (
    <SplitRow
      accessible
      role="group"
      aria-label={joinLabels(
        [
          name,
          currentLabel,
          state === 'skipped' && 'skipped',
          state === 'pending' && 'not yet',
        ],
        ', ',
      )}
      style={styles.staticRow}
    >
      {title}
      {state === 'skipped' && (
        <Text variant="small" color="textSecondary">
          Skipped
        </Text>
      )}
    </SplitRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flex: 1,
    minHeight: SIZES.control,
    paddingVertical: SPACING.xs,
    justifyContent: 'center',
  },
  staticRow: { flex: 1, minHeight: SIZES.control, paddingVertical: SPACING.xs },
  action: {
    minHeight: SIZES.chip,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
  },
  date: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
