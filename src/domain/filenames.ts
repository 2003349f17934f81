import { countUtf8Bytes } from './characters';
import {
  MAX_FILENAME_LENGTH,
  type Attachment,
  type AttachmentMimeType,
} from './records';

/** The first extension of each type is its default. */
const EXTENSIONS: Record<AttachmentMimeType, readonly [string, ...string[]]> = {
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'image/heic': ['.heic', '.heif'],
  'application/pdf': ['.pdf'],
};

/** Leaves room for a counter and an extension within a file system's 255 bytes. */
const MAX_STEM_BYTES = 200;

// Path separators, control characters, direction overrides and characters that Windows forbids.
const UNSAFE_CHARACTER_PATTERN =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u001f\u007f/\\:*?"<>|\u202a-\u202e\u2066-\u2069]+/g;
const WINDOWS_RESERVED_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Returns the stem and an extension that matches mimeType. */
function splitFilename(
  filename: string,
  mimeType: AttachmentMimeType,
): [string, string] {
  const extension = /\.[a-z]+$/i.exec(filename)?.[0] ?? '';
  return EXTENSIONS[mimeType].includes(extension.toLowerCase())
    ? [filename.slice(0, -extension.length), extension]
    : [filename, EXTENSIONS[mimeType][0]];
}

/** Keeps whole code points while their summed size is at most maxSize. */
function truncateText(
  text: string,
  maxSize: number,
  measureSize: (character: string) => number,
): string {
  let size = 0;
  return Array.from(text)
    .filter(character => (size += measureSize(character)) <= maxSize)
    .join('');
}

/** Returns the name to store: within the length limit and with the type's extension. */
export function normalizeFilename(
  filename: string,
  mimeType: AttachmentMimeType,
): string {
  const [stem, extension] = splitFilename(
    filename.normalize('NFC').trim(),
    mimeType,
  );
  return (
    truncateText(
      stem,
      MAX_FILENAME_LENGTH - extension.length,
      character => character.length,
    ) + extension
  );
}

/** Converts user text to one path segment that is valid on phones, macOS and Windows. */
export function sanitizePathSegment(text: string): string {
  const safeText = text
    .normalize('NFC')
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const segment = truncateText(
    safeText,
    MAX_STEM_BYTES,
    countUtf8Bytes,
  ).replace(/[. ]+$/, '');
  return WINDOWS_RESERVED_NAME_PATTERN.test(segment)
    ? `_${segment}`
    : segment || 'Untitled';
}

/** Returns a safe name for attachment that differs, ignoring case, from all of usedFilenames. */
export function getExportFilename(
  { filename, mimeType }: Attachment,
  usedFilenames: readonly string[] = [],
): string {
  const [stem, extension] = splitFilename(filename, mimeType);
  const safeStem = sanitizePathSegment(stem);
  const usedNames = new Set(usedFilenames.map(name => name.toLowerCase()));
  let candidate = safeStem + extension;
  for (let counter = 2; usedNames.has(candidate.toLowerCase()); counter++) {
    candidate = `${safeStem} (${counter})${extension}`;
  }
  return candidate;
}
