import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

/** children are the buttons. */
interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  /** Positioned absolutely around the icon. */
  decoration?: ReactNode;
  title: string;
  message: string;
}

export function EmptyState({
  icon,
  tone = 'primary',
  decoration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <IconCircle icon={icon} tone={tone} size={104} />
        {decoration}
      </View>
      <Text variant="header" role="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  illustration: {
    alignSelf: 'center',
    width: 192,
    height: 144,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { gap: SPACING.md, marginTop: SPACING.lg },
});
