import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFileSize } from '../../domain/fileSizes';
import { formatCount, joinLabels } from '../../domain/labels';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useAmountFormat } from '../../hooks/useMove';
import { useServices } from '../../hooks/useServices';
import { MAX_BACKUP_BYTES } from '../../services/backup/backupFormat';
import { calculateBackupSize } from '../../services/backup/exportBackup';
import { SPACING } from '../../theme';
import { ProgressBar } from '../ui/ProgressBar';
import { SplitRow } from '../ui/SplitRow';
import { Text } from '../ui/Text';

export function BackupSizeMeter(): ReactElement {
  const services = useServices();
  const sizeBytes = useDatabaseQuery(() => calculateBackupSize(services));
  const { decimalSeparator } = useAmountFormat();
  const contentLabel = useDatabaseQuery(database =>
    joinLabels([
      formatCount(database.listRecords('tasks').length, 'task'),
      formatCount(database.listRecords('attachments').length, 'attachment'),
    ]),
  );
  const isOverLimit = sizeBytes > MAX_BACKUP_BYTES;
  return (
    <View style={styles.container}>
      <ProgressBar
        segments={[
          {
            fraction: Math.min(sizeBytes / MAX_BACKUP_BYTES, 1),
            color: isOverLimit ? 'error' : 'progressPrimary',
          },
        ]}
      />
      <SplitRow>
        <Text variant="caption" color="textSecondary">
          {contentLabel}
        </Text>
        <Text variant="caption" color={isOverLimit ? 'error' : 'textSecondary'}>
          {formatFileSize(sizeBytes, decimalSeparator)} of{' '}
          {formatFileSize(MAX_BACKUP_BYTES, decimalSeparator)}
        </Text>
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
