import { MAX_ATTACHMENT_BYTES } from '../../domain/records';
import type { FileSystem } from '../../platform/FileSystem';
import { BackupError } from './BackupError';

const FLUSH_LENGTH = 1024 * 1024;

/** Returns null unless base64 is padded, in the standard alphabet and free of whitespace. */
function countDecodedBytes(base64: string): number | null {
  const paddingLength =
    Number(base64.endsWith('=')) + Number(base64.endsWith('=='));
  const expectedCount = (base64.length / 4) * 3 - paddingLength;
  try {
    return atob(base64).length === expectedCount ? expectedCount : null;
  } catch {
    return null;
  }
}

/** Validates the base64 of one attachment as it arrives and decodes it to a file. */
export class Base64FileWriter {
  readonly outputPath: string;
  private readonly fileSystem: FileSystem;
  private readonly jsonPath: readonly PropertyKey[];
  private pendingText = '';
  private writtenBytes = 0;

  constructor(
    fileSystem: FileSystem,
    outputPath: string,
    jsonPath: readonly PropertyKey[],
  ) {
    this.fileSystem = fileSystem;
    this.outputPath = outputPath;
    this.jsonPath = jsonPath;
  }

  addText(text: string): void {
    this.pendingText += text;
  }

  /** Writes the complete groups of four characters, once enough are pending. */
  async flushIfFull(): Promise<void> {
    const text = this.pendingText;
    if (text.length >= FLUSH_LENGTH) {
      const completeLength = text.length - (text.length % 4);
      this.pendingText = text.slice(completeLength);
      await this.writeBase64(text.slice(0, completeLength));
    }
  }

  async finishFile(): Promise<void> {
    const text = this.pendingText;
    if (text !== '') {
      await this.writeBase64(text.padEnd(Math.ceil(text.length / 4) * 4, '='));
    }
    if (this.writtenBytes === 0) {
      throw new BackupError('size_mismatch', this.jsonPath);
    }
  }

  private async writeBase64(base64: string): Promise<void> {
    const byteCount = countDecodedBytes(base64);
    const followsPadding = this.writtenBytes % 3 !== 0;
    if (byteCount === null || followsPadding) {
      throw new BackupError('invalid_base64', this.jsonPath);
    }
    this.writtenBytes += byteCount;
    if (this.writtenBytes > MAX_ATTACHMENT_BYTES) {
      throw new BackupError('attachment_too_large', this.jsonPath);
    }
    await this.fileSystem.appendBase64(this.outputPath, base64);
  }
}
