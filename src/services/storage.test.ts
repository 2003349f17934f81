import { buildMove, buildTask } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { createFakeDeviceServices } from '../../test/fakes/deviceServices';
import { FAULT_MODES, runWithFault } from '../../test/faultInjection';
import {
  insertAttachment,
  listStoredBlobs,
  readMoveSnapshot,
} from '../../test/storageHelpers';
import { deleteMove } from './moves';
import { openStorage, resetStorage } from './storage';

test('generates a different 64-byte key on each first run', async () => {
  const [first, second] = [
    await createTestContext(),
    await createTestContext(),
  ];
  expect(first.keyStore.key).toHaveLength(64);
  expect(first.keyStore.key).not.toEqual(second.keyStore.key);
});

test('creates no database when the keystore refuses on first run', async () => {
  const device = createFakeDeviceServices();
  device.keyStore.error = new Error('E_STORAGE_ACCESS_ERROR');
  expect(await openStorage(device)).toEqual({
    status: 'failed',
    failure: 'keystore_unavailable',
  });
  expect(device.databaseManager.files).toBeNull();
});

test('deletes orphaned blobs at launch', async () => {
  const context = await createTestContext();
  await context.blobStore.appendChunk('orphan', 'AAAA');
  context.connection.close();
  await openStorage(context);
  expect(listStoredBlobs(context)).toEqual([]);
});

function closeAndResetStorage(context) {
  context.connection.close();
  return resetStorage(context).then(result => result.connection?.close());
}

describe.each([
  ['resetStorage', closeAndResetStorage],
  ['deleteMove', deleteMove],
])('%s', (_name, deleteData) => {
  test.each(FAULT_MODES)(
    'leaves the whole move or a first run after a fault of mode %s at any call',
    async mode => {
      const emptySnapshot = await readMoveSnapshot(await createTestContext());
      let wasFaultReached = true;
      for (let callIndex = 0; wasFaultReached; callIndex++) {
        const task = buildTask();
        const context = await createTestContext({
          moves: [buildMove()],
          tasks: [task],
        });
        await insertAttachment(context, { taskId: task.id });
        const wholeSnapshot = await readMoveSnapshot(context);

        ({ wasFaultReached } = await runWithFault(
          context,
          mode,
          callIndex,
          () => deleteData(context),
        ));
        context.connection.close();

        const snapshot = await readMoveSnapshot(
          await createTestContext({}, context),
        );
        expect(
          wasFaultReached ? [wholeSnapshot, emptySnapshot] : [emptySnapshot],
        ).toContainEqual(snapshot);
        expect(listStoredBlobs(context)).toHaveLength(
          snapshot.attachments.length,
        );
      }
    },
  );
});
