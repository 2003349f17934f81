import type { FileSystem } from '../platform/FileSystem';
import { createId } from './ids';

/** The caller deletes the directory, unless it holds a shared file. */
export async function createTemporaryDirectory(
  fileSystem: FileSystem,
): Promise<string> {
  const directory = `${fileSystem.cacheDirectory}/${createId()}`;
  await fileSystem.createDirectory(directory);
  return directory;
}

/** Never rejects: deleteTemporaryFiles removes any remainder at the next launch. */
export function deleteTemporaryPath(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  return fileSystem.deletePath(path).catch(() => undefined);
}

/** Passes a new directory to operation and deletes it when operation settles. */
export async function runInTemporaryDirectory<Result>(
  fileSystem: FileSystem,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createTemporaryDirectory(fileSystem);
  try {
    return await operation(directory);
  } finally {
    await deleteTemporaryPath(fileSystem, directory);
  }
}

/** Deletes the plaintext files that sharing or a terminated process left. Never rejects. */
export async function deleteTemporaryFiles(
  fileSystem: FileSystem,
): Promise<void> {
  const paths = await fileSystem.listTemporaryPaths().catch(() => []);
  await Promise.all(paths.map(path => deleteTemporaryPath(fileSystem, path)));
}
