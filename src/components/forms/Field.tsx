import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {
  createThemedStyles,
  RADII,
  SIZES,
  SPACING,
  TIMING_CONFIG,
} from '../../theme';
import { Text } from '../ui/Text';
import { PressTarget } from '../ui/PressTarget';

interface FieldProps extends PropsWithChildren {
  label: string;
  isOptional?: boolean;
  ref?: Ref<View>;
}

/** A label above a control. The control repeats the label for screen readers. */
export function Field({
  label,
  isOptional,
  ref,
  children,
}: FieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
        {isOptional && (
          <Text variant="small" color="textSecondary">
            {' (optional)'}
          </Text>
        )}
      </Text>
      {children}
    </View>
  );
}

interface FieldBoxProps extends PropsWithChildren {
  isFocused?: boolean;
  isInvalid?: boolean;
}

/** The outlined box of an input. */
export function FieldBox({
  isFocused = false,
  isInvalid = false,
  children,
}: FieldBoxProps): ReactElement {
  const styles = useStyles();
  const ringStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isFocused || isInvalid ? 1 : 0, TIMING_CONFIG),
  }));
  return (
    <View style={styles.box}>
      {children}
      <View style={styles.border} />
      <Animated.View
        style={[
          styles.border,
          styles.ring,
          isInvalid && styles.invalidRing,
          ringStyle,
        ]}
      />
    </View>
  );
}

/** Fills a FieldBox and opens a picker. */
export function FieldButton(
  props: PropsWithChildren<{ label: string; onPress(): unknown }>,
): ReactElement {
  const styles = useStyles();
  return (
    <PressTarget {...props} style={styles.button}>
      {props.children}
    </PressTarget>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: SPACING.sm },
  box: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  border: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    pointerEvents: 'none',
  },
  ring: { borderWidth: 2, borderColor: colors.primary },
  invalidRing: { borderColor: colors.error },
  button: {
    flex: 1,
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
}));
