import { fireEvent, screen } from '@testing-library/react-native';
import { buildTask } from '../builders';
import {
  expectLabel,
  expectNoText,
  expectText,
  getButton,
  listRowTitles,
  pressControls,
  relaunchApp,
  renderApp,
  renderTask,
  runAndSettle,
  typeText,
} from '../renderApp';
import { listStoredRecords } from '../storageHelpers';

describe('a new task', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp();
    await pressControls('Add task');
    await typeText('Title', 'Router');
  });

  test('needs only a title, and is there after a relaunch', async () => {
    await pressControls('Save');
    await relaunchApp(device);
    expect(listRowTitles()).toEqual(['Router']);
  });

  test('stores every field', async () => {
    await typeText('Provider', 'Spree Net');
    await typeText('Expected refund', '2.450,50');
    await typeText('Confirmation reference', 'RX-4471');
    await typeText('Notes', 'In the box');
    await pressControls(
      'Internet',
      'Departure day',
      /^Remind me/,
      '7 days',
      'Save',
    );
    expect(listStoredRecords(device, 'tasks')).toMatchObject([
      {
        category: 'internet',
        provider: 'Spree Net',
        deadline: '2027-01-31',
        expectedRefundMinor: 245050,
        reference: 'RX-4471',
        notes: 'In the box',
        reminderOn: true,
        reminderLeadDays: 7,
      },
    ]);
  });

  test('offers a week before departure as the deadline', async () => {
    await pressControls('A week before');
    expectLabel('Deadline, Sun, 24 Jan 2027');
  });

  test('shows the amount as understood', async () => {
    await typeText('Expected refund', '€ 1 200');
    expectText('EUR 1,200.00');
  });

  test.each([
    ['Title', '   ', 'Enter a title'],
    ['Confirmation reference', 'a'.repeat(61), 'Use 60 characters or fewer'],
    ['Expected refund', '-5', 'The amount can’t be negative'],
  ])('is not saved with an invalid %s', async (label, text, message) => {
    await typeText(label, text);
    await pressControls('Save');
    expectText(message);
    expect(listStoredRecords(device, 'tasks')).toEqual([]);
  });

  test('is saved once on a double tap', async () => {
    const button = getButton('Save');
    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(listStoredRecords(device, 'tasks')).toHaveLength(1);
  });

  test('keeps the typed text when the write fails', async () => {
    device.databaseManager.writeError = new Error('ENOSPC');
    await pressControls('Save');
    expectText('Couldn’t save');
    await pressControls('OK');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Router');
  });

  test('keeps the draft when discarding is declined', async () => {
    await pressControls('Close', 'Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Router');
  });

  test('closes when discarding is confirmed', async () => {
    await pressControls('Close', 'Discard');
    expectText('No tasks yet');
  });

  test('moves the screen reader into a dialog and hides the form from it', async () => {
    await pressControls('Close');
    expect(device.screenReader.focusCount).toBe(1);
    expectNoText('New task');
  });
});

describe('an existing task', () => {
  const task = buildTask({
    provider: 'Linden Lettings',
    deadline: '2027-02-28',
    expectedRefundMinor: 180000,
    status: 'notice_sent',
  });
  let device;

  beforeEach(async () => {
    device = await renderTask(task);
    await pressControls('Edit');
  });

  test('closes without a question when nothing changed', async () => {
    await pressControls('Close');
    expectText('Progress');
  });

  test('is unchanged by saving without edits', async () => {
    await pressControls('Save');
    expect(listStoredRecords(device, 'tasks')).toEqual([task]);
  });

  test('clears optional fields', async () => {
    await typeText('Provider', '');
    await typeText('Expected refund', '');
    await pressControls('Clear deadline', 'Save');
    expect(listStoredRecords(device, 'tasks')).toEqual([
      { ...task, provider: null, deadline: null, expectedRefundMinor: null },
    ]);
  });

  test('stays when the deletion is cancelled', async () => {
    await pressControls('Delete task', 'Cancel');
    expect(listStoredRecords(device, 'tasks')).toEqual([task]);
  });

  test('returns to the checklist after a confirmed deletion', async () => {
    await pressControls('Delete task', 'Delete');
    expectText('No tasks yet');
  });
});
