import type { Task } from '../domain/records';
import { sortByDate } from '../domain/sorting';
import { buildSteps } from '../domain/steps';
import type { TaskDetails } from '../domain/taskDetails';
import type { Database } from '../platform/Database';
import { listTaskAttachments } from './attachments/attachments';
import { getTaskRefundSummary } from './refunds';

export function readTaskDetails(database: Database, task: Task): TaskDetails {
  return {
    task,
    steps: buildSteps(
      task.status,
      database.listRecordsByTask('stepEvents', task.id),
    ),
    refund: getTaskRefundSummary(database, task),
    payments: sortByDate(database.listRecordsByTask('payments', task.id)),
    deductions: sortByDate(database.listRecordsByTask('deductions', task.id)),
    entries: sortByDate(database.listRecordsByTask('entries', task.id)),
    attachments: listTaskAttachments(database, task.id),
  };
}
