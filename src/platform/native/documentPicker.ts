import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPicker } from '../DocumentPicker';
import { isCancellationError } from './documentPickerErrors';
import { fileSystem } from './fileSystem';
import { convertUriToPath } from './fileUris';

// The provider's name can be absent, too long or contain a path separator.
const COPY_FILENAME = 'document';

export const documentPicker: DocumentPicker = {
  async pickDocuments({ allowMultiple }) {
    try {
      // In "open" mode, copyDocument would move the user's file on iOS and
      // releaseDocument would delete it.
      const documents = await pick({
        mode: 'import',
        allowMultiSelection: allowMultiple,
      });
      return documents.map(({ uri, name, size }) => ({
        uri,
        // iOS omits both fields for a package, such as a Pages document.
        filename: name ?? null,
        sizeBytes: size ?? null,
      }));
    } catch (error) {
      if (isCancellationError(error)) {
        return [];
      }
      throw error;
    }
  },
  async copyDocument({ uri }) {
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: COPY_FILENAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    const path = convertUriToPath(copy.localUri);
    return { path, directory: path.slice(0, path.lastIndexOf('/')) };
  },
  async releaseDocument({ uri }) {
    // On Android, uri refers to the user's own file.
    if (Platform.OS === 'ios') {
      await fileSystem.deletePath(convertUriToPath(uri));
    }
  },
};
