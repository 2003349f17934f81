import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** children are TextButtons shown under the message. */
interface BannerProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  message: string;
}

export function Banner({
  icon,
  tone,
  message,
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        <Text variant="small">{message}</Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  content: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
});
