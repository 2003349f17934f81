import { joinLabels } from '../../domain/labels';
import type { FailureText } from '../../hooks/useDialogs';
import { BackupError } from '../../services/backup/BackupError';

const RECORD_LABELS: Record<PropertyKey, string> = {
  move: 'The move',
  tasks: 'Task',
  stepEvents: 'Step',
  entries: 'Activity entry',
  payments: 'Payment',
  deductions: 'Deduction',
  attachments: 'Attachment',
};

function describeCause({ code, path }: BackupError): string {
  const [table = '', index] = path;
  const recordLabel =
    Object.hasOwn(RECORD_LABELS, table) && path.length > 1
      ? RECORD_LABELS[table]
      : null;
  const subject = recordLabel
    ? joinLabels(
        [recordLabel, typeof index === 'number' && String(index + 1)],
        ' ',
      )
    : 'The file';
  const field = path[path.length - 1];

  switch (code) {
    case 'too_large':
      return 'Backups can be up to 200 MB.';
    case 'newer_version':
      return 'It was made by a newer version of the app.';
    case 'empty':
      return 'The file is empty.';
    case 'not_json':
      return 'The file is damaged, or is not a JSON file.';
    case 'not_utf8':
      return 'The file is not UTF-8 text. Choose the .json file that Handback exported.';
    case 'truncated':
      return 'The file ends too early. It may not have been copied or downloaded completely.';
    case 'not_a_backup':
      return 'The file was not made by Handback.';
    case 'too_many_records':
      return 'The file has more than 100,000 records.';
    case 'too_deep':
      return 'The file has more than 16 levels of nesting.';
    case 'invalid_field':
      return `${subject} has a missing or invalid ${typeof field === 'string' ? `“${field}”` : 'value'}.`;
    case 'duplicate_id':
      return `${subject} has the same ID as an earlier one.`;
    case 'broken_reference':
      return `${subject} belongs to a ${table === 'tasks' ? 'move' : 'task'} that is not in the file.`;
    case 'amount_too_large':
      return `${subject} has an amount of more than 11 digits.`;
    case 'too_many_attachments':
      return 'A task has more than 30 attachments.';
    case 'invalid_base64':
    case 'checksum_mismatch':
      return `${subject} has damaged contents.`;
    case 'attachment_too_large':
      return `${subject} is larger than 15 MB.`;
    case 'size_mismatch':
      return `${subject} is not the size that the backup says.`;
    case 'type_mismatch':
      return `${subject} is not the type of file that the backup says.`;
  }
}

const TITLES: Partial<Record<BackupError['code'], string>> = {
  too_large: 'File too large to restore',
  newer_version: 'Update Handback to restore this backup',
};

export function getRestoreFailureText(error: unknown): FailureText {
  if (error instanceof BackupError) {
    return {
      title: TITLES[error.code] ?? 'Not a valid backup',
      message: `${describeCause(error)} Nothing was changed.`,
    };
  }
  return {
    title: 'Couldn’t restore the backup',
    message:
      'The file couldn’t be read, or your phone ran out of space. Nothing was changed.',
  };
}
