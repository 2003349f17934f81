import {
  useContext,
  useEffect,
  useState,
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
import { DOUBLE_TAP_INTERVAL_MS, TIMING_CONFIG, useTheme } from '../../theme';
import { OverlayPhaseContext } from './overlayContexts';
import { useIsOverlayActive } from './useIsOverlayActive';

/** Dims the screen, fades its children with it, and reports outside taps and Android's back action. */
export function Scrim({
  onDismiss,
  children,
}: PropsWithChildren<{ onDismiss?(): void }>): ReactElement {
  const { colors } = useTheme();
  const isClosing = useContext(OverlayPhaseContext) === 'closing';
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, TIMING_CONFIG));
  }, [isClosing, opacity]);
  // The second tap of a double tap must not answer the dialog that the first one opened.
  useEffect(() => {
    const timer = setTimeout(
      () => setAcceptsTouches(true),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  useBackHandler(useIsOverlayActive(), () => onDismiss?.());

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        !acceptsTouches && styles.inert,
        fadeStyle,
      ]}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onDismiss?.()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'box-only' },
});
