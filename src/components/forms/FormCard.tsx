import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { Card } from '../ui/Card';

/** A card with the wider spacing that fields need. */
export function FormCard(
  props: PropsWithChildren<{ title?: string }>,
): ReactElement {
  return <Card {...props} style={styles.card} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});
