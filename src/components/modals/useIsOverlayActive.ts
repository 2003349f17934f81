import { useContext } from 'react';
import { useIsLocked } from '../../hooks/useIsLocked';
import { OverlayPhaseContext } from './overlayContexts';

/** True while nothing covers the enclosing overlay. */
export function useIsOverlayActive(): boolean {
  const phase = useContext(OverlayPhaseContext);
  const isLocked = useIsLocked();
  return phase === 'topmost' && !isLocked;
}
