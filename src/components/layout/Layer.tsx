import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent. An inert layer stays mounted, absorbs touches and is hidden from screen readers. */
export function Layer({
  isInert,
  children,
}: PropsWithChildren<{ isInert: boolean }>): ReactElement {
  return (
    // Without collapsable, toggling isInert would reparent the native children.
    <View
      collapsable={false}
      aria-hidden={isInert}
      style={[StyleSheet.absoluteFill, isInert && styles.inert]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'box-only' },
});
