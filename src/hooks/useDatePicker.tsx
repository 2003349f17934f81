import { DatePickerDialog } from '../components/modals/DatePickerDialog';
import { useOverlays } from '../components/modals/overlayContexts';
import type { CalendarDate } from '../domain/dates';

type PickDate = (
  title: string,
  initialDate: CalendarDate,
) => Promise<CalendarDate | null>;

export function useDatePicker(): PickDate {
  const { presentOverlay } = useOverlays();
  return (title, initialDate) =>
    presentOverlay(onClose => (
      <DatePickerDialog
        title={title}
        initialDate={initialDate}
        onClose={onClose}
      />
    ));
}
