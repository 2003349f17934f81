export type CaptureResult =
  | { status: 'captured'; path: string }
  | { status: 'cancelled' | 'permission_denied' | 'unavailable' };

export interface Camera {
  /** The photo is a temporary file, at most maxDimensionPx on each side, that the caller deletes. */
  capturePhoto(maxDimensionPx: number): Promise<CaptureResult>;
  /** Opens the system page that holds the camera permission. */
  openSettings(): Promise<void>;
}
