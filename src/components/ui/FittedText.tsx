import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TEXT_STYLES, type TextVariant } from '../../theme';
import { Text } from './Text';

// Upper bounds for the mean glyph width of Roboto Bold, in ems.
const CHARACTER_WIDTH_EM = 0.56;
const CAPITAL_WIDTH_EM = 0.72;
const PREFIX_SCALE = 0.6;
const MIN_LINE_HEIGHT_EM = 1.2;

interface FittedTextProps {
  text: string;
  /** A currency code, set smaller than text. */
  prefix?: string;
  variant: TextVariant;
}

/** One line of figures that shrinks to the available width, so an amount is never clipped. */
export function FittedText({
  text,
  prefix,
  variant,
}: FittedTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const prefixText = prefix ? `${prefix} ` : '';
  const widthEm =
    text.length * CHARACTER_WIDTH_EM +
    prefixText.length * CAPITAL_WIDTH_EM * PREFIX_SCALE;
  const fontSize = Math.min(
    TEXT_STYLES[variant].fontSize * fontScale,
    Math.floor(width / widthEm),
  );
  const lineHeight = Math.max(
    fontSize * MIN_LINE_HEIGHT_EM,
    TEXT_STYLES[variant].lineHeight,
  );
  return (
    // A hidden screen reports a width of 0.
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width || Infinity)}
    >
      <Text
        variant={variant}
        isNumeric
        allowFontScaling={false}
        style={{ fontSize, lineHeight }}
      >
        <Text
          variant={variant}
          allowFontScaling={false}
          style={{ fontSize: fontSize * PREFIX_SCALE, lineHeight }}
        >
          {prefixText}
        </Text>
        {text}
      </Text>
    </View>
  );
}
