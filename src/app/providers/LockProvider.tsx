import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard } from 'react-native';
import { BrandScreen } from '../../components/layout/BrandScreen';
import { Layer } from '../../components/layout/Layer';
import { IsLockedContext } from '../../hooks/useIsLocked';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { LockOverlay } from '../../screens/lock/LockOverlay';
import { subscribeToLockTimeout } from '../../services/deviceLock';

/** Covers children without unmounting them, so drafts survive the lock. */
export function LockProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const isLockEnabled = useSetting('lockEnabled');
  const [isLocked, setIsLocked] = useState(isLockEnabled);
  const [lifecycleState, setLifecycleState] = useState(
    services.appLifecycle.getState,
  );

  // Both updates of one lifecycle event are batched, so no uncovered frame is drawn between them.
  useEffect(() => {
    setLifecycleState(services.appLifecycle.getState());
    return services.appLifecycle.subscribeToState(setLifecycleState);
  }, [services]);
  useEffect(() => {
    if (isLocked) {
      // No timeout runs while locked, so a slow PIN entry cannot lock the app again.
      Keyboard.dismiss();
      services.fileExporter.cancelOpenSheet();
      return undefined;
    }
    return subscribeToLockTimeout(services, () => setIsLocked(true));
  }, [isLocked, services]);

  // The first frame after a return is drawn before JavaScript learns of it, so the cover goes up on leaving.
  const isCovered = isLocked || (isLockEnabled && lifecycleState !== 'active');

  return (
    <IsLockedContext value={isCovered}>
      <Layer isInert={isCovered}>{children}</Layer>
      {isCovered && (
        <Layer isInert={false}>
          {isLocked ? (
            <LockOverlay
              isAppActive={lifecycleState === 'active'}
              onUnlock={() => setIsLocked(false)}
            />
          ) : (
            <BrandScreen />
          )}
        </Layer>
      )}
    </IsLockedContext>
  );
}
