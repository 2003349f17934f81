import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, RADII, SPACING, TIMING_CONFIG } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

export interface ToggleRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'
> {
  isChecked: boolean;
  onChange(isChecked: boolean): unknown;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({
  onChange,
  ...props
}: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const { isChecked } = props;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, TIMING_CONFIG) },
    ],
  }));
  return (
    <ListRow
      {...props}
      role="switch"
      onPress={() => onChange(!isChecked)}
      accessory={
        <View style={[styles.track, isChecked && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * SPACING.xxs,
    padding: SPACING.xxs,
    borderRadius: RADII.full,
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: { backgroundColor: colors.switchTrack },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.switchThumb,
  },
}));
