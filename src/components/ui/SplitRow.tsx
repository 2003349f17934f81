import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useIsSingleColumn } from '../../hooks/useIsSingleColumn';
import { SPACING } from '../../theme';

/** Puts its children at opposite ends, and wraps them when they do not fit. */
export function SplitRow({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.row, style]} />;
}

/** For a first child whose text should wrap beside the second child, or above it at a large font scale. */
export function useLeadingCellStyle(): ViewStyle {
  return useIsSingleColumn() ? styles.fullCell : styles.leadingCell;
}

const styles = StyleSheet.create({
  leadingCell: { flexGrow: 1, flexBasis: '48%' },
  fullCell: { width: '100%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xxs,
  },
});
