const LOCK_TIMEOUT_MS = 60 * 1000;

export interface ClockReading {
  epochMs: number;
  monotonicMs: number;
}

/** Checks both clocks: wall time can be set back, and monotonic time stops while Android sleeps. */
export function hasLockTimeoutElapsed(
  start: ClockReading,
  end: ClockReading,
): boolean {
  const wallElapsedMs = end.epochMs - start.epochMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return (
    wallElapsedMs < 0 ||
    Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS
  );
}
