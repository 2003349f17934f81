import {
  exportBackupBytes,
  restoreBackupContent,
} from '../../../test/backupHelpers';
import { buildAttachment, insertRecords } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import fixture from '../../../test/fixtures/backup-v1.json';
import {
  createCancellingControl,
  UNINTERRUPTED_CONTROL,
} from '../../../test/operationHelpers';
import { MAX_ATTACHMENT_BYTES } from '../../domain/records';
import { CancellationError } from '../operations';
import { calculateBackupSize, exportBackup } from './exportBackup';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await restoreBackupContent(context, JSON.stringify(fixture));
});

test('writes exactly the document of the version 1 fixture', async () => {
  expect(JSON.parse(await exportBackupBytes(context))).toStrictEqual(fixture);
});

test('calculateBackupSize equals the size of the written file', async () => {
  expect(calculateBackupSize(context)).toBe(
    (await exportBackupBytes(context)).length,
  );
});

test('refuses more than 200 MB before writing', async () => {
  const attachments = Array.from({ length: 10 }, () =>
    buildAttachment({
      taskId: fixture.tasks[0].id,
      sizeBytes: MAX_ATTACHMENT_BYTES,
    }),
  );
  insertRecords(context.database, { attachments });
  const appendSpy = jest.spyOn(context.fileSystem, 'appendText');
  await expect(
    exportBackup(context, UNINTERRUPTED_CONTROL),
  ).rejects.toMatchObject({ code: 'too_large' });
  expect(appendSpy).not.toHaveBeenCalled();
});

test('rejects when the file system silently drops a write', async () => {
  jest.spyOn(context.fileSystem, 'appendText').mockResolvedValueOnce(undefined);
  await expect(exportBackup(context, UNINTERRUPTED_CONTROL)).rejects.toThrow(
    /backup has \d+ bytes/,
  );
});

test('deletes the partial file after a cancel', async () => {
  await expect(
    exportBackup(context, createCancellingControl(2)),
  ).rejects.toThrow(CancellationError);
  expect(await context.fileSystem.listTemporaryPaths()).toEqual([]);
});
