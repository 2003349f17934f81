import shallowEqual from 'shallowequal';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import type {
  RecordsByTable,
  Task,
  TaskChildTableName,
} from '../domain/records';
import type { RefundSummary } from '../domain/refunds';
import type { Database } from '../platform/Database';
import { DatabaseContext } from '../platform/DatabaseManager';
import { getTaskRefundSummary } from '../services/refunds';
import { useRequiredContext } from './useRequiredContext';

/** Runs selectResult after each commit, and re-renders only if its result is not shallowly equal. */
export function useDatabaseQuery<Result>(
  selectResult: (database: Database) => Result,
): Result {
  const database = useRequiredContext(DatabaseContext, 'DatabaseContext');
  return useSyncExternalStoreWithSelector(
    database.subscribeToCommits,
    database.getCommitCount,
    null,
    () => selectResult(database),
    shallowEqual,
  );
}

export function useTasks(): readonly Task[] {
  return useDatabaseQuery(database => database.listRecords('tasks'));
}

export function useTask(taskId: string | undefined): Task | null {
  return useDatabaseQuery(database =>
    taskId ? database.getRecord('tasks', taskId) : null,
  );
}

export function useTaskRecords<Table extends TaskChildTableName>(
  table: Table,
  taskId: string,
): readonly RecordsByTable[Table][] {
  return useDatabaseQuery(database =>
    database.listRecordsByTask(table, taskId),
  );
}

export function useRefundSummary(task: Task): RefundSummary {
  return useDatabaseQuery(database => getTaskRefundSummary(database, task));
}
