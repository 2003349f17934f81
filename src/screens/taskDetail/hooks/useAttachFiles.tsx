import { useNavigation } from '@react-navigation/native';
import { showSuccessToast } from '../../../components/modals/ToastHost';
import { formatCount } from '../../../domain/labels';
import { useDialogs } from '../../../hooks/useDialogs';
import { useProgressDialog } from '../../../hooks/useProgressDialog';
import { useServices } from '../../../hooks/useServices';
import {
  attachFiles,
  type Rejection,
} from '../../../services/attachments/attachFiles';
import { MAX_BACKUP_BYTES } from '../../../services/backup/backupFormat';
import { calculateBackupSize } from '../../../services/backup/exportBackup';
import type { PickedFile } from '../../../services/pickedFiles';
import { RejectionList } from '../components/RejectionList';

/** Returns the function that attaches picked files and reports the outcome. */
export function useAttachFiles(
  taskId: string,
): (files: readonly PickedFile[]) => Promise<void> {
  const navigation = useNavigation();
  const services = useServices();
  const runWithProgress = useProgressDialog();
  const { requestConfirmation, showMessage } = useDialogs();

  async function reportOutcome(
    attachedCount: number,
    rejections: readonly Rejection[],
  ): Promise<void> {
    const attachedLabel = `${formatCount(attachedCount, 'file')} attached`;
    if (rejections.length === 0) {
      showSuccessToast(attachedLabel);
      return;
    }
    await showMessage({
      icon: 'alert-circle',
      tone: 'warning',
      title: `${formatCount(rejections.length, 'file')} not attached`,
      message: attachedCount > 0 ? `${attachedLabel}.` : undefined,
      details: <RejectionList rejections={rejections} />,
    });
  }

  async function warnAboutBackupLimit(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'warning',
      tone: 'warning',
      title: 'Too large to back up',
      message:
        'Your move is now over the 200 MB backup limit. Save some large files elsewhere and remove them to back up again.',
      confirmLabel: 'See largest files',
      cancelLabel: 'Later',
    });
    if (isConfirmed) {
      navigation.navigate('LargestAttachments');
    }
  }

  return async files => {
    const rejections = await runWithProgress(
      {
        icon: 'attach',
        title: `Attaching ${formatCount(files.length, 'file')}`,
      },
      control => attachFiles(services, taskId, files, control),
    );
    if (rejections) {
      await reportOutcome(files.length - rejections.length, rejections);
    }
    if (
      rejections?.length !== files.length &&
      calculateBackupSize(services) > MAX_BACKUP_BYTES
    ) {
      await warnAboutBackupLimit();
    }
  };
}
