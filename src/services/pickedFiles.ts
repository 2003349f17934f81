import type { Attachment } from '../domain/records';
import type { CaptureResult } from '../platform/Camera';
import type { PickedDocument } from '../platform/DocumentPicker';
import type { FileSystem } from '../platform/FileSystem';
import type { ServiceContext } from './ServiceContext';
import { deleteTemporaryPath } from './temporaryFiles';

const MAX_PHOTO_DIMENSION_PX = 2560;

/** A file that the user picked and that has not been validated. */
export interface PickedFile {
  filename: string | null;
  /** As reported by the picker, if known before opening. */
  sizeBytes: number | null;
  source: Attachment['source'];
  /** Resolves a local path. */
  openFile(): Promise<string>;
  /** Deletes the plaintext copies. Never rejects. */
  releaseFile(): Promise<void>;
}

function wrapPhoto(
  { fileSystem }: ServiceContext,
  path: string,
  filename: string | null,
  source: Attachment['source'],
): PickedFile {
  return {
    filename,
    sizeBytes: null,
    source,
    openFile: async () => path,
    releaseFile: () => deleteTemporaryPath(fileSystem, path),
  };
}

function wrapDocument(
  { documentPicker, fileSystem }: ServiceContext,
  document: PickedDocument,
): PickedFile {
  let copyDirectory: string | null = null;
  return {
    filename: document.filename,
    sizeBytes: document.sizeBytes,
    source: 'file',
    async openFile() {
      const { path, directory } = await documentPicker.copyDocument(document);
      copyDirectory = directory;
      return path;
    },
    async releaseFile() {
      await Promise.allSettled([
        documentPicker.releaseDocument(document),
        copyDirectory && fileSystem.deletePath(copyDirectory),
      ]);
    },
  };
}

export async function pickDocuments(
  context: ServiceContext,
  options: { allowMultiple: boolean },
): Promise<PickedFile[]> {
  const documents = await context.documentPicker.pickDocuments(options);
  return documents.map(document => wrapDocument(context, document));
}

export async function pickPhotos(
  context: ServiceContext,
  selectionLimit: number,
): Promise<PickedFile[]> {
  const photos = await context.photoPicker.pickPhotos(
    MAX_PHOTO_DIMENSION_PX,
    selectionLimit,
  );
  // Resizing can change the format, so the original extension is dropped.
  return photos.map(({ path, filename }) =>
    wrapPhoto(context, path, filename?.replace(/\.\w+$/, '') ?? null, 'file'),
  );
}

export async function capturePhoto(
  context: ServiceContext,
): Promise<PickedFile | Exclude<CaptureResult['status'], 'captured'>> {
  const result = await context.camera.capturePhoto(MAX_PHOTO_DIMENSION_PX);
  return result.status === 'captured'
    ? wrapPhoto(context, result.path, null, 'camera')
    : result.status;
}

/** Opens file if its size is between 1 and maxBytes, without reading its content. Rejects when it is unreadable. */
export async function openPickedFile(
  fileSystem: FileSystem,
  file: PickedFile,
  maxBytes: number,
): Promise<{ path: string; sizeBytes: number } | 'empty' | 'too_large'> {
  if (file.sizeBytes !== null && file.sizeBytes > maxBytes) {
    return 'too_large';
  }
  try {
    const path = await file.openFile();
    // The reported size can be absent or wrong.
    const sizeBytes = await fileSystem.getFileSize(path);
    if (sizeBytes === 0) {
      return 'empty';
    }
    return sizeBytes > maxBytes ? 'too_large' : { path, sizeBytes };
  } catch (error) {
    // Android cannot copy an empty file.
    if (file.sizeBytes === 0) {
      return 'empty';
    }
    throw error;
  }
}
