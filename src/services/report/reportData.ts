import type { AmountFormat } from '../../domain/amountFormat';
import { sortTasks } from '../../domain/checklist';
import type { CalendarDate } from '../../domain/dates';
import type { Move } from '../../domain/records';
import { sumRefundSummaries, type RefundSummary } from '../../domain/refunds';
import type { TaskDetails } from '../../domain/taskDetails';
import { getAmountFormat, requireMove } from '../moves';
import type { ServiceContext } from '../ServiceContext';
import { readTaskDetails } from '../taskDetails';
import { getToday } from '../time';

export interface ReportOptions {
  taskIds: readonly string[];
  includesEntries: boolean;
}

export interface ClosureReport {
  move: Move;
  date: CalendarDate;
  amountFormat: AmountFormat;
  /** In checklist order. */
  tasks: TaskDetails[];
  /** False when the report omits some of the move's tasks. */
  isWholeMove: boolean;
  /** Covers the selected tasks only. */
  total: RefundSummary;
}

export function readClosureReport(
  context: ServiceContext,
  { taskIds, includesEntries }: ReportOptions,
): ClosureReport {
  const { database } = context;
  const selectedIds = new Set(taskIds);
  const allTasks = database.listRecords('tasks');
  const tasks = sortTasks(allTasks.filter(({ id }) => selectedIds.has(id)))
    .map(task => readTaskDetails(database, task))
    .map(details => (includesEntries ? details : { ...details, entries: [] }));
  return {
    move: requireMove(database),
    date: getToday(context),
    amountFormat: getAmountFormat(context),
    tasks,
    isWholeMove: tasks.length === allTasks.length,
    total: sumRefundSummaries(tasks.map(({ refund }) => refund)),
  };
}
