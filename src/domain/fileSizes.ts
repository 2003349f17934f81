import { BYTES_PER_MEGABYTE } from './records';

/** Returns "240 KB", "3.4 MB" or "38 MB". Rounds up, so a size above a limit never reads as equal to it. */
export function formatFileSize(
  sizeBytes: number,
  decimalSeparator: string,
): string {
  const megabytes = sizeBytes / BYTES_PER_MEGABYTE;
  if (megabytes < 1) {
    return `${Math.ceil(sizeBytes / 1024)} KB`;
  }
  const rounded =
    megabytes < 20 ? Math.ceil(megabytes * 10) / 10 : Math.ceil(megabytes);
  return `${String(rounded).replace('.', decimalSeparator)} MB`;
}
