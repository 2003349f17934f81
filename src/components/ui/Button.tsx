import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SIZES, SPACING, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { PressTarget } from './PressTarget';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  neutral: { background: 'surfaceVariant', foreground: 'text' },
  plain: { background: null, foreground: 'primary' },
  destructive: { background: 'error', foreground: 'onError' },
  destructiveTinted: { background: 'errorTint', foreground: 'error' },
  inverse: { background: 'onGradient', foreground: 'brand' },
  inversePlain: { background: null, foreground: 'onGradient' },
} satisfies Record<
  string,
  { background: ColorName | null; foreground: ColorName }
>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <PressTarget
      {...props}
      label={label}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={foreground} />}
      <Text
        variant="rowTitle"
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
