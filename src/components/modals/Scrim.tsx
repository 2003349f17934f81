import {
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useBackHandler } from '../../hooks/useBackHandler';
import { TIMING_CONFIG, useTheme } from '../../theme';
import { OverlayPhaseContext } from './overlayContexts';
import { useIsOverlayActive } from './OverlayTitle';

/** Dims the screen, fades its children with it, and reports outside taps and Android's back action. */
export function Scrim({
  onDismiss,
  children,
}: PropsWithChildren<{ onDismiss?(): void }>): ReactElement {
  const { colors } = useTheme();
  const isClosing = useContext(OverlayPhaseContext) === 'closing';
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, TIMING_CONFIG));
  }, [isClosing, opacity]);
  useBackHandler(useIsOverlayActive(), () => onDismiss?.());

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => {
          // The second tap of a double tap lands here during the fade-in.
          if (opacity.get() === 1) {
            onDismiss?.();
          }
        }}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      {children}
    </Animated.View>
  );
}
