import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SIZES, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  color?: ColorName;
  backgroundColor?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  color,
  backgroundColor,
  iconSize = 24,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressTarget
      {...props}
      style={[
        styles.button,
        backgroundColor && { backgroundColor: colors[backgroundColor] },
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.control,
    height: SIZES.control,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
