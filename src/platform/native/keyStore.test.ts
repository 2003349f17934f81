import { keyStore } from './keyStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const keychain = jest.requireMock('react-native-keychain');
const service = 'app.handback.database-key';
const storage = 'KeystoreAESGCM_NoAuth';
const KEY = Uint8Array.of(0, 251, 255);
const KEY_BASE64 = 'APv/';

test('get resolves null when no entry exists', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await keyStore.get()).toBeNull();
});

test('get decodes the stored key', async () => {
  keychain.getGenericPassword.mockResolvedValue({
    service,
    storage,
    username: 'handback',
    password: KEY_BASE64,
  });

  expect(await keyStore.get()).toEqual(KEY);
  expect(keychain.getGenericPassword).toHaveBeenLastCalledWith({ service });
});

test('get rejects when the keystore refuses', async () => {
  const error = Object.assign(new Error('User interaction is not allowed.'), {
    code: 'E_AUTH_INTERACTION_NOT_ALLOWED',
  });
  keychain.getGenericPassword.mockRejectedValue(error);

  await expect(keyStore.get()).rejects.toBe(error);
});

test('set stores the key for this device only, without authentication', async () => {
  keychain.setGenericPassword.mockResolvedValue({ service, storage });

  await keyStore.set(KEY);

  expect(keychain.setGenericPassword).toHaveBeenLastCalledWith(
    'handback',
    KEY_BASE64,
    {
      service,
      storage,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
  );
});

test('set rejects when the library resolves false', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(keyStore.set(KEY)).rejects.toThrow('returned false');
});

test('remove deletes the entry', async () => {
  keychain.resetGenericPassword.mockResolvedValue(true);

  await keyStore.remove();

  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});
