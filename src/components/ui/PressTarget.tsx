import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {
  DOUBLE_TAP_INTERVAL_MS,
  PRESS_SPRING_CONFIG,
  PRESSED_SCALE,
} from '../../theme';

const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.5;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressTargetProps extends Pick<
  PressableProps,
  'role' | 'aria-checked'
> {
  label: string;
  /** Further presses are ignored until a returned promise settles. */
  onPress(): unknown;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: label, role, press feedback and double-tap protection. */
export function PressTarget({
  label,
  role = 'button',
  onPress,
  isDisabled = false,
  style,
  ...props
}: PressTargetProps): ReactElement {
  const isPressed = useSharedValue(false);
  const isPendingRef = useRef(false);
  const lastPressMsRef = useRef(0);

  const restingOpacity = isDisabled ? DISABLED_OPACITY : 1;
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: isPressed.get() ? PRESSED_OPACITY : restingOpacity,
    transform: [
      {
        scale: withSpring(
          isPressed.get() ? PRESSED_SCALE : 1,
          PRESS_SPRING_CONFIG,
        ),
      },
    ],
  }));

  async function handlePress(): Promise<void> {
    // Toggles can be flipped quickly on purpose; only buttons ignore a second tap.
    const isDoubleTap =
      role === 'button' &&
      Math.abs(Date.now() - lastPressMsRef.current) < DOUBLE_TAP_INTERVAL_MS;
    if (isDoubleTap || isPendingRef.current) {
      return;
    }
    lastPressMsRef.current = Date.now();
    isPendingRef.current = true;
    try {
      await onPress();
    } finally {
      isPendingRef.current = false;
    }
  }

  return (
    <AnimatedPressable
      {...props}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => isPressed.set(true)}
      onPressOut={() => isPressed.set(false)}
      style={[style, feedbackStyle]}
    />
  );
}
