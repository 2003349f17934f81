import { updateSettings } from '../../src/services/settings';
import { buildTask } from '../builders';
import {
  expectNoText,
  expectText,
  pressControls,
  relaunchApp,
  renderApp,
  renderTask,
  runAndSettle,
  suspendApp,
} from '../renderApp';
import { listStoredRecords } from '../storageHelpers';

const task = buildTask({ deadline: '2027-01-14' });
const taskWithReminder = { ...task, reminderOn: true };
const DENIAL_TEXT = /won’t be shown while notifications are off/;

function listFireTimes({ notificationScheduler }) {
  return [...notificationScheduler.notifications.values()].map(
    ({ fireTimeMs }) => fireTimeMs,
  );
}

test('acceptance 8: schedules 09:00 two days from today, and cancels on close', async () => {
  const device = await renderTask(task);
  await pressControls('Edit', /^Remind me/, '3 days', 'Save');
  expect(listFireTimes(device)).toEqual([
    Date.parse('2027-01-11T09:00:00+01:00'),
  ]);
  await pressControls('Mark closed', 'Close task');
  expect(listFireTimes(device)).toEqual([]);
});

test('shows the fire time under the toggle', async () => {
  await renderTask(task);
  await pressControls('Edit', /^Remind me/);
  expectText('Mon, 11 Jan at 09:00');
});

test('notes a fire time that is already past', async () => {
  await renderTask(task);
  await pressControls('Edit', /^Remind me/, '7 days');
  expectText(/has already passed, so no reminder is scheduled/);
});

test('asks for permission only when the first reminder is turned on', async () => {
  const device = await renderTask(task);
  await pressControls('Edit');
  expect(device.notificationScheduler.permission).toBe('undetermined');
  await pressControls(/^Remind me/);
  expect(device.notificationScheduler.permission).toBe('granted');
});

test('saves the toggle and shows a banner when permission is denied', async () => {
  const device = await renderTask(task);
  device.notificationScheduler.promptResponse = 'denied';
  await pressControls('Edit', /^Remind me/, 'Save', 'Back');
  expect(listStoredRecords(device, 'tasks')).toMatchObject([
    { reminderOn: true },
  ]);
  expectText(DENIAL_TEXT);
});

test('schedules on foreground after a later permission grant', async () => {
  const device = await renderApp(
    { tasks: [taskWithReminder] },
    ({ database, notificationScheduler }) => {
      updateSettings(database, { notificationPermissionRequested: true });
      notificationScheduler.permission = 'denied';
    },
  );
  device.notificationScheduler.permission = 'granted';
  await suspendApp(device, 1000);
  expect(listFireTimes(device)).toHaveLength(1);
  expectNoText(DENIAL_TEXT);
});

test('follows the master toggle', async () => {
  const device = await renderApp(
    { tasks: [taskWithReminder] },
    ({ notificationScheduler }) =>
      (notificationScheduler.permission = 'granted'),
  );
  await pressControls('Settings', /^Reminders/);
  expect(listFireTimes(device)).toEqual([]);
  await pressControls(/^Reminders/);
  expect(listFireTimes(device)).toHaveLength(1);
});

test('schedules no duplicate at the next launch', async () => {
  const device = await renderApp(
    { tasks: [taskWithReminder] },
    ({ notificationScheduler }) =>
      (notificationScheduler.permission = 'granted'),
  );
  await relaunchApp(device);
  expect(device.notificationScheduler.calls).toHaveLength(1);
});

test('opens the task of the reminder that launched the app', async () => {
  await renderApp({ tasks: [task] }, ({ notificationScheduler }) =>
    notificationScheduler.pressNotification(task.id),
  );
  expectText('Progress');
});

test('stays on the checklist when the pressed reminder’s task is gone', async () => {
  const device = await renderApp();
  await runAndSettle(() =>
    device.notificationScheduler.pressNotification(task.id),
  );
  expectText('No tasks yet');
});
