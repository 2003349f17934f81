import { TASK_CHILD_TABLE_NAMES, type Task } from '../domain/records';
import { deleteOrphanedBlobs } from './blobs';
import { createId } from './ids';
import { requireMove } from './moves';
import type { ServiceContext } from './ServiceContext';
import { getTimestamp } from './time';
import { requireRecord, runMoveTransaction } from './transactions';

/** The fields that the user edits. */
export type TaskInput = Omit<
  Task,
  'id' | 'moveId' | 'status' | 'notificationId' | 'createdAt' | 'updatedAt'
>;

type NewTaskInput = Pick<TaskInput, 'title'> & Partial<TaskInput>;

export const DEFAULT_TASK_INPUT: TaskInput = {
  title: '',
  category: 'other',
  provider: null,
  deadline: null,
  reference: null,
  notes: null,
  expectedRefundMinor: null,
  reminderOn: false,
  reminderLeadDays: 3,
};

function buildNewTask(context: ServiceContext, input: NewTaskInput): Task {
  const timestamp = getTimestamp(context);
  return {
    ...DEFAULT_TASK_INPUT,
    ...input,
    id: createId(),
    moveId: requireMove(context.database).id,
    status: 'not_started',
    notificationId: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Creates all tasks in one transaction. */
export function createTasks(
  context: ServiceContext,
  inputs: readonly NewTaskInput[],
): void {
  runMoveTransaction(context.database, writer => {
    for (const input of inputs) {
      writer.upsertRecord('tasks', buildNewTask(context, input));
    }
  });
}

export function updateTask(
  context: ServiceContext,
  taskId: string,
  changes: Partial<TaskInput>,
): void {
  const task = requireRecord(context.database, 'tasks', taskId);
  runMoveTransaction(context.database, writer =>
    writer.upsertRecord('tasks', {
      ...task,
      ...changes,
      updatedAt: getTimestamp(context),
    }),
  );
}

/** Deletes the task with all of its records and attachment bytes. */
export async function deleteTask(
  context: ServiceContext,
  taskId: string,
): Promise<void> {
  const { database } = context;
  runMoveTransaction(database, writer => {
    for (const { id } of database.listRecordsByTask('attachments', taskId)) {
      writer.deleteRecord('thumbnails', id);
    }
    for (const table of TASK_CHILD_TABLE_NAMES) {
      for (const { id } of database.listRecordsByTask(table, taskId)) {
        writer.deleteRecord(table, id);
      }
    }
    writer.deleteRecord('tasks', taskId);
  });
  await deleteOrphanedBlobs(context);
}
