import type {
  AuthenticatorAvailability,
  DeviceAuthenticator,
} from '../../src/platform/DeviceAuthenticator';

interface FakeDeviceAuthenticator extends DeviceAuthenticator {
  availability: AuthenticatorAvailability;
  result: 'success' | 'cancelled' | 'failed';
  promptCount: number;
}

export function createFakeDeviceAuthenticator(): FakeDeviceAuthenticator {
  const authenticator: FakeDeviceAuthenticator = {
    availability: 'available',
    result: 'success',
    promptCount: 0,
    getAvailability: async () => authenticator.availability,
    async authenticateUser() {
      authenticator.promptCount += 1;
      return authenticator.availability === 'no_screen_lock'
        ? 'failed'
        : authenticator.result;
    },
  };
  return authenticator;
}
