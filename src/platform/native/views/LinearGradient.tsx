import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeLinearGradient from 'react-native-linear-gradient';
import type { LinearGradientProps } from '../../PlatformViews';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/**
 * The library's view runs in Fabric's legacy interop layer, which on iOS insets
 * it by its padding and can crash when its children unmount. It is therefore a
 * childless background, and a plain View does the layout.
 */
export function LinearGradient({
  colors,
  style,
  children,
}: LinearGradientProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <NativeLinearGradient
        colors={[...colors]}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Clips the gradient to the border radius in style.
  container: { overflow: 'hidden' },
});
