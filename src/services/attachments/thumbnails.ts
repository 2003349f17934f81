import type { AttachmentMimeType } from '../../domain/records';
import type { ServiceContext } from '../ServiceContext';
import { deleteTemporaryPath } from '../temporaryFiles';

const THUMBNAIL_DIMENSION_PX = 400;

/** Resolves a base64 JPEG, or null for a PDF or an image that the device cannot decode. */
export async function createThumbnail(
  { fileSystem, imageResizer }: ServiceContext,
  sourcePath: string,
  mimeType: AttachmentMimeType,
): Promise<string | null> {
  if (mimeType === 'application/pdf') {
    return null;
  }
  const thumbnailPath = await imageResizer
    .resizeImage(sourcePath, THUMBNAIL_DIMENSION_PX)
    .catch(() => null);
  if (thumbnailPath === null) {
    return null;
  }
  try {
    return await fileSystem.readBase64(thumbnailPath);
  } finally {
    await deleteTemporaryPath(fileSystem, thumbnailPath);
  }
}
