import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBackupStatus } from '../../../components/backup/useBackupStatus';
import { Card } from '../../../components/ui/Card';
import { ListGroup, ListRow } from '../../../components/ui/ListRow';
import { formatCount } from '../../../domain/labels';
import { useDialogs } from '../../../hooks/useDialogs';
import { useMove } from '../../../hooks/useMove';
import { useServices } from '../../../hooks/useServices';
import { useStorageReset } from '../../../hooks/useStorageReset';
import { deleteMove } from '../../../services/moves';

export function DataCard(): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const move = useMove();
  const resetStorage = useStorageReset();
  const { lastBackupDateText, isUpToDate } = useBackupStatus();
  const { requestChoice, requestConfirmation, runWithErrorDialog } =
    useDialogs();

  /** The first step advises a backup; the second names what will be lost. */
  async function confirmInTwoSteps(
    title: string,
    confirmLabel: string,
  ): Promise<boolean> {
    const choice = await requestChoice({
      icon: 'warning',
      tone: 'warning',
      title,
      message: isUpToDate
        ? `Your backup of ${lastBackupDateText} is up to date. Check that you still have it: it is the only way to get this move back.`
        : 'This move has changes that are not backed up. A backup is the only way to get it back.',
      choices: [
        { label: 'Back up first', value: 'backup' },
        { label: 'Continue', value: 'continue', variant: 'destructiveTinted' },
      ],
    });
    if (choice === 'backup') {
      navigation.navigate('Exports');
    }
    if (choice !== 'continue') {
      return false;
    }
    const taskLabel = formatCount(
      services.database.listRecords('tasks').length,
      'task',
    );
    const attachmentLabel = formatCount(
      services.database.listRecords('attachments').length,
      'attachment',
    );
    return requestConfirmation({
      icon: 'trash',
      tone: 'error',
      title: 'This can’t be undone',
      message: `“${move.name}”, with ${taskLabel} and ${attachmentLabel}, is deleted from this phone for good.`,
      confirmLabel,
    });
  }

  async function handleReplace(): Promise<void> {
    if (
      await confirmInTwoSteps('Replace this move?', 'Delete and start again')
    ) {
      await runWithErrorDialog(() => deleteMove(services));
    }
  }

  async function handleDeleteAll(): Promise<void> {
    if (await confirmInTwoSteps('Delete all move data?', 'Delete everything')) {
      resetStorage();
    }
  }

  return (
    <Card title="Your data">
      <ListGroup>
        <ListRow
          icon="swap-horizontal"
          tone="warning"
          title="Replace move"
          subtitle="Start again with a new move"
          onPress={handleReplace}
        />
        <ListRow
          icon="trash"
          tone="error"
          title="Delete all move data"
          onPress={handleDeleteAll}
        />
      </ListGroup>
    </Card>
  );
}
