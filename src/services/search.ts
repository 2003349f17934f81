import type { Task } from '../domain/records';
import {
  containsAllTerms,
  getSearchTexts,
  parseSearchTerms,
} from '../domain/search';
import type { Database } from '../platform/Database';

/** Keeps the tasks that contain every word of query, in their given order. */
export function searchTasks(
  database: Database,
  tasks: readonly Task[],
  query: string,
): readonly Task[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) {
    return tasks;
  }
  return tasks.filter(task =>
    containsAllTerms(
      getSearchTexts(
        task,
        database.listRecordsByTask('entries', task.id),
        database.listRecordsByTask('deductions', task.id),
      ),
      terms,
    ),
  );
}
