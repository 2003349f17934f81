import type { ReactElement } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import type { ScreenProps } from '../../app/navigation/routes';
import { BackupSizeMeter } from '../../components/backup/BackupSizeMeter';
import { ListScreen } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { RowCard, RowCardLine } from '../../components/ui/RowCard';
import { Text } from '../../components/ui/Text';
import { formatFileSize } from '../../domain/fileSizes';
import type { Attachment } from '../../domain/records';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useAmountFormat } from '../../hooks/useMove';
import { useServices } from '../../hooks/useServices';
import { MAX_BACKUP_BYTES } from '../../services/backup/backupFormat';
import { calculateBackupSize } from '../../services/backup/exportBackup';

export function LargestAttachmentsScreen({
  navigation,
}: ScreenProps<'LargestAttachments'>): ReactElement {
  const services = useServices();
  const { decimalSeparator } = useAmountFormat();
  const isOverLimit = useDatabaseQuery(
    () => calculateBackupSize(services) > MAX_BACKUP_BYTES,
  );
  const attachments = useDatabaseQuery(database =>
    [...database.listRecords('attachments')].sort(
      (left, right) => right.sizeBytes - left.sizeBytes,
    ),
  );

  function renderAttachment({
    item,
  }: ListRenderItemInfo<Attachment>): ReactElement {
    const sizeText = formatFileSize(item.sizeBytes, decimalSeparator);
    const taskTitle =
      services.database.getRecord('tasks', item.taskId)?.title ?? '';
    const isPdf = item.mimeType === 'application/pdf';
    return (
      <RowCard
        icon={isPdf ? 'document-text' : 'image'}
        tone={isPdf ? 'error' : 'info'}
        label={`${item.filename}, ${sizeText}, ${taskTitle}`}
        onPress={() =>
          navigation.navigate('AttachmentViewer', { attachmentId: item.id })
        }
      >
        <RowCardLine text={item.filename} isTitle>
          <Text variant="label" isNumeric>
            {sizeText}
          </Text>
        </RowCardLine>
        <RowCardLine text={taskTitle} />
      </RowCard>
    );
  }

  return (
    <ListScreen
      title="Largest files"
      data={attachments}
      keyExtractor={({ id }) => id}
      renderItem={renderAttachment}
      ListHeaderComponent={
        <Card
          title={
            isOverLimit
              ? 'Backup too large (max 200 MB)'
              : 'Your move fits in a backup'
          }
        >
          <BackupSizeMeter />
          {isOverLimit ? (
            <>
              <Text variant="small" color="textSecondary">
                Open a file to save a copy, then delete it here. An evidence
                pack saves all of them at once and has no size limit.
              </Text>
              <Button
                label="Make an evidence pack"
                variant="tinted"
                onPress={() =>
                  navigation.navigate('TaskSelection', { output: 'archive' })
                }
              />
            </>
          ) : (
            <Button
              label="Go to backup"
              onPress={() => navigation.popTo('Exports')}
            />
          )}
        </Card>
      }
    />
  );
}
