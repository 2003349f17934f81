import { Platform } from 'react-native';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';

jest.mock('@react-native-documents/picker', () => {
  require('react-native').NativeModules.RNDocumentPicker = {};
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
  };
});
jest.mock('./fileSystem', () => ({ fileSystem: { deletePath: jest.fn() } }));

const { keepLocalCopy, pick } = jest.requireMock(
  '@react-native-documents/picker',
);
const uri = 'file:///tmp/app.handback-Inbox/bill%20%232.pdf';
const DOCUMENT = { uri, filename: 'bill #2.pdf', sizeBytes: 512 };

afterEach(() => {
  jest.resetAllMocks();
});

describe('pickDocuments', () => {
  const pickDocuments = () =>
    documentPicker.pickDocuments({ allowMultiple: true });

  beforeEach(() => {
    pick.mockResolvedValue([
      {
        uri,
        name: 'bill #2.pdf',
        size: 512,
        type: 'application/pdf',
        error: null,
      },
    ]);
  });

  test('imports files without a type filter', async () => {
    await pickDocuments();

    expect(pick).toHaveBeenCalledWith({
      mode: 'import',
      allowMultiSelection: true,
    });
  });

  test('resolves the name and size of each file', async () => {
    expect(await pickDocuments()).toEqual([DOCUMENT]);
  });

  test('resolves null for absent metadata', async () => {
    pick.mockResolvedValue([{ uri }]);

    expect(await pickDocuments()).toEqual([
      { uri, filename: null, sizeBytes: null },
    ]);
  });

  test('resolves [] on cancel', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickDocuments()).toEqual([]);
  });

  test('rejects on any other error', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(pickDocuments()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

describe('copyDocument', () => {
  beforeEach(() => {
    keepLocalCopy.mockResolvedValue([
      {
        status: 'success',
        sourceUri: uri,
        localUri: 'file:///My%20Cache/1/document',
      },
    ]);
  });

  test('copies to the cache under a fixed name', async () => {
    await documentPicker.copyDocument(DOCUMENT);

    expect(keepLocalCopy).toHaveBeenCalledWith({
      files: [{ uri, fileName: 'document' }],
      destination: 'cachesDirectory',
    });
  });

  test('resolves the decoded path and its directory', async () => {
    expect(await documentPicker.copyDocument(DOCUMENT)).toEqual({
      path: '/My Cache/1/document',
      directory: '/My Cache/1',
    });
  });

  test('rejects when the result has status error', async () => {
    const copyError = 'No data was copied to the destination file';
    keepLocalCopy.mockResolvedValue([
      { status: 'error', sourceUri: uri, copyError },
    ]);

    await expect(documentPicker.copyDocument(DOCUMENT)).rejects.toThrow(
      copyError,
    );
  });
});

describe('releaseDocument', () => {
  test('deletes the imported copy on iOS', async () => {
    Platform.OS = 'ios';

    await documentPicker.releaseDocument(DOCUMENT);

    expect(fileSystem.deletePath).toHaveBeenCalledWith(
      '/tmp/app.handback-Inbox/bill #2.pdf',
    );
  });

  test('deletes nothing on Android', async () => {
    Platform.OS = 'android';

    await documentPicker.releaseDocument({
      ...DOCUMENT,
      uri: 'content://downloads/7',
    });

    expect(fileSystem.deletePath).not.toHaveBeenCalled();
  });
});
