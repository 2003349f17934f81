import { Platform } from 'react-native';
import { prepareDatabaseDirectory } from './databaseDirectory';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/app/files', LibraryDir: '/app/Library' },
    isDir: jest.fn(),
    mkdir: jest.fn(),
  },
  ios: { excludeFromBackupKey: jest.fn() },
}));

const { fs, ios } = jest.requireMock('react-native-blob-util');

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
});

test.each([
  ['android', '/app/files/database'],
  ['ios', '/app/Library/Database'],
] as const)('on %s creates %s', async (os, expectedDirectory) => {
  Platform.OS = os;

  expect(await prepareDatabaseDirectory()).toBe(expectedDirectory);
  expect(fs.mkdir).toHaveBeenCalledWith(expectedDirectory);
});

test('excludes the directory from iCloud backup', async () => {
  await prepareDatabaseDirectory();

  expect(ios.excludeFromBackupKey).toHaveBeenCalledWith(
    '/app/Library/Database',
  );
});

test('resolves an existing directory', async () => {
  fs.mkdir.mockRejectedValue(
    Object.assign(new Error('already exists'), { code: 'EEXIST' }),
  );
  fs.isDir.mockResolvedValue(true);

  expect(await prepareDatabaseDirectory()).toBe('/app/Library/Database');
});

test('rejects when the directory cannot be created', async () => {
  const error = Object.assign(new Error('mkdir failed'), {
    code: 'EUNSPECIFIED',
  });
  fs.mkdir.mockRejectedValue(error);
  fs.isDir.mockResolvedValue(false);

  await expect(prepareDatabaseDirectory()).rejects.toBe(error);
});
