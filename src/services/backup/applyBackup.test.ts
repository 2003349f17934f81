import { restoreBackupContent } from '../../../test/backupHelpers';
import { buildMove, buildTask } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { FAULT_MODES, runWithFault } from '../../../test/faultInjection';
import fixture from '../../../test/fixtures/backup-v1.json';
import { createCancellingControl } from '../../../test/operationHelpers';
import {
  insertAttachment,
  listStoredBlobs,
  readMoveSnapshot,
} from '../../../test/storageHelpers';
import { CancellationError } from '../operations';
import { readSettings, updateSettings } from '../settings';

const FIXTURE_JSON = JSON.stringify(fixture);

/** The old attachment has the id of one in the backup, with other content. */
async function createContextWithOldMove() {
  const task = buildTask({ title: 'Old task' });
  const context = await createTestContext({
    moves: [buildMove({ name: 'Old move' })],
    tasks: [task],
  });
  await insertAttachment(context, {
    id: fixture.attachments[0].id,
    taskId: task.id,
  });
  return context;
}

async function readRestoredSnapshot() {
  const context = await createTestContext();
  await restoreBackupContent(context, FIXTURE_JSON);
  return readMoveSnapshot(context);
}

test('replaces every record and blob of the old move', async () => {
  const context = await createContextWithOldMove();
  await restoreBackupContent(context, FIXTURE_JSON);
  expect(await readMoveSnapshot(context)).toEqual(await readRestoredSnapshot());
  expect(listStoredBlobs(context)).toHaveLength(fixture.attachments.length);
});

test('rebuilds the thumbnails of images', async () => {
  const context = await createTestContext();
  await restoreBackupContent(context, FIXTURE_JSON);
  expect(context.database.listRecords('thumbnails')).toMatchObject([
    { id: fixture.attachments[1].id },
  ]);
});

test('keeps the device’s lock setting', async () => {
  const context = await createContextWithOldMove();
  updateSettings(context.database, { lockEnabled: true });
  await restoreBackupContent(context, FIXTURE_JSON);
  expect(readSettings(context.database).lockEnabled).toBe(true);
});

test.each([0, 1, 2, 3])(
  'leaves the old move whole after a cancel at checkpoint %d',
  async checkpointIndex => {
    const context = await createContextWithOldMove();
    const expected = await readMoveSnapshot(context);
    await expect(
      restoreBackupContent(
        context,
        FIXTURE_JSON,
        createCancellingControl(checkpointIndex),
      ),
    ).rejects.toThrow(CancellationError);
    expect(await readMoveSnapshot(context)).toEqual(expected);
    expect(listStoredBlobs(context)).toHaveLength(1);
  },
);

test.each(FAULT_MODES)(
  'leaves the old move whole when a fault of mode %s fails the restore at any I/O call',
  async mode => {
    const restoredSnapshot = await readRestoredSnapshot();
    let failureCount = 0;
    let result = { wasFaultReached: true };
    for (let callIndex = 0; result.wasFaultReached; callIndex++) {
      const context = await createContextWithOldMove();
      const oldSnapshot = await readMoveSnapshot(context);

      result = await runWithFault(context, mode, callIndex, () =>
        restoreBackupContent(context, FIXTURE_JSON),
      );
      failureCount += result.isSuccessful ? 0 : 1;
      context.connection.close();

      const snapshot = await readMoveSnapshot(
        await createTestContext({}, context),
      );
      expect(snapshot).toEqual(
        result.isSuccessful ? restoredSnapshot : oldSnapshot,
      );
      expect(listStoredBlobs(context)).toHaveLength(
        snapshot.attachments.length,
      );
      expect(context.fileSystem.listFiles()).toEqual([]);
    }
    expect(failureCount).toBeGreaterThan(10);
  },
);
