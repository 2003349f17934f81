import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {
  createThemedStyles,
  RADII,
  TIMING_CONFIG,
  useTheme,
  type ColorName,
} from '../../theme';

interface ProgressSegment {
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
}

function Segment({ fraction, color }: ProgressSegment): ReactElement {
  const { colors } = useTheme();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(
      `${Math.round(fraction * 1000) / 10}%` as const,
      TIMING_CONFIG,
    ),
  }));
  return (
    <Animated.View style={[{ backgroundColor: colors[color] }, widthStyle]} />
  );
}

interface ProgressBarProps {
  segments: readonly ProgressSegment[];
  height?: number;
}

/** Decorative: adjacent text states the same values. */
export function ProgressBar({
  segments,
  height = 8,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {segments.map(segment => (
        <Segment key={segment.color} {...segment} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.full,
    backgroundColor: colors.border,
  },
}));
