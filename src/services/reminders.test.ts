import { buildMove, buildTask } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { addDays } from '../domain/dates';
import {
  readNotificationPermission,
  reconcileReminders,
  requestNotificationPermission,
} from './reminders';
import { readSettings, updateSettings } from './settings';
import { closeTask, undoTaskStep } from './steps';
import { deleteTask, updateTask } from './tasks';

const task = buildTask({
  deadline: '2027-03-30',
  reminderOn: true,
  reminderLeadDays: 3,
  reference: 'RX-4471',
  expectedRefundMinor: 180000,
});
const FIRE_TIME = '2027-03-27T08:00:00.000Z';

let context;

function listNotifications() {
  return [...context.notificationScheduler.notifications.values()];
}

async function reconcileAndListTimes() {
  await reconcileReminders(context);
  return listNotifications().map(({ fireTimeMs }) =>
    new Date(fireTimeMs).toISOString(),
  );
}

beforeEach(async () => {
  context = await createTestContext({ moves: [buildMove()], tasks: [task] });
  context.notificationScheduler.permission = 'granted';
  await reconcileReminders(context);
});

test('schedules 09:00 local time across a clock change', async () => {
  expect(await reconcileAndListTimes()).toEqual([FIRE_TIME]);
});

test('makes no call when nothing has changed', async () => {
  await reconcileReminders(context);
  expect(context.notificationScheduler.calls).toHaveLength(1);
});

test('stores notificationId without incrementing dataRevision', () => {
  expect(context.database.getRecord('tasks', task.id).notificationId).toBe(
    listNotifications()[0].id,
  );
  expect(readSettings(context.database).dataRevision).toBe(0);
});

test.each([
  [{ deadline: '2027-04-10' }, ['2027-04-07T07:00:00.000Z']],
  [{ reminderLeadDays: 0 }, ['2027-03-30T07:00:00.000Z']],
  [{ deadline: '2027-01-12' }, []],
  [{ deadline: null }, []],
  [{ reminderOn: false }, []],
])('after the change %j schedules %j', async (changes, expected) => {
  updateTask(context, task.id, changes);
  expect(await reconcileAndListTimes()).toEqual(expected);
});

test('cancels when the task is deleted', async () => {
  await deleteTask(context, task.id);
  expect(await reconcileAndListTimes()).toEqual([]);
});

test('schedules again when a close is undone', async () => {
  closeTask(context, task.id);
  expect(await reconcileAndListTimes()).toEqual([]);
  undoTaskStep(context, task.id);
  expect(await reconcileAndListTimes()).toEqual([FIRE_TIME]);
});

test('refills an emptied scheduler', async () => {
  context.notificationScheduler.notifications.clear();
  expect(await reconcileAndListTimes()).toEqual([FIRE_TIME]);
});

test('moves to 09:00 in a new time zone', async () => {
  context.localization.timeZone = 'Asia/Tokyo';
  expect(await reconcileAndListTimes()).toEqual(['2027-03-27T00:00:00.000Z']);
});

test('keeps a pending reminder when 09:00 has already passed in the new time zone', async () => {
  context.clock.epochMs = Date.parse('2027-03-27T03:00:00Z');
  context.localization.timeZone = 'Asia/Tokyo';
  expect(await reconcileAndListTimes()).toEqual([FIRE_TIME]);
});

test('does not touch a due reminder that the system has delayed', async () => {
  context.clock.epochMs = Date.parse('2027-03-27T08:20:00Z');
  expect(await reconcileAndListTimes()).toEqual([FIRE_TIME]);
  expect(context.notificationScheduler.calls).toHaveLength(1);
});

test('does not repeat a delivered reminder', async () => {
  context.clock.epochMs = Date.parse('2027-03-27T08:20:00Z');
  context.notificationScheduler.notifications.clear();
  expect(await reconcileAndListTimes()).toEqual([]);
});

test('schedules only the nearest 50', async () => {
  const tasks = Array.from({ length: 60 }, (_, index) =>
    buildTask({ reminderOn: true, deadline: addDays('2027-06-01', -index) }),
  );
  context = await createTestContext({ tasks });
  context.notificationScheduler.permission = 'granted';
  await reconcileReminders(context);
  expect(new Set(listNotifications().map(({ taskId }) => taskId))).toEqual(
    new Set(tasks.slice(10).map(({ id }) => id)),
  );
});

test('shows the title and the deadline, without amount or reference', () => {
  expect(listNotifications()).toMatchObject([
    { title: 'Flat deposit', body: 'Due Tuesday, 30 March' },
  ]);
});

test.each(['2027-01-09T10:00:00Z', '2027-03-27T08:20:00Z'])(
  'removes the task title when the lock is turned on at %s',
  async instant => {
    context.clock.epochMs = Date.parse(instant);
    updateSettings(context.database, { lockEnabled: true });
    await reconcileReminders(context);
    expect(listNotifications()).toMatchObject([
      { title: 'A move-out task needs attention' },
    ]);
  },
);

test('reads Android’s "denied" as undetermined until the first request', async () => {
  context.notificationScheduler.permission = 'denied';
  expect(await readNotificationPermission(context)).toBe('undetermined');
  await requestNotificationPermission(context);
  expect(await readNotificationPermission(context)).toBe('denied');
});
