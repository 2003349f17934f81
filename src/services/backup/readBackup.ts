import type { FileSystem } from '../../platform/FileSystem';
import { reportCheckpoint, type OperationControl } from '../operations';
import { openPickedFile, type PickedFile } from '../pickedFiles';
import { BackupError } from './BackupError';
import { MAX_BACKUP_BYTES, type Backup } from './backupFormat';
import { BackupParser } from './BackupParser';
import { validateBackup } from './validateBackup';

const READ_CHUNK_BYTES = 768 * 1024;

/**
 * Parses and validates file without touching the database, then releases it.
 * Attachments are decoded into outputDirectory, which the caller deletes.
 */
export async function readBackup(
  fileSystem: FileSystem,
  file: PickedFile,
  outputDirectory: string,
  control: OperationControl,
): Promise<Backup> {
  try {
    const localFile = await openPickedFile(fileSystem, file, MAX_BACKUP_BYTES);
    if (typeof localFile === 'string') {
      throw new BackupError(localFile);
    }
    const { path, sizeBytes } = localFile;
    const parser = new BackupParser(fileSystem, outputDirectory);
    for (
      let startByte = 0;
      startByte < sizeBytes;
      startByte += READ_CHUNK_BYTES
    ) {
      const endByte = Math.min(startByte + READ_CHUNK_BYTES, sizeBytes);
      await parser.parseBytes(
        atob(await fileSystem.readBase64Range(path, startByte, endByte)),
      );
      reportCheckpoint(control, endByte / sizeBytes);
    }
    return await validateBackup(fileSystem, await parser.finishDocument());
  } finally {
    await file.releaseFile();
  }
}
