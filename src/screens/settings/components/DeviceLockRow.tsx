import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useDialogs } from '../../../hooks/useDialogs';
import { useForegroundListener } from '../../../hooks/useForegroundListener';
import { useServices } from '../../../hooks/useServices';
import { useSetting } from '../../../hooks/useSetting';
import { enableDeviceLock } from '../../../services/deviceLock';
import { updateSettings } from '../../../services/settings';

export function DeviceLockRow(): ReactElement {
  const services = useServices();
  const isLockEnabled = useSetting('lockEnabled');
  const { runWithErrorDialog, showFailure } = useDialogs();
  const [hasScreenLock, setHasScreenLock] = useState(true);

  const refreshAvailability = useCallback(() => {
    services.deviceAuthenticator
      .getAvailability()
      .then(availability =>
        setHasScreenLock(availability !== 'no_screen_lock'),
      );
  }, [services]);
  useEffect(refreshAvailability, [refreshAvailability]);
  useForegroundListener(refreshAvailability);

  async function setLockEnabled(lockEnabled: boolean): Promise<void> {
    if (!lockEnabled) {
      updateSettings(services.database, { lockEnabled });
    } else if ((await enableDeviceLock(services)) === 'failed') {
      await showFailure({
        title: 'Device lock is still off',
        message:
          'Your phone couldn’t confirm that it’s you. Wait a moment, then try again.',
      });
    }
  }

  return (
    <SwitchRow
      icon="lock-closed"
      tone="secondary"
      title="Device lock"
      subtitle={
        hasScreenLock
          ? 'On launch and after a minute away'
          : 'Set a screen lock on your phone to use this'
      }
      isChecked={isLockEnabled}
      // A lock that is already on can always be turned off.
      isDisabled={!hasScreenLock && !isLockEnabled}
      onChange={lockEnabled =>
        runWithErrorDialog(() => setLockEnabled(lockEnabled))
      }
    />
  );
}
