import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Tone } from '../../theme';
import { Chip, ChipGroup } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { Field } from './Field';
import type { ControlledFieldProps } from './TextField';

interface ChipFieldProps<
  Values extends FieldValues,
  Output,
  Value,
> extends ControlledFieldProps<Values, Output, Value> {
  options: readonly {
    value: Value;
    label: string;
    icon?: IconName;
    tone?: Tone;
  }[];
}

/** Selects one of options. */
export function ChipField<Values extends FieldValues, Output, Value>({
  control,
  name,
  label,
  options,
}: ChipFieldProps<Values, Output, Value>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <Field label={label}>
      <ChipGroup radioGroupLabel={label}>
        {options.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            icon={option.icon}
            accentColor={option.tone}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
