import { addDays, formatWeekdayDate, type CalendarDate } from './dates';
import type { ReminderLeadDays, Task } from './records';
import { getZonedEpochMs } from './timeZones';

const REMINDER_HOUR = 9;
export const REMINDER_TIME_LABEL = '09:00';

type TaskWithReminder = Task & { deadline: CalendarDate };

export function hasActiveReminder(task: Task): task is TaskWithReminder {
  return task.reminderOn && task.deadline !== null && task.status !== 'closed';
}

export function getReminderDate(
  deadline: CalendarDate,
  leadDays: ReminderLeadDays,
): CalendarDate {
  return addDays(deadline, -leadDays);
}

// Zone lookups go through Intl, which is slow on Hermes, and each reconciliation repeats them.
const fireTimesByKey = new Map<string, number>();

export function getFireTimeMs(
  deadline: CalendarDate,
  leadDays: ReminderLeadDays,
  timeZone: string,
): number {
  const key = `${deadline} ${leadDays} ${timeZone}`;
  const fireTimeMs =
    fireTimesByKey.get(key) ??
    getZonedEpochMs(
      getReminderDate(deadline, leadDays),
      REMINDER_HOUR,
      timeZone,
    );
  fireTimesByKey.set(key, fireTimeMs);
  return fireTimeMs;
}

/** Changes with the deadline and the lead, so a pending notification with this id is never outdated. */
export function getNotificationId(task: TaskWithReminder): string {
  return `${task.id}_${task.deadline}_${task.reminderLeadDays}`;
}

/** The system stores this text unencrypted, so it has no amount or reference. */
export function getReminderText(
  task: TaskWithReminder,
  isLockEnabled: boolean,
): { title: string; body: string } {
  return {
    title: isLockEnabled ? 'A move-out task needs attention' : task.title,
    body: `Due ${formatWeekdayDate(task.deadline)}`,
  };
}
