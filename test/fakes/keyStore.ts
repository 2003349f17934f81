import type { KeyStore } from '../../src/platform/KeyStore';

interface FakeKeyStore extends KeyStore {
  key: Uint8Array | null;
  /** While set, every call rejects with it. */
  error: Error | null;
}

export function createFakeKeyStore(): FakeKeyStore {
  function assertAvailable(): void {
    if (keyStore.error) {
      throw keyStore.error;
    }
  }
  const keyStore: FakeKeyStore = {
    key: null,
    error: null,
    async get() {
      assertAvailable();
      return keyStore.key;
    },
    async set(key) {
      assertAvailable();
      keyStore.key = key;
    },
    async remove() {
      assertAvailable();
      keyStore.key = null;
    },
  };
  return keyStore;
}
