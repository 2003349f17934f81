/**
 * The plain Node environment resolves Realm's Node engine instead of the phone's.
 *
 * @jest-environment node
 */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { BYTES_PER_MEGABYTE } from '../../src/domain/records';
import { deleteAttachment } from '../../src/services/attachments/attachments';
import { resetStorage } from '../../src/services/storage';
import { exportBackupBytes, restoreBackupContent } from '../backupHelpers';
import { buildEntry, buildMove, buildPayment, buildTask } from '../builders';
import { createTestContext } from '../createTestContext';
import { createFakeDeviceServices } from '../fakes/deviceServices';
import { createTemporaryRealm, MISSING_ENGINE_REASON } from '../realmEngine';
import { buildFileBytes } from '../sampleFiles';
import { insertAttachment, readMoveSnapshot } from '../storageHelpers';
import { defineStorageContract } from './storageContract';

if (MISSING_ENGINE_REASON) {
  process.stderr.write(`Skipping the Realm tests: ${MISSING_ENGINE_REASON}.\n`);
}

(MISSING_ENGINE_REASON ? describe.skip : describe)('encrypted Realm', () => {
  let realm: ReturnType<typeof createTemporaryRealm>;

  beforeEach(() => {
    realm = createTemporaryRealm();
  });
  afterEach(() => realm.deleteDirectory());
  afterAll(() => require('realm').shutdown());

  describe('contract', () =>
    defineStorageContract(() => realm.databaseManager));

  describe('services', () => {
    const task = buildTask({ title: 'PLAINTEXT-MARKER' });
    const taskId = task.id;
    let context;

    beforeEach(async () => {
      const records = {
        moves: [buildMove()],
        tasks: [task],
        payments: [buildPayment({ taskId })],
        entries: [buildEntry({ taskId })],
      };
      context = await createTestContext(records, {
        ...createFakeDeviceServices(),
        databaseManager: realm.databaseManager,
      });
    });
    afterEach(() => context.connection.close());

    test('writes no plaintext of records or attachments to disk', async () => {
      await insertAttachment(
        context,
        { taskId },
        Buffer.from('%PDF PLAINTEXT-MARKER'),
      );
      context.connection.close();
      const filenames = readdirSync(realm.directory).filter(name =>
        statSync(join(realm.directory, name)).isFile(),
      );
      expect(filenames).toEqual(
        expect.arrayContaining(['records.realm', 'blobs.realm']),
      );
      expect(
        filenames.filter(name =>
          readFileSync(join(realm.directory, name)).includes(
            'PLAINTEXT-MARKER',
          ),
        ),
      ).toEqual([]);
    });

    test('shrinks the blob file after a large attachment is deleted', async () => {
      const { id } = await insertAttachment(
        context,
        { taskId },
        buildFileBytes('pdf', 8 * BYTES_PER_MEGABYTE),
      );
      await deleteAttachment(context, id);
      expect(statSync(join(realm.directory, 'blobs.realm')).size).toBeLessThan(
        BYTES_PER_MEGABYTE,
      );
    });

    test('restores an exported backup after all data was deleted', async () => {
      await insertAttachment(
        context,
        { taskId },
        buildFileBytes('pdf', 3 * BYTES_PER_MEGABYTE + 1),
      );
      await insertAttachment(
        context,
        { taskId, mimeType: 'image/jpeg' },
        buildFileBytes('jpeg'),
      );
      const expected = await readMoveSnapshot(context);
      const backupBytes = await exportBackupBytes(context);
      context.connection.close();

      const storage = await resetStorage(context);
      context = { ...storage.context, connection: storage.connection };
      expect(context.database.listRecords('moves')).toEqual([]);
      await restoreBackupContent(context, backupBytes);
      context.connection.close();
      context = await createTestContext({}, context);

      expect(await readMoveSnapshot(context)).toEqual(expected);
    });
  });
});
