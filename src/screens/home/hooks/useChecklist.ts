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
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { getSearchIndex, searchTasks } from '../../../services/search';

/** A group renders as the title above its tasks. */
export type ChecklistItem = TaskGroup | Task;

interface Checklist {
  items: ChecklistItem[];
  /** The tasks that match the query, before filter applies. */
  matchingTasks: readonly Task[];
  /** Builds the search index ahead of the first keystroke. */
  prepareSearch(): void;
}

export function useChecklist(
  tasks: readonly Task[],
  query: string,
  filter: TaskFilter,
): Checklist {
  const services = useServices();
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
  return {
    items,
    matchingTasks,
    prepareSearch: () => getSearchIndex(services.database, sortedTasks),
  };
}
