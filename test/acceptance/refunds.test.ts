import { screen } from '@testing-library/react-native';
import {
  buildDeduction,
  buildPayment,
  buildStepEvent,
  buildTask,
} from '../builders';
import {
  expectLabel,
  expectNoText,
  expectText,
  pressControls,
  renderApp,
  renderTask,
  typeText,
} from '../renderApp';
import { addPayment } from '../userFlows';

const task = buildTask({ expectedRefundMinor: 50000 });
const taskId = task.id;

describe('payments', () => {
  test('acceptance 3: leaves 200.00 of 500.00 outstanding after 200.00 and 100.00', async () => {
    await renderTask(task);
    await addPayment('200.00');
    await addPayment('100.00');
    expectLabel('Outstanding EUR 200.00');
    await pressControls('Back');
    expectLabel('Outstanding EUR 200.00, EUR 300.00 received');
  });

  test('shows the surplus when more than expected is received', async () => {
    await renderTask(task);
    await addPayment('520');
    expectText('Over-received by EUR 20.00');
  });

  test.each([
    ['', 'Enter an amount'],
    ['0', 'Enter an amount above zero'],
    ['ten', 'Enter the amount as a number'],
  ])('refuses the amount %j', async (text, message) => {
    await renderTask(task);
    await addPayment(text);
    expectText(message);
  });

  test('settles the refund with the full-amount shortcut', async () => {
    await renderTask(task, { payments: [buildPayment({ taskId })] });
    await pressControls('Add payment', 'Full EUR 400.00', 'Save payment');
    expectText('Settled');
  });

  test('edits a payment', async () => {
    await renderTask(task, { payments: [buildPayment({ taskId })] });
    await pressControls(/^Payment of/);
    await typeText('Amount', '150');
    await pressControls('Save payment');
    expectLabel('Outstanding EUR 350.00');
  });

  test('deletes a payment', async () => {
    await renderTask(task, { payments: [buildPayment({ taskId })] });
    await pressControls(/^Payment of/, 'Delete payment', 'Delete');
    expectLabel('Outstanding EUR 500.00');
  });

  test('asks before a sheet with typed text closes', async () => {
    await renderTask(task);
    await pressControls('Add payment');
    await typeText('Amount', '150');
    await pressControls('Close');
    expectText('Discard changes?');
  });

  test('keeps the sheet’s text when the write fails', async () => {
    const device = await renderTask(task);
    device.databaseManager.writeError = new Error('ENOSPC');
    await addPayment('150');
    await pressControls('OK');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('150');
  });
});

describe('deductions', () => {
  test('are offered only once a refund is expected', async () => {
    await renderTask(buildTask());
    expectNoText('Add deduction');
    await pressControls('Add expected refund');
    await typeText('Amount', '60');
    await pressControls('Save expected refund');
    expectText('Add deduction');
  });

  test('lower the outstanding amount when a disputed one is accepted', async () => {
    await renderTask(task, {
      deductions: [buildDeduction({ taskId, status: 'disputed' })],
    });
    await pressControls(/^Deduction of/, 'Accepted', 'Save deduction');
    expectLabel('Outstanding EUR 350.00');
  });

  test('can be deleted', async () => {
    await renderTask(task, { deductions: [buildDeduction({ taskId })] });
    await pressControls(/^Deduction of/, 'Delete deduction', 'Delete');
    expectLabel('Outstanding EUR 500.00');
  });

  test('state by how much they exceed the expected refund', async () => {
    await renderTask(task, {
      deductions: [buildDeduction({ taskId, amountMinor: 56050 })],
    });
    expectText('Deductions exceed the expected refund by EUR 60.50');
  });
});

test('the overview lists who owes what, largest first, with the days since the last step or payment', async () => {
  const router = buildTask({
    title: 'Router',
    provider: 'Spree Net',
    expectedRefundMinor: 6000,
    deadline: '2027-01-10',
  });
  await renderApp({
    tasks: [router, task, buildTask({ title: 'Gym' })],
    stepEvents: [buildStepEvent({ taskId, date: '2026-12-01' })],
    payments: [buildPayment({ taskId, date: '2027-01-04' })],
  });
  await pressControls(/^Outstanding/);
  expect(screen.getAllByLabelText(/ outstanding, /)).toEqual([
    screen.getByLabelText(
      'Flat deposit, EUR 400.00 outstanding, Last update 5 days ago',
    ),
    screen.getByLabelText(
      'Spree Net, Router, EUR 60.00 outstanding, No step or payment yet',
    ),
  ]);
});
