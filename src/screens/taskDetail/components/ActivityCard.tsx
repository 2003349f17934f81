import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useOverlays } from '../../../components/modals/overlayContexts';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import { PressTarget } from '../../../components/ui/PressTarget';
import { formatShortDate } from '../../../domain/dates';
import type { ActivityEntry } from '../../../domain/records';
import { sortByDate } from '../../../domain/sorting';
import { useTaskRecords } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { FADE_IN, LAYOUT_TRANSITION, SPACING } from '../../../theme';
import { EntrySheet } from './EntrySheet';

const COLLAPSED_ENTRY_COUNT = 5;

export const ActivityCard = memo(
  ({ taskId }: { taskId: string }): ReactElement => {
    const { presentOverlay } = useOverlays();
    const today = useToday();
    const [isExpanded, setIsExpanded] = useState(false);
    const entries = sortByDate(useTaskRecords('entries', taskId)).reverse();
    const visibleEntries = isExpanded
      ? entries
      : entries.slice(0, COLLAPSED_ENTRY_COUNT);

    const openEntrySheet = (entry?: ActivityEntry): Promise<unknown> =>
      presentOverlay(onClose => (
        <EntrySheet taskId={taskId} entry={entry} onClose={onClose} />
      ));

    function renderEntry(entry: ActivityEntry, index: number): ReactElement {
      const dateText = formatShortDate(entry.date, today);
      return (
        <Animated.View
          key={entry.id}
          entering={FADE_IN}
          layout={LAYOUT_TRANSITION}
          style={styles.entry}
        >
          {index > 0 && <Divider />}
          <PressTarget
            label={`${dateText}: ${entry.text}`}
            onPress={() => openEntrySheet(entry)}
            style={styles.entryButton}
          >
            <Text variant="captionStrong" color="textSecondary">
              {dateText}
            </Text>
            <Text variant="small">{entry.text}</Text>
          </PressTarget>
        </Animated.View>
      );
    }

    return (
      <Card
        title="Activity"
        accessory={
          <View style={styles.addButton}>
            <TextButton label="Add entry" onPress={() => openEntrySheet()} />
          </View>
        }
      >
        {entries.length === 0 && (
          <Text variant="small" color="textSecondary">
            Note calls, emails and promises, so you have the dates later.
          </Text>
        )}
        {visibleEntries.map(renderEntry)}
        {visibleEntries.length < entries.length && (
          <Button
            label={`Show all ${entries.length} entries`}
            variant="neutral"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  addButton: { marginVertical: -SPACING.md },
  entry: { gap: SPACING.md },
  entryButton: {
    gap: SPACING.xxs,
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
