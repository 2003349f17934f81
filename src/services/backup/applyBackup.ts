import type { Attachment, Thumbnail } from '../../domain/records';
import { createThumbnail } from '../attachments/thumbnails';
import { createBlobFromFile, runBlobOperation } from '../blobs';
import { deleteMoveRecords } from '../moves';
import { reportCheckpoint, type OperationControl } from '../operations';
import type { ServiceContext } from '../ServiceContext';
import { deleteTemporaryPath } from '../temporaryFiles';
import { runMoveTransaction } from '../transactions';
import type { Backup } from './backupFormat';

/**
 * Replaces the current move with backup. Blobs are written under new ids, so the
 * current move stays whole until the one transaction that replaces its records.
 */
export function applyBackup(
  context: ServiceContext,
  backup: Backup,
  control: OperationControl,
): Promise<void> {
  const { database, fileSystem } = context;
  return runBlobOperation(context, async () => {
    const attachments: Attachment[] = [];
    const thumbnails: Thumbnail[] = [];
    for (const { dataPath, ...attachment } of backup.attachments) {
      reportCheckpoint(control, attachments.length / backup.attachments.length);
      const blobId = await createBlobFromFile(
        context,
        dataPath,
        attachment.sizeBytes,
      );
      const sha256 =
        attachment.sha256 ?? (await fileSystem.calculateSha256(dataPath));
      attachments.push({ ...attachment, sha256, blobId });
      const jpegBase64 = await createThumbnail(
        context,
        dataPath,
        attachment.mimeType,
      );
      if (jpegBase64) {
        thumbnails.push({ id: attachment.id, jpegBase64 });
      }
      await deleteTemporaryPath(fileSystem, dataPath);
    }
    reportCheckpoint(control, 1);

    runMoveTransaction(database, writer => {
      deleteMoveRecords(database, writer);
      writer.upsertRecord('moves', backup.move);
      for (const table of [
        'tasks',
        'stepEvents',
        'entries',
        'payments',
        'deductions',
      ] as const) {
        backup[table].forEach(record => writer.upsertRecord(table, record));
      }
      attachments.forEach(record => writer.upsertRecord('attachments', record));
      thumbnails.forEach(record => writer.upsertRecord('thumbnails', record));
    });
  });
}
