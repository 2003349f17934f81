/** Encrypted storage for the original bytes of attachments. A blob is a sequence of chunks, so no call holds a whole file. */
export interface BlobStore {
  /** Creates the blob with its first chunk. Rejects when base64 is not valid, padded, standard-alphabet base64. */
  appendChunk(blobId: string, base64: string): Promise<void>;
  /** Resolves null after the last chunk. Rejects when blobId does not exist. */
  readChunk(blobId: string, chunkIndex: number): Promise<Uint8Array | null>;
  listBlobIds(): Promise<string[]>;
  /** Ignores unknown ids, and reclaims disk space when the store is mostly empty. */
  deleteBlobs(blobIds: readonly string[]): Promise<void>;
}
