import type * as NotificationPresses from './notificationPresses';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = {
  id: 'reminder-1',
  data: { taskId: 'task-1', fireTimeMs: '1000' },
};

/** Loads the module as a new process does. */
function loadModule() {
  jest.resetModules();
  const { default: notifee, EventType } = require('@notifee/react-native');
  const presses: typeof NotificationPresses = require('./notificationPresses');
  notifee.getInitialNotification.mockResolvedValue(null);
  presses.registerNotificationHandlers();
  const listener = jest.fn();
  return {
    notifee,
    listener,
    async subscribeListener() {
      const unsubscribe = presses.subscribeToPresses(listener);
      await notifee.getInitialNotification.mock.results.at(-1).value;
      return unsubscribe;
    },
    emitEvent({
      source = 'onForegroundEvent',
      type = 'PRESS',
      notification = NOTIFICATION,
    } = {}) {
      const [handleEvent] = notifee[source].mock.lastCall;
      return handleEvent({ type: EventType[type], detail: { notification } });
    },
  };
}

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a press from %s',
  async source => {
    const { listener, subscribeListener, emitEvent } = loadModule();
    await subscribeListener();

    await emitEvent({ source });

    expect(listener.mock.calls).toEqual([['task-1']]);
  },
);

test.each(['DELIVERED', 'DISMISSED'])('ignores a %s event', async type => {
  const { listener, subscribeListener, emitEvent } = loadModule();
  await subscribeListener();

  await emitEvent({ type });

  expect(listener).not.toHaveBeenCalled();
});

test('reports a press that preceded the subscription', async () => {
  const { listener, subscribeListener, emitEvent } = loadModule();
  await emitEvent();

  await subscribeListener();

  expect(listener.mock.calls).toEqual([['task-1']]);
});

test('reports the notification that launched the app', async () => {
  const { notifee, listener, subscribeListener } = loadModule();
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });

  await subscribeListener();

  expect(listener.mock.calls).toEqual([['task-1']]);
});

test('reports once a press that is both an event and the initial notification', async () => {
  const { notifee, listener, subscribeListener, emitEvent } = loadModule();
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });

  await subscribeListener();
  await emitEvent();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a press of a rescheduled notification with the same id', async () => {
  const { listener, subscribeListener, emitEvent } = loadModule();
  await subscribeListener();
  await emitEvent();

  await emitEvent({
    notification: {
      ...NOTIFICATION,
      data: { taskId: 'task-1', fireTimeMs: '2000' },
    },
  });

  expect(listener).toHaveBeenCalledTimes(2);
});

test('reports nothing after unsubscribing', async () => {
  const { listener, subscribeListener, emitEvent } = loadModule();
  const unsubscribe = await subscribeListener();

  unsubscribe();
  await emitEvent();

  expect(listener).not.toHaveBeenCalled();
});
