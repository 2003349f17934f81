import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Field, FieldBox, FieldButton } from '../../../components/forms/Field';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { findCurrency } from '../../../domain/currencies';
import { joinLabels } from '../../../domain/labels';
import { useCurrencyPicker } from '../../../hooks/useCurrencyPicker';

interface CurrencyFieldProps {
  code: string;
  onChange(code: string): void;
}

export function CurrencyField({
  code,
  onChange,
}: CurrencyFieldProps): ReactElement {
  const pickCurrency = useCurrencyPicker();
  const name = findCurrency(code)?.name;
  return (
    <Field label="Currency">
      <FieldBox>
        <FieldButton
          label={joinLabels(['Currency', code, name], ', ')}
          onPress={async () => onChange((await pickCurrency(code)) ?? code)}
        >
          <Text variant="rowTitle">{code}</Text>
          <Text color="textSecondary" style={styles.name}>
            {name}
          </Text>
          <Icon name="chevron-down" />
        </FieldButton>
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
