import { addDays } from '../../src/domain/dates';
import {
  TASK_STATUSES,
  type StepEvent,
  type Task,
} from '../../src/domain/records';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { getToday } from '../../src/services/time';
import {
  buildDeduction,
  buildEntry,
  buildMove,
  buildPayment,
  buildStepEvent,
  buildTask,
  insertRecords,
} from '../../test/builders';
import { buildPdfDocument } from '../../test/sampleFiles';
import { attachSampleFile, drawRoomPhoto } from './sampleAttachments';

/** A move three weeks before departure, dated from today. */
export async function insertSampleMove(context: ServiceContext): Promise<void> {
  const getDate = (dayOffset: number): string =>
    addDays(getToday(context), dayOffset);
  const tasks: Task[] = [];
  const stepEvents: StepEvent[] = [];

  /** stepOffsets has one day offset per step; null skips that step. */
  function addTask(
    fields: Partial<Task>,
    stepOffsets: (number | null)[] = [],
  ): string {
    const task = buildTask({
      ...fields,
      status: TASK_STATUSES[stepOffsets.length],
    });
    tasks.push(task);
    stepOffsets.forEach((offset, index) => {
      if (offset !== null) {
        stepEvents.push(
          buildStepEvent({
            taskId: task.id,
            status: TASK_STATUSES[index + 1],
            date: getDate(offset),
          }),
        );
      }
    });
    return task.id;
  }

  const depositId = addTask(
    {
      title: 'Flat deposit',
      provider: 'Linden Lettings',
      deadline: getDate(50),
      reference: 'RX-4471',
      notes: 'Both key sets go back to the caretaker.',
      expectedRefundMinor: 240000,
      reminderOn: true,
    },
    [-73, -5],
  );
  const routerId = addTask(
    {
      title: 'Return the router',
      category: 'internet',
      provider: 'Spree Net',
      deadline: getDate(-2),
      reference: 'SN-20931',
      expectedRefundMinor: 6000,
    },
    [-34],
  );
  addTask({
    title: 'Cancel gym',
    category: 'membership',
    provider: 'Kiez Fitness',
    deadline: getDate(1),
  });
  addTask(
    {
      title: 'Final meter reading',
      category: 'utility',
      provider: 'Stadtlicht Energie',
      deadline: getDate(5),
      expectedRefundMinor: 17500,
      reminderOn: true,
    },
    [-12],
  );
  addTask({
    title: 'Deregister address',
    category: 'other',
    provider: 'Bürgeramt Mitte',
    deadline: getDate(15),
  });
  addTask({
    title: 'Set up mail forwarding',
    category: 'other',
    deadline: getDate(18),
  });
  addTask({ title: 'Give the bank the new address', category: 'other' });
  addTask(
    {
      title: 'Cancel the transport pass',
      category: 'membership',
      provider: 'City Transit',
    },
    [-20, null, null, -9],
  );
  addTask(
    {
      title: 'Contents insurance',
      category: 'other',
      provider: 'Havel Insurance',
    },
    [-30, null, null, -21],
  );
  addTask({ title: 'Return library books', category: 'membership' }, [
    null,
    null,
    null,
    -3,
  ]);
  addTask(
    {
      title: 'Close the water account',
      category: 'utility',
      provider: 'Stadtwasser',
    },
    [-28, null, null, -14],
  );

  insertRecords(context.database, {
    moves: [buildMove({ departureDate: getDate(22) })],
    tasks,
    stepEvents,
    payments: [
      buildPayment({
        taskId: depositId,
        amountMinor: 110000,
        date: getDate(-1),
        note: 'First instalment',
      }),
    ],
    deductions: [
      buildDeduction({
        taskId: depositId,
        amountMinor: 15000,
        reason: 'Final cleaning',
        date: getDate(-3),
      }),
      buildDeduction({
        taskId: depositId,
        amountMinor: 40000,
        reason: 'Carpet',
        date: getDate(-3),
        status: 'disputed',
      }),
    ],
    entries: [
      buildEntry({
        taskId: depositId,
        date: getDate(-5),
        text: 'Walk-through done, handover sheet signed.',
      }),
      buildEntry({
        taskId: depositId,
        date: getDate(-3),
        text: 'Sent move-in photos showing the same stain.',
      }),
      buildEntry({
        taskId: depositId,
        date: getDate(-1),
        text: 'Called the office. The rest follows once the carpet question is settled.',
      }),
      buildEntry({
        taskId: routerId,
        date: getDate(-34),
        text: 'Kündigung sent by registered post.',
      }),
    ],
  });
  await attachSampleFile(
    context,
    depositId,
    'Carpet.jpg',
    await drawRoomPhoto(35),
  );
  await attachSampleFile(
    context,
    depositId,
    'Kitchen.jpg',
    await drawRoomPhoto(200),
  );
  await attachSampleFile(
    context,
    depositId,
    'Handover.pdf',
    buildPdfDocument([
      ['Handover sheet', 'Keys returned: 2 sets', 'Meter: 48,213 kWh'],
      ['Signed by both parties'],
    ]),
  );
}
