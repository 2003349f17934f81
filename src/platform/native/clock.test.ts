import { clock } from './clock';

beforeEach(() => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });
});
afterEach(() => {
  jest.useRealTimers();
});

test('getEpochMs returns the system time', () => {
  expect(clock.getEpochMs()).toBe(1_800_000_000_000);
});

test('getMonotonicMs advances when the system time is set back', () => {
  const startMs = clock.getMonotonicMs();

  jest.advanceTimersByTime(500);
  jest.setSystemTime(0);

  expect(clock.getMonotonicMs() - startMs).toBe(500);
});
