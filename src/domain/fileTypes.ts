import { filetypemime } from 'magic-bytes.js';
import { ATTACHMENT_MIME_TYPES, type AttachmentMimeType } from './records';

/** Number of leading bytes that detectMimeType needs. */
export const FILE_SIGNATURE_BYTES = 96;

/** Returns null when the signature is not a supported attachment type. */
export function detectMimeType(
  leadingBytes: Uint8Array,
): AttachmentMimeType | null {
  const detectedTypes = filetypemime(leadingBytes).map(mimeType =>
    mimeType === 'image/heif' ? 'image/heic' : mimeType,
  );
  return (
    ATTACHMENT_MIME_TYPES.find(mimeType => detectedTypes.includes(mimeType)) ??
    null
  );
}
