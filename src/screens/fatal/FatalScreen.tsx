import type { ReactElement } from 'react';
import { BrandScreen } from '../../components/layout/BrandScreen';
import { Button } from '../../components/ui/Button';
import { useDialogs } from '../../hooks/useDialogs';
import type { StorageFailure } from '../../services/storage';

const FAILURE_MESSAGES: Record<StorageFailure, string> = {
  keystore_unavailable:
    'Your phone’s secure storage isn’t answering. Nothing has been changed. Restart your phone, then try again.',
  key_missing:
    'The key that protects your data is missing from this phone. If trying again doesn’t help, reset the app and restore a backup.',
  database_unreadable:
    'Your data couldn’t be read with the key on this phone. Check for free space and try again, or reset the app and restore a backup.',
  deletion_failed:
    'Some of it may still be on this phone. Restart your phone, then delete it again.',
};

interface FatalScreenProps {
  failure: StorageFailure;
  onRetry(): void;
  onReset(): void;
}

export function FatalScreen({
  failure,
  onRetry,
  onReset,
}: FatalScreenProps): ReactElement {
  const { requestConfirmation } = useDialogs();
  const isDeletionFailure = failure === 'deletion_failed';

  async function handleReset(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'warning',
      tone: 'error',
      title: 'Reset app data?',
      message:
        'Your move, tasks, payments and attachments are deleted from this phone for good. Backups you exported are not affected.',
      confirmLabel: 'Delete and reset',
    });
    if (isConfirmed) {
      onReset();
    }
  }

  return (
    <BrandScreen
      title={
        isDeletionFailure ? 'Couldn’t delete your data' : 'Can’t open your data'
      }
      message={FAILURE_MESSAGES[failure]}
    >
      <Button
        label={isDeletionFailure ? 'Reopen Handback' : 'Try again'}
        variant="inverse"
        icon="refresh"
        onPress={onRetry}
      />
      <Button
        label="Reset app data"
        variant="inversePlain"
        onPress={handleReset}
      />
    </BrandScreen>
  );
}
