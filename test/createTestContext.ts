import { openStorage } from '../src/services/storage';
import { insertRecords, type RecordSet } from './builders';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from './fakes/deviceServices';

/** Opens the storage of device, inserts records and returns a ServiceContext. */
export async function createTestContext(
  records: RecordSet = {},
  device: FakeDeviceServices = createFakeDeviceServices(),
) {
  const result = await openStorage(device);
  if (result.status === 'failed') {
    throw new Error(`openStorage failed with ${result.failure}`);
  }
  const { connection } = result;
  insertRecords(connection.database, records);
  return {
    ...device,
    connection,
    database: connection.database,
    blobStore: connection.blobStore,
  };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;
