import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, type ColorName } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    minWidth: SIZES.control,
    justifyContent: 'center',
  },
});
