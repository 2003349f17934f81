import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../../components/ui/Card';
import { ListGroup, ListRow } from '../../../components/ui/ListRow';
import { formatMoveSummary } from '../../../domain/labels';
import { useCurrencyPicker } from '../../../hooks/useCurrencyPicker';
import { useDialogs } from '../../../hooks/useDialogs';
import { useMove } from '../../../hooks/useMove';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { changeCurrency } from '../../../services/currency';

export function MoveCard(): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const move = useMove();
  const today = useToday();
  const pickCurrency = useCurrencyPicker();
  const { runWrite } = useDialogs();

  async function handleCurrencyPress(): Promise<void> {
    const currency = await pickCurrency(move.currency);
    if (currency && currency !== move.currency) {
      await runWrite(
        () => changeCurrency(services, currency),
        `Amounts now show in ${currency}`,
      );
    }
  }

  return (
    <Card title="Move">
      <ListGroup>
        <ListRow
          icon="navigate"
          title={move.name}
          subtitle={formatMoveSummary(move, today)}
          accessoryLabel="edit move"
          onPress={() => navigation.navigate('MoveEdit')}
        />
        <ListRow
          icon="cash"
          title="Currency"
          subtitle="Amounts are not converted"
          value={move.currency}
          onPress={handleCurrencyPress}
        />
      </ListGroup>
    </Card>
  );
}
