import { Dimensions } from 'react-native';
import { TEXT_STYLES } from '../../src/theme';

/** react-native-web has no system font scale, so the preview scales the text styles itself. */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  for (const style of Object.values(TEXT_STYLES)) {
    style.fontSize *= fontScale;
    style.lineHeight *= fontScale;
  }
}
