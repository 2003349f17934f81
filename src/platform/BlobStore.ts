/** Encrypted storage for the original bytes of attachments. */
export interface BlobStore {
  /** Rejects when base64 is not valid, padded, standard-alphabet base64. */
  writeBlob(blobId: string, base64: string): Promise<void>;
  /** Rejects when blobId does not exist. */
  readBlob(blobId: string): Promise<Uint8Array>;
  listBlobIds(): Promise<string[]>;
  /** Ignores unknown ids, and reclaims disk space when the store is mostly empty. */
  deleteBlobs(blobIds: readonly string[]): Promise<void>;
}
