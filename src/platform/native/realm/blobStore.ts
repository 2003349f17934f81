import Realm from 'realm';
import type { BlobStore } from '../../BlobStore';
import { BLOB_SCHEMA } from './schema';

function isMostlyEmpty(totalBytes: number, usedBytes: number): boolean {
  return usedBytes < totalBytes / 2;
}

export function createRealmBlobStore(
  configuration: Realm.Configuration,
  isClosed: () => boolean,
): BlobStore {
  // Realm keeps decrypted pages in memory until it closes, so each operation opens the file anew.
  function runWithRealm<Result>(operation: (realm: Realm) => Result): Result {
    if (isClosed()) {
      throw new Error('blob store is closed');
    }
    const realm = new Realm(configuration);
    try {
      return operation(realm);
    } finally {
      realm.close();
    }
  }

  return {
    async writeBlob(blobId, base64) {
      // Realm decodes a base64 string natively when it is assigned to a data property.
      runWithRealm(realm =>
        realm.write(() =>
          realm.create(BLOB_SCHEMA.name, { id: blobId, data: base64 }),
        ),
      );
    },

    async readBlob(blobId) {
      return runWithRealm(realm => {
        const blob = realm.objectForPrimaryKey<{
          id: string;
          data: ArrayBuffer;
        }>(BLOB_SCHEMA.name, blobId);
        if (!blob) {
          throw new Error(`blobId ${blobId} does not exist`);
        }
        return new Uint8Array(blob.data);
      });
    },

    async listBlobIds() {
      return runWithRealm(realm =>
        realm.objects<{ id: string }>(BLOB_SCHEMA.name).map(blob => blob.id),
      );
    },

    async deleteBlobs(blobIds) {
      runWithRealm(realm =>
        realm.write(() =>
          realm.delete(
            realm.objects(BLOB_SCHEMA.name).filtered('id IN $0', blobIds),
          ),
        ),
      );
      // Deleting does not shrink the file; Realm compacts it while opening.
      new Realm({ ...configuration, shouldCompact: isMostlyEmpty }).close();
    },
  };
}
