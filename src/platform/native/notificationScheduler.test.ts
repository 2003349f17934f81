import type { NotificationScheduler } from '../NotificationScheduler';

const NOTIFICATION = {
  id: 'reminder-1',
  taskId: 'task-1',
  title: 'Gas & <water>',
  body: 'Due in 3 days',
  fireTimeMs: Date.now() + 86_400_000,
};
const AUTHORIZATION_STATUS = {
  NOT_DETERMINED: -1,
  DENIED: 0,
  AUTHORIZED: 1,
  PROVISIONAL: 2,
};

function buildStoredEntry({ id, fireTimeMs, ...data }: typeof NOTIFICATION) {
  return {
    notification: { id, data: { ...data, fireTimeMs: String(fireTimeMs) } },
    trigger: { type: 0, timestamp: fireTimeMs },
  };
}

/** Runs Notifee's real JavaScript, including its validators, over a mocked native module. */
function loadScheduler(os: 'android' | 'ios') {
  jest.resetModules();
  const { Linking, NativeModules, Platform } = require('react-native');
  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotifications: jest.fn(),
    cancelNotification: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(null),
    createTriggerNotification: jest.fn().mockResolvedValue(null),
    getNotificationSettings: jest.fn(),
    getTriggerNotifications: jest.fn(),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  };
  Platform.OS = os;
  NativeModules.NotifeeApiModule = nativeModule;
  const scheduler: NotificationScheduler =
    require('./notificationScheduler').createNotificationScheduler();
  return { scheduler, nativeModule, Linking };
}

describe('permission', () => {
  test.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ] as const)(
    'getPermission maps %s to %s',
    async (status, expectedPermission) => {
      const { scheduler, nativeModule } = loadScheduler('ios');
      nativeModule.getNotificationSettings.mockResolvedValue({
        authorizationStatus: AUTHORIZATION_STATUS[status],
      });

      expect(await scheduler.getPermission()).toBe(expectedPermission);
    },
  );

  test('getPermission resolves denied when the Android channel is blocked', async () => {
    const { scheduler, nativeModule } = loadScheduler('android');
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AUTHORIZATION_STATUS.AUTHORIZED,
    });
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await scheduler.getPermission()).toBe('denied');
  });

  test('requestPermission resolves the result of the prompt', async () => {
    const { scheduler, nativeModule } = loadScheduler('android');
    nativeModule.requestPermission.mockResolvedValue({
      authorizationStatus: AUTHORIZATION_STATUS.AUTHORIZED,
    });

    expect(await scheduler.requestPermission()).toBe('granted');
  });

  test('openSettings opens the notification settings on Android', async () => {
    const { scheduler, nativeModule } = loadScheduler('android');

    await scheduler.openSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  test('openSettings opens the app settings on iOS', async () => {
    const { scheduler, Linking } = loadScheduler('ios');

    await scheduler.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('scheduleNotification', () => {
  async function captureNativeCall(os: 'android' | 'ios') {
    const { scheduler, nativeModule } = loadScheduler(os);
    await scheduler.scheduleNotification(NOTIFICATION);
    const [notification, trigger] =
      nativeModule.createTriggerNotification.mock.lastCall;
    return { scheduler, nativeModule, notification, trigger };
  }

  test('uses an inexact Android alarm at fireTimeMs', async () => {
    const { trigger } = await captureNativeCall('android');

    const { AlarmType } = require('@notifee/react-native');
    expect(trigger).toMatchObject({
      timestamp: NOTIFICATION.fireTimeMs,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('creates the Android channel that the notification uses', async () => {
    const { nativeModule, notification } = await captureNativeCall('android');

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: notification.android.channelId }),
    );
  });

  test('makes a press launch the Android activity', async () => {
    const { notification } = await captureNativeCall('android');

    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  test.each([
    ['android', 'Gas &amp; &lt;water&gt;'],
    ['ios', 'Gas & <water>'],
  ] as const)('on %s passes the title as %s', async (os, expectedTitle) => {
    const { notification } = await captureNativeCall(os);

    expect(notification.title).toBe(expectedTitle);
  });

  test.each(['android', 'ios'] as const)(
    'on %s round-trips through listNotifications',
    async os => {
      const { scheduler, nativeModule, notification, trigger } =
        await captureNativeCall(os);
      nativeModule.getTriggerNotifications.mockResolvedValue([
        { notification, trigger },
      ]);

      expect(await scheduler.listNotifications()).toEqual([NOTIFICATION]);
    },
  );

  test('rejects when fireTimeMs is past', async () => {
    const { scheduler } = loadScheduler('ios');

    await expect(
      scheduler.scheduleNotification({ ...NOTIFICATION, fireTimeMs: 1000 }),
    ).rejects.toThrow('must be in the future');
  });
});

describe('listNotifications after an Android force stop', () => {
  test('registers each future alarm once per process', async () => {
    const { scheduler, nativeModule } = loadScheduler('android');
    nativeModule.getTriggerNotifications.mockResolvedValue([
      buildStoredEntry(NOTIFICATION),
    ]);

    await scheduler.listNotifications();
    await scheduler.listNotifications();

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  test('includes a notification that is due', async () => {
    const { scheduler, nativeModule } = loadScheduler('android');
    const dueNotification = { ...NOTIFICATION, fireTimeMs: 1000 };
    nativeModule.getTriggerNotifications.mockResolvedValue([
      buildStoredEntry(dueNotification),
    ]);

    expect(await scheduler.listNotifications()).toEqual([dueNotification]);
  });
});

test('cancelNotification removes the notification by id', async () => {
  const { scheduler, nativeModule } = loadScheduler('ios');

  await scheduler.cancelNotification('reminder-1');

  expect(nativeModule.cancelNotification).toHaveBeenCalledWith('reminder-1');
});

test('cancelAllNotifications removes scheduled and displayed notifications', async () => {
  const { scheduler, nativeModule } = loadScheduler('ios');

  await scheduler.cancelAllNotifications();

  expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
});
