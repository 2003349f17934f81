/** Android reports "denied", not "undetermined", before the first request. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  taskId: string;
  title: string;
  body: string;
  fireTimeMs: number;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Includes notifications that are due but that the system has not delivered yet. */
  listNotifications(): Promise<ScheduledNotification[]>;
  /** Replaces a scheduled notification with the same id. Rejects when fireTimeMs is past. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  /** Removes the notification whether it is scheduled or displayed. */
  cancelNotification(id: string): Promise<void>;
  /** Removes all scheduled and displayed notifications. */
  cancelAllNotifications(): Promise<void>;
  /**
   * Reports each press once, including a press that launched the app before the
   * subscription. Returns the unsubscribe function.
   */
  subscribeToPresses(listener: (taskId: string) => void): () => void;
}
