import { Linking, Platform } from 'react-native';
import {
  launchCamera,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { Camera, CaptureResult } from '../Camera';
import {
  buildPhotoOptions,
  extractAssets,
  resolveAssetPath,
} from './imagePickerAssets';

function isCameraUnavailable({
  errorCode,
  errorMessage = '',
}: ImagePickerResponse): boolean {
  return (
    errorCode === 'camera_unavailable' ||
    // Android reports a missing or disabled camera app with errorCode "others".
    errorMessage.startsWith('No Activity found')
  );
}

async function capturePhoto(maxDimensionPx: number): Promise<CaptureResult> {
  // On iOS, launchCamera shows a black preview instead of reporting a denial.
  // Android delegates to the camera app and needs no permission.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.UNAVAILABLE) {
      return { status: 'unavailable' };
    }
    if (permission !== RESULTS.GRANTED) {
      return { status: 'permission_denied' };
    }
  }

  const response = await launchCamera({
    ...buildPhotoOptions(maxDimensionPx),
    presentationStyle: 'fullScreen',
  });
  if (isCameraUnavailable(response)) {
    return { status: 'unavailable' };
  }
  const [asset] = extractAssets(response);
  if (!asset) {
    return { status: 'cancelled' };
  }
  return {
    status: 'captured',
    path: await resolveAssetPath(asset, maxDimensionPx),
  };
}

export const camera: Camera = {
  capturePhoto,
  openSettings: () => Linking.openSettings(),
};
