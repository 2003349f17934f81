import { filetypemime, register } from 'magic-bytes.js';
import { ATTACHMENT_MIME_TYPES, type AttachmentMimeType } from './records';

/** Number of leading bytes that detectMimeType needs. */
export const FILE_SIGNATURE_BYTES = 96;

// "ftypheix" at offset 4: the 10-bit HEIC that recent phones write.
register(
  'heif',
  ['0x66', '0x74', '0x79', '0x70', '0x68', '0x65', '0x69', '0x78'],
  { mime: 'image/heif' },
  4,
);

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
