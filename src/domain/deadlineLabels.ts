import { countDaysBetween, type CalendarDate } from './dates';
import { formatCount } from './labels';
import type { Task } from './records';

export interface DeadlineLabel {
  text: string;
  urgency: 'overdue' | 'imminent' | 'normal';
}

/** Returns null for a closed or undated task. */
export function getDeadlineLabel(
  { deadline, status }: Task,
  today: CalendarDate,
): DeadlineLabel | null {
  if (deadline === null || status === 'closed') {
    return null;
  }
  const dayCount = countDaysBetween(today, deadline);
  if (dayCount < 0) {
    return {
      text: `${formatCount(-dayCount, 'day')} overdue`,
      urgency: 'overdue',
    };
  }
  if (dayCount <= 1) {
    return { text: dayCount === 0 ? 'Today' : 'Tomorrow', urgency: 'imminent' };
  }
  return { text: `In ${dayCount} days`, urgency: 'normal' };
}

export function getCountdownLabel(
  departureDate: CalendarDate,
  today: CalendarDate,
): { label: string; value: string } {
  const dayCount = countDaysBetween(today, departureDate);
  if (dayCount < 0) {
    return {
      label: 'Departed',
      value: dayCount === -1 ? 'Yesterday' : `${-dayCount} days ago`,
    };
  }
  if (dayCount <= 1) {
    return { label: 'Departure', value: dayCount === 0 ? 'Today' : 'Tomorrow' };
  }
  return { label: 'Departure in', value: `${dayCount} days` };
}
