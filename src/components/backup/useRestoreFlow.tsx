import { useDialogs } from '../../hooks/useDialogs';
import { useProgressDialog } from '../../hooks/useProgressDialog';
import { useServices } from '../../hooks/useServices';
import { applyBackup } from '../../services/backup/applyBackup';
import type { Backup } from '../../services/backup/backupFormat';
import { readBackup } from '../../services/backup/readBackup';
import { findMove } from '../../services/moves';
import { pickDocuments } from '../../services/pickedFiles';
import { runInTemporaryDirectory } from '../../services/temporaryFiles';
import { showSuccessToast } from '../modals/ToastHost';
import { BackupPreview } from './BackupPreview';
import { getRestoreFailureText } from './restoreFailureText';

/** Returns the function that picks, validates, previews and applies a backup. */
export function useRestoreFlow(): () => Promise<void> {
  const services = useServices();
  const { requestConfirmation, showFailure } = useDialogs();
  const runWithProgress = useProgressDialog();

  function confirmRestore(backup: Backup): Promise<boolean> {
    const currentMove = findMove(services.database);
    return requestConfirmation({
      icon: 'refresh',
      tone: currentMove ? 'error' : 'primary',
      title: 'Restore this backup?',
      message: currentMove
        ? `It replaces “${currentMove.name}” and everything in it on this phone.`
        : undefined,
      details: <BackupPreview backup={backup} />,
      confirmLabel: currentMove ? 'Replace and restore' : 'Restore',
    });
  }

  async function restoreThroughDirectory(directory: string): Promise<void> {
    const [file] = await pickDocuments(services, { allowMultiple: false });
    if (!file) {
      return;
    }
    const backup = await runWithProgress(
      { icon: 'search', title: 'Checking the backup' },
      control => readBackup(services.fileSystem, file, directory, control),
    );
    if (backup && (await confirmRestore(backup))) {
      await runWithProgress(
        { icon: 'refresh', title: 'Restoring' },
        async control => {
          await applyBackup(services, backup, control);
          showSuccessToast('Backup restored');
        },
      );
    }
  }

  return () =>
    runInTemporaryDirectory(services.fileSystem, restoreThroughDirectory).catch(
      error => showFailure(getRestoreFailureText(error)),
    );
}
