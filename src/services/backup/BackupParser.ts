import type { Token } from 'stream-json/core/parser.js';
import type { FileSystem } from '../../platform/FileSystem';
import { createId } from '../ids';
import { BackupAssembler } from './BackupAssembler';
import { Base64FileWriter } from './Base64FileWriter';
import { JsonTokenizer } from './JsonTokenizer';

/** Small slices keep most attachment data out of the tokenizer. */
const SLICE_BYTES = 16 * 1024;
const LINE_BREAK_PATTERN = /[\r\n]/g;

/**
 * Parses a backup incrementally. The data of each attachment is decoded to a
 * file in outputDirectory, and the document holds that file's path instead.
 */
export class BackupParser {
  private readonly tokenizer = new JsonTokenizer();
  private readonly assembler = new BackupAssembler();
  private readonly fileSystem: FileSystem;
  private readonly outputDirectory: string;
  /** Non-null inside the data string of an attachment. */
  private dataWriter: Base64FileWriter | null = null;

  constructor(fileSystem: FileSystem, outputDirectory: string) {
    this.fileSystem = fileSystem;
    this.outputDirectory = outputDirectory;
  }

  /** byteString holds one byte per character. */
  async parseBytes(byteString: string): Promise<void> {
    for (let offset = 0; offset < byteString.length; offset += SLICE_BYTES) {
      const slice = byteString.slice(offset, offset + SLICE_BYTES);
      if (this.dataWriter && this.isPlainStringContent(slice)) {
        this.dataWriter.addText(slice);
      } else {
        await this.consumeTokens(this.tokenizer.tokenizeBytes(slice));
      }
    }
    await this.dataWriter?.flushIfFull();
  }

  async finishDocument(): Promise<unknown> {
    await this.consumeTokens(this.tokenizer.finishInput());
    return this.assembler.getDocument();
  }

  /** Inside a string, a slice without a quote or an escape cannot change the tokenizer's state. */
  private isPlainStringContent(slice: string): boolean {
    return (
      this.tokenizer.isAtCharacterBoundary() &&
      !slice.includes('"') &&
      !slice.includes('\\')
    );
  }

  private async consumeTokens(tokens: readonly Token[]): Promise<void> {
    for (const token of tokens) {
      if (!this.dataWriter) {
        this.consumeDocumentToken(token);
      } else if (token.name === 'stringChunk') {
        this.dataWriter.addText(token.value.replace(LINE_BREAK_PATTERN, ''));
      } else {
        await this.dataWriter.finishFile();
        this.assembler.consumeToken({
          name: 'stringValue',
          value: this.dataWriter.outputPath,
        });
        this.dataWriter = null;
      }
    }
  }

  private consumeDocumentToken(token: Token): void {
    const jsonPath =
      token.name === 'startString'
        ? this.assembler.findAttachmentDataPath()
        : null;
    if (jsonPath) {
      this.dataWriter = new Base64FileWriter(
        this.fileSystem,
        `${this.outputDirectory}/${createId()}`,
        jsonPath,
      );
    } else {
      this.assembler.consumeToken(token);
    }
  }
}
