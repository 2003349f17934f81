import { normalizeFilename } from '../../domain/filenames';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENTS_PER_TASK,
  type AttachmentMimeType,
} from '../../domain/records';
import { getZonedTime } from '../../domain/timeZones';
import { createBlobFromFile, runBlobOperation } from '../blobs';
import { createId } from '../ids';
import { reportCheckpoint, type OperationControl } from '../operations';
import { openPickedFile, type PickedFile } from '../pickedFiles';
import type { ServiceContext } from '../ServiceContext';
import { getTimestamp, getToday } from '../time';
import { requireRecord, runMoveTransaction } from '../transactions';
import { readMimeType } from './fileTypes';
import { createThumbnail } from './thumbnails';

export type RejectionReason =
  | 'limit_reached'
  | 'too_large'
  | 'unsupported_type'
  | 'empty'
  | 'unreadable'
  | 'write_failed';

export interface Rejection {
  filename: string;
  reason: RejectionReason;
}

interface ValidFile {
  path: string;
  mimeType: AttachmentMimeType;
  sizeBytes: number;
}

/** A file without a name is named by date and time. */
function getFilename(context: ServiceContext, file: PickedFile): string {
  const time = getZonedTime(
    context.clock.getEpochMs(),
    context.localization.getTimeZone(),
  ).replace(/:/g, '.');
  return (
    file.filename?.trim() ||
    `${file.source === 'camera' ? 'Photo' : 'File'} ${getToday(context)} ${time}`
  );
}

async function validateFile(
  { fileSystem }: ServiceContext,
  file: PickedFile,
): Promise<ValidFile | RejectionReason> {
  try {
    const localFile = await openPickedFile(
      fileSystem,
      file,
      MAX_ATTACHMENT_BYTES,
    );
    if (typeof localFile === 'string') {
      return localFile;
    }
    const mimeType = await readMimeType(
      fileSystem,
      localFile.path,
      localFile.sizeBytes,
    );
    return mimeType ? { ...localFile, mimeType } : 'unsupported_type';
  } catch {
    return 'unreadable';
  }
}

async function storeAttachment(
  context: ServiceContext,
  taskId: string,
  file: PickedFile,
  { path, mimeType, sizeBytes }: ValidFile,
): Promise<void> {
  const { database, fileSystem } = context;
  const id = createId();
  const sha256 = await fileSystem.calculateSha256(path);
  const jpegBase64 = await createThumbnail(context, path, mimeType);
  const blobId = await createBlobFromFile(context, path, sizeBytes);
  requireRecord(database, 'tasks', taskId);
  runMoveTransaction(database, writer => {
    writer.upsertRecord('attachments', {
      id,
      taskId,
      filename: normalizeFilename(getFilename(context, file), mimeType),
      mimeType,
      sizeBytes,
      sha256,
      blobId,
      source: file.source,
      createdAt: getTimestamp(context),
    });
    if (jpegBase64) {
      writer.upsertRecord('thumbnails', { id, jpegBase64 });
    }
  });
}

async function attachFile(
  context: ServiceContext,
  taskId: string,
  file: PickedFile,
): Promise<RejectionReason | null> {
  if (
    context.database.listRecordsByTask('attachments', taskId).length >=
    MAX_ATTACHMENTS_PER_TASK
  ) {
    return 'limit_reached';
  }
  const validation = await validateFile(context, file);
  if (typeof validation === 'string') {
    return validation;
  }
  try {
    await storeAttachment(context, taskId, file, validation);
    return null;
  } catch {
    return 'write_failed';
  }
}

/** Attaches each valid file, releases all files and resolves the rejected ones. */
export async function attachFiles(
  context: ServiceContext,
  taskId: string,
  files: readonly PickedFile[],
  control: OperationControl,
): Promise<Rejection[]> {
  const rejections: Rejection[] = [];
  try {
    await runBlobOperation(context, async () => {
      for (const [index, file] of files.entries()) {
        reportCheckpoint(control, index / files.length);
        const reason = await attachFile(context, taskId, file);
        if (reason) {
          rejections.push({ filename: getFilename(context, file), reason });
        }
      }
    });
  } finally {
    await Promise.all(files.map(file => file.releaseFile()));
  }
  return rejections;
}
