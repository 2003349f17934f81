import { useRef, useState, type ReactElement } from 'react';
import { View, type FlatList, type ListRenderItemInfo } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchField } from '../../../components/forms/SearchField';
import { PermissionBanner } from '../../../components/reminders/PermissionBanner';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { GroupTitle } from '../../../components/ui/GroupTitle';
import type { TaskFilter } from '../../../domain/checklist';
import { formatCount } from '../../../domain/labels';
import { hasActiveReminder } from '../../../domain/reminders';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTasks } from '../../../hooks/useDatabaseQuery';
import {
  createThemedStyles,
  LAYOUT_TRANSITION,
  SIZES,
  SPACING,
} from '../../../theme';
import { useChecklist, type ChecklistItem } from '../hooks/useChecklist';
import { FilterChips } from './FilterChips';
import { HEADER_OVERLAP } from './HomeHeader';
import { NoTasksState } from './NoTasksState';
import { SummaryTiles } from './SummaryTiles';
import { TaskRow } from './TaskRow';

const GROUP_TITLES = {
  overdue: 'Overdue',
  next_7_days: 'Next 7 days',
  later: 'Later',
  no_deadline: 'No deadline',
  closed: 'Closed',
};

function ChecklistCell({ item }: { item: ChecklistItem }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.opaque, styles.cell]}>
      {'tasks' in item ? (
        <GroupTitle
          title={GROUP_TITLES[item.key]}
          taskCount={item.tasks.length}
        />
      ) : (
        <TaskRow task={item} />
      )}
    </View>
  );
}

function renderItem({ item }: ListRenderItemInfo<ChecklistItem>): ReactElement {
  return <ChecklistCell item={item} />;
}

function getItemKey(item: ChecklistItem): string {
  return 'tasks' in item ? item.key : item.id;
}

export function Checklist(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<ChecklistItem>>(null);
  const searchOffsetRef = useRef(0);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<TaskFilter>('all');
  const tasks = useTasks();
  const { items, matchingTasks, prepareSearch } = useChecklist(
    tasks,
    query,
    filter,
  );
  const hasTasks = tasks.length > 0;

  useAnnouncement(
    query ? `${formatCount(matchingTasks.length, 'task')} found` : null,
  );

  function clearSearchAndFilter(): void {
    setQuery('');
    setFilter('all');
  }

  function handleSearchFocus(): void {
    // Moves the summary tiles out of view, so that results fit above the keyboard.
    listRef.current?.scrollToOffset({
      offset: searchOffsetRef.current - SPACING.md,
    });
    prepareSearch();
  }

  return (
    <Animated.FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      itemLayoutAnimation={LAYOUT_TRANSITION}
      windowSize={5}
      // Clipping would detach the focused search field on Android.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <View style={[styles.opaque, styles.headerBackground]} />
          <SummaryTiles />
          {tasks.some(hasActiveReminder) && <PermissionBanner />}
          {hasTasks && (
            <View
              style={styles.search}
              onLayout={event => {
                searchOffsetRef.current = event.nativeEvent.layout.y;
              }}
            >
              <SearchField
                label="Search tasks, notes, references"
                value={query}
                onChangeText={setQuery}
                onFocus={handleSearchFocus}
              />
              <FilterChips
                tasks={matchingTasks}
                selectedFilter={filter}
                onSelect={setFilter}
              />
            </View>
          )}
        </View>
      }
      ListEmptyComponent={
        <View style={[styles.opaque, styles.content]}>
          {hasTasks ? (
            <EmptyState
              icon="search"
              tone="neutral"
              title="Nothing matches"
              message={
                query
                  ? 'Try fewer words or another filter.'
                  : `You have no ${filter} tasks.`
              }
            >
              <Button
                label="Show all tasks"
                variant="tinted"
                onPress={clearSearchAndFilter}
              />
            </EmptyState>
          ) : (
            <NoTasksState />
          )}
        </View>
      }
      // Lets the last row scroll clear of the add button.
      ListFooterComponent={
        <View
          style={{ height: insets.bottom + SIZES.addButton + SPACING.xl }}
        />
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1 },
  // The list overlaps the header's gradient, which shows only behind the top of the tiles.
  opaque: { backgroundColor: colors.background },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  headerBackground: {
    position: 'absolute',
    top: HEADER_OVERLAP,
    right: 0,
    bottom: 0,
    left: 0,
  },
  search: { gap: SPACING.md },
  cell: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
}));
