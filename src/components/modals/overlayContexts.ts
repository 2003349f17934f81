import { createContext, type ReactElement } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';

/** Closes an overlay with its result, or with none when the user dismisses it. */
export type CloseOverlay<Result = never> = (result?: Result) => void;

/** Resolves the overlay's result, or null when it closes without one. */
export type PresentOverlay = <Result = never>(
  renderOverlay: (onClose: CloseOverlay<Result>) => ReactElement,
) => Promise<Result | null>;

export interface Overlays {
  presentOverlay: PresentOverlay;
  /** For an overlay that its caller closes. Returns the function that closes it. */
  mountOverlay(element: ReactElement): () => void;
}

export const OverlaysContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  return useRequiredContext(OverlaysContext, 'OverlaysContext');
}

/** "covered" is beneath another overlay; "closing" lasts for the exit animation. */
export type OverlayPhase = 'topmost' | 'covered' | 'closing';

export const OverlayPhaseContext = createContext<OverlayPhase>('topmost');
