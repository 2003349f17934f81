import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import {
  filterTasks,
  TASK_FILTERS,
  type TaskFilter,
} from '../../../domain/checklist';
import type { Task } from '../../../domain/records';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../theme';

const FILTER_LABELS: Record<TaskFilter, string> = {
  all: 'All',
  open: 'Open',
  overdue: 'Overdue',
  closed: 'Closed',
};

interface FilterChipsProps {
  tasks: readonly Task[];
  selectedFilter: TaskFilter;
  onSelect(filter: TaskFilter): void;
}

export function FilterChips({
  tasks,
  selectedFilter,
  onSelect,
}: FilterChipsProps): ReactElement {
  const today = useToday();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter tasks"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {TASK_FILTERS.map(filter => {
        const count = filterTasks(tasks, filter, today).length;
        return (
          <Chip
            key={filter}
            label={FILTER_LABELS[filter]}
            count={count}
            accentColor={filter === 'overdue' && count > 0 ? 'error' : 'text'}
            isSelected={filter === selectedFilter}
            onPress={() => onSelect(filter)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
