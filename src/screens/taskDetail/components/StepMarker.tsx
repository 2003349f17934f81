import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Icon, type IconName } from '../../../components/ui/Icon';
import type { StepState } from '../../../domain/steps';
import { createThemedStyles, RADII, TIMING_CONFIG } from '../../../theme';

const MARKER_SIZE = 24;
const BORDER_WIDTH = 2;

interface StepMarkerProps {
  state: StepState;
  /** The state of the step below; undefined for the last step. */
  followingState: StepState | undefined;
}

/** One circle of the step tracker, with the lines that join it to its neighbours. */
export function StepMarker({
  state,
  followingState,
}: StepMarkerProps): ReactElement {
  const styles = useStyles();
  const isFilled = state === 'initial' || state === 'recorded';
  const icon: IconName = state === 'initial' ? 'ellipse' : 'checkmark';
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isFilled ? 1 : 0, TIMING_CONFIG) }],
  }));

  function renderLine(targetState: StepState | undefined): ReactElement {
    const isVisible = targetState !== undefined && targetState !== 'initial';
    return (
      <View
        style={[
          styles.line,
          isVisible &&
            (targetState === 'pending'
              ? styles.pendingLine
              : styles.reachedLine),
        ]}
      />
    );
  }

  return (
    <View style={styles.column}>
      {renderLine(state)}
      <View style={styles.marker}>
        <View
          style={[
            styles.circle,
            styles.outline,
            state === 'next' && styles.nextOutline,
          ]}
        >
          {state === 'skipped' && <Icon name="remove" size={14} />}
        </View>
        <Animated.View style={[styles.circle, styles.fill, fillStyle]}>
          <Icon
            name={icon}
            color="onPrimary"
            size={state === 'initial' ? 8 : 16}
          />
        </Animated.View>
      </View>
      {renderLine(followingState)}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: { alignItems: 'center' },
  line: { flex: 1, width: BORDER_WIDTH },
  reachedLine: { backgroundColor: colors.primary },
  pendingLine: { backgroundColor: colors.border },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
  circle: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  outline: { borderWidth: BORDER_WIDTH, borderColor: colors.border },
  nextOutline: {
    borderColor: colors.primary,
    boxShadow: `0px 0px 0px 3px ${colors.primaryTint}`,
  },
  fill: { backgroundColor: colors.primary },
}));
