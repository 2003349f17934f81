import type { ImageResizer } from '../../src/platform/ImageResizer';
import type { FakeFileSystem } from './fileSystem';

const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export function createFakeImageResizer(
  fileSystem: FakeFileSystem,
): ImageResizer {
  return {
    async resizeImage(sourcePath) {
      // Throws when sourcePath does not exist.
      fileSystem.readBytes(sourcePath);
      return fileSystem.writeTemporaryFile(EMPTY_JPEG);
    },
  };
}
