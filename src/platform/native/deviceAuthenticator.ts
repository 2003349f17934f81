import ReactNativeBiometrics from 'react-native-biometrics';
import type { DeviceAuthenticator } from '../DeviceAuthenticator';

const NO_SCREEN_LOCK_ERROR_PATTERNS = [
  // Android reports the sensor's state only when no device credential is set.
  /^BIOMETRIC_ERROR_(NONE_ENROLLED|NO_HARDWARE)$/,
  // LAErrorPasscodeNotSet. The remainder of the NSError description is localized.
  /Domain=com\.apple\.LocalAuthentication Code=-5\b/,
];

const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });

export const deviceAuthenticator: DeviceAuthenticator = {
  async getAvailability() {
    try {
      const { available, error = '' } = await biometrics.isSensorAvailable();
      if (available) {
        return 'available';
      }
      return NO_SCREEN_LOCK_ERROR_PATTERNS.some(pattern => pattern.test(error))
        ? 'no_screen_lock'
        : 'unknown';
    } catch {
      return 'unknown';
    }
  },
  async authenticateUser(promptMessage) {
    try {
      const { success } = await biometrics.simplePrompt({ promptMessage });
      return success ? 'success' : 'cancelled';
    } catch {
      return 'failed';
    }
  },
};
