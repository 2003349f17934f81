import {
  buildDeduction,
  buildEntry,
  buildMove,
  buildPayment,
  buildStepEvent,
  buildTask,
  insertRecords,
} from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import {
  insertAttachment,
  listStoredBlobs,
  readMoveSnapshot,
} from '../../test/storageHelpers';
import { createTasks, deleteTask } from './tasks';

async function insertTaskWithRecords(context) {
  const task = buildTask();
  const taskId = task.id;
  const attachment = await insertAttachment(context, { taskId });
  insertRecords(context.database, {
    tasks: [task],
    stepEvents: [buildStepEvent({ taskId })],
    entries: [buildEntry({ taskId })],
    payments: [buildPayment({ taskId })],
    deductions: [buildDeduction({ taskId })],
    thumbnails: [{ id: attachment.id, jpegBase64: 'AAAA' }],
  });
  return taskId;
}

test('deleteTask removes all records and bytes of that task and no others', async () => {
  const context = await createTestContext({ moves: [buildMove()] });
  await insertTaskWithRecords(context);
  const expected = await readMoveSnapshot(context);

  await deleteTask(context, await insertTaskWithRecords(context));

  expect(await readMoveSnapshot(context)).toEqual(expected);
  expect(context.database.listRecords('thumbnails')).toHaveLength(1);
  expect(listStoredBlobs(context)).toHaveLength(1);
});

test.each([
  ['title', 100],
  ['provider', 80],
  ['reference', 60],
  ['notes', 2000],
])('createTasks limits %s to %d characters', async (field, maxLength) => {
  const context = await createTestContext({ moves: [buildMove()] });
  createTasks(context, [{ title: 'Task', [field]: 'a'.repeat(maxLength) }]);
  expect(() =>
    createTasks(context, [
      { title: 'Task', [field]: 'a'.repeat(maxLength + 1) },
    ]),
  ).toThrow(`Use ${maxLength} characters or fewer`);
});

test('createTasks trims text and stores blank text as null', async () => {
  const context = await createTestContext({ moves: [buildMove()] });
  createTasks(context, [{ title: ' Keys ', provider: '  ' }]);
  expect(context.database.listRecords('tasks')).toMatchObject([
    { title: 'Keys', provider: null },
  ]);
});
