import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../ImageResizer';
import { convertPathToUri } from './fileUris';

const JPEG_QUALITY_PERCENT = 80;
// Added to the EXIF orientation, which the library always applies.
const ROTATION_DEGREES = 0;
// null selects the cache directory.
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeImage(sourcePath, maxDimensionPx) {
    const { path } = await NativeImageResizer.createResizedImage(
      convertPathToUri(sourcePath),
      maxDimensionPx,
      maxDimensionPx,
      'JPEG',
      JPEG_QUALITY_PERCENT,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return path;
  },
};
