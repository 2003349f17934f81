import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SPACING } from '../../theme';

interface ScreenContainerProps extends PropsWithChildren {
  /** Pinned above the keyboard and the bottom inset. */
  footer?: ReactNode;
}

export function ScreenContainer({
  footer,
  children,
}: ScreenContainerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not resize the window, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.container}
    >
      {children}
      {footer && (
        <View
          style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
