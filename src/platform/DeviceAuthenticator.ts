/** "no_screen_lock" is a definite report from the device; any other failure is "unknown". */
export type AuthenticatorAvailability =
  'available' | 'no_screen_lock' | 'unknown';

export interface DeviceAuthenticator {
  /** Never rejects. */
  getAvailability(): Promise<AuthenticatorAvailability>;
  /** Never rejects. Lockout and system cancellation are "failed". */
  authenticateUser(
    promptMessage: string,
  ): Promise<'success' | 'cancelled' | 'failed'>;
}
