import { fromUint8Array } from 'js-base64';
import type { BlobStore } from '../platform/BlobStore';
import { createSerialQueue, type SerialQueue } from '../platform/serialQueue';
import { createId } from './ids';
import type { ServiceContext } from './ServiceContext';

/** A multiple of 3, so that the base64 chunks concatenate without padding. */
export const BLOB_CHUNK_BYTES = 3 * 512 * 1024;

const queuesByStore = new WeakMap<BlobStore, SerialQueue>();

async function deleteUnreferencedBlobs({
  database,
  blobStore,
}: ServiceContext): Promise<void> {
  const storedIds = await blobStore.listBlobIds();
  const referencedIds = new Set(
    database.listRecords('attachments').map(({ blobId }) => blobId),
  );
  const orphanedIds = storedIds.filter(blobId => !referencedIds.has(blobId));
  if (orphanedIds.length > 0) {
    await blobStore.deleteBlobs(orphanedIds);
  }
}

/**
 * Runs an operation that writes blobs and then the records that reference them.
 * Operations run one at a time, so no cleanup deletes a blob whose record is not
 * yet committed. Unreferenced blobs are deleted after success and after failure.
 * Not reentrant.
 */
export function runBlobOperation<Result>(
  context: ServiceContext,
  operation: () => Promise<Result>,
): Promise<Result> {
  const enqueueOperation =
    queuesByStore.get(context.blobStore) ?? createSerialQueue();
  queuesByStore.set(context.blobStore, enqueueOperation);
  return enqueueOperation(async () => {
    try {
      return await operation();
    } finally {
      // A failed cleanup does not change the result; the next launch repeats it.
      await deleteUnreferencedBlobs(context).catch(() => undefined);
    }
  });
}

/** Never rejects. */
export function deleteOrphanedBlobs(context: ServiceContext): Promise<void> {
  return runBlobOperation(context, () => Promise.resolve());
}

/** Passes the blob to consumeChunk as consecutive, concatenable base64 chunks. */
export async function streamBlobBase64(
  { blobStore }: ServiceContext,
  blobId: string,
  consumeChunk: (base64: string) => Promise<void>,
): Promise<void> {
  for (let chunkIndex = 0; ; chunkIndex++) {
    const bytes = await blobStore.readChunk(blobId, chunkIndex);
    if (!bytes) {
      return;
    }
    await consumeChunk(fromUint8Array(bytes));
  }
}

/** Copies the file at path into a new blob and resolves its id. Call it inside runBlobOperation. */
export async function createBlobFromFile(
  { blobStore, fileSystem }: ServiceContext,
  path: string,
  sizeBytes: number,
): Promise<string> {
  const blobId = createId();
  for (
    let startByte = 0;
    startByte < sizeBytes;
    startByte += BLOB_CHUNK_BYTES
  ) {
    const endByte = Math.min(startByte + BLOB_CHUNK_BYTES, sizeBytes);
    await blobStore.appendChunk(
      blobId,
      await fileSystem.readBase64Range(path, startByte, endByte),
    );
  }
  return blobId;
}

/** Writes the decrypted blob to outputPath, which must not exist. */
export function writeBlobToFile(
  context: ServiceContext,
  blobId: string,
  outputPath: string,
): Promise<void> {
  return streamBlobBase64(context, blobId, base64 =>
    context.fileSystem.appendBase64(outputPath, base64),
  );
}
