import type { Clock } from '../../src/platform/Clock';
import type {
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
} from '../../src/platform/NotificationScheduler';

interface FakeNotificationScheduler extends NotificationScheduler {
  permission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  promptResponse: NotificationPermission;
  notifications: Map<string, ScheduledNotification>;
  /** Every schedule and cancel call, in order. */
  calls: { method: 'schedule' | 'cancel'; id: string }[];
  pressNotification(taskId: string): void;
}

export function createFakeNotificationScheduler(
  clock: Clock,
): FakeNotificationScheduler {
  let pressListener: ((taskId: string) => void) | null = null;
  const pendingTaskIds: string[] = [];
  const scheduler: FakeNotificationScheduler = {
    permission: 'undetermined',
    promptResponse: 'granted',
    notifications: new Map(),
    calls: [],
    getPermission: async () => scheduler.permission,
    async requestPermission() {
      if (scheduler.permission === 'undetermined') {
        scheduler.permission = scheduler.promptResponse;
      }
      return scheduler.permission;
    },
    openSettings: async () => undefined,
    listNotifications: async () => [...scheduler.notifications.values()],
    async scheduleNotification(notification) {
      if (notification.fireTimeMs <= clock.getEpochMs()) {
        throw new Error(
          `fireTimeMs ${notification.fireTimeMs} is not in the future`,
        );
      }
      scheduler.calls.push({ method: 'schedule', id: notification.id });
      scheduler.notifications.set(notification.id, notification);
    },
    async cancelNotification(id) {
      scheduler.calls.push({ method: 'cancel', id });
      scheduler.notifications.delete(id);
    },
    cancelAllNotifications: async () => scheduler.notifications.clear(),
    subscribeToPresses(listener) {
      pressListener = listener;
      pendingTaskIds.splice(0).forEach(taskId => listener(taskId));
      return () => {
        pressListener = null;
      };
    },
    pressNotification(taskId) {
      if (pressListener) {
        pressListener(taskId);
      } else {
        pendingTaskIds.push(taskId);
      }
    },
  };
  return scheduler;
}
