import { saveDocuments } from '@react-native-documents/picker';
import { NativeModules, Platform } from 'react-native';
import Share from 'react-native-share';
import type { FileExporter } from '../FileExporter';
import { isCancellationError } from './documentPickerErrors';
import { convertPathToUri } from './fileUris';

export const fileExporter: FileExporter = {
  async saveFile({ path, mimeType }) {
    try {
      const [result] = await saveDocuments({
        sourceUris: [convertPathToUri(path)],
        mimeType,
        fileName: path.slice(path.lastIndexOf('/') + 1),
        // iOS moves the source by default.
        copy: true,
      });
      if (result.error) {
        throw new Error(`saveDocuments failed: ${result.error}`);
      }
      return 'saved';
    } catch (error) {
      if (isCancellationError(error)) {
        return 'cancelled';
      }
      throw error;
    }
  },
  async shareFile({ path, mimeType }) {
    await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
  async shareText({ subject, message }) {
    await Share.open({ subject, message, failOnCancel: false });
  },
  cancelOpenSheet() {
    // Implemented in ios/Handback/SystemSheets.m. Android's sheets belong to other apps.
    if (Platform.OS === 'ios') {
      NativeModules.SystemSheets.cancelPresentedSheet();
    }
  },
};
