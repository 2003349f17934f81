import { useMemo } from 'react';
import {
  filterTasks,
  groupTasks,
  sortTasks,
  type TaskFilter,
  type TaskGroup,
} from '../../../domain/checklist';
import type { Task } from '../../../domain/records';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { searchTasks } from '../../../services/search';

/** A group renders as the title above its tasks. */
export type ChecklistItem = TaskGroup | Task;

interface Checklist {
  items: ChecklistItem[];
  /** The tasks that match the query, before filter applies. */
  matchingTasks: readonly Task[];
}

export function useChecklist(
  tasks: readonly Task[],
  query: string,
  filter: TaskFilter,
): Checklist {
  const today = useToday();
  const sortedTasks = useMemo(() => sortTasks(tasks), [tasks]);
  const matchingTasks = useDatabaseQuery(database =>
    searchTasks(database, sortedTasks, query),
  );
  const items = useMemo(
    () =>
      groupTasks(filterTasks(matchingTasks, filter, today), today).flatMap(
        group => [group, ...group.tasks],
      ),
    [matchingTasks, filter, today],
  );
  return { items, matchingTasks };
}
