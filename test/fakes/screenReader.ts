import type { ScreenReader } from '../../src/platform/ScreenReader';

interface FakeScreenReader extends ScreenReader {
  announcements: string[];
  focusCount: number;
}

export function createFakeScreenReader(): FakeScreenReader {
  const screenReader: FakeScreenReader = {
    announcements: [],
    focusCount: 0,
    announceMessage(message) {
      screenReader.announcements.push(message);
    },
    focusView() {
      screenReader.focusCount += 1;
    },
  };
  return screenReader;
}
