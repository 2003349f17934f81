import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, type ColorName } from '../../theme';
import { Text } from './Text';
import { PressTarget } from './PressTarget';

interface TextButtonProps {
  label: string;
  onPress(): unknown;
  color?: ColorName;
}

export function TextButton({
  label,
  onPress,
  color = 'primary',
}: TextButtonProps): ReactElement {
  return (
    <PressTarget label={label} onPress={onPress} style={styles.button}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    minWidth: SIZES.control,
    justifyContent: 'center',
  },
});
