import type { CalendarDate } from '../domain/dates';
import type { Task } from '../domain/records';
import {
  calculateRefundSummary,
  sumRefundSummaries,
  type RefundSummary,
} from '../domain/refunds';
import { compareByCreation, sortByDate } from '../domain/sorting';
import type { Database } from '../platform/Database';

export interface TaskRefund {
  task: Task;
  refund: RefundSummary;
}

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

export function getMoveRefundSummary(database: Database): RefundSummary {
  return sumRefundSummaries(
    database
      .listRecords('tasks')
      .map(task => getTaskRefundSummary(database, task)),
  );
}

/** Returns the tasks that involve money, largest outstanding amount first. */
export function listTaskRefunds(database: Database): TaskRefund[] {
  return database
    .listRecords('tasks')
    .map(task => ({ task, refund: getTaskRefundSummary(database, task) }))
    .filter(
      ({ refund }) =>
        refund.expectedMinor + refund.receivedMinor + refund.deductedMinor > 0,
    )
    .sort(
      (left, right) =>
        right.refund.outstandingMinor - left.refund.outstandingMinor ||
        compareByCreation(left.task, right.task),
    );
}

/** Returns the date of the task's latest step or payment. */
export function findLastProgressDate(
  database: Database,
  taskId: string,
): CalendarDate | null {
  const records = [
    ...database.listRecordsByTask('stepEvents', taskId),
    ...database.listRecordsByTask('payments', taskId),
  ];
  return sortByDate(records).pop()?.date ?? null;
}
