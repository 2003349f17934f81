export interface PickedPhoto {
  /** A temporary file that the caller deletes. */
  path: string;
  /** Null when the system supplies no name, or only a generated one. */
  filename: string | null;
}

export interface PhotoPicker {
  /** Resolves copies of at most maxDimensionPx on each side, or [] on cancel. Needs no permission. */
  pickPhotos(
    maxDimensionPx: number,
    selectionLimit: number,
  ): Promise<PickedPhoto[]>;
}
