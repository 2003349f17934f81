import type {
  ActivityEntry,
  Attachment,
  Deduction,
  Payment,
  Task,
} from './records';
import type { RefundSummary } from './refunds';
import type { Step } from './steps';

/** A task with all of its records, each list oldest first. */
export interface TaskDetails {
  task: Task;
  steps: Step[];
  refund: RefundSummary;
  payments: Payment[];
  deductions: Deduction[];
  entries: ActivityEntry[];
  attachments: Attachment[];
}
