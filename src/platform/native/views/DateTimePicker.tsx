import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import type { CalendarDate } from '../../../domain/dates';
import { getZonedDate, getZonedEpochMs } from '../../../domain/timeZones';
import type { DateTimePickerProps } from '../../PlatformViews';

// Date's local fields use a zone offset that Hermes caches until restart, so the
// native picker and both conversions share one explicit timeZone.
function getNoonInstant(date: CalendarDate, timeZone: string): Date {
  return new Date(getZonedEpochMs(date, 12, timeZone));
}

function InlineCalendar({
  value,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  const timeZone = getTimeZone();
  return (
    <NativeDateTimePicker
      mode="date"
      display="inline"
      accentColor={accentColor}
      timeZoneName={timeZone}
      value={getNoonInstant(value, timeZone)}
      onValueChange={(_event, date) =>
        onChange(getZonedDate(date.getTime(), timeZone))
      }
    />
  );
}

// The library's Android component resets the selection whenever a callback prop
// changes identity, so the dialog is opened imperatively, once per mount. Its
// accent colour comes from the theme in styles.xml.
function AndroidDialog({
  value,
  onChange,
  onDismiss,
}: DateTimePickerProps): null {
  const getValue = useEffectEvent(() => value);
  const reportResult = useEffectEvent((date: CalendarDate | null) =>
    date === null ? onDismiss() : onChange(date),
  );

  useEffect(() => {
    let isMounted = true;
    const timeZone = getTimeZone();
    function handleClose(date: CalendarDate | null): void {
      if (isMounted) {
        reportResult(date);
      }
    }
    DateTimePickerAndroid.open({
      mode: 'date',
      timeZoneName: timeZone,
      value: getNoonInstant(getValue(), timeZone),
      onValueChange: (_event, date) =>
        handleClose(getZonedDate(date.getTime(), timeZone)),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });
    return () => {
      isMounted = false;
      // Rejects when the activity, and the dialog with it, no longer exists.
      DateTimePickerAndroid.dismiss('date').catch(() => undefined);
    };
  }, []);

  return null;
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDialog {...props} />
  ) : (
    <InlineCalendar {...props} />
  );
}
