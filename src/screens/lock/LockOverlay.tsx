import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { BrandScreen } from '../../components/layout/BrandScreen';
import { Button } from '../../components/ui/Button';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useServices } from '../../hooks/useServices';
import { requestUnlock, type UnlockResult } from '../../services/deviceLock';

interface LockOverlayProps {
  isAppActive: boolean;
  onUnlock(): void;
}

export function LockOverlay({
  isAppActive,
  onUnlock,
}: LockOverlayProps): ReactElement {
  const services = useServices();
  const [status, setStatus] = useState<UnlockResult | 'idle' | 'prompting'>(
    'idle',
  );

  async function attemptUnlock(): Promise<void> {
    const isExplanationShown = status === 'no_screen_lock';
    setStatus('prompting');
    const result = await requestUnlock(services);
    setStatus(result);
    if (
      result === 'success' ||
      (result === 'no_screen_lock' && isExplanationShown)
    ) {
      onUnlock();
    }
  }

  // Prompts once per lock. The prompt changes the app state itself, so prompting on each foreground would loop.
  const startFirstAttempt = useEffectEvent(attemptUnlock);
  useEffect(() => {
    if (isAppActive && status === 'idle') {
      startFirstAttempt();
    }
  }, [isAppActive, status]);

  useBackHandler(true, () => BackHandler.exitApp());

  if (status === 'no_screen_lock') {
    return (
      <BrandScreen
        title="This phone has no screen lock"
        message="Handback can’t check that it’s you. Set a screen lock in your phone’s settings to protect your move again."
      >
        <Button label="Continue" variant="inverse" onPress={attemptUnlock} />
      </BrandScreen>
    );
  }
  return (
    <BrandScreen
      title="Handback is locked"
      message={
        status === 'failed'
          ? 'Your phone couldn’t confirm that it’s you. Wait a moment, then try again.'
          : 'Unlock with your face, fingerprint or device PIN.'
      }
    >
      <Button
        label="Try again"
        variant="inverse"
        icon="finger-print"
        // Not awaited: Android can drop a prompt without settling it, and the button must stay usable.
        onPress={() => {
          attemptUnlock();
        }}
      />
    </BrandScreen>
  );
}
