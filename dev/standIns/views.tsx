import type { CSSProperties, ReactElement } from 'react';
import { TextInput, View, type ViewStyle } from 'react-native';
import type {
  DateTimePickerProps,
  LinearGradientProps,
  PlatformViews,
} from '../../src/platform/PlatformViews';
import { PdfView } from './PdfView';

const DATE_INPUT_STYLE: CSSProperties = {
  padding: 12,
  border: '1px solid GrayText',
  borderRadius: 12,
  font: '18px Roboto-Regular',
};

function LinearGradient({
  colors,
  style,
  children,
}: LinearGradientProps): ReactElement {
  const gradientStyle = {
    backgroundImage: `linear-gradient(135deg, ${colors.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, gradientStyle]}>{children}</View>;
}

function DateTimePicker({
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Calendar"
      min="1900-01-01"
      max="2100-12-31"
      required
      defaultValue={value}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={DATE_INPUT_STYLE}
    />
  );
}

export const PREVIEW_VIEWS: PlatformViews = {
  LinearGradient,
  DateTimePicker,
  PdfView,
  SheetTextInput: TextInput,
};
