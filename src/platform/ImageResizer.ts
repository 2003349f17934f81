export interface ImageResizer {
  /**
   * Resolves the path of a temporary JPEG, at most maxDimensionPx on each side,
   * that the caller deletes. Rejects when sourcePath cannot be decoded.
   */
  resizeImage(sourcePath: string, maxDimensionPx: number): Promise<string>;
}
