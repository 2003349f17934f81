import { Assembler } from 'stream-json/core/assembler.js';
import type { Token } from 'stream-json/core/parser.js';
import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT_VERSION,
  MAX_BACKUP_DEPTH,
  MAX_BACKUP_RECORDS,
} from './backupFormat';

// These two bound memory for unrelated files; the schema sets the exact limits.
const MAX_STRING_LENGTH = 64 * 1024;
const MAX_KEY_COUNT = MAX_BACKUP_RECORDS * 20;

const VALUE_TOKEN_NAMES = new Set<Token['name']>([
  'startObject',
  'startArray',
  'stringValue',
  'numberValue',
  'nullValue',
  'trueValue',
  'falseValue',
]);

/** Builds the JSON document from tokens, and refuses it as soon as it passes a limit. */
export class BackupAssembler {
  private readonly assembler = new Assembler();
  private pendingString = '';
  private recordCount = 0;
  private keyCount = 0;

  getDocument(): unknown {
    return this.assembler.current;
  }

  /** Returns the location of the next value if it is an attachment's data, and otherwise null. */
  findAttachmentDataPath(): PropertyKey[] | null {
    const { assembler } = this;
    const isAttachmentData =
      assembler.key === 'data' &&
      assembler.depth === 3 &&
      assembler.path[0] === 'attachments';
    return isAttachmentData ? assembler.path : null;
  }

  consumeToken(token: Token): void {
    switch (token.name) {
      case 'startString':
        this.pendingString = '';
        break;
      case 'stringChunk':
        this.pendingString += token.value;
        if (this.pendingString.length > MAX_STRING_LENGTH) {
          throw new BackupError('invalid_field', this.assembler.path);
        }
        break;
      case 'endString':
        this.consumeToken({ name: 'stringValue', value: this.pendingString });
        break;
      default:
        this.checkLimits(token);
        this.assembler.consume(token);
    }
  }

  private checkLimits(token: Token): void {
    const { current, depth, key } = this.assembler;
    if (depth === 0 && token.name !== 'startObject') {
      throw new BackupError('not_a_backup');
    }
    if (
      depth === 1 &&
      key === 'formatVersion' &&
      token.name === 'numberValue' &&
      Number(token.value) > BACKUP_FORMAT_VERSION
    ) {
      throw new BackupError('newer_version');
    }
    if (
      depth === MAX_BACKUP_DEPTH &&
      (token.name === 'startObject' || token.name === 'startArray')
    ) {
      throw new BackupError('too_deep');
    }
    if (token.name === 'keyValue') {
      this.keyCount += 1;
    } else if (Array.isArray(current) && VALUE_TOKEN_NAMES.has(token.name)) {
      this.recordCount += 1;
    }
    if (
      this.recordCount > MAX_BACKUP_RECORDS ||
      this.keyCount > MAX_KEY_COUNT
    ) {
      throw new BackupError('too_many_records');
    }
  }
}
