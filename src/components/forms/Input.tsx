import { createContext, useContext, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { PlatformViews } from '../../platform/PlatformViews';
import { SPACING, TEXT_STYLES, useTheme, type TextVariant } from '../../theme';

/** A sheet replaces TextInput with its keyboard-aware variant. */
export const InputComponentContext =
  createContext<PlatformViews['SheetTextInput']>(TextInput);

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
}

/** A themed text input without a border. */
export function Input({
  variant = 'body',
  style,
  ...props
}: InputProps): ReactElement {
  const InputComponent = useContext(InputComponentContext);
  const { colors } = useTheme();
  // lineHeight is omitted: it misaligns single-line inputs on iOS.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return (
    <InputComponent
      autoComplete="off"
      placeholderTextColor={colors.placeholder}
      {...props}
      style={[
        styles.input,
        { fontFamily, fontSize, color: colors.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
});
