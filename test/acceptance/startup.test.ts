import { buildTask } from '../builders';
import { createFakeDeviceServices } from '../fakes/deviceServices';
import {
  expectLabel,
  expectText,
  launchApp,
  listRowTitles,
  pressControls,
  relaunchApp,
  renderApp,
  selectDate,
  typeText,
} from '../renderApp';
import { listStoredRecords } from '../storageHelpers';

describe('first run', () => {
  let device;

  beforeEach(() => {
    device = createFakeDeviceServices();
  });

  async function saveMove() {
    await typeText('Move name', 'Leaving Berlin');
    await selectDate(/^Departure date/, '2027-01-31');
    await pressControls('Save');
  }

  test('acceptance 1: shows Move setup, then "No tasks yet" after saving', async () => {
    await launchApp(device);
    expectText('Set up your move');
    await saveMove();
    expectText('No tasks yet');
  });

  test('defaults to the device’s currency', async () => {
    device.localization.currencyCode = 'JPY';
    await launchApp(device);
    expectLabel('Currency, JPY, Yen');
  });

  test('stores the exponent of the picked currency', async () => {
    await launchApp(device);
    await pressControls(/^Currency/);
    await typeText(/^Search/, 'kuwait');
    await pressControls(/^KWD/);
    await saveMove();
    expect(listStoredRecords(device, 'moves')).toMatchObject([
      { currency: 'KWD', minorUnitExponent: 3 },
    ]);
  });

  test('names each missing field', async () => {
    await launchApp(device);
    await pressControls('Save');
    expectText('Enter a name for this move');
    expectText('Choose the day you leave');
  });

  test('treats a key without a database as a first run', async () => {
    device.keyStore.key = new Uint8Array(64);
    await launchApp(device);
    expectText('Set up your move');
  });
});

describe('fatal screen', () => {
  test.each([
    ['missing', null],
    ['wrong', new Uint8Array(64)],
  ])(
    'appears for a %s key and generates no new one',
    async (_description, key) => {
      const device = await renderApp(
        {},
        ({ keyStore }) => (keyStore.key = key),
      );
      expectText('Can’t open your data');
      expect(device.keyStore.key).toBe(key);
    },
  );

  test('opens the data on "Try again" once the keystore recovers', async () => {
    const device = await renderApp(
      {},
      ({ keyStore }) => (keyStore.error = new Error('E_INTERNAL_ERROR')),
    );
    device.keyStore.error = null;
    await pressControls('Try again');
    expectText('Leaving Berlin');
  });

  test('keeps the data when the reset is cancelled', async () => {
    const device = await renderApp({}, ({ keyStore }) => (keyStore.key = null));
    await pressControls('Reset app data', 'Cancel');
    expect(listStoredRecords(device, 'moves')).toHaveLength(1);
  });

  test('returns to first run after a confirmed reset', async () => {
    await renderApp({}, ({ keyStore }) => (keyStore.key = null));
    await pressControls('Reset app data', 'Delete and reset');
    expectText('Set up your move');
  });
});

test('recovers from a render error with the data intact', async () => {
  const consoleSpy = jest
    .spyOn(console, 'error')
    .mockImplementation(() => undefined);
  let separatorSpy;
  await renderApp({ tasks: [buildTask()] }, ({ localization }) => {
    separatorSpy = jest
      .spyOn(localization, 'getNumberSeparators')
      .mockImplementation(() => {
        throw new Error('native module failed');
      });
  });
  expectText('Something went wrong');
  separatorSpy.mockRestore();
  consoleSpy.mockRestore();
  await pressControls('Reopen Handback');
  expect(listRowTitles()).toEqual(['Flat deposit']);
});

test('keeps a deadline’s date after a relaunch in another time zone', async () => {
  const device = await renderApp(
    {},
    ({ localization }) => (localization.timeZone = 'Asia/Tokyo'),
  );
  await pressControls('Add task');
  await typeText('Title', 'Keys');
  await selectDate(/^Deadline,/, '2027-07-20');
  await pressControls('Save');
  device.localization.timeZone = 'America/Los_Angeles';
  await relaunchApp(device);
  expectText('20 Jul');
});
