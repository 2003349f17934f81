import {
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Keyboard } from 'react-native';
import { Layer } from '../../components/layout/Layer';
import {
  OverlayPhaseContext,
  OverlaysContext,
  type OverlayPhase,
  type Overlays,
} from '../../components/modals/overlayContexts';
import { dismissToast } from '../../components/modals/ToastHost';
import { TRANSITION_MS } from '../../theme';

interface OverlayEntry {
  key: number;
  element: ReactElement;
  isClosing: boolean;
}

function createOverlays(
  setEntries: Dispatch<SetStateAction<OverlayEntry[]>>,
): Overlays {
  let nextKey = 0;

  function mountOverlay(element: ReactElement): () => void {
    const key = nextKey++;
    dismissToast();
    Keyboard.dismiss();
    setEntries(entries => [...entries, { key, element, isClosing: false }]);
    return () => {
      Keyboard.dismiss();
      setEntries(entries =>
        entries.map(entry =>
          entry.key === key ? { ...entry, isClosing: true } : entry,
        ),
      );
      setTimeout(
        () => setEntries(entries => entries.filter(entry => entry.key !== key)),
        TRANSITION_MS,
      );
    };
  }

  return {
    mountOverlay,
    presentOverlay: renderOverlay =>
      new Promise(resolve => {
        const unmountOverlay = mountOverlay(
          renderOverlay(result => {
            unmountOverlay();
            resolve(result ?? null);
          }),
        );
      }),
  };
}

/**
 * Stacks dialogs and sheets above children in the same view tree, so that
 * LockOverlay covers them. A native modal would draw above it.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const overlays = useMemo(() => createOverlays(setEntries), []);
  const topmostEntry = entries.filter(entry => !entry.isClosing).pop();

  function getPhase(entry: OverlayEntry): OverlayPhase {
    if (entry.isClosing) {
      return 'closing';
    }
    return entry === topmostEntry ? 'topmost' : 'covered';
  }

  return (
    <OverlaysContext value={overlays}>
      <Layer isInert={topmostEntry !== undefined}>{children}</Layer>
      {entries.map(entry => (
        <Layer key={entry.key} isInert={entry !== topmostEntry}>
          <OverlayPhaseContext value={getPhase(entry)}>
            {entry.element}
          </OverlayPhaseContext>
        </Layer>
      ))}
    </OverlaysContext>
  );
}
