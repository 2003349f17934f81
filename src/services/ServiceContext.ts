import type { BlobStore } from '../platform/BlobStore';
import type { Database } from '../platform/Database';
import type { PlatformServices } from '../platform/PlatformServices';

/** The first parameter of service functions: the device and the open storage. */
export interface ServiceContext extends Omit<PlatformServices, 'views'> {
  database: Database;
  blobStore: BlobStore;
}
