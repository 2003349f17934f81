/** Holds the database key. Every method rejects when the keystore refuses. */
export interface KeyStore {
  /** Resolves null when no key is stored. */
  get(): Promise<Uint8Array | null>;
  set(key: Uint8Array): Promise<void>;
  remove(): Promise<void>;
}
