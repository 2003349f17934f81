import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { addDays } from '../../domain/dates';
import { useMove } from '../../hooks/useMove';
import { DateField, type DateFieldProps } from './DateField';

export function DeadlineField<Values extends FieldValues, Output>(
  props: Pick<DateFieldProps<Values, Output>, 'control' | 'name'>,
): ReactElement {
  const { departureDate } = useMove();
  return (
    <DateField
      {...props}
      label="Deadline"
      isOptional
      shortcuts={[
        { label: 'Departure day', date: departureDate },
        { label: 'A week before', date: addDays(departureDate, -7) },
      ]}
    />
  );
}
