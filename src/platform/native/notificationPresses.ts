import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';

type PressListener = (taskId: string) => void;

const listeners = new Set<PressListener>();
const pendingTaskIds: string[] = [];
const reportedKeys = new Set<string>();

function flushPendingPresses(): void {
  if (listeners.size > 0) {
    for (const taskId of pendingTaskIds.splice(0)) {
      listeners.forEach(listener => listener(taskId));
    }
  }
}

function reportPress({ id, data }: Notification): void {
  // A press that launches the app can arrive both as an event and as the initial
  // notification. A press removes its notification, so an equal key is a duplicate.
  const key = `${id}@${data?.fireTimeMs}`;
  if (typeof data?.taskId === 'string' && !reportedKeys.has(key)) {
    reportedKeys.add(key);
    pendingTaskIds.push(data.taskId);
    flushPendingPresses();
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS && detail.notification) {
    reportPress(detail.notification);
  }
}

/** The entry point calls this once, because events can precede the first render. */
export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

export function subscribeToPresses(listener: PressListener): () => void {
  listeners.add(listener);
  flushPendingPresses();
  // Android drops the event of a press that precedes the start of JavaScript.
  notifee.getInitialNotification().then(
    initial => initial && reportPress(initial.notification),
    // Without the initial notification, the app opens on its first screen.
    () => undefined,
  );
  return () => {
    listeners.delete(listener);
  };
}
