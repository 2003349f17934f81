import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  TEXT_STYLES,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Uses tabular figures. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isNumeric,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered ? styles.centered : styles.leftAligned,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // Right-to-left user text lines up with the rest of its column.
  leftAligned: { textAlign: 'left' },
  numeric: { fontVariant: ['tabular-nums'] },
});
