import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  formatMediumDate,
  formatShortDate,
  formatWeekday,
  type CalendarDate,
} from '../../domain/dates';
import { useDatePicker } from '../../hooks/useDatePicker';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme';
import { Chip, ChipGroup } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Field, FieldBox, FieldButton } from './Field';
import { RevealFieldContext } from './FieldScrollView';
import type { ControlledFieldProps } from './TextField';
import { ValidationMessage } from './ValidationMessage';

export interface DateFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output, CalendarDate | null> {
  /** An optional date can be cleared. */
  isOptional?: boolean;
  shortcuts?: readonly { label: string; date: CalendarDate }[];
}

function formatFieldDate(
  date: CalendarDate | null,
  today: CalendarDate,
): string {
  if (date === null) {
    return 'Choose a date';
  }
  return date === today
    ? `Today, ${formatShortDate(date, today)}`
    : `${formatWeekday(date)}, ${formatMediumDate(date)}`;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional,
  shortcuts,
}: DateFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const revealField = useContext(RevealFieldContext);
  const containerRef = useRef<View>(null);
  const today = useToday();
  const pickDate = useDatePicker();
  const date: CalendarDate | null = field.value || null;
  const dateText = formatFieldDate(date, today);

  useImperativeHandle(field.ref, () => ({
    focus: () => revealField?.(containerRef.current),
  }));

  async function handlePress(): Promise<void> {
    const pickedDate = await pickDate(label, date ?? today);
    if (pickedDate) {
      field.onChange(pickedDate);
    }
  }

  return (
    <Field ref={containerRef} label={label} isOptional={isOptional}>
      <FieldBox isInvalid={fieldState.invalid}>
        <FieldButton label={`${label}, ${dateText}`} onPress={handlePress}>
          <Icon name="calendar-outline" />
          <Text color={date ? 'text' : 'placeholder'} style={styles.date}>
            {dateText}
          </Text>
        </FieldButton>
        {isOptional && date !== null && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              iconSize={20}
              label={`Clear ${label.toLowerCase()}`}
              onPress={() => field.onChange(null)}
            />
          </View>
        )}
      </FieldBox>
      <ValidationMessage error={fieldState.error} />
      {shortcuts && (
        <ChipGroup radioGroupLabel={`${label} shortcuts`}>
          {shortcuts.map(shortcut => (
            <Chip
              key={shortcut.label}
              label={shortcut.label}
              isSelected={shortcut.date === date}
              onPress={() => field.onChange(shortcut.date)}
            />
          ))}
        </ChipGroup>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1 },
  clearButton: { marginRight: -SPACING.md },
});
