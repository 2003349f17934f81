/** Paths are absolute, decoded and without a URI scheme. */
export interface FileSystem {
  /** App-private. Files must be inside it to be shared. */
  cacheDirectory: string;
  /** Returns the URI from which an Image loads path. */
  getFileUri(path: string): string;
  /** Creates missing parents. Rejects when path exists. */
  createDirectory(path: string): Promise<void>;
  getFileSize(path: string): Promise<number>;
  /** Resolves lowercase hexadecimal. */
  calculateSha256(path: string): Promise<string>;
  /** Holds the whole file in memory, so check its size first. */
  readBase64(path: string): Promise<string>;
  /** endByte is exclusive and at most the file size. Rejects on a short read. */
  readBase64Range(
    path: string,
    startByte: number,
    endByte: number,
  ): Promise<string>;
  /** Appends UTF-8, creating the file in an existing directory. */
  appendText(path: string, text: string): Promise<void>;
  /** Appends the decoded bytes, creating the file in an existing directory. */
  appendBase64(path: string, base64: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Recursive. Resolves when path does not exist. */
  deletePath(path: string): Promise<void>;
  /** Lists the direct children of cacheDirectory and, on iOS, of the app's tmp directory, except the system's own entries. */
  listTemporaryPaths(): Promise<string[]>;
}
