import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackupSizeMeter } from '../../../components/backup/BackupSizeMeter';
import { useBackupStatus } from '../../../components/backup/useBackupStatus';
import { useRestoreFlow } from '../../../components/backup/useRestoreFlow';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useDialogs } from '../../../hooks/useDialogs';
import { useFileDelivery } from '../../../hooks/useFileDelivery';
import { useProgressDialog } from '../../../hooks/useProgressDialog';
import { useServices } from '../../../hooks/useServices';
import { BackupError } from '../../../services/backup/BackupError';
import { exportBackup } from '../../../services/backup/exportBackup';

export function BackupCard(): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const { showFailure } = useDialogs();
  const { offerFile } = useFileDelivery();
  const runWithProgress = useProgressDialog();
  const startRestore = useRestoreFlow();
  const { lastBackupDateText, isUpToDate } = useBackupStatus();

  async function handleExport(): Promise<void> {
    try {
      const file = await runWithProgress(
        { icon: 'download', title: 'Preparing your backup' },
        control => exportBackup(services, control),
      );
      if (file) {
        await offerFile(file, 'Backup');
      }
    } catch (error) {
      if (error instanceof BackupError) {
        navigation.navigate('LargestAttachments');
      } else {
        await showFailure({
          title: 'Couldn’t make the backup',
          message:
            'No file was saved. Check that your phone has free space, then try again.',
        });
      }
    }
  }

  const outdatedLabel = lastBackupDateText
    ? 'Changes not backed up'
    : 'No backup yet';
  return (
    <Card
      title="Backup"
      accessory={
        <Badge
          tone={isUpToDate ? 'primary' : 'warning'}
          label={isUpToDate ? 'Up to date' : outdatedLabel}
        />
      }
    >
      <Text variant="small" color="textSecondary">
        {lastBackupDateText && `Last backup on ${lastBackupDateText}. `}Back up
        before replacing a move, switching phones or uninstalling.
      </Text>
      <BackupSizeMeter />
      <Button
        label="Export backup"
        icon="download-outline"
        onPress={handleExport}
      />
      <Button label="Restore backup" variant="tinted" onPress={startRestore} />
    </Card>
  );
}
