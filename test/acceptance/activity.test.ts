import { screen } from '@testing-library/react-native';
import { buildEntry, buildTask } from '../builders';
import {
  expectLabel,
  expectNoText,
  expectText,
  pressControls,
  renderTask,
  selectDate,
  typeText,
} from '../renderApp';

const task = buildTask();
const entries = [buildEntry({ taskId: task.id })];

test('adds an entry dated today', async () => {
  await renderTask(task);
  await pressControls('Add entry');
  await typeText('What happened', 'Sent the letter');
  await pressControls('Save entry');
  expectLabel('9 Jan: Sent the letter');
});

test.each([
  [0, 'Write what happened'],
  [501, 'Use 500 characters or fewer'],
])('refuses an entry of %d characters', async (length, message) => {
  await renderTask(task);
  await pressControls('Add entry');
  await typeText('What happened', 'a'.repeat(length));
  await pressControls('Save entry');
  expectText(message);
});

test('edits the text and date of an entry', async () => {
  await renderTask(task, { entries });
  await pressControls(/Called the office/);
  await typeText('What happened', 'Emailed');
  await selectDate(/^Date,/, '2027-01-05');
  await pressControls('Save entry');
  expectLabel('5 Jan: Emailed');
});

test('deletes an entry', async () => {
  await renderTask(task, { entries });
  await pressControls(/Called the office/, 'Delete entry', 'Delete');
  expectNoText('Called the office.');
});

test('lists all entries newest first on request', async () => {
  const days = [1, 2, 3, 4, 5, 6];
  await renderTask(task, {
    entries: days.map(day =>
      buildEntry({
        taskId: task.id,
        date: `2027-01-0${day}`,
        text: `Call ${day}`,
      }),
    ),
  });
  await pressControls('Show all 6 entries');
  expect(
    screen.getAllByText(/^Call \d/).map(text => text.props.children),
  ).toEqual(days.reverse().map(day => `Call ${day}`));
});
