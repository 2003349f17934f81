import type { PhotoPicker } from '../../src/platform/PhotoPicker';
import type { FakeFileSystem } from './fileSystem';

interface FakePhotoPicker extends PhotoPicker {
  /** Empty means that the user cancels. */
  selection: { filename: string | null; bytes: Uint8Array }[];
}

export function createFakePhotoPicker(
  fileSystem: FakeFileSystem,
): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    selection: [],
    // Android 11 and 12 do not enforce selectionLimit, so neither does the fake.
    pickPhotos: async () =>
      picker.selection.map(({ filename, bytes }) => ({
        filename,
        path: fileSystem.writeTemporaryFile(bytes),
      })),
  };
  return picker;
}
