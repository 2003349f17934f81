import type { ReactElement } from 'react';
import type { FieldError } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function ValidationMessage({
  error,
}: {
  error: FieldError | undefined;
}): ReactElement | null {
  const message = error?.message ?? null;
  useAnnouncement(message);
  if (message === null) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" color="error" size={18} />
      <Text variant="small" color="error" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  text: { flex: 1 },
});
