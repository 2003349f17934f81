import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../../theme';
import { Button } from '../ui/Button';
import { FileErrorState } from './FileErrorState';
import { Text } from '../ui/Text';

interface PendingFileStateProps {
  loadingMessage: string;
  failureTitle: string;
  hasFailed: boolean;
  onRetry(): void;
}

/** Fills the screen while a file is being written, or after that failed. */
export function PendingFileState({
  loadingMessage,
  failureTitle,
  hasFailed,
  onRetry,
}: PendingFileStateProps): ReactElement {
  const { colors } = useTheme();
  if (hasFailed) {
    return (
      <FileErrorState
        icon="alert-circle"
        tone="error"
        title={failureTitle}
        message="Check that your phone has free space, then try again."
      >
        <Button label="Try again" variant="tinted" onPress={onRetry} />
      </FileErrorState>
    );
  }
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <Text color="textSecondary" isCentered>
        {loadingMessage}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', gap: SPACING.lg },
});
