import { act, fireEvent } from '@testing-library/react-native';
import { updateSettings } from '../../src/services/settings';
import { buildTask } from '../builders';
import {
  expectLabel,
  expectText,
  getButton,
  pressControls,
  renderApp,
  selectDate,
  typeText,
} from '../renderApp';
import {
  insertAttachment,
  listStoredBlobs,
  listStoredRecords,
} from '../storageHelpers';

const task = buildTask({
  expectedRefundMinor: 20000,
  deadline: '2027-02-01',
  reminderOn: true,
});
const DELETE_ALL_LABELS = [
  'Delete all move data',
  'Continue',
  'Delete everything',
];
const REPLACE_LABELS = [/^Replace move/, 'Continue', 'Delete and start again'];

let device;

beforeEach(async () => {
  device = await renderApp({ tasks: [task] }, async context => {
    context.notificationScheduler.permission = 'granted';
    updateSettings(context.database, { lockEnabled: true });
    await insertAttachment(context, { taskId: task.id });
  });
  await pressControls('Settings');
});

test('acceptance 4: shows a balance of EUR 200.00 as USD 200.00 after a currency change', async () => {
  await pressControls('Currency, EUR, Amounts are not converted');
  await typeText(/^Search/, 'usd');
  await pressControls('USD, US Dollar', 'Back');
  expectLabel(/^Outstanding USD 200.00/);
});

test('updates the countdown when the departure date is edited', async () => {
  await pressControls(/edit move$/);
  await selectDate(/^Departure date/, '2027-02-08');
  await pressControls('Save', 'Back');
  expectText('30 days');
});

test('shows the notification permission with a link to the system settings', async () => {
  const settingsSpy = jest.spyOn(device.notificationScheduler, 'openSettings');
  await pressControls('Notifications, Allowed, Open settings');
  expect(settingsSpy).toHaveBeenCalled();
});

test('states what the app does not do', async () => {
  await pressControls(/^About/);
  expectText(/does not cancel services, recover money/);
});

describe.each([
  ['Delete all move data', DELETE_ALL_LABELS],
  ['Replace move', REPLACE_LABELS],
])('%s', (_name, labels) => {
  test('offers a backup first', async () => {
    await pressControls(labels[0], 'Back up first');
    expectText('Export backup');
  });

  test('keeps the data when a double tap on Continue reaches the second step', async () => {
    await pressControls(labels[0]);
    for (const label of labels.slice(1)) {
      fireEvent.press(getButton(label));
      await act(() => jest.advanceTimersByTimeAsync(150));
    }
    expect(listStoredRecords(device, 'tasks')).toHaveLength(1);
  });

  test('keeps the data when the second step is cancelled', async () => {
    await pressControls(labels[0], labels[1], 'Cancel');
    expect(listStoredRecords(device, 'tasks')).toHaveLength(1);
  });

  test('returns to Move setup with no record, blob, reminder or temporary file', async () => {
    device.fileSystem.writeTemporaryFile(Uint8Array.of(1));
    await pressControls(...labels);
    expectText('Set up your move');
    expect([
      ...listStoredRecords(device, 'tasks'),
      ...listStoredBlobs(device),
      ...device.notificationScheduler.notifications,
      ...device.fileSystem.listFiles(),
    ]).toEqual([]);
  });
});

test('Delete all move data removes the key', async () => {
  const oldKey = device.keyStore.key;
  const removeSpy = jest.spyOn(device.keyStore, 'remove');
  await pressControls(...DELETE_ALL_LABELS);
  expect(removeSpy).toHaveBeenCalled();
  expect(device.keyStore.key).not.toEqual(oldKey);
});

test('Delete all move data reports a failed deletion', async () => {
  jest
    .spyOn(device.databaseManager, 'deleteDatabase')
    .mockRejectedValue(new Error('EIO'));
  await pressControls(...DELETE_ALL_LABELS);
  expectText('Couldn’t delete your data');
});

test('Replace move keeps the lock setting', async () => {
  await pressControls(...REPLACE_LABELS);
  expect(listStoredRecords(device, 'settings')).toMatchObject([
    { lockEnabled: true },
  ]);
});
