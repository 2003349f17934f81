import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { fromUint8Array, toUint8Array } from 'js-base64';
import type { FileSystem } from '../../src/platform/FileSystem';

const CACHE_DIRECTORY = '/cache';
const MAX_SEGMENT_BYTES = 255;

export interface FakeFileSystem extends FileSystem {
  /** Returns the path of every file. */
  listFiles(): string[];
  readBytes(path: string): Uint8Array;
  /** Creates missing parent directories. */
  writeBytes(path: string, bytes: Uint8Array): void;
  /** Writes a uniquely named file in cacheDirectory and returns its path. */
  writeTemporaryFile(bytes: Uint8Array): string;
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function assertValidPath(path: string): void {
  for (const segment of path.slice(1).split('/')) {
    if (
      ['', '.', '..'].includes(segment) ||
      new TextEncoder().encode(segment).length > MAX_SEGMENT_BYTES
    ) {
      throw new Error(`path ${path} has an invalid segment`);
    }
  }
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  if (chunks.length === 1 && chunks[0]) {
    return chunks[0];
  }
  const bytes = new Uint8Array(
    chunks.reduce((sum, chunk) => sum + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeFileSystem(): FakeFileSystem {
  const chunksByPath = new Map<string, Uint8Array[]>();
  const directories = new Set([CACHE_DIRECTORY]);
  let temporaryFileCount = 0;

  function addDirectories(path: string): void {
    for (
      let directory = path;
      directory;
      directory = getParentPath(directory)
    ) {
      directories.add(directory);
    }
  }

  function readBytes(path: string): Uint8Array {
    const chunks = chunksByPath.get(path);
    if (!chunks) {
      throw new Error(`path ${path} does not exist`);
    }
    const bytes = concatenateChunks(chunks);
    chunksByPath.set(path, [bytes]);
    return bytes;
  }

  function appendBytes(path: string, bytes: Uint8Array): void {
    assertValidPath(path);
    if (!directories.has(getParentPath(path))) {
      throw new Error(`parent directory of ${path} does not exist`);
    }
    chunksByPath.set(path, [...(chunksByPath.get(path) ?? []), bytes]);
  }

  function writeBytes(path: string, bytes: Uint8Array): void {
    addDirectories(getParentPath(path));
    chunksByPath.set(path, [bytes]);
  }

  const listPaths = (): string[] => [...directories, ...chunksByPath.keys()];

  return {
    cacheDirectory: CACHE_DIRECTORY,
    getFileUri: path => `file://${encodeURI(path)}`,
    listFiles: () => [...chunksByPath.keys()],
    readBytes,
    writeBytes,
    writeTemporaryFile(bytes) {
      temporaryFileCount += 1;
      const path = `${CACHE_DIRECTORY}/temporary-${temporaryFileCount}`;
      writeBytes(path, bytes);
      return path;
    },
    async createDirectory(path) {
      assertValidPath(path);
      if (listPaths().includes(path)) {
        throw new Error(`path ${path} already exists`);
      }
      addDirectories(path);
    },
    getFileSize: async path => readBytes(path).length,
    calculateSha256: async path => bytesToHex(sha256(readBytes(path))),
    readBase64: async path => fromUint8Array(readBytes(path)),
    async readBase64Range(path, startByte, endByte) {
      const bytes = readBytes(path);
      if (endByte > bytes.length) {
        throw new Error(`endByte ${endByte} exceeds file size ${bytes.length}`);
      }
      return fromUint8Array(bytes.subarray(startByte, endByte));
    },
    appendText: async (path, text) =>
      appendBytes(path, new TextEncoder().encode(text)),
    appendBase64: async (path, base64) =>
      appendBytes(path, toUint8Array(base64)),
    async moveFile(sourcePath, destinationPath) {
      if (chunksByPath.has(destinationPath)) {
        throw new Error(`destinationPath ${destinationPath} already exists`);
      }
      appendBytes(destinationPath, readBytes(sourcePath));
      chunksByPath.delete(sourcePath);
    },
    async deletePath(path) {
      for (const candidate of listPaths()) {
        if (candidate === path || candidate.startsWith(`${path}/`)) {
          directories.delete(candidate);
          chunksByPath.delete(candidate);
        }
      }
    },
    listTemporaryPaths: async () =>
      listPaths().filter(path => getParentPath(path) === CACHE_DIRECTORY),
  };
}
