import { useNavigation } from '@react-navigation/native';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { RefundBar } from '../../../components/refunds/RefundBar';
import { FittedText } from '../../../components/ui/FittedText';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { PressTarget } from '../../../components/ui/PressTarget';
import { formatAmount, formatDecimal } from '../../../domain/amountFormat';
import { filterTasks } from '../../../domain/checklist';
import { formatWeekdayDate } from '../../../domain/dates';
import { getCountdownLabel } from '../../../domain/deadlineLabels';
import { formatCount, joinLabels } from '../../../domain/labels';
import { useDatabaseQuery, useTasks } from '../../../hooks/useDatabaseQuery';
import { useIsSingleColumn } from '../../../hooks/useIsSingleColumn';
import { useAmountFormat, useMove } from '../../../hooks/useMove';
import { useToday } from '../../../hooks/useToday';
import { getMoveRefundSummary } from '../../../services/refunds';
import {
  createThemedStyles,
  RADII,
  SHADOWS,
  SPACING,
  type Tone,
} from '../../../theme';
import { CompletionCard } from './CompletionCard';

/** A longer amount would shrink too far in half of the screen's width. */
const MAX_TWO_COLUMN_AMOUNT_LENGTH = 12;
const BAR_HEIGHT = 6;

/** children is the progress bar. */
interface TileProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  label: string;
  prefix?: string;
  value: string;
  caption: string;
  isFullWidth: boolean;
  onPress(): void;
}

function Tile({
  icon,
  tone,
  label,
  prefix,
  value,
  caption,
  isFullWidth,
  onPress,
  children,
}: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <PressTarget
      label={`${joinLabels([label, prefix, value], ' ')}, ${caption}`}
      onPress={onPress}
      style={[styles.tile, isFullWidth ? styles.fullTile : styles.halfTile]}
    >
      <View style={styles.heading}>
        <IconCircle icon={icon} tone={tone} size={28} />
        <Text
          variant="captionStrong"
          color="textSecondary"
          style={styles.label}
        >
          {label}
        </Text>
        <Icon name="chevron-forward" size={12} />
      </View>
      <FittedText variant="pageTitle" prefix={prefix} text={value} />
      {children}
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </PressTarget>
  );
}

export const SummaryTiles = memo((): ReactElement => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { departureDate } = useMove();
  const format = useAmountFormat();
  const today = useToday();
  const tasks = useTasks();
  const refund = useDatabaseQuery(getMoveRefundSummary);
  const closedCount = filterTasks(tasks, 'closed', today).length;
  const outstandingText = formatDecimal(refund.outstandingMinor, format);
  const isFullWidth =
    useIsSingleColumn() ||
    outstandingText.length > MAX_TWO_COLUMN_AMOUNT_LENGTH;
  const isMoveComplete =
    tasks.length > 0 &&
    closedCount === tasks.length &&
    refund.outstandingMinor === 0;

  return (
    <View style={styles.tiles}>
      <Tile
        {...getCountdownLabel(departureDate, today)}
        icon="calendar"
        tone="secondary"
        caption={
          tasks.length > 0
            ? `${closedCount} of ${formatCount(tasks.length, 'task')} closed`
            : formatWeekdayDate(departureDate)
        }
        isFullWidth={isFullWidth}
        onPress={() => navigation.navigate('MoveEdit')}
      >
        <ProgressBar
          height={BAR_HEIGHT}
          segments={[
            {
              fraction: closedCount / Math.max(tasks.length, 1),
              color: 'progressSecondary',
            },
          ]}
        />
      </Tile>
      <Tile
        icon="wallet"
        tone="primary"
        label="Outstanding"
        prefix={format.currency}
        value={outstandingText}
        caption={
          refund.expectedMinor + refund.receivedMinor > 0
            ? `${formatAmount(refund.receivedMinor, format)} received`
            : 'No refunds expected yet'
        }
        isFullWidth={isFullWidth}
        onPress={() => navigation.navigate('Refunds')}
      >
        <RefundBar height={BAR_HEIGHT} refund={refund} />
      </Tile>
      {isMoveComplete && (
        <CompletionCard receivedMinor={refund.receivedMinor} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  halfTile: { flex: 1 },
  fullTile: { width: '100%' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.xs,
  },
  label: { flex: 1, marginLeft: SPACING.sm - SPACING.xxs },
}));
