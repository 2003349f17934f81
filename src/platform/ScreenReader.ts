import type { View } from 'react-native';

export interface ScreenReader {
  announceMessage(message: string): void;
  /** Moves the accessibility focus to view. */
  focusView(view: View): void;
}
