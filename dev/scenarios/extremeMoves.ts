import { addDays } from '../../src/domain/dates';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENTS_PER_TASK,
} from '../../src/domain/records';
import { getTaskRefundSummary } from '../../src/services/refunds';
import { updateMove } from '../../src/services/moves';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { closeTask } from '../../src/services/steps';
import { addPayment } from '../../src/services/taskRecords';
import { getToday } from '../../src/services/time';
import {
  buildAttachment,
  buildDeduction,
  buildEntry,
  buildMove,
  buildPayment,
  buildTask,
  insertRecords,
} from '../../test/builders';
import { buildFileBytes } from '../../test/sampleFiles';
import { attachSampleFile, drawRoomPhoto } from './sampleAttachments';
import { insertSampleMove } from './sampleMove';

function buildText(length: number): string {
  return 'Wohnungsübergabeprotokoll and the final service charge statement '
    .repeat(40)
    .slice(0, length);
}

/** Every text at its maximum length, 11-digit amounts and 30 attachments, two of them damaged. */
export async function insertMaximumMove(
  context: ServiceContext,
): Promise<void> {
  const today = getToday(context);
  const task = buildTask({
    title: buildText(100),
    provider: buildText(80),
    reference: buildText(60),
    notes: buildText(2000),
    deadline: addDays(today, -400),
    expectedRefundMinor: 9999999999999,
  });
  const taskId = task.id;
  insertRecords(context.database, {
    moves: [
      buildMove({
        name: buildText(80),
        origin: buildText(120),
        destination: buildText(120),
        departureDate: addDays(today, -365),
        senderName: buildText(80),
        forwardingAddress: buildText(300),
      }),
    ],
    tasks: [
      task,
      buildTask({
        title: '敷金の返還を確認する',
        provider: 'さくら不動産',
        deadline: today,
        expectedRefundMinor: 18000000,
      }),
      buildTask({
        title: 'إلغاء اشتراك الإنترنت',
        category: 'internet',
        provider: 'شركة الاتصالات',
      }),
    ],
    payments: [
      buildPayment({
        taskId,
        amountMinor: 1234567890123,
        note: buildText(200),
      }),
    ],
    deductions: [
      buildDeduction({
        taskId,
        amountMinor: 1111111111111,
        reason: buildText(200),
      }),
      buildDeduction({
        taskId,
        amountMinor: 2222222222222,
        reason: buildText(200),
        status: 'disputed',
      }),
    ],
    entries: [buildEntry({ taskId, text: buildText(500) })],
  });
  await attachSampleFile(
    context,
    taskId,
    'Damaged.jpg',
    buildFileBytes('jpeg'),
  );
  await attachSampleFile(context, taskId, 'Damaged.pdf', buildFileBytes('pdf'));
  for (let index = 2; index < MAX_ATTACHMENTS_PER_TASK; index++) {
    await attachSampleFile(
      context,
      taskId,
      `${buildText(116)}.jpg`,
      await drawRoomPhoto(index * 37),
    );
  }
}

/** The sample move after departure, with everything refunded and closed. */
export async function insertCompletedMove(
  context: ServiceContext,
): Promise<void> {
  await insertSampleMove(context);
  updateMove(context, { departureDate: addDays(getToday(context), -12) });
  for (const task of context.database.listRecords('tasks')) {
    const { outstandingMinor } = getTaskRefundSummary(context.database, task);
    if (outstandingMinor > 0) {
      addPayment(context, {
        taskId: task.id,
        amountMinor: outstandingMinor,
        date: getToday(context),
        note: null,
      });
    }
    closeTask(context, task.id);
  }
}

/** Attachment records that exceed the backup limit. They have no bytes, so opening one shows the viewer's failure state. */
export async function insertOversizedMove({
  database,
}: ServiceContext): Promise<void> {
  const task = buildTask();
  const attachments = Array.from({ length: 13 }, (_, index) =>
    buildAttachment({
      taskId: task.id,
      filename: `Inventory part ${index + 1}.pdf`,
      sizeBytes: MAX_ATTACHMENT_BYTES - index * 400000,
    }),
  );
  insertRecords(database, { moves: [buildMove()], tasks: [task], attachments });
}
