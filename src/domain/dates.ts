import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

// Calendar arithmetic runs in UTC, so no result depends on the device's zone.
dayjs.extend(utc);

/** A day without a time zone, as YYYY-MM-DD. String order is date order. */
export type CalendarDate = string;

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs.utc(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Negative when endDate is before startDate. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Returns "28 Oct 2026". */
export function formatMediumDate(date: CalendarDate): string {
  return dayjs.utc(date).format('D MMM YYYY');
}

/** Returns "28 Oct", with the year when it differs from the year of today. */
export function formatShortDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return isSameYear ? dayjs.utc(date).format('D MMM') : formatMediumDate(date);
}

/** Returns "28 October 2026". */
export function formatLongDate(date: CalendarDate): string {
  return dayjs.utc(date).format('D MMMM YYYY');
}

/** Returns "Wed". */
export function formatWeekday(date: CalendarDate): string {
  return dayjs.utc(date).format('ddd');
}

/** Returns "Wednesday, 28 October". */
export function formatWeekdayDate(date: CalendarDate): string {
  return dayjs.utc(date).format('dddd, D MMMM');
}
