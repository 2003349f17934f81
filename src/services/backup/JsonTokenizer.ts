import { getManyValues, none } from 'stream-chain/core';
import { jsonParser, type Token } from 'stream-json/core/parser.js';
import { BackupError } from './BackupError';

const BYTE_ORDER_MARK_PATTERN = /^\ufeff/;
const INCOMPLETE_UTF8_SEQUENCE_PATTERN =
  /(?:[\xc0-\xff]|[\xe0-\xff][\x80-\xbf]|[\xf0-\xff][\x80-\xbf]{2})$/;
const MAX_KEY_OR_NUMBER_LENGTH = 1024;
const MAX_ESCAPE_LENGTH = '\\u0000'.length;

/** Tokenizes UTF-8 JSON from consecutive byte strings, which hold one byte per character. */
export class JsonTokenizer {
  private readonly parseText = jsonParser({
    packStrings: false,
    streamKeys: false,
    streamNumbers: false,
    maxPackedLength: MAX_KEY_OR_NUMBER_LENGTH,
  });
  private incompleteSequence = '';
  private previousText: string | null = null;

  /** False when the last bytes could have ended inside a character or an escape. */
  isAtCharacterBoundary(): boolean {
    return (
      this.incompleteSequence === '' &&
      !this.previousText?.slice(-MAX_ESCAPE_LENGTH).includes('\\')
    );
  }

  tokenizeBytes(byteString: string): Token[] {
    const decodedText = this.decodeUtf8(byteString);
    const text =
      this.previousText === null
        ? decodedText.replace(BYTE_ORDER_MARK_PATTERN, '')
        : decodedText;
    this.previousText = text;
    return this.readTokens(text, 'not_json');
  }

  finishInput(): Token[] {
    const tokens = this.readTokens(none, 'truncated');
    if (this.incompleteSequence !== '') {
      throw new BackupError('not_utf8');
    }
    return tokens;
  }

  private decodeUtf8(byteString: string): string {
    const bytes = this.incompleteSequence + byteString;
    this.incompleteSequence =
      INCOMPLETE_UTF8_SEQUENCE_PATTERN.exec(bytes.slice(-3))?.[0] ?? '';
    try {
      // Hermes has no TextDecoder; these two native functions decode UTF-8 strictly.
      return decodeURIComponent(
        escape(bytes.slice(0, bytes.length - this.incompleteSequence.length)),
      );
    } catch {
      throw new BackupError('not_utf8');
    }
  }

  private readTokens(
    input: string | typeof none,
    errorCode: 'not_json' | 'truncated',
  ): Token[] {
    try {
      // The parser flushes on the `none` symbol, which its declared type omits.
      const result = this.parseText(input as string);
      return result === none ? [] : getManyValues(result);
    } catch {
      throw new BackupError(errorCode);
    }
  }
}
