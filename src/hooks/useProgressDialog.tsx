import { createRef } from 'react';
import type { DialogContent } from '../components/modals/Dialog';
import { useOverlays } from '../components/modals/overlayContexts';
import {
  ProgressDialog,
  type ProgressDialogHandle,
} from '../components/modals/ProgressDialog';
import {
  CancellationError,
  type OperationControl,
} from '../services/operations';

/** Resolves null when the user cancels, and rejects when operation fails. */
type RunWithProgress = <Result>(
  content: DialogContent,
  operation: (control: OperationControl) => Promise<Result>,
) => Promise<Result | null>;

export function useProgressDialog(): RunWithProgress {
  const { mountOverlay } = useOverlays();

  return async (content, operation) => {
    const dialogRef = createRef<ProgressDialogHandle>();
    let isCancelled = false;
    const unmountOverlay = mountOverlay(
      <ProgressDialog
        {...content}
        ref={dialogRef}
        onCancel={() => {
          isCancelled = true;
        }}
      />,
    );
    try {
      return await operation({
        setProgress: fraction => dialogRef.current?.setProgress(fraction),
        isCancelled: () => isCancelled,
      });
    } catch (error) {
      if (error instanceof CancellationError) {
        return null;
      }
      throw error;
    } finally {
      unmountOverlay();
    }
  };
}
