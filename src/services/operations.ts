/** Connects a long operation to its progress dialog. */
export interface OperationControl {
  /** fraction runs from 0 to 1. */
  setProgress(fraction: number): void;
  isCancelled(): boolean;
}

export class CancellationError extends Error {
  constructor() {
    super('operation was cancelled');
  }
}

/** Reports progress at a point where stopping is safe. Throws CancellationError after a cancel. */
export function reportCheckpoint(
  control: OperationControl,
  fraction: number,
): void {
  if (control.isCancelled()) {
    throw new CancellationError();
  }
  control.setProgress(fraction);
}
