import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  RADII,
  SIZES,
  SPACING,
  type ColorName,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { PressTarget } from './PressTarget';

interface ChipProps {
  label: string;
  onPress(): void;
  /** When defined, the chip is one option of a radio group; otherwise a button. */
  isSelected?: boolean;
  icon?: IconName;
  count?: number;
  /** Color of icon and count while unselected. */
  accentColor?: ColorName;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  count,
  accentColor = 'text',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const detailColor = isSelected ? 'onPrimary' : accentColor;
  return (
    <PressTarget
      label={count === undefined ? label : `${label}, ${count}`}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} color={detailColor} />}
        <Text
          variant="smallMedium"
          color={isSelected ? 'onPrimary' : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="smallMedium" color={detailColor} isNumeric>
            {count}
          </Text>
        )}
      </View>
    </PressTarget>
  );
}

/** With radioGroupLabel, the chips are announced as one radio group. */
export function ChipGroup({
  radioGroupLabel,
  children,
}: PropsWithChildren<{ radioGroupLabel?: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View
      role={radioGroupLabel ? 'radiogroup' : undefined}
      aria-label={radioGroupLabel}
      style={styles.group}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    // Cancels the touch target's padding around the visible chips.
    marginVertical: (SIZES.chip - SIZES.control) / 2,
  },
  target: {
    minHeight: SIZES.control,
    maxWidth: '100%',
    paddingVertical: SPACING.xxs,
    justifyContent: 'center',
  },
  chip: {
    minHeight: SIZES.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  label: { flexShrink: 1 },
}));
