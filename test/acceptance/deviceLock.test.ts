import { screen } from '@testing-library/react-native';
import { updateSettings } from '../../src/services/settings';
import { buildTask } from '../builders';
import {
  expectNoText,
  expectText,
  openTask,
  pressControls,
  renderApp,
  runAndSettle,
  setAppState,
  suspendApp,
  typeText,
} from '../renderApp';
import { buildFileBytes } from '../sampleFiles';

const task = buildTask();
const LOCK_TITLE = 'Handback is locked';
const TWO_MINUTES_MS = 120000;

function renderAppWithLock(authenticatorOverrides = {}) {
  return renderApp({ tasks: [task] }, ({ database, deviceAuthenticator }) => {
    updateSettings(database, { lockEnabled: true });
    Object.assign(deviceAuthenticator, authenticatorOverrides);
  });
}

async function lockApp(device) {
  device.deviceAuthenticator.result = 'cancelled';
  await suspendApp(device, TWO_MINUTES_MS);
}

async function unlockApp(device) {
  device.deviceAuthenticator.result = 'success';
  await pressControls('Try again');
}

test('acceptance 11: locks after two minutes in the background, and hides the data after a cancel', async () => {
  const device = await renderAppWithLock();
  expectText(task.title);
  await lockApp(device);
  expectText(LOCK_TITLE);
  expectNoText(task.title);
});

test('is locked at launch before the prompt is answered', async () => {
  await renderAppWithLock({
    authenticateUser: () => new Promise(() => undefined),
  });
  expectText(LOCK_TITLE);
  expectNoText(task.title);
});

test('allows another attempt when a prompt never settles', async () => {
  await renderAppWithLock({
    authenticateUser: jest
      .fn()
      .mockReturnValueOnce(new Promise(() => undefined))
      .mockResolvedValue('success'),
  });
  await pressControls('Try again');
  expectText(task.title);
});

test('does not lock after 59 seconds', async () => {
  const device = await renderAppWithLock();
  device.deviceAuthenticator.result = 'cancelled';
  await suspendApp(device, 59000);
  expectText(task.title);
});

test('does not lock while the setting is off', async () => {
  await lockApp(await renderApp({ tasks: [task] }));
  expectText(task.title);
});

test.each(['inactive', 'background'])(
  'covers the data while the app state is %s',
  async state => {
    await setAppState(await renderAppWithLock(), state);
    expectNoText(task.title);
  },
);

test.each(['success', 'cancelled'])(
  'prompts once when a slow prompt backgrounds the app and ends with %s',
  async result => {
    let resolvePrompt;
    const authenticateUser = jest.fn(
      () => new Promise(resolve => (resolvePrompt = resolve)),
    );
    const device = await renderAppWithLock({ authenticateUser });
    await setAppState(device, 'background');
    device.clock.advanceTime(TWO_MINUTES_MS);
    await runAndSettle(() => resolvePrompt(result));
    await setAppState(device, 'active');
    expect(authenticateUser).toHaveBeenCalledTimes(1);
  },
);

test('locks again when the app stays in the background after an unlock', async () => {
  let resolvePrompt;
  const device = await renderAppWithLock({
    authenticateUser: () => new Promise(resolve => (resolvePrompt = resolve)),
  });
  await setAppState(device, 'background');
  await runAndSettle(() => resolvePrompt('success'));
  device.clock.advanceTime(TWO_MINUTES_MS);
  await setAppState(device, 'active');
  expectText(LOCK_TITLE);
});

test('hides an open sheet while locked and returns to its draft', async () => {
  const device = await renderAppWithLock();
  await openTask(task.title);
  await pressControls('Add payment');
  await typeText('Amount', '750');
  await lockApp(device);
  expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen();
  await unlockApp(device);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('750');
});

test('dismisses the date picker', async () => {
  const device = await renderAppWithLock();
  await pressControls('Add task', /^Deadline,/);
  await lockApp(device);
  expect(
    screen.queryByTestId('date-picker', { includeHiddenElements: true }),
  ).toBeNull();
});

test('cancels an open system share sheet', async () => {
  const device = await renderAppWithLock();
  const cancelSpy = jest.spyOn(device.fileExporter, 'cancelOpenSheet');
  await lockApp(device);
  expect(cancelSpy).toHaveBeenCalledTimes(1);
});

describe('a photo that arrives after the lock timeout', () => {
  let device;

  beforeEach(async () => {
    device = await renderAppWithLock();
    let resolveCapture;
    device.camera.capturePhoto = () =>
      new Promise(resolve => (resolveCapture = resolve));
    await openTask(task.title);
    await pressControls('Camera');
    await lockApp(device);
    await runAndSettle(() =>
      resolveCapture({
        status: 'captured',
        path: device.fileSystem.writeTemporaryFile(buildFileBytes('jpeg')),
      }),
    );
  });

  test('is neither shown nor announced while locked', () => {
    expectNoText('1 file attached');
    expect(device.screenReader.announcements).toEqual([]);
  });

  test('is in the grid after unlocking', async () => {
    await unlockApp(device);
    expect(screen.getByTestId('thumbnail')).toBeOnTheScreen();
  });
});

test('opens the task of a pressed reminder only after unlocking', async () => {
  const device = await renderAppWithLock({ result: 'cancelled' });
  await runAndSettle(() =>
    device.notificationScheduler.pressNotification(task.id),
  );
  expectNoText('Progress');
  await unlockApp(device);
  expectText('Progress');
});

test('explains and lets the owner in when the screen lock was removed', async () => {
  await renderAppWithLock({ availability: 'no_screen_lock' });
  expectText('This phone has no screen lock');
  await pressControls('Continue');
  expectText(task.title);
});

test('stays locked on any other error', async () => {
  await renderAppWithLock({ availability: 'unknown', result: 'failed' });
  await pressControls('Try again');
  expectText(LOCK_TITLE);
});

describe('the setting', () => {
  test.each([
    ['success', true],
    ['cancelled', false],
  ])(
    'after the authentication result %s is checked: %s',
    async (result, checked) => {
      await renderApp(
        {},
        ({ deviceAuthenticator }) => (deviceAuthenticator.result = result),
      );
      await pressControls('Settings', /^Device lock/);
      expect(
        screen.getByRole('switch', { name: /^Device lock/, checked }),
      ).toBeOnTheScreen();
    },
  );

  test('is disabled, with an explanation, without a screen lock', async () => {
    await renderApp(
      {},
      ({ deviceAuthenticator }) =>
        (deviceAuthenticator.availability = 'no_screen_lock'),
    );
    await pressControls('Settings');
    expect(
      screen.getByLabelText(
        'Device lock, Set a screen lock on your phone to use this',
      ),
    ).toBeDisabled();
  });
});
