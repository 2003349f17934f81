import { NativeModules } from 'react-native';
import { fileExporter } from './fileExporter';

jest.mock('@react-native-documents/picker', () => {
  require('react-native').NativeModules.RNDocumentPicker = {};
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    saveDocuments: jest.fn(),
  };
});
jest.mock('react-native-share', () => {
  require('react-native').NativeModules.RNShare = {
    getConstants: () => ({}),
    open: jest.fn(),
  };
  return jest.requireActual('react-native-share');
});

const { saveDocuments } = jest.requireMock('@react-native-documents/picker');
const openShareSheet = NativeModules.RNShare.open;
const FILE = { path: '/cache/Flat #4 100%.pdf', mimeType: 'application/pdf' };
const FILE_URI = 'file:///cache/Flat%20%234%20100%25.pdf';
const TEXT = { subject: 'Deposit', message: 'Hello' };

describe('saveFile', () => {
  const result = { uri: 'content://downloads/7', name: null, error: null };

  test('copies the encoded URI under the name of the file', async () => {
    saveDocuments.mockResolvedValue([result]);

    expect(await fileExporter.saveFile(FILE)).toBe('saved');
    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: [FILE_URI],
      mimeType: 'application/pdf',
      fileName: 'Flat #4 100%.pdf',
      copy: true,
    });
  });

  test('resolves cancelled on cancel', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await fileExporter.saveFile(FILE)).toBe('cancelled');
  });

  test('rejects when the resolved result has an error', async () => {
    const error = 'No data was copied to the destination file';
    saveDocuments.mockResolvedValue([{ ...result, error }]);

    await expect(fileExporter.saveFile(FILE)).rejects.toThrow(error);
  });
});

describe('sharing', () => {
  beforeEach(() => {
    openShareSheet.mockResolvedValue({
      success: true,
      message: 'com.apple.UIKit.activity.Mail',
    });
  });

  test('shareFile passes the encoded URI and the MIME type', async () => {
    await fileExporter.shareFile(FILE);

    expect(openShareSheet).toHaveBeenLastCalledWith(
      expect.objectContaining({ urls: [FILE_URI], type: 'application/pdf' }),
    );
  });

  test('shareText passes the subject and the message', async () => {
    await fileExporter.shareText(TEXT);

    expect(openShareSheet).toHaveBeenLastCalledWith(
      expect.objectContaining(TEXT),
    );
  });

  test.each([
    ['shareFile', () => fileExporter.shareFile(FILE)],
    ['shareText', () => fileExporter.shareText(TEXT)],
  ])('%s resolves on cancel', async (_method, shareContent) => {
    openShareSheet.mockResolvedValue({ success: false, message: '' });

    await expect(shareContent()).resolves.toBeUndefined();
  });

  test('shareFile rejects when the share sheet fails', async () => {
    openShareSheet.mockRejectedValue(new Error('activityError'));

    await expect(fileExporter.shareFile(FILE)).rejects.toThrow('activityError');
  });
});

test('cancelOpenSheet calls the iOS SystemSheets module', () => {
  NativeModules.SystemSheets = { cancelPresentedSheet: jest.fn() };
  fileExporter.cancelOpenSheet();
  expect(NativeModules.SystemSheets.cancelPresentedSheet).toHaveBeenCalled();
});
