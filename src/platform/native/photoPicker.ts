import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { PhotoPicker, PickedPhoto } from '../PhotoPicker';
import {
  buildPhotoOptions,
  extractAssets,
  resolveAssetPath,
} from './imagePickerAssets';

// Android's photo picker replaces the name with the media id: "1000000034.jpg".
const MEDIA_ID_FILENAME_PATTERN = /^\d+\.\w+$/;

function getFilename({ fileName }: Asset): string | null {
  // iOS always generates a UUID.
  if (
    Platform.OS === 'ios' ||
    !fileName ||
    MEDIA_ID_FILENAME_PATTERN.test(fileName)
  ) {
    return null;
  }
  // The library re-encodes these formats as JPEG but keeps their extension.
  return fileName.replace(/\.(avif|bmp|dng|gif|heic|heif|webp)$/i, '.jpg');
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(maxDimensionPx, selectionLimit) {
    const response = await launchImageLibrary({
      ...buildPhotoOptions(maxDimensionPx),
      selectionLimit,
    });
    const photos: PickedPhoto[] = [];
    for (const asset of extractAssets(response)) {
      photos.push({
        path: await resolveAssetPath(asset, maxDimensionPx),
        filename: getFilename(asset),
      });
    }
    return photos;
  },
};
