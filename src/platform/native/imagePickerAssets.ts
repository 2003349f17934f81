import type {
  Asset,
  ImagePickerResponse,
  OptionsCommon,
} from 'react-native-image-picker';
import { fileSystem } from './fileSystem';
import { convertUriToPath } from './fileUris';
import { imageResizer } from './imageResizer';

export function buildPhotoOptions(maxDimensionPx: number): OptionsCommon {
  return {
    mediaType: 'photo',
    maxWidth: maxDimensionPx,
    maxHeight: maxDimensionPx,
    // A quality below 1 re-encodes HEIC as JPEG and drops the EXIF location.
    quality: 0.8,
  };
}

/** Returns [] on cancel. Throws when response has an errorCode. */
export function extractAssets(response: ImagePickerResponse): Asset[] {
  const { assets = [], errorCode, errorMessage = 'no message' } = response;
  if (errorCode) {
    throw new Error(`image picker errorCode ${errorCode}: ${errorMessage}`);
  }
  return assets;
}

/** Resolves the path of a temporary file, at most maxDimensionPx on each side. */
export async function resolveAssetPath(
  { uri, width = 0, height = 0 }: Asset,
  maxDimensionPx: number,
): Promise<string> {
  if (!uri) {
    throw new Error('image picker asset has no uri');
  }
  const path = convertUriToPath(uri);
  if (Math.max(width, height) <= maxDimensionPx) {
    return path;
  }
  // Android returns the original when it cannot decode it at full size.
  // imageResizer subsamples while decoding, which needs less memory.
  try {
    return await imageResizer.resizeImage(path, maxDimensionPx);
  } finally {
    await fileSystem.deletePath(path);
  }
}
