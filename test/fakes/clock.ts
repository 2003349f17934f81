import type { Clock } from '../../src/platform/Clock';

/** Saturday 9 January 2027, 11:00 in Berlin. */
export const TEST_INSTANT = '2027-01-09T10:00:00.000Z';
export const TEST_DATE = '2027-01-09';

interface FakeClock extends Clock {
  epochMs: number;
  monotonicMs: number;
  /** Advances both clocks. */
  advanceTime(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  const clock: FakeClock = {
    epochMs: Date.parse(TEST_INSTANT),
    monotonicMs: 0,
    getEpochMs: () => clock.epochMs,
    getMonotonicMs: () => clock.monotonicMs,
    advanceTime(durationMs) {
      clock.epochMs += durationMs;
      clock.monotonicMs += durationMs;
    },
  };
  return clock;
}
