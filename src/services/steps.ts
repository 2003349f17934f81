import type { CalendarDate } from '../domain/dates';
import type { Task, TaskStatus } from '../domain/records';
import {
  getNextStatus,
  getPreviousStatus,
  getStatusIndex,
} from '../domain/steps';
import { createId } from './ids';
import type { ServiceContext } from './ServiceContext';
import { getTimestamp, getToday } from './time';
import { requireRecord, runMoveTransaction } from './transactions';

function recordStep(
  context: ServiceContext,
  task: Task,
  status: TaskStatus,
): void {
  const timestamp = getTimestamp(context);
  runMoveTransaction(context.database, writer => {
    writer.upsertRecord('stepEvents', {
      id: createId(),
      taskId: task.id,
      status,
      date: getToday(context),
      createdAt: timestamp,
    });
    writer.upsertRecord('tasks', { ...task, status, updatedAt: timestamp });
  });
}

/** Records the next step with today's date. Does nothing for a closed task. */
export function advanceTaskStep(context: ServiceContext, taskId: string): void {
  const task = requireRecord(context.database, 'tasks', taskId);
  const nextStatus = getNextStatus(task.status);
  if (nextStatus) {
    recordStep(context, task, nextStatus);
  }
}

/** Closes the task without recording the steps in between. */
export function closeTask(context: ServiceContext, taskId: string): void {
  const task = requireRecord(context.database, 'tasks', taskId);
  if (task.status !== 'closed') {
    recordStep(context, task, 'closed');
  }
}

/** Returns the task to its previous recorded step. */
export function undoTaskStep(context: ServiceContext, taskId: string): void {
  const { database } = context;
  const task = requireRecord(database, 'tasks', taskId);
  const events = database.listRecordsByTask('stepEvents', taskId);
  const status = getPreviousStatus(task.status, events);
  runMoveTransaction(database, writer => {
    for (const event of events) {
      if (getStatusIndex(event.status) > getStatusIndex(status)) {
        writer.deleteRecord('stepEvents', event.id);
      }
    }
    writer.upsertRecord('tasks', {
      ...task,
      status,
      updatedAt: getTimestamp(context),
    });
  });
}

export function updateStepDate(
  { database }: ServiceContext,
  stepEventId: string,
  date: CalendarDate,
): void {
  const event = requireRecord(database, 'stepEvents', stepEventId);
  runMoveTransaction(database, writer =>
    writer.upsertRecord('stepEvents', { ...event, date }),
  );
}
