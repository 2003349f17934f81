import { useEffect } from 'react';
import { useIsLocked } from './useIsLocked';
import { usePlatform } from './usePlatform';

/** Has the screen reader speak each new non-null message, but never while the app is locked. */
export function useAnnouncement(message: string | null): void {
  const { screenReader } = usePlatform();
  const isLocked = useIsLocked();
  useEffect(() => {
    if (message !== null && !isLocked) {
      screenReader.announceMessage(message);
    }
  }, [isLocked, message, screenReader]);
}
