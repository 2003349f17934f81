import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone: Tone;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconCircle({
  icon,
  tone,
  size = 44,
  style,
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[`${tone}Tint`] },
        style,
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
