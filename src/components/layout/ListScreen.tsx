import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme';
import { ScreenContainer } from './ScreenContainer';
import { ScreenHeader } from './ScreenHeader';

interface ListScreenProps<Item> extends Pick<
  FlatListProps<Item>,
  | 'data'
  | 'keyExtractor'
  | 'renderItem'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
> {
  title: string;
  footer?: ReactNode;
}

/** A gradient header above a virtualized list. */
export function ListScreen<Item>({
  title,
  footer,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.lg + (footer ? 0 : insets.bottom);
  return (
    <ScreenContainer footer={footer}>
      <ScreenHeader title={title} />
      <FlatList
        {...listProps}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg },
});
