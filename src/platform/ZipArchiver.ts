export interface ZipArchiver {
  /** Archives the contents of sourceDirectory with UTF-8 names. fraction runs from 0 to 1. */
  zipDirectory(
    sourceDirectory: string,
    outputPath: string,
    onProgress: (fraction: number) => void,
  ): Promise<void>;
}
