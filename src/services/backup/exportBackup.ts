import { countUtf8Bytes } from '../../domain/characters';
import { sanitizePathSegment } from '../../domain/filenames';
import type { Attachment } from '../../domain/records';
import type { Database } from '../../platform/Database';
import { streamBlobBase64 } from '../blobs';
import { requireMove } from '../moves';
import { reportCheckpoint, type OperationControl } from '../operations';
import { createOutputFile, type OutputFile } from '../outputFiles';
import type { ServiceContext } from '../ServiceContext';
import { readSettings, updateSettings } from '../settings';
import { getTimestamp, getToday } from '../time';
import { BackupError } from './BackupError';
import { BACKUP_FORMAT_VERSION, MAX_BACKUP_BYTES } from './backupFormat';

/** JSON text, or an attachment whose base64 content belongs at that position. */
type BackupPart = string | Attachment;

/** Reads all records synchronously, so the parts are one consistent snapshot. */
function listBackupParts(database: Database, exportedAt: string): BackupPart[] {
  const recordsJson = JSON.stringify({
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt,
    move: requireMove(database),
    tasks: database
      .listRecords('tasks')
      .map(task => ({ ...task, notificationId: null })),
    stepEvents: database.listRecords('stepEvents'),
    entries: database.listRecords('entries'),
    payments: database.listRecords('payments'),
    deductions: database.listRecords('deductions'),
  });
  // slice(0, -1) drops an object's closing brace, so that one more property can follow.
  const attachmentParts = database
    .listRecords('attachments')
    .flatMap((attachment, index) => {
      const metadataJson = JSON.stringify({ ...attachment, blobId: undefined });
      return [
        `${index > 0 ? ',' : ''}${metadataJson.slice(0, -1)},"data":"`,
        attachment,
        '"}',
      ];
    });
  return [
    `${recordsJson.slice(0, -1)},"attachments":[`,
    ...attachmentParts,
    ']}',
  ];
}

function sumPartBytes(parts: readonly BackupPart[]): number {
  return parts.reduce(
    (sum, part) =>
      sum +
      (typeof part === 'string'
        ? countUtf8Bytes(part)
        : Math.ceil(part.sizeBytes / 3) * 4),
    0,
  );
}

/** Returns the exact size that exportBackup would write, without reading any blob. */
export function calculateBackupSize(context: ServiceContext): number {
  return sumPartBytes(listBackupParts(context.database, getTimestamp(context)));
}

async function writeParts(
  context: ServiceContext,
  parts: readonly BackupPart[],
  path: string,
  onBytesWritten: (byteCount: number) => void,
): Promise<void> {
  const { fileSystem } = context;
  for (const part of parts) {
    if (typeof part === 'string') {
      await fileSystem.appendText(path, part);
      onBytesWritten(countUtf8Bytes(part));
    } else {
      await streamBlobBase64(context, part.blobId, async base64 => {
        await fileSystem.appendText(path, base64);
        onBytesWritten(base64.length);
      });
    }
  }
}

/** Writes the backup in chunks. Settings.lastBackupAt changes only when the result's saveFile succeeds. */
export async function exportBackup(
  context: ServiceContext,
  control: OperationControl,
): Promise<OutputFile> {
  const { database, fileSystem } = context;
  const exportedAt = getTimestamp(context);
  const { dataRevision } = readSettings(database);
  const parts = listBackupParts(database, exportedAt);
  const expectedBytes = sumPartBytes(parts);
  if (expectedBytes > MAX_BACKUP_BYTES) {
    throw new BackupError('too_large');
  }

  const filename = `${sanitizePathSegment(requireMove(database).name)} backup ${getToday(context)}.json`;
  const file = await createOutputFile(
    context,
    filename,
    'application/json',
    async path => {
      let writtenBytes = 0;
      await writeParts(context, parts, path, byteCount => {
        writtenBytes += byteCount;
        reportCheckpoint(control, writtenBytes / expectedBytes);
      });
      const actualBytes = await fileSystem.getFileSize(path);
      if (actualBytes !== expectedBytes) {
        throw new Error(
          `backup has ${actualBytes} bytes, expected ${expectedBytes}`,
        );
      }
    },
  );

  return {
    ...file,
    async saveFile() {
      const result = await file.saveFile();
      if (result === 'saved') {
        updateSettings(database, {
          lastBackupAt: exportedAt,
          lastBackupRevision: dataRevision,
        });
      }
      return result;
    },
  };
}
