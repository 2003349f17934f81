import { hasLockTimeoutElapsed } from './lockTimeout';

test.each([
  [59999, 59999, false],
  [60000, 60000, true],
  [60000, 1000, true],
  [1000, 60000, true],
  [-1, 1000, true],
])(
  'after %d ms of wall time and %d ms of monotonic time returns %s',
  (epochMs, monotonicMs, expected) => {
    expect(
      hasLockTimeoutElapsed(
        { epochMs: 0, monotonicMs: 0 },
        { epochMs, monotonicMs },
      ),
    ).toBe(expected);
  },
);
