import { fromUint8Array, toUint8Array } from 'js-base64';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyStore } from '../KeyStore';

// Changing SERVICE makes every existing database unreadable.
const SERVICE = 'app.handback.database-key';
// Android rejects an empty username.
const USERNAME = 'handback';

export const keyStore: KeyStore = {
  async get() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? toUint8Array(credentials.password) : null;
  },
  async set(key) {
    const result = await setGenericPassword(USERNAME, fromUint8Array(key), {
      service: SERVICE,
      // iOS can start the app in the background while the device is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for ${SERVICE}`);
    }
  },
  async remove() {
    await resetGenericPassword({ service: SERVICE });
  },
};
