import { addDays } from '../../src/domain/dates';
import { TASK_CHILD_TABLE_NAMES } from '../../src/domain/records';
import { getMoveRefundSummary } from '../../src/services/refunds';
import { readSettings } from '../../src/services/settings';
import type { TestContext } from '../createTestContext';
import { listStoredRecords } from '../storageHelpers';

export function expectBalancesToAddUp(context: TestContext) {
  const credits = [
    ...listStoredRecords(context, 'payments'),
    ...listStoredRecords(context, 'deductions').filter(
      ({ status }) => status === 'accepted',
    ),
  ];
  let expectedBalance = 0;
  for (const task of listStoredRecords(context, 'tasks')) {
    const creditedMinor = credits
      .filter(({ taskId }) => taskId === task.id)
      .reduce((sum, { amountMinor }) => sum + amountMinor, 0);
    expectedBalance += Math.max(
      (task.expectedRefundMinor ?? 0) - creditedMinor,
      0,
    );
  }
  const total = getMoveRefundSummary(context.database);
  expect(total.outstandingMinor).toBe(expectedBalance);
  expect(
    total.expectedMinor + total.overReceivedMinor + total.excessDeductionMinor,
  ).toBe(total.receivedMinor + total.deductedMinor + total.outstandingMinor);
}

export function expectNoOrphans(context: TestContext) {
  const listIds = table =>
    listStoredRecords(context, table).map(({ id }) => id);
  const referencedTaskIds = TASK_CHILD_TABLE_NAMES.flatMap(table =>
    listStoredRecords(context, table).map(({ taskId }) => taskId),
  );
  expect(listIds('tasks')).toEqual(expect.arrayContaining(referencedTaskIds));
  expect(listIds('attachments')).toEqual(
    expect.arrayContaining(listIds('thumbnails')),
  );
  expect(new Set(context.databaseManager.files.blobs.keys())).toEqual(
    new Set(
      listStoredRecords(context, 'attachments').map(({ blobId }) => blobId),
    ),
  );
}

/** A future reminder is scheduled once at 09:00; a past one may still be pending; no other exists. */
export function expectRemindersToMatchTasks({
  clock,
  database,
  localization,
  notificationScheduler,
}: TestContext) {
  const formatLocalTime = (epochMs: number) =>
    new Date(epochMs).toLocaleString('sv-SE', {
      timeZone: localization.timeZone,
    });
  const { remindersEnabled } = readSettings(database);
  const notifications = [...notificationScheduler.notifications.values()];
  const tasks = database
    .listRecords('tasks')
    .filter(
      task =>
        remindersEnabled &&
        task.reminderOn &&
        task.deadline &&
        task.status !== 'closed',
    );

  expect(tasks.map(({ id }) => id)).toEqual(
    expect.arrayContaining(notifications.map(({ taskId }) => taskId)),
  );
  for (const task of tasks) {
    const expectedTime = `${addDays(task.deadline, -task.reminderLeadDays)} 09:00:00`;
    const scheduledTimes = notifications
      .filter(({ taskId }) => taskId === task.id)
      .map(({ fireTimeMs }) => formatLocalTime(fireTimeMs));
    if (expectedTime > formatLocalTime(clock.epochMs)) {
      expect(scheduledTimes).toEqual([expectedTime]);
    } else {
      expect(scheduledTimes.length).toBeLessThanOrEqual(1);
    }
  }
}
