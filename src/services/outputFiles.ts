import type { ServiceContext } from './ServiceContext';
import {
  createTemporaryDirectory,
  deleteTemporaryPath,
} from './temporaryFiles';

/** A temporary plaintext file that the user can view, save or share. */
export interface OutputFile {
  path: string;
  filename: string;
  sizeBytes: number;
  saveFile(): Promise<'saved' | 'cancelled'>;
  shareFile(): Promise<void>;
  /** Deletes the file, unless it was shared: the receiving app reads it later, so the next launch deletes it. */
  releaseFile(): Promise<void>;
}

/** Calls writeContent with a path in a new directory, which is deleted if it fails or writes nothing. */
export async function createOutputFile(
  { fileExporter, fileSystem }: ServiceContext,
  filename: string,
  mimeType: string,
  writeContent: (path: string) => Promise<void>,
): Promise<OutputFile> {
  const directory = await createTemporaryDirectory(fileSystem);
  const path = `${directory}/${filename}`;
  let sizeBytes: number;
  try {
    await writeContent(path);
    sizeBytes = await fileSystem.getFileSize(path);
    if (sizeBytes === 0) {
      throw new Error(`output file of mimeType ${mimeType} is empty`);
    }
  } catch (error) {
    await deleteTemporaryPath(fileSystem, directory);
    throw error;
  }

  let isShared = false;
  return {
    path,
    filename,
    sizeBytes,
    saveFile: () => fileExporter.saveFile({ path, mimeType }),
    shareFile() {
      isShared = true;
      return fileExporter.shareFile({ path, mimeType });
    },
    async releaseFile() {
      if (!isShared) {
        await deleteTemporaryPath(fileSystem, directory);
      }
    },
  };
}
