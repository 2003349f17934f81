import type { DocumentPicker } from '../../src/platform/DocumentPicker';
import type { FakeFileSystem } from './fileSystem';

interface FakeDocument {
  filename: string | null;
  bytes: Uint8Array;
  /** The size that the provider reports; defaults to bytes.length. */
  sizeBytes?: number | null;
}

interface FakeDocumentPicker extends DocumentPicker {
  /** Empty means that the user cancels. */
  selection: FakeDocument[];
}

/** Combines the strict behaviours: iOS copies each file when picking, and Android cannot copy an empty one. */
export function createFakeDocumentPicker(
  fileSystem: FakeFileSystem,
): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    selection: [],
    pickDocuments: async ({ allowMultiple }) =>
      picker.selection
        .slice(0, allowMultiple ? undefined : 1)
        .map(({ filename, bytes, sizeBytes = bytes.length }) => ({
          uri: fileSystem.writeTemporaryFile(bytes),
          filename,
          sizeBytes,
        })),
    async copyDocument({ uri }) {
      const bytes = fileSystem.readBytes(uri);
      if (bytes.length === 0) {
        throw new Error(`no data was copied from uri ${uri}`);
      }
      await fileSystem.deletePath(uri);
      const directory = `${uri}-copy`;
      const path = `${directory}/document`;
      fileSystem.writeBytes(path, bytes);
      return { path, directory };
    },
    releaseDocument: ({ uri }) => fileSystem.deletePath(uri),
  };
  return picker;
}
