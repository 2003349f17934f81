import type { CalendarDate } from '../domain/dates';
import { getZonedDate } from '../domain/timeZones';
import type { ServiceContext } from './ServiceContext';

/** Returns the current instant in ISO 8601 UTC. */
export function getTimestamp({ clock }: Pick<ServiceContext, 'clock'>): string {
  return new Date(clock.getEpochMs()).toISOString();
}

export function getToday({
  clock,
  localization,
}: Pick<ServiceContext, 'clock' | 'localization'>): CalendarDate {
  return getZonedDate(clock.getEpochMs(), localization.getTimeZone());
}

/** Returns the date of an ISO 8601 timestamp in the device's time zone. */
export function getLocalDate(
  { localization }: Pick<ServiceContext, 'localization'>,
  timestamp: string,
): CalendarDate {
  return getZonedDate(Date.parse(timestamp), localization.getTimeZone());
}
