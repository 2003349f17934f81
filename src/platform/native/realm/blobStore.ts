import Realm from 'realm';
import type { BlobStore } from '../../BlobStore';
import { BLOB_CHUNK_SCHEMA } from './schema';

interface BlobChunk {
  blobId: string;
  chunkIndex: number;
  data: ArrayBuffer;
}

function listChunks(
  realm: Realm,
  blobId: string,
): Realm.Results<Realm.Object<BlobChunk> & BlobChunk> {
  return realm
    .objects<BlobChunk>(BLOB_CHUNK_SCHEMA.name)
    .filtered('blobId == $0', blobId)
    .sorted('chunkIndex');
}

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
    async appendChunk(blobId, base64) {
      runWithRealm(realm => {
        const chunkIndex = listChunks(realm, blobId).length;
        // Realm decodes a base64 string natively when it is assigned to a data property.
        realm.write(() =>
          realm.create(BLOB_CHUNK_SCHEMA.name, {
            blobId,
            chunkIndex,
            data: base64,
          }),
        );
      });
    },

    async readChunk(blobId, chunkIndex) {
      return runWithRealm(realm => {
        const chunks = listChunks(realm, blobId);
        if (chunks.length === 0) {
          throw new Error(`blobId ${blobId} does not exist`);
        }
        const chunk = chunks[chunkIndex];
        return chunk ? new Uint8Array(chunk.data) : null;
      });
    },

    async listBlobIds() {
      return runWithRealm(realm => [
        ...new Set(
          realm
            .objects<BlobChunk>(BLOB_CHUNK_SCHEMA.name)
            .map(chunk => chunk.blobId),
        ),
      ]);
    },

    async deleteBlobs(blobIds) {
      runWithRealm(realm =>
        realm.write(() =>
          blobIds.forEach(blobId => realm.delete(listChunks(realm, blobId))),
        ),
      );
      // Deleting does not shrink the file; Realm compacts it while opening.
      new Realm({ ...configuration, shouldCompact: isMostlyEmpty }).close();
    },
  };
}
