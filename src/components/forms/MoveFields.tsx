import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { moveSchema } from '../../domain/records';
import { useIsSingleColumn } from '../../hooks/useIsSingleColumn';
import { SPACING } from '../../theme';
import { DateField } from './DateField';
import { TextField } from './TextField';

export const moveFormSchema = moveSchema.pick({
  name: true,
  departureDate: true,
  origin: true,
  destination: true,
  senderName: true,
  forwardingAddress: true,
});

export type MoveFormValues = z.output<typeof moveFormSchema>;

/** The fields that Move setup and Edit move share. */
export function MoveFields({
  control,
}: {
  control: Control<MoveFormValues>;
}): ReactElement {
  const columnStyle = useIsSingleColumn()
    ? styles.fullColumn
    : styles.halfColumn;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Move name"
        placeholder="e.g. Leaving Berlin"
      />
      <DateField
        control={control}
        name="departureDate"
        label="Departure date"
      />
      <View style={styles.row}>
        <View style={columnStyle}>
          <TextField
            control={control}
            name="origin"
            label="Starting point"
            placeholder="From"
            autoCapitalize="words"
          />
        </View>
        <View style={columnStyle}>
          <TextField
            control={control}
            name="destination"
            label="Destination"
            placeholder="To"
            autoCapitalize="words"
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  halfColumn: { flex: 1 },
  fullColumn: { width: '100%' },
});
