import shallowEqual from 'shallowequal';
import {
  getFireTimeMs,
  getNotificationId,
  getReminderText,
  hasActiveReminder,
} from '../domain/reminders';
import type { Database } from '../platform/Database';
import type {
  NotificationPermission,
  ScheduledNotification,
} from '../platform/NotificationScheduler';
import type { ServiceContext } from './ServiceContext';
import { readSettings, updateSettings } from './settings';

/** Android's limit; iOS allows 64. */
const MAX_SCHEDULED_REMINDERS = 50;
/** The scheduler refuses past times, so a due reminder whose text changes moves this far ahead. */
const MIN_SCHEDULING_DELAY_MS = 5000;

type NotificationsById = ReadonlyMap<string, ScheduledNotification>;

export async function readNotificationPermission({
  database,
  notificationScheduler,
}: ServiceContext): Promise<NotificationPermission> {
  const permission = await notificationScheduler.getPermission();
  return permission === 'denied' &&
    !readSettings(database).notificationPermissionRequested
    ? 'undetermined'
    : permission;
}

/** Prompts only if the user has not been asked before. */
export async function requestNotificationPermission(
  context: ServiceContext,
): Promise<void> {
  if ((await readNotificationPermission(context)) === 'undetermined') {
    await context.notificationScheduler.requestPermission();
    updateSettings(context.database, { notificationPermissionRequested: true });
  }
}

function listRequiredNotifications(
  { clock, database, localization }: ServiceContext,
  pendingById: NotificationsById,
): ScheduledNotification[] {
  const { lockEnabled, remindersEnabled } = readSettings(database);
  if (!remindersEnabled) {
    return [];
  }
  const nowMs = clock.getEpochMs();
  const timeZone = localization.getTimeZone();
  return (
    database
      .listRecords('tasks')
      .filter(hasActiveReminder)
      .map(task => ({
        task,
        id: getNotificationId(task),
        fireTimeMs: getFireTimeMs(
          task.deadline,
          task.reminderLeadDays,
          timeZone,
        ),
      }))
      // A past reminder that is still pending is merely delayed by the system.
      .filter(({ id, fireTimeMs }) => fireTimeMs > nowMs || pendingById.has(id))
      .sort((left, right) => left.fireTimeMs - right.fireTimeMs)
      .slice(0, MAX_SCHEDULED_REMINDERS)
      .map(({ task, id, fireTimeMs }) => ({
        id,
        taskId: task.id,
        ...getReminderText(task, lockEnabled),
        fireTimeMs:
          fireTimeMs > nowMs
            ? fireTimeMs
            : (pendingById.get(id)?.fireTimeMs ?? fireTimeMs),
      }))
  );
}

/** notificationId is not backed-up data, so this does not increment dataRevision. */
function storeNotificationIds(
  database: Database,
  notifications: readonly ScheduledNotification[],
): void {
  const idsByTaskId = new Map(
    notifications.map(({ taskId, id }) => [taskId, id]),
  );
  const getScheduledId = (taskId: string): string | null =>
    idsByTaskId.get(taskId) ?? null;
  const outdatedTasks = database
    .listRecords('tasks')
    .filter(task => task.notificationId !== getScheduledId(task.id));
  if (outdatedTasks.length > 0) {
    database.runTransaction(writer => {
      for (const task of outdatedTasks) {
        writer.upsertRecord('tasks', {
          ...task,
          notificationId: getScheduledId(task.id),
        });
      }
    });
  }
}

/**
 * Makes the scheduled notifications equal to what the tasks require. Calls must
 * not overlap. Nothing else schedules reminders.
 */
export async function reconcileReminders(
  context: ServiceContext,
): Promise<void> {
  const { clock, database, notificationScheduler } = context;
  const isPermitted =
    (await notificationScheduler.getPermission()) === 'granted';
  const pending = await notificationScheduler.listNotifications();
  const pendingById: NotificationsById = new Map(
    pending.map(notification => [notification.id, notification]),
  );
  const isUpToDate = (notification: ScheduledNotification): boolean =>
    shallowEqual(notification, pendingById.get(notification.id));

  // Without permission nothing can be scheduled, but correct notifications stay for a later grant.
  const required = listRequiredNotifications(context, pendingById).filter(
    notification => isPermitted || isUpToDate(notification),
  );
  const requiredIds = new Set(required.map(({ id }) => id));

  for (const { id } of pending) {
    if (!requiredIds.has(id)) {
      await notificationScheduler.cancelNotification(id);
    }
  }
  for (const notification of required) {
    if (!isUpToDate(notification)) {
      await notificationScheduler.scheduleNotification({
        ...notification,
        fireTimeMs: Math.max(
          notification.fireTimeMs,
          clock.getEpochMs() + MIN_SCHEDULING_DELAY_MS,
        ),
      });
    }
  }
  storeNotificationIds(database, required);
}
