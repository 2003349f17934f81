import type { PlatformServices } from '../../src/platform/PlatformServices';
import { addDays } from '../../src/domain/dates';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { updateSettings } from '../../src/services/settings';
import { openStorage } from '../../src/services/storage';
import { getToday } from '../../src/services/time';
import { buildMove, insertRecords } from '../../test/builders';
import type { FakeDeviceServices } from '../../test/fakes/deviceServices';
import {
  insertCompletedMove,
  insertMaximumMove,
  insertOversizedMove,
} from './extremeMoves';
import { insertGeneratedMove } from './generatedMove';
import { insertSampleMove } from './sampleMove';

type Scenario = (
  context: ServiceContext,
  device: FakeDeviceServices,
) => Promise<void>;

async function insertLockedMove(context: ServiceContext): Promise<void> {
  await insertSampleMove(context);
  updateSettings(context.database, { lockEnabled: true });
}

const SCENARIOS: Record<string, Scenario> = {
  'first-run': () => Promise.resolve(),
  empty: async context =>
    insertRecords(context.database, {
      moves: [buildMove({ departureDate: addDays(getToday(context), 22) })],
    }),
  sample: insertSampleMove,
  completed: insertCompletedMove,
  maximum: insertMaximumMove,
  'over-limit': insertOversizedMove,
  'tasks-40': context => insertGeneratedMove(context, 40),
  'tasks-400': context => insertGeneratedMove(context, 400),

  locked: async (context, { deviceAuthenticator }) => {
    await insertLockedMove(context);
    // The first prompt is cancelled, and "Try again" unlocks.
    deviceAuthenticator.authenticateUser = async () =>
      deviceAuthenticator.promptCount++ === 0 ? 'cancelled' : 'success';
  },
  'no-screen-lock': async (context, { deviceAuthenticator }) => {
    await insertLockedMove(context);
    deviceAuthenticator.availability = 'no_screen_lock';
  },
  'permission-denied': async (context, { camera, notificationScheduler }) => {
    await insertSampleMove(context);
    updateSettings(context.database, { notificationPermissionRequested: true });
    notificationScheduler.permission = 'denied';
    camera.result = 'permission_denied';
  },
  'missing-key': async (context, { keyStore }) => {
    await insertSampleMove(context);
    keyStore.key = null;
  },
  'render-error': async (context, { localization }) => {
    await insertSampleMove(context);
    localization.getNumberSeparators = () => {
      throw new Error('getNumberSeparators failed in scenario render-error');
    };
  },
  'disk-full': async (context, { databaseManager }) => {
    await insertSampleMove(context);
    databaseManager.writeError = new Error('ENOSPC');
  },
};

/** Fills the empty storage of platform and configures its fakes. */
export async function applyScenario(
  name: string,
  device: FakeDeviceServices,
  platform: PlatformServices,
): Promise<void> {
  const runScenario = SCENARIOS[name];
  if (!runScenario) {
    throw new Error(
      `scenario ${name} is not one of: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const storage = await openStorage(platform);
  if (storage.status === 'failed') {
    throw new Error(`openStorage failed with ${storage.failure}`);
  }
  await runScenario(storage.context, device);
  storage.connection.close();
}
