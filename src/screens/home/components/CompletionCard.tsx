import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { formatAmount } from '../../../domain/amountFormat';
import { useAmountFormat } from '../../../hooks/useMove';
import { ZOOM_IN } from '../../../theme';

/** Shown when every task is closed and nothing is outstanding. */
export function CompletionCard({
  receivedMinor,
}: {
  receivedMinor: number;
}): ReactElement {
  const navigation = useNavigation();
  const format = useAmountFormat();
  return (
    <Card style={styles.card}>
      <Animated.View entering={ZOOM_IN} style={styles.icon}>
        <IconCircle icon="ribbon" tone="primary" size={72} />
      </Animated.View>
      <Text variant="header" role="heading" isCentered>
        All handed back
      </Text>
      <Text color="textSecondary" isCentered>
        Every task is closed and{' '}
        {receivedMinor > 0
          ? `${formatAmount(receivedMinor, format)} came back to you`
          : 'nothing is outstanding'}
        .
      </Text>
      <Button
        label="Save a report or backup"
        variant="tinted"
        onPress={() => navigation.navigate('Exports')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%' },
  icon: { alignSelf: 'center' },
});
