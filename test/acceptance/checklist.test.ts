import * as deadlineLabels from '../../src/domain/deadlineLabels';
import { TASK_TEMPLATES } from '../../src/domain/taskTemplates';
import { buildPayment, buildTask } from '../builders';
import {
  expectLabel,
  expectNoText,
  expectText,
  listRowTitles,
  openTask,
  pressControls,
  renderApp,
  runAndSettle,
  suspendApp,
  typeText,
} from '../renderApp';

const SEARCH_LABEL = /^Search tasks/;
const MIXED_TASKS = [
  buildTask({ title: 'Router', deadline: '2027-01-07', reference: 'RX-4471' }),
  buildTask({ title: 'Gym', deadline: '2027-01-10' }),
  buildTask({ title: 'Water', deadline: '2027-01-01', status: 'closed' }),
];

test('acceptance 2: orders the 5th, the 10th, then the undated task', async () => {
  await renderApp({
    tasks: [
      buildTask({ title: 'Tenth', deadline: '2027-02-10' }),
      buildTask({ title: 'Undated' }),
      buildTask({ title: 'Fifth', deadline: '2027-02-05' }),
    ],
  });
  expect(listRowTitles()).toEqual(['Fifth', 'Tenth', 'Undated']);
});

test('acceptance 5: lists only the task whose reference contains "4471"', async () => {
  await renderApp({ tasks: MIXED_TASKS });
  await typeText(SEARCH_LABEL, '4471');
  expect(listRowTitles()).toEqual(['Router']);
});

test('shows "Nothing matches" without results', async () => {
  await renderApp({ tasks: MIXED_TASKS });
  await typeText(SEARCH_LABEL, 'piano');
  expectText('Nothing matches');
});

test('announces the number of search results', async () => {
  const device = await renderApp({ tasks: MIXED_TASKS });
  await typeText(SEARCH_LABEL, 'gym');
  expect(device.screenReader.announcements).toEqual(['1 task found']);
});

test.each([
  ['All, 3', ['Router', 'Gym', 'Water']],
  ['Open, 2', ['Router', 'Gym']],
  ['Overdue, 1', ['Router']],
  ['Closed, 1', ['Water']],
])('filter "%s" lists %j', async (label, expected) => {
  await renderApp({ tasks: MIXED_TASKS });
  await pressControls(label);
  expect(listRowTitles()).toEqual(expected);
});

test('labels a row with one sentence', async () => {
  await renderApp({
    tasks: [
      buildTask({
        title: 'Router',
        category: 'internet',
        provider: 'Spree Net',
        deadline: '2027-01-07',
        status: 'notice_sent',
        expectedRefundMinor: 6000,
      }),
    ],
  });
  expectLabel(
    'Router, Internet, Spree Net, Notice sent, due 7 Jan, 2 days overdue, EUR 60.00 outstanding',
  );
});

test('updates overdue badges and the countdown at midnight', async () => {
  const device = await renderApp(
    { tasks: [buildTask({ deadline: '2027-01-09' })] },
    ({ clock }) => (clock.epochMs = Date.parse('2027-01-09T22:59:50Z')),
  );
  expectText('22 days');
  device.clock.advanceTime(10000);
  await runAndSettle(() => jest.advanceTimersByTime(10000));
  expectText('1 day overdue');
  expectText('21 days');
});

test('updates the countdown on foreground', async () => {
  const device = await renderApp();
  await suspendApp(device, 2 * 24 * 60 * 60 * 1000);
  expectText('20 days');
});

test('shows the completed state when every task is closed and refunded', async () => {
  const task = buildTask({ status: 'closed', expectedRefundMinor: 10000 });
  await renderApp({
    tasks: [task],
    payments: [buildPayment({ taskId: task.id })],
  });
  expectText('All handed back');
});

test('keeps a closed task’s outstanding amount in the balance', async () => {
  await renderApp({
    tasks: [buildTask({ status: 'closed', expectedRefundMinor: 10000 })],
  });
  expectLabel(/^Outstanding EUR 100.00/);
  expectNoText('All handed back');
});

test('mounts only the first rows of 400 tasks', async () => {
  await renderApp({ tasks: Array.from({ length: 400 }, () => buildTask()) });
  expect(listRowTitles().length).toBeLessThan(40);
});

test('re-renders one row when a payment is saved', async () => {
  await renderApp({
    tasks: [
      ...MIXED_TASKS,
      buildTask({ title: 'Deposit', expectedRefundMinor: 50000 }),
    ],
  });
  await openTask('Deposit');
  await pressControls('Add payment');
  await typeText('Amount', '200');
  // TaskRow calls getDeadlineLabel once per render.
  const renderSpy = jest.spyOn(deadlineLabels, 'getDeadlineLabel');
  await pressControls('Save payment');
  expect(renderSpy.mock.calls.map(([task]) => task.title)).toEqual(['Deposit']);
  renderSpy.mockRestore();
});

describe('common tasks', () => {
  test('adds eight undated tasks in ten taps', async () => {
    const titles = TASK_TEMPLATES.slice(0, 8).map(({ title }) => title);
    await renderApp();
    await pressControls(
      'Pick from common tasks',
      ...titles.map(title => new RegExp(`^${title},`)),
      'Add 8 tasks',
    );
    expect(listRowTitles()).toEqual(titles);
    expectLabel('No deadline, 8 tasks');
  });

  test('marks a task that is already on the checklist', async () => {
    await renderApp({ tasks: [buildTask({ title: 'return the router' })] });
    await pressControls('Add task', 'Pick from common tasks');
    expectLabel('Return the router, Already added');
  });
});
