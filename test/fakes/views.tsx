import { TextInput, View } from 'react-native';
import type { PlatformViews } from '../../src/platform/PlatformViews';

/** Tests fire the callbacks of the two native views by testID. */
export const FAKE_VIEWS: PlatformViews = {
  LinearGradient: ({ style, children }) => (
    <View style={style}>{children}</View>
  ),
  DateTimePicker: ({ value, onChange }) => (
    <TextInput
      testID="date-picker"
      accessibilityLabel="Calendar"
      value={value}
      onChangeText={onChange}
    />
  ),
  PdfView: props => <View testID="pdf-view" {...props} />,
  SheetTextInput: TextInput,
};
