import {
  createContext,
  type ComponentType,
  type PropsWithChildren,
} from 'react';
import type { BlobStore } from './BlobStore';
import type { Database } from './Database';

export const ENCRYPTION_KEY_BYTES = 64;

export const DatabaseContext = createContext<Database | null>(null);

export interface DatabaseConnection {
  database: Database;
  blobStore: BlobStore;
  /** Supplies database to its children through DatabaseContext. */
  DatabaseProvider: ComponentType<PropsWithChildren>;
  /** After close, writes to database and all blobStore calls fail. */
  close(): void;
}

export interface DatabaseManager {
  /** True when the record file exists. */
  hasDatabase(): Promise<boolean>;
  /** Creates missing files. Rejects on a wrong key and leaves the files unchanged. */
  openDatabase(encryptionKey: Uint8Array): Promise<DatabaseConnection>;
  /** Deletes the record file, then the blob file. Needs no key and no open connection. */
  deleteDatabase(): Promise<void>;
}
