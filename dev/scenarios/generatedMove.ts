import { addDays } from '../../src/domain/dates';
import { TASK_TEMPLATES } from '../../src/domain/taskTemplates';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { getToday } from '../../src/services/time';
import {
  buildEntry,
  buildMove,
  buildPayment,
  buildTask,
  insertRecords,
} from '../../test/builders';

const ENTRIES_PER_TASK = 10;

/** Inserts taskCount tasks with ten entries each. Half have a refund, a payment and a reminder. */
export async function insertGeneratedMove(
  context: ServiceContext,
  taskCount: number,
): Promise<void> {
  const today = getToday(context);
  const tasks = Array.from({ length: taskCount }, (_, index) => {
    const template = TASK_TEMPLATES[index % TASK_TEMPLATES.length];
    return buildTask({
      title: `${template?.title} ${index + 1}`,
      category: template?.category,
      provider: `Versorgung Süd ${index % 17}`,
      reference: `RX-${4000 + index}`,
      notes:
        'Kündigung per Einschreiben geschickt; Bestätigung steht noch aus.',
      deadline: addDays(today, ((index * 7) % 90) - 5),
      expectedRefundMinor: index % 2 === 0 ? 500000 + index : null,
      reminderOn: index % 2 === 0,
    });
  });
  insertRecords(context.database, {
    moves: [buildMove({ departureDate: addDays(today, 30) })],
    tasks,
    payments: tasks
      .filter(task => task.expectedRefundMinor)
      .map(task => buildPayment({ taskId: task.id })),
    entries: tasks.flatMap(task =>
      Array.from({ length: ENTRIES_PER_TASK }, (_, index) =>
        buildEntry({
          taskId: task.id,
          date: addDays(today, -index),
          text: `Call ${index + 1} about ${task.reference}: the Rückzahlung is being checked and should follow within two weeks.`,
        }),
      ),
    ),
  });
}
