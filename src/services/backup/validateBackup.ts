import { z } from 'zod';
import { MAX_INTEGER_DIGITS } from '../../domain/amountFormat';
import {
  MAX_ATTACHMENTS_PER_TASK,
  TASK_CHILD_TABLE_NAMES,
} from '../../domain/records';
import type { FileSystem } from '../../platform/FileSystem';
import { readMimeType } from '../attachments/fileTypes';
import { BackupError, type BackupErrorCode } from './BackupError';
import { backupSchema, type Backup } from './backupFormat';

const versionedSchema = z.object({ formatVersion: z.unknown().nonoptional() });

function parseSchema(document: unknown): Backup {
  if (!versionedSchema.safeParse(document).success) {
    throw new BackupError('not_a_backup');
  }
  const result = backupSchema.safeParse(document);
  if (!result.success) {
    throw new BackupError('invalid_field', result.error.issues[0]?.path);
  }
  return result.data;
}

/** Throws code at the first record of table for which isValid returns false. */
function checkRecords<Item>(
  records: readonly Item[],
  table: keyof Backup,
  code: BackupErrorCode,
  isValid: (record: Item) => boolean,
): void {
  const index = records.findIndex(record => !isValid(record));
  if (index >= 0) {
    throw new BackupError(code, [table, index]);
  }
}

/** Returns a function that counts how often it has been called with each key. */
function createCounter(): (key: string) => number {
  const countsByKey = new Map<string, number>();
  return key => {
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    return count;
  };
}

function checkUniqueIds(backup: Backup): void {
  for (const table of ['tasks', ...TASK_CHILD_TABLE_NAMES] as const) {
    const countId = createCounter();
    checkRecords<{ id: string }>(
      backup[table],
      table,
      'duplicate_id',
      ({ id }) => countId(id) === 1,
    );
  }
}

function checkReferences(backup: Backup): void {
  checkRecords(
    backup.tasks,
    'tasks',
    'broken_reference',
    ({ moveId }) => moveId === backup.move.id,
  );
  const taskIds = new Set(backup.tasks.map(({ id }) => id));
  for (const table of TASK_CHILD_TABLE_NAMES) {
    checkRecords<{ taskId: string }>(
      backup[table],
      table,
      'broken_reference',
      ({ taskId }) => taskIds.has(taskId),
    );
  }
}

function checkLimits(backup: Backup): void {
  const amountLimit =
    10 ** (MAX_INTEGER_DIGITS + backup.move.minorUnitExponent);
  checkRecords(
    backup.tasks,
    'tasks',
    'amount_too_large',
    task => (task.expectedRefundMinor ?? 0) < amountLimit,
  );
  for (const table of ['payments', 'deductions'] as const) {
    checkRecords<{ amountMinor: number }>(
      backup[table],
      table,
      'amount_too_large',
      ({ amountMinor }) => amountMinor < amountLimit,
    );
  }
  const countAttachment = createCounter();
  checkRecords(
    backup.attachments,
    'attachments',
    'too_many_attachments',
    ({ taskId }) => countAttachment(taskId) <= MAX_ATTACHMENTS_PER_TASK,
  );
}

async function checkAttachmentFiles(
  fileSystem: FileSystem,
  backup: Backup,
): Promise<void> {
  for (const [
    index,
    { dataPath, mimeType, sha256, sizeBytes },
  ] of backup.attachments.entries()) {
    if ((await fileSystem.getFileSize(dataPath)) !== sizeBytes) {
      throw new BackupError('size_mismatch', ['attachments', index]);
    }
    if ((await readMimeType(fileSystem, dataPath, sizeBytes)) !== mimeType) {
      throw new BackupError('type_mismatch', ['attachments', index]);
    }
    if (sha256 && (await fileSystem.calculateSha256(dataPath)) !== sha256) {
      throw new BackupError('checksum_mismatch', ['attachments', index]);
    }
  }
}

/** Validates the output of BackupParser. Rejects with BackupError at the first violation. */
export async function validateBackup(
  fileSystem: FileSystem,
  document: unknown,
): Promise<Backup> {
  const backup = parseSchema(document);
  checkUniqueIds(backup);
  checkReferences(backup);
  checkLimits(backup);
  await checkAttachmentFiles(fileSystem, backup);
  return backup;
}
