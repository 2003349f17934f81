import type { Clock } from '../Clock';

// React Native installs this global, which its TypeScript types omit.
declare const performance: { now(): number };

export const clock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};
