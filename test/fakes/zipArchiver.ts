import { zipSync } from 'fflate';
import type { ZipArchiver } from '../../src/platform/ZipArchiver';
import type { FakeFileSystem } from './fileSystem';

/** Writes a real ZIP file. */
export function createFakeZipArchiver(fileSystem: FakeFileSystem): ZipArchiver {
  return {
    async zipDirectory(sourceDirectory, outputPath, onProgress) {
      const prefix = `${sourceDirectory}/`;
      const entries = fileSystem
        .listFiles()
        .filter(path => path.startsWith(prefix))
        .map(
          path =>
            [path.slice(prefix.length), fileSystem.readBytes(path)] as const,
        );
      onProgress(0);
      fileSystem.writeBytes(
        outputPath,
        zipSync(Object.fromEntries(entries), { level: 0 }),
      );
      onProgress(1);
    },
  };
}
