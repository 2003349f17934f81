import { useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { CalendarDate } from '../../domain/dates';
import { useIsLocked } from '../../hooks/useIsLocked';
import { usePlatform } from '../../hooks/usePlatform';
import { SPACING, useTheme } from '../../theme';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Dialog } from './Dialog';
import type { CloseOverlay } from './overlayContexts';
import { useIsOverlayActive } from './useIsOverlayActive';

interface DatePickerDialogProps {
  title: string;
  initialDate: CalendarDate;
  onClose: CloseOverlay<CalendarDate>;
}

export function DatePickerDialog({
  title,
  initialDate,
  onClose,
}: DatePickerDialogProps): ReactElement | null {
  const { DateTimePicker } = usePlatform().views;
  const { colors } = useTheme();
  const isLocked = useIsLocked();
  const isActive = useIsOverlayActive();
  const [date, setDate] = useState(initialDate);
  const handleDismiss = (): void => onClose();

  // Android's system dialog would draw above LockOverlay.
  useEffect(() => {
    if (isLocked) {
      onClose();
    }
  }, [isLocked, onClose]);

  if (Platform.OS === 'android') {
    return isActive ? (
      <DateTimePicker
        value={date}
        accentColor={colors.primary}
        onChange={onClose}
        onDismiss={handleDismiss}
      />
    ) : null;
  }
  return (
    <Dialog
      title={title}
      onDismiss={handleDismiss}
      contentStyle={styles.content}
    >
      <DateTimePicker
        value={date}
        accentColor={colors.primary}
        onChange={setDate}
        onDismiss={handleDismiss}
      />
      <ButtonRow>
        <Button label="Cancel" variant="neutral" onPress={handleDismiss} />
        <Button label="Done" onPress={() => onClose(date)} />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The inline iOS calendar needs about 320 points.
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
