import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from './usePlatform';

/** Calls listener each time the app becomes active. */
export function useForegroundListener(listener: () => void): void {
  const { appLifecycle } = usePlatform();
  const handleForeground = useEffectEvent(listener);
  useEffect(
    () =>
      appLifecycle.subscribeToState(state => {
        if (state === 'active') {
          handleForeground();
        }
      }),
    [appLifecycle],
  );
}
