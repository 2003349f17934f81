import { NativeModules } from 'react-native';
import { deviceAuthenticator } from './deviceAuthenticator';

jest.mock('react-native-biometrics', () => {
  require('react-native').NativeModules.ReactNativeBiometrics = {
    isSensorAvailable: jest.fn(),
    simplePrompt: jest.fn(),
  };
  return jest.requireActual('react-native-biometrics');
});

const { isSensorAvailable, simplePrompt } = NativeModules.ReactNativeBiometrics;

describe('getAvailability', () => {
  test('resolves available when the device has a screen lock', async () => {
    isSensorAvailable.mockResolvedValue({
      available: true,
      biometryType: 'FaceID',
    });

    expect(await deviceAuthenticator.getAvailability()).toBe('available');
  });

  test.each([
    ['no_screen_lock', 'BIOMETRIC_ERROR_NONE_ENROLLED'],
    ['no_screen_lock', 'BIOMETRIC_ERROR_NO_HARDWARE'],
    [
      'no_screen_lock',
      'Error Domain=com.apple.LocalAuthentication Code=-5 "Passcode not set."',
    ],
    ['unknown', 'BIOMETRIC_ERROR_HW_UNAVAILABLE'],
    [
      'unknown',
      'Error Domain=com.apple.LocalAuthentication Code=-1004 "User interaction required."',
    ],
    ['unknown', undefined],
  ])('resolves %s for error %s', async (expectedAvailability, error) => {
    isSensorAvailable.mockResolvedValue({ available: false, error });

    expect(await deviceAuthenticator.getAvailability()).toBe(
      expectedAvailability,
    );
  });

  test('resolves unknown when the library rejects', async () => {
    isSensorAvailable.mockRejectedValue(
      new Error('Error detecting biometrics availability: null'),
    );

    expect(await deviceAuthenticator.getAvailability()).toBe('unknown');
  });
});

describe('authenticateUser', () => {
  test('allows the device PIN', async () => {
    simplePrompt.mockResolvedValue({ success: true });

    await deviceAuthenticator.authenticateUser('Unlock');

    expect(simplePrompt).toHaveBeenLastCalledWith(
      expect.objectContaining({
        promptMessage: 'Unlock',
        allowDeviceCredentials: true,
      }),
    );
  });

  test.each([
    ['success', { success: true }],
    ['cancelled', { success: false, error: 'User cancellation' }],
  ])('resolves %s for %j', async (expectedResult, response) => {
    simplePrompt.mockResolvedValue(response);

    expect(await deviceAuthenticator.authenticateUser('Unlock')).toBe(
      expectedResult,
    );
  });

  test('resolves failed on lockout', async () => {
    simplePrompt.mockRejectedValue(new Error('Too many attempts.'));

    expect(await deviceAuthenticator.authenticateUser('Unlock')).toBe('failed');
  });
});
