import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useIsSingleColumn } from '../../hooks/useIsSingleColumn';
import {
  createThemedStyles,
  RADII,
  SHADOWS,
  SPACING,
  type Tone,
} from '../../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { SplitRow, useLeadingCellStyle } from './SplitRow';
import { Text } from './Text';
import { PressTarget } from './PressTarget';

interface RowCardProps extends PropsWithChildren {
  /** The whole row as one sentence. */
  label: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

/** A list item on its own card, with an icon beside its lines. */
export function RowCard({
  label,
  icon,
  tone,
  onPress,
  children,
}: RowCardProps): ReactElement {
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();
  return (
    <PressTarget label={label} onPress={onPress} style={styles.card}>
      {!isSingleColumn && <IconCircle icon={icon} tone={tone} />}
      <View style={styles.lines}>{children}</View>
    </PressTarget>
  );
}

/** children sit opposite text, or below it when both do not fit. */
export function RowCardLine({
  text,
  isTitle,
  children,
}: PropsWithChildren<{ text: string; isTitle?: boolean }>): ReactElement {
  const textStyle = useLeadingCellStyle();
  return (
    <SplitRow>
      <Text
        variant={isTitle ? 'rowTitle' : 'small'}
        color={isTitle ? 'text' : 'textSecondary'}
        numberOfLines={isTitle ? 2 : undefined}
        style={textStyle}
      >
        {text}
      </Text>
      {children}
    </SplitRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  lines: { flex: 1, gap: SPACING.xxs },
}));
