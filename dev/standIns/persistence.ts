import { get, set } from 'idb-keyval';
import type { FakeDatabaseFiles } from '../../test/fakes/databaseManager';
import type { FakeDeviceServices } from '../../test/fakes/deviceServices';

const SNAPSHOT_KEY = 'handback-preview';

/** Stored unencrypted in IndexedDB. */
interface StorageSnapshot {
  key: Uint8Array | null;
  files: FakeDatabaseFiles | null;
}

export async function loadStorage({
  databaseManager,
  keyStore,
}: FakeDeviceServices): Promise<void> {
  const snapshot = await get<StorageSnapshot>(SNAPSHOT_KEY);
  keyStore.key = snapshot?.key ?? null;
  databaseManager.files = snapshot?.files ?? null;
}

export function persistStorageOnChange({
  databaseManager,
  keyStore,
}: FakeDeviceServices): void {
  databaseManager.onChange = () =>
    set(SNAPSHOT_KEY, {
      key: keyStore.key,
      files: databaseManager.files,
    } satisfies StorageSnapshot);
  databaseManager.onChange();
}
