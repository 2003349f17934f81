import {
  ENCRYPTION_KEY_BYTES,
  type DatabaseConnection,
} from '../platform/DatabaseManager';
import type { PlatformServices } from '../platform/PlatformServices';
import { deleteTemporaryFiles } from './temporaryFiles';

// react-native-get-random-values installs this global on the phone.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

type StorageServices = Pick<
  PlatformServices,
  'databaseManager' | 'fileSystem' | 'keyStore' | 'notificationScheduler'
>;

export type StorageFailure =
  'keystore_unavailable' | 'key_missing' | 'database_unreadable';

export type OpenStorageResult =
  | { status: 'open'; connection: DatabaseConnection }
  | { status: 'failed'; failure: StorageFailure };

async function createEncryptionKey({
  keyStore,
}: StorageServices): Promise<Uint8Array> {
  const encryptionKey = crypto.getRandomValues(
    new Uint8Array(ENCRYPTION_KEY_BYTES),
  );
  await keyStore.set(encryptionKey);
  return encryptionKey;
}

/** Opens the database, creating it and its key on first run. Never rejects. */
export async function openStorage(
  services: StorageServices,
): Promise<OpenStorageResult> {
  const { databaseManager, fileSystem, keyStore } = services;
  await deleteTemporaryFiles(fileSystem);
  try {
    const isFirstRun = !(await databaseManager.hasDatabase());
    if (isFirstRun) {
      // An interrupted deletion can leave a blob file under the previous key.
      await databaseManager.deleteDatabase();
    }

    let encryptionKey: Uint8Array | null;
    try {
      encryptionKey = await (isFirstRun
        ? createEncryptionKey(services)
        : keyStore.get());
    } catch {
      return { status: 'failed', failure: 'keystore_unavailable' };
    }
    if (!encryptionKey) {
      return { status: 'failed', failure: 'key_missing' };
    }
    return {
      status: 'open',
      connection: await databaseManager.openDatabase(encryptionKey),
    };
  } catch {
    return { status: 'failed', failure: 'database_unreadable' };
  }
}

/**
 * Deletes the closed database, its key, reminders and temporary files. Deleting
 * the record file is the commit point: the next launch is then a first run,
 * which replaces the key and repeats the remaining cleanup.
 */
export async function deleteStorage({
  databaseManager,
  fileSystem,
  keyStore,
  notificationScheduler,
}: StorageServices): Promise<void> {
  await databaseManager.deleteDatabase();
  await Promise.allSettled([
    keyStore.remove(),
    notificationScheduler.cancelAllNotifications(),
    deleteTemporaryFiles(fileSystem),
  ]);
}
