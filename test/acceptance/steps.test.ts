import { act, fireEvent } from '@testing-library/react-native';
import { buildStepEvent, buildTask } from '../builders';
import {
  expectLabel,
  expectNoText,
  expectText,
  getButton,
  pressControls,
  renderTask,
  selectDate,
} from '../renderApp';

function renderNotifiedTask(overrides = {}) {
  const task = buildTask({ status: 'notice_sent', ...overrides });
  return renderTask(task, {
    stepEvents: [buildStepEvent({ taskId: task.id, date: '2027-01-04' })],
  });
}

test('records the next step with today’s date', async () => {
  await renderTask(buildTask());
  await pressControls('Mark done: Notice sent');
  expectLabel('Notice sent, current step, 9 Jan, change date');
});

test('edits the date of a recorded step', async () => {
  await renderNotifiedTask();
  await selectDate(/^Notice sent/, '2026-10-28');
  expectText('28 Oct 2026');
});

test('acceptance 12: returns from "Notice sent" to "Not started" on undo', async () => {
  await renderNotifiedTask();
  await pressControls('Undo last step');
  expectLabel('Not started, current step');
});

test('undoes one step on a double tap', async () => {
  await renderNotifiedTask({ status: 'equipment_returned' });
  for (let tapCount = 0; tapCount < 2; tapCount++) {
    fireEvent.press(getButton('Undo last step'));
    await act(() => jest.advanceTimersByTimeAsync(150));
  }
  expectLabel(/^Notice sent, current step/);
});

test('does not close when "Mark closed" is cancelled', async () => {
  await renderNotifiedTask();
  await pressControls('Mark closed', 'Cancel');
  expectLabel(/^Notice sent, current step/);
});

test('shows the steps that "Mark closed" passed as skipped', async () => {
  await renderNotifiedTask();
  await pressControls('Mark closed', 'Close task');
  expectLabel('Equipment returned, skipped');
  expectLabel('Refund settled, skipped');
});

test('returns to the last recorded step when "Mark closed" is undone', async () => {
  await renderNotifiedTask();
  await pressControls('Mark closed', 'Close task', 'Undo last step');
  expectLabel('Notice sent, current step, 4 Jan, change date');
});

test.each(['Mark closed', 'Mark done: Closed'])(
  'warns about an outstanding refund on "%s" but allows closing',
  async label => {
    await renderNotifiedTask({
      status: 'refund_settled',
      expectedRefundMinor: 6000,
    });
    await pressControls(label);
    expectText(/^EUR 60.00 is still outstanding/);
    await pressControls('Close task');
    expectLabel(/^Closed, current step/);
  },
);

test('offers a new deadline after a step, which ends the overdue state', async () => {
  await renderTask(buildTask({ deadline: '2027-01-07' }));
  expectText('Overdue since 7 Jan');
  await pressControls(
    'Mark done: Notice sent',
    'Set new deadline',
    'Departure day',
    'Save deadline',
  );
  expectText('Due 31 Jan');
});

test('keeps the deadline when the offer is declined', async () => {
  await renderTask(buildTask({ deadline: '2027-01-20' }));
  await pressControls('Mark done: Notice sent', 'Not now');
  expectText('Due 20 Jan');
  expectNoText('Set new deadline');
});
