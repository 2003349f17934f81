import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, SIZES, SPACING } from '../../theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  onFocus?(): void;
}

export function SearchField({
  label,
  ...props
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" />
      <Input
        {...props}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          label="Clear search"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
