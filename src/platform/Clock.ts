export interface Clock {
  /** Wall time, which the user can set back. */
  getEpochMs(): number;
  /** Never decreases, but stops while an Android device sleeps. */
  getMonotonicMs(): number;
}
