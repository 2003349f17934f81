import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADII, SHADOWS, SPACING } from '../../theme';
import { SplitRow } from './SplitRow';
import { Text } from './Text';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  title,
  accessory,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <SplitRow>
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
          {accessory}
        </SplitRow>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
