import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '../FileSystem';
import { convertPathToUri } from './fileUris';

const { fs } = ReactNativeBlobUtil;

// The process keeps these entries open, and they hold no user data: iOS's URL
// and shader caches, the web views' caches and the lock files of Android's Room.
const SYSTEM_ENTRY_PATTERN = /^(app\.handback|WebKit|WebView|.+\.lck)$/;

function getTemporaryDirectories(): string[] {
  // fs.dirs omits the iOS tmp directory, which is a sibling of Documents.
  return Platform.OS === 'ios'
    ? [fs.dirs.CacheDir, fs.dirs.DocumentDir.replace(/[^/]+$/, 'tmp')]
    : [fs.dirs.CacheDir];
}

async function listDeletablePaths(directory: string): Promise<string[]> {
  // The system can delete a temporary directory when storage is low.
  const names = (await fs.isDir(directory)) ? await fs.ls(directory) : [];
  return names
    .filter(name => !SYSTEM_ENTRY_PATTERN.test(name))
    .map(name => `${directory}/${name}`);
}

async function getFileSize(path: string): Promise<number> {
  return (await fs.stat(path)).size;
}

function readBase64(path: string): Promise<string> {
  return fs.readFile(path, 'base64');
}

async function deletePath(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    // Android rejects when path does not exist.
    if (await fs.exists(path)) {
      throw error;
    }
  }
}

// fs.readStream has no backpressure, so the range is copied to a file and read.
async function readBase64Range(
  path: string,
  startByte: number,
  endByte: number,
): Promise<string> {
  const slicePath = `${fs.dirs.CacheDir}/${createUuid()}`;
  try {
    await fs.slice(path, slicePath, startByte, endByte);
    // slice resolves at the end of the file and, on iOS, after a write error.
    const byteCount = await getFileSize(slicePath);
    if (byteCount !== endByte - startByte) {
      throw new Error(
        `read ${byteCount} bytes from startByte ${startByte} to endByte ${endByte}`,
      );
    }
    return await readBase64(slicePath);
  } finally {
    await deletePath(slicePath);
  }
}

export const fileSystem: FileSystem = {
  cacheDirectory: fs.dirs.CacheDir,
  getFileUri: convertPathToUri,
  getFileSize,
  calculateSha256: path => fs.hash(path, 'sha256'),
  readBase64,
  readBase64Range,
  deletePath,
  async createDirectory(path) {
    await fs.mkdir(path);
  },
  async appendText(path, text) {
    await fs.appendFile(path, text, 'utf8');
  },
  async appendBase64(path, base64) {
    await fs.appendFile(path, base64, 'base64');
  },
  async moveFile(sourcePath, destinationPath) {
    await fs.mv(sourcePath, destinationPath);
  },
  async listTemporaryPaths() {
    const directories = getTemporaryDirectories();
    return (await Promise.all(directories.map(listDeletablePaths))).flat();
  },
};
