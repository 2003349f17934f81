import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../ui/EmptyState';

/** Takes the place of a file's content. It scrolls, so the file's actions stay on screen. */
export function FileErrorState(
  props: ComponentProps<typeof EmptyState>,
): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
