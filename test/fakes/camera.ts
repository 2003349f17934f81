import type { Camera } from '../../src/platform/Camera';
import type { FakeFileSystem } from './fileSystem';

interface FakeCamera extends Camera {
  /** The bytes of the next photo, or the reason that there is none. */
  result: Uint8Array | 'cancelled' | 'permission_denied' | 'unavailable';
}

export function createFakeCamera(fileSystem: FakeFileSystem): FakeCamera {
  const camera: FakeCamera = {
    result: 'cancelled',
    capturePhoto: async () =>
      typeof camera.result === 'string'
        ? { status: camera.result }
        : {
            status: 'captured',
            path: fileSystem.writeTemporaryFile(camera.result),
          },
    openSettings: async () => undefined,
  };
  return camera;
}
