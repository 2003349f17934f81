import { createElement } from 'react';
import Realm from 'realm';
import type { DatabaseManager } from '../../DatabaseManager';
import { createRealmBlobStore } from './blobStore';
import {
  getRealmDatabase,
  RealmDatabaseProvider,
} from './RealmDatabaseProvider';
import { BLOB_CHUNK_SCHEMA, SCHEMA_VERSION, TABLE_SCHEMAS } from './schema';

/** getDirectory resolves an existing directory that OS backups exclude. */
export function createRealmDatabaseManager(
  getDirectory: () => Promise<string>,
): DatabaseManager {
  async function getPaths(): Promise<{
    recordsPath: string;
    blobsPath: string;
  }> {
    const directory = await getDirectory();
    return {
      recordsPath: `${directory}/records.realm`,
      blobsPath: `${directory}/blobs.realm`,
    };
  }

  return {
    async hasDatabase() {
      const { recordsPath } = await getPaths();
      return Realm.exists(recordsPath);
    },

    async openDatabase(encryptionKey) {
      const { recordsPath, blobsPath } = await getPaths();
      const configuration = { encryptionKey, schemaVersion: SCHEMA_VERSION };
      const realm = new Realm({
        ...configuration,
        path: recordsPath,
        schema: Object.values(TABLE_SCHEMAS),
      });
      return {
        database: getRealmDatabase(realm),
        blobStore: createRealmBlobStore(
          { ...configuration, path: blobsPath, schema: [BLOB_CHUNK_SCHEMA] },
          () => realm.isClosed,
        ),
        DatabaseProvider: ({ children }) =>
          createElement(RealmDatabaseProvider, { realm }, children),
        close: () => realm.close(),
      };
    },

    async deleteDatabase() {
      const { recordsPath, blobsPath } = await getPaths();
      Realm.deleteFile({ path: recordsPath });
      Realm.deleteFile({ path: blobsPath });
    },
  };
}
