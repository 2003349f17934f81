import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  createThemedStyles,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
  TRANSITION_MS,
} from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const TOAST_DURATION_MS = 2500;

/** Shows and announces a short confirmation. */
export function showSuccessToast(message: string): void {
  Toast.show({ type: 'success', text1: message });
}

export function dismissToast(): void {
  Toast.hide();
}

function SuccessToast({
  message,
  isVisible,
}: {
  message: string;
  isVisible: boolean;
}): ReactElement {
  const styles = useStyles();
  useAnnouncement(isVisible ? message : null);

  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Icon name="checkmark-circle" color="surface" />
      <Text variant="smallMedium" color="surface" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    text1 ? <SuccessToast message={text1} isVisible={isVisible} /> : null,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : TRANSITION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      // Clears the add button and pinned footers.
      bottomOffset={insets.bottom + SIZES.addButton + SPACING.xxl}
      visibilityTime={TOAST_DURATION_MS}
      animationConfig={{ type: 'timing', duration }}
      swipeable={false}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
