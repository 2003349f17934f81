import { getExportFilename } from '../../domain/filenames';
import type { Attachment } from '../../domain/records';
import { compareByCreation } from '../../domain/sorting';
import type { Database } from '../../platform/Database';
import { deleteOrphanedBlobs, writeBlobToFile } from '../blobs';
import { createOutputFile, type OutputFile } from '../outputFiles';
import type { ServiceContext } from '../ServiceContext';
import { requireRecord, runMoveTransaction } from '../transactions';

/** Oldest first. */
export function listTaskAttachments(
  database: Database,
  taskId: string,
): Attachment[] {
  return [...database.listRecordsByTask('attachments', taskId)].sort(
    compareByCreation,
  );
}

export function renameAttachment(
  { database }: ServiceContext,
  attachmentId: string,
  filename: string,
): void {
  const attachment = requireRecord(database, 'attachments', attachmentId);
  runMoveTransaction(database, writer =>
    writer.upsertRecord('attachments', { ...attachment, filename }),
  );
}

export async function deleteAttachment(
  context: ServiceContext,
  attachmentId: string,
): Promise<void> {
  runMoveTransaction(context.database, writer => {
    writer.deleteRecord('thumbnails', attachmentId);
    writer.deleteRecord('attachments', attachmentId);
  });
  await deleteOrphanedBlobs(context);
}

/** Decrypts the original bytes to a temporary file for viewing, saving or sharing. */
export async function exportAttachment(
  context: ServiceContext,
  attachment: Attachment,
): Promise<OutputFile> {
  return createOutputFile(
    context,
    getExportFilename(attachment),
    attachment.mimeType,
    path => writeBlobToFile(context, attachment.blobId, path),
  );
}
