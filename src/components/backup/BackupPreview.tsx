import type { ReactElement } from 'react';
import { formatMediumDate } from '../../domain/dates';
import { usePlatform } from '../../hooks/usePlatform';
import type { Backup } from '../../services/backup/backupFormat';
import { getLocalDate } from '../../services/time';
import { SplitRow } from '../ui/SplitRow';
import { Text } from '../ui/Text';

export function BackupPreview({ backup }: { backup: Backup }): ReactElement {
  const platform = usePlatform();
  const rows = [
    ['Exported', formatMediumDate(getLocalDate(platform, backup.exportedAt))],
    ['Tasks', backup.tasks.length],
    ['Activity entries', backup.entries.length],
    ['Payments', backup.payments.length],
    ['Deductions', backup.deductions.length],
    ['Attachments', backup.attachments.length],
  ] as const;
  return (
    <>
      <Text variant="rowTitle">{backup.move.name}</Text>
      {rows.map(([label, value]) => (
        <SplitRow
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
        >
          <Text variant="small" color="textSecondary">
            {label}
          </Text>
          <Text variant="smallMedium" isNumeric>
            {value}
          </Text>
        </SplitRow>
      ))}
    </>
  );
}
