import {
  ENCRYPTION_KEY_BYTES,
  type DatabaseConnection,
} from '../platform/DatabaseManager';
import { deleteOrphanedBlobs } from './blobs';
import type { ServiceContext } from './ServiceContext';
import { deleteTemporaryFiles } from './temporaryFiles';

type StorageServices = Omit<ServiceContext, 'database' | 'blobStore'>;

export type StorageFailure =
  | 'keystore_unavailable'
  | 'key_missing'
  | 'database_unreadable'
  | 'deletion_failed';

export type OpenStorageResult =
  | { status: 'open'; connection: DatabaseConnection; context: ServiceContext }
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
    const connection = await databaseManager.openDatabase(encryptionKey);
    const context = {
      ...services,
      database: connection.database,
      blobStore: connection.blobStore,
    };
    await deleteOrphanedBlobs(context);
    return { status: 'open', connection, context };
  } catch {
    return { status: 'failed', failure: 'database_unreadable' };
  }
}

/**
 * Deletes the closed database, its key and reminders, then opens a first run.
 * Deleting the record file is the commit point: any later launch is a first run,
 * which replaces the key and repeats the remaining cleanup. Never rejects.
 */
export async function resetStorage(
  services: StorageServices,
): Promise<OpenStorageResult> {
  try {
    await services.databaseManager.deleteDatabase();
  } catch {
    return { status: 'failed', failure: 'deletion_failed' };
  }
  await Promise.allSettled([
    services.keyStore.remove(),
    services.notificationScheduler.cancelAllNotifications(),
  ]);
  return openStorage(services);
}
