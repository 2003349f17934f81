import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, useTheme } from '../../theme';

/** The path of src/assets/logo.svg; a test keeps the two equal. */
export const LOGO_PATH =
  'M44.2 7.4a6 6 0 0 1 7.6 0l22 18A6 6 0 0 1 76 30v18a6 6 0 0 1-6 6H54v9h9.5a2.5 2.5 0 0 1 2.5 2.5v4a2.5 2.5 0 0 1-2.5 2.5H54v5h6.5a2.5 2.5 0 0 1 2.5 2.5v4a2.5 2.5 0 0 1-2.5 2.5H54v1a6 6 0 0 1-12 0V54H26a6 6 0 0 1-6-6V30a6 6 0 0 1 2.2-4.6zM46 22.5c0-1.3-1.5-1.9-2.5-1.1L32.8 30.4a1.5 1.5 0 0 0 0 2.2l10.7 9c1 .8 2.5.2 2.5-1.1V35.5c7.5 0 12.3 2.2 16.1 8.3c.6.9 1.9.5 1.9-.5C64 33.5 57 27.5 46 27.5z';

const MARK_SCALE = 76 / 112;

export function Logo({ size }: { size: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 4 },
      ]}
    >
      <Svg
        width={size * MARK_SCALE}
        height={size * MARK_SCALE}
        viewBox="0 0 96 96"
      >
        <Path d={LOGO_PATH} fill={colors.brand} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onGradient,
  },
}));
