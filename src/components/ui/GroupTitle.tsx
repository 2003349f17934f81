import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/labels';
import { SPACING } from '../../theme';
import { Text } from './Text';

/** The heading of a group of task rows. */
export function GroupTitle({
  title,
  taskCount,
}: {
  title: string;
  taskCount: number;
}): ReactElement {
  return (
    <View
      accessible
      role="heading"
      aria-label={`${title}, ${formatCount(taskCount, 'task')}`}
      style={styles.row}
    >
      <Text variant="rowTitle">{title}</Text>
      <Text variant="small" color="textSecondary">
        {taskCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
});
