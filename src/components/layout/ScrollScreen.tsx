import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme';
import { FieldScrollView } from '../forms/FieldScrollView';
import { ScreenContainer } from './ScreenContainer';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScrollScreenProps extends ScreenHeaderProps, PropsWithChildren {
  footer?: ReactNode;
}

/** A gradient header above a scrolling column of cards. */
export function ScrollScreen({
  footer,
  children,
  ...headerProps
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.lg + (footer ? 0 : insets.bottom);
  return (
    <ScreenContainer footer={footer}>
      <ScreenHeader {...headerProps} />
      <FieldScrollView contentStyle={[styles.content, { paddingBottom }]}>
        {children}
      </FieldScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});
