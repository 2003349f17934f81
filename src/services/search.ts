import type { Task } from '../domain/records';
import {
  findMatches,
  getSearchText,
  parseSearchTerms,
  type SearchEntry,
} from '../domain/search';
import type { Database } from '../platform/Database';

const indexesByTasks = new WeakMap<
  readonly Task[],
  { commitCount: number; entries: SearchEntry<Task>[] }
>();

/** Reuses the index of tasks until the next commit. */
export function getSearchIndex(
  database: Database,
  tasks: readonly Task[],
): SearchEntry<Task>[] {
  const commitCount = database.getCommitCount();
  const cachedIndex = indexesByTasks.get(tasks);
  if (cachedIndex?.commitCount === commitCount) {
    return cachedIndex.entries;
  }
  const entries = tasks.map(task => ({
    item: task,
    text: getSearchText(
      task,
      database.listRecordsByTask('entries', task.id),
      database.listRecordsByTask('deductions', task.id),
    ),
  }));
  indexesByTasks.set(tasks, { commitCount, entries });
  return entries;
}

/** Keeps the tasks that contain every word of query, in their given order. */
export function searchTasks(
  database: Database,
  tasks: readonly Task[],
  query: string,
): readonly Task[] {
  const terms = parseSearchTerms(query);
  return terms.length === 0
    ? tasks
    : findMatches(getSearchIndex(database, tasks), terms);
}
