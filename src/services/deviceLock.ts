import {
  hasLockTimeoutElapsed,
  type ClockReading,
} from '../domain/lockTimeout';
import type { ServiceContext } from './ServiceContext';
import { readSettings, updateSettings } from './settings';

export type UnlockResult =
  'success' | 'cancelled' | 'failed' | 'no_screen_lock';

/** Calls onTimeout when the app returns from the background too late. Returns the unsubscribe function. */
export function subscribeToLockTimeout(
  { appLifecycle, clock, database }: ServiceContext,
  onTimeout: () => void,
): () => void {
  const readClocks = (): ClockReading => ({
    epochMs: clock.getEpochMs(),
    monotonicMs: clock.getMonotonicMs(),
  });
  // Android's PIN screen can report success while the app is still in the background.
  let backgroundStart =
    appLifecycle.getState() === 'background' ? readClocks() : null;
  return appLifecycle.subscribeToState(state => {
    const now = readClocks();
    if (state === 'background') {
      backgroundStart ??= now;
      return;
    }
    if (
      backgroundStart &&
      hasLockTimeoutElapsed(backgroundStart, now) &&
      readSettings(database).lockEnabled
    ) {
      onTimeout();
    }
    if (state === 'active') {
      backgroundStart = null;
    }
  });
}

export async function requestUnlock({
  deviceAuthenticator,
}: ServiceContext): Promise<UnlockResult> {
  if ((await deviceAuthenticator.getAvailability()) === 'no_screen_lock') {
    return 'no_screen_lock';
  }
  return deviceAuthenticator.authenticateUser('Unlock Handback');
}

/** Turns the lock on only after one successful authentication. */
export async function enableDeviceLock({
  database,
  deviceAuthenticator,
}: ServiceContext): Promise<UnlockResult> {
  const result = await deviceAuthenticator.authenticateUser(
    'Turn on device lock',
  );
  if (result === 'success') {
    updateSettings(database, { lockEnabled: true });
  }
  return result;
}
