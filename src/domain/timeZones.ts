import type { CalendarDate } from './dates';

const MS_PER_HOUR = 60 * 60 * 1000;

// Hermes caches Date's zone offset until restart, so local time is derived from
// an explicit IANA timeZone. Formatters are expensive to construct.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    // The 12-hour setting of iOS can override hourCycle in locales that default to 24 hours.
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Returns the local time in timeZone at epochMs, to the second, encoded as UTC. */
function getWallClockMs(epochMs: number, timeZone: string): number {
  const parts = getFormatter(timeZone).formatToParts(epochMs);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find(part => part.type === type)?.value);
  return Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    getPart('hour'),
    getPart('minute'),
    getPart('second'),
  );
}

export function getZonedDate(epochMs: number, timeZone: string): CalendarDate {
  return new Date(getWallClockMs(epochMs, timeZone)).toISOString().slice(0, 10);
}

/** Returns HH:mm:ss. */
export function getZonedTime(epochMs: number, timeZone: string): string {
  return new Date(getWallClockMs(epochMs, timeZone))
    .toISOString()
    .slice(11, 19);
}

/** Returns the instant at which clocks in timeZone show hour:00 on date. */
export function getZonedEpochMs(
  date: CalendarDate,
  hour: number,
  timeZone: string,
): number {
  const wallClockMs = Date.parse(`${date}T00:00:00Z`) + hour * MS_PER_HOUR;
  const getOffsetMs = (epochMs: number): number =>
    getWallClockMs(epochMs, timeZone) - epochMs;
  // The second lookup corrects an estimate on the other side of a clock change.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs);
  return wallClockMs - getOffsetMs(estimateMs);
}
