import { toUint8Array } from 'js-base64';
import { detectMimeType, FILE_SIGNATURE_BYTES } from '../../domain/fileTypes';
import type { AttachmentMimeType } from '../../domain/records';
import type { FileSystem } from '../../platform/FileSystem';

/** Reads only the signature. Resolves null for an unsupported type. */
export async function readMimeType(
  fileSystem: FileSystem,
  path: string,
  sizeBytes: number,
): Promise<AttachmentMimeType | null> {
  const base64 = await fileSystem.readBase64Range(
    path,
    0,
    Math.min(sizeBytes, FILE_SIGNATURE_BYTES),
  );
  return detectMimeType(toUint8Array(base64));
}
