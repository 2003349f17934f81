import { addDays } from '../../src/domain/dates';
import {
  DEDUCTION_STATUSES,
  REMINDER_LEAD_DAYS,
} from '../../src/domain/records';
import { attachFiles } from '../../src/services/attachments/attachFiles';
import {
  deleteAttachment,
  exportAttachment,
} from '../../src/services/attachments/attachments';
import { changeCurrency } from '../../src/services/currency';
import { pickDocuments } from '../../src/services/pickedFiles';
import { exportAttachmentArchive } from '../../src/services/report/exportAttachmentArchive';
import { updateSettings } from '../../src/services/settings';
import {
  advanceTaskStep,
  closeTask,
  undoTaskStep,
} from '../../src/services/steps';
import {
  addDeduction,
  addEntry,
  addPayment,
  deleteTaskRecord,
} from '../../src/services/taskRecords';
import { createTasks, deleteTask, updateTask } from '../../src/services/tasks';
import { getToday } from '../../src/services/time';
import { exportBackupBytes, restoreBackupContent } from '../backupHelpers';
import type { TestContext } from '../createTestContext';
import { UNINTERRUPTED_CONTROL } from '../operationHelpers';
import { buildFileBytes } from '../sampleFiles';

/** seed selects the action's target and values. */
type UserAction = (context: TestContext, seed: number) => unknown;

function selectItem(items, seed: number) {
  return items[seed % items.length];
}

/** The action does nothing while table is empty. */
function createRecordAction(table, applyAction): UserAction {
  return (context, seed) => {
    const record = selectItem(context.database.listRecords(table), seed);
    return record && applyAction(context, record.id, seed);
  };
}

function buildTaskInput(context: TestContext, seed: number) {
  return {
    title: `Task ${seed}`,
    deadline: addDays(getToday(context), (seed % 20) - 2),
    expectedRefundMinor: seed % 5 ? seed : null,
    reminderOn: seed % 3 > 0,
    reminderLeadDays: selectItem(REMINDER_LEAD_DAYS, seed),
  };
}

/** Actions that can change the balance's face value. */
export const AMOUNT_ACTIONS: Record<string, UserAction> = {
  createTask: (context, seed) =>
    createTasks(context, [buildTaskInput(context, seed)]),
  updateTask: createRecordAction('tasks', (context, taskId, seed) =>
    updateTask(context, taskId, buildTaskInput(context, seed)),
  ),
  deleteTask: createRecordAction('tasks', deleteTask),
  addPayment: createRecordAction('tasks', (context, taskId, seed) =>
    addPayment(context, {
      taskId,
      amountMinor: 1 + (seed % 40000),
      date: getToday(context),
      note: null,
    }),
  ),
  deletePayment: createRecordAction('payments', (context, id) =>
    deleteTaskRecord(context, 'payments', id),
  ),
  addDeduction: createRecordAction('tasks', (context, taskId, seed) =>
    addDeduction(context, {
      taskId,
      amountMinor: 1 + (seed % 30000),
      date: getToday(context),
      reason: 'Repair',
      status: selectItem(DEDUCTION_STATUSES, seed),
    }),
  ),
};

export const USER_ACTIONS: Record<string, UserAction> = {
  ...AMOUNT_ACTIONS,
  advanceTaskStep: createRecordAction('tasks', advanceTaskStep),
  closeTask: createRecordAction('tasks', closeTask),
  undoTaskStep: createRecordAction('tasks', undoTaskStep),
  addEntry: createRecordAction('tasks', (context, taskId) =>
    addEntry(context, { taskId, text: 'Called', date: getToday(context) }),
  ),
  attachFiles: createRecordAction('tasks', async (context, taskId, seed) => {
    context.documentPicker.selection = ['jpeg', 'docx', 'pdf'].map(format => ({
      filename: format,
      bytes: buildFileBytes(format, 100, seed + 1),
    }));
    await attachFiles(
      context,
      taskId,
      await pickDocuments(context, { allowMultiple: true }),
      UNINTERRUPTED_CONTROL,
    );
  }),
  shareAttachment: createRecordAction('attachments', async (context, id) => {
    const file = await exportAttachment(
      context,
      context.database.getRecord('attachments', id),
    );
    await file.shareFile();
    await file.releaseFile();
  }),
  deleteAttachment: createRecordAction('attachments', deleteAttachment),
  exportArchive: createRecordAction('tasks', (context, taskId) =>
    exportAttachmentArchive(
      context,
      { taskIds: [taskId], includesEntries: true },
      UNINTERRUPTED_CONTROL,
    ),
  ),
  exportAndRestore: async context =>
    restoreBackupContent(context, await exportBackupBytes(context)),
  changeCurrency: (context, seed) =>
    changeCurrency(context, selectItem(['EUR', 'JPY', 'KWD'], seed)),
  changeSettings: (context, seed) =>
    updateSettings(context.database, {
      remindersEnabled: seed % 3 > 0,
      lockEnabled: seed % 2 > 0,
    }),
  changeTimeZone: ({ localization }, seed) =>
    (localization.timeZone = selectItem(
      ['Europe/Berlin', 'Asia/Tokyo', 'America/Los_Angeles'],
      seed,
    )),
  advanceTime: ({ clock }, seed) =>
    clock.advanceTime((seed % 72) * 60 * 60 * 1000),
};
