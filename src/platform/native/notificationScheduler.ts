import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Linking, Platform } from 'react-native';
import type {
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
} from '../NotificationScheduler';
import { subscribeToPresses } from './notificationPresses';

const CHANNEL = {
  id: 'reminders',
  name: 'Deadline reminders',
  importance: AndroidImportance.HIGH,
};

async function resolvePermission({
  authorizationStatus,
}: NotificationSettings): Promise<NotificationPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  // authorizationStatus ignores a channel that the user turned off on Android.
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL.id));
  return isDenied ? 'denied' : 'granted';
}

// Notifee parses title and body as HTML on Android.
function encodeDisplayText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function scheduleNotification({
  id,
  taskId,
  title,
  body,
  fireTimeMs,
}: ScheduledNotification): Promise<void> {
  // Idempotent, and does nothing on iOS.
  await notifee.createChannel(CHANNEL);
  await notifee.createTriggerNotification(
    {
      id,
      title: encodeDisplayText(title),
      body: encodeDisplayText(body),
      // Both platforms return these strings unchanged.
      data: { taskId, title, body, fireTimeMs: String(fireTimeMs) },
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        color: '#15803D',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireTimeMs,
      // Inexact, so it needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function readNotifications(): Promise<ScheduledNotification[]> {
  const entries = await notifee.getTriggerNotifications();
  return entries.map(({ notification: { id, data = {} } }) => ({
    id: String(id),
    taskId: String(data.taskId),
    title: String(data.title),
    body: String(data.body),
    fireTimeMs: Number(data.fireTimeMs),
  }));
}

export function createNotificationScheduler(): NotificationScheduler {
  // A force stop clears Android's alarms while Notifee still lists them, so the
  // first listing of a process registers them again.
  let areAlarmsRegistered = Platform.OS !== 'android';

  return {
    getPermission: () =>
      notifee.getNotificationSettings().then(resolvePermission),
    requestPermission: () =>
      notifee.requestPermission().then(resolvePermission),
    // openNotificationSettings does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings(),
    async listNotifications() {
      const notifications = await readNotifications();
      if (!areAlarmsRegistered) {
        for (const notification of notifications) {
          if (notification.fireTimeMs > Date.now()) {
            await scheduleNotification(notification);
          }
        }
        areAlarmsRegistered = true;
      }
      return notifications;
    },
    scheduleNotification,
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribeToPresses,
  };
}
