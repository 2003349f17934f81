import type { Task } from '../domain/records';
import {
  calculateRefundSummary,
  sumRefundSummaries,
  type RefundSummary,
} from '../domain/refunds';
import type { Database } from '../platform/Database';

export function getTaskRefundSummary(
  database: Database,
  task: Task,
): RefundSummary {
  return calculateRefundSummary(
    task.expectedRefundMinor,
    database.listRecordsByTask('payments', task.id),
    database.listRecordsByTask('deductions', task.id),
  );
}

export function getTotalRefundSummary(
  database: Database,
  tasks: readonly Task[],
): RefundSummary {
  return sumRefundSummaries(
    tasks.map(task => getTaskRefundSummary(database, task)),
  );
}
