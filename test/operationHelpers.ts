import { fromUint8Array } from 'js-base64';
import type { FileSystem } from '../src/platform/FileSystem';
import { createId } from '../src/services/ids';
import type { OperationControl } from '../src/services/operations';
import type { PickedFile } from '../src/services/pickedFiles';

export const UNINTERRUPTED_CONTROL: OperationControl = {
  setProgress: () => undefined,
  isCancelled: () => false,
};

/** Reports a cancel from checkpoint number checkpointIndex on, counted from 0. */
export function createCancellingControl(
  checkpointIndex: number,
): OperationControl {
  let checkpointCount = 0;
  return {
    setProgress: () => undefined,
    isCancelled: () => checkpointCount++ >= checkpointIndex,
  };
}

export function buildPickedFile(
  fileSystem: FileSystem,
  filename: string,
  bytes: Uint8Array,
): PickedFile {
  const path = `${fileSystem.cacheDirectory}/${createId()}`;
  return {
    filename,
    sizeBytes: bytes.length,
    source: 'file',
    async openFile() {
      await fileSystem.appendBase64(path, fromUint8Array(bytes));
      return path;
    },
    releaseFile: () => fileSystem.deletePath(path),
  };
}
