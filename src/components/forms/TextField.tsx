import {
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Text } from '../ui/Text';
import { Field, FieldBox } from './Field';
import { RevealFieldContext } from './FieldScrollView';
import { Input, type InputProps } from './Input';
import { ValidationMessage } from './ValidationMessage';

/** Binds a component to the form value of type Value at name. */
export interface ControlledFieldProps<
  Values extends FieldValues,
  Output,
  Value,
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
}

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    ControlledFieldProps<Values, Output, string | null>,
    Pick<
      InputProps,
      | 'autoCapitalize'
      | 'autoCorrect'
      | 'autoFocus'
      | 'inputMode'
      | 'maxFontSizeMultiplier'
      | 'multiline'
      | 'placeholder'
      | 'style'
      | 'variant'
    > {
  isOptional?: boolean;
  prefix?: string;
  /** Shown under the input and its validation message. */
  children?: ReactNode;
}

/** Has no maxLength, which would silently truncate pasted text; the schema reports the limit. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional,
  prefix,
  style,
  children,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const revealField = useContext(RevealFieldContext);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isNullByDefault] = useState(field.value === null);

  // react-hook-form calls focus on the first invalid field after a submit.
  useImperativeHandle(field.ref, () => ({
    focus(): void {
      inputRef.current?.focus();
      revealField?.(containerRef.current);
    },
  }));

  function handleFocus(): void {
    setIsFocused(true);
    revealField?.(containerRef.current);
  }

  function handleBlur(): void {
    setIsFocused(false);
    revealField?.(null);
    field.onBlur();
  }

  return (
    <Field ref={containerRef} label={label} isOptional={isOptional}>
      <FieldBox isFocused={isFocused} isInvalid={fieldState.invalid}>
        {prefix !== undefined && <Text color="textSecondary">{prefix}</Text>}
        <Input
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          value={field.value ?? ''}
          // An emptied optional field equals its null default, so the form is not dirty.
          onChangeText={text =>
            field.onChange(text === '' && isNullByDefault ? null : text)
          }
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[inputProps.multiline && styles.multiline, style]}
        />
      </FieldBox>
      <ValidationMessage error={fieldState.error} />
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
