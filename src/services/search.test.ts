import {
  buildDeduction,
  buildEntry,
  buildTask,
  insertRecords,
} from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { searchTasks } from './search';

async function countMatches(records, query) {
  const { database } = await createTestContext(records);
  return searchTasks(database, database.listRecords('tasks'), query).length;
}

test.each([
  ['kundigung', 'Kündigung'],
  ['KÜNDIGUNG', 'Ku\u0308ndigung'],
  ['газ', 'Газ'],
  ['٤٤٧١', 'RX-4471'],
  ['ｒｘ－４４７１', 'RX-4471'],
  ['ｶﾞｽ', 'ガス会社'],
  ['strasse', 'Straße'],
  ['lodz', 'Łódź'],
  ['istanbul', 'İstanbul'],
  ["landlord's", 'Landlord’s'],
  ['  router  return ', 'Return the router'],
  ['(a+b)', 'Flat (A+B)'],
])('query %j finds %j', async (query, title) => {
  expect(await countMatches({ tasks: [buildTask({ title })] }, query)).toBe(1);
});

test.each([
  ['router gym', 'Return the router'],
  ['.*', 'Return the router'],
  ['カス', 'ガス'],
  ['мои', 'мой'],
])('query %j does not find %j', async (query, title) => {
  expect(await countMatches({ tasks: [buildTask({ title })] }, query)).toBe(0);
});

test.each(['title', 'provider', 'notes', 'reference'])(
  'searches the %s',
  async field => {
    expect(
      await countMatches(
        { tasks: [buildTask({ [field]: 'carpet' }), buildTask()] },
        'carpet',
      ),
    ).toBe(1);
  },
);

test('matches words across a task, its entries and its deductions', async () => {
  const task = buildTask({ title: 'Deposit' });
  const records = {
    tasks: [task],
    entries: [buildEntry({ taskId: task.id, text: 'Called' })],
    deductions: [buildDeduction({ taskId: task.id, reason: 'Carpet' })],
  };
  expect(await countMatches(records, 'carpet deposit called')).toBe(1);
});

test('finds an entry that was added after an earlier search', async () => {
  const tasks = [buildTask()];
  const { database } = await createTestContext({ tasks });
  searchTasks(database, tasks, 'carpet');
  insertRecords(database, {
    entries: [buildEntry({ taskId: tasks[0].id, text: 'Carpet' })],
  });
  expect(searchTasks(database, tasks, 'carpet')).toHaveLength(1);
});

test('normalizes only the query on a later keystroke', async () => {
  const tasks = [buildTask()];
  const { database } = await createTestContext({
    tasks,
    entries: [buildEntry({ taskId: tasks[0].id })],
  });
  searchTasks(database, tasks, 'c');
  const normalizeSpy = jest.spyOn(String.prototype, 'normalize');
  searchTasks(database, tasks, 'ca');
  expect(new Set(normalizeSpy.mock.contexts.map(String))).toEqual(
    new Set(['ca']),
  );
  normalizeSpy.mockRestore();
});
