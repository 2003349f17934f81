import { Platform } from 'react-native';
import { fileSystem } from './fileSystem';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/app/cache', DocumentDir: '/app/Documents' },
    appendFile: jest.fn(),
    exists: jest.fn(),
    hash: jest.fn(),
    isDir: jest.fn(),
    ls: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    readFile: jest.fn(),
    slice: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
  },
}));

const { fs } = jest.requireMock('react-native-blob-util');

afterEach(() => {
  jest.resetAllMocks();
});

test.each([
  ['appendText', 'utf8'],
  ['appendBase64', 'base64'],
] as const)(
  '%s appends with encoding %s to the unencoded path',
  async (method, encoding) => {
    await fileSystem[method]('/app/cache/敷金 #1', 'AAAA');

    expect(fs.appendFile).toHaveBeenCalledWith(
      '/app/cache/敷金 #1',
      'AAAA',
      encoding,
    );
  },
);

test('getFileUri returns an encoded file URI', () => {
  expect(fileSystem.getFileUri('/app/cache/a #1')).toBe(
    'file:///app/cache/a%20%231',
  );
});

test('createDirectory rejects when path exists', async () => {
  const error = Object.assign(new Error('already exists'), { code: 'EEXIST' });
  fs.mkdir.mockRejectedValue(error);

  await expect(fileSystem.createDirectory('/app/cache/a')).rejects.toBe(error);
});

test('moveFile moves sourcePath to destinationPath', async () => {
  await fileSystem.moveFile('/app/tmp/a', '/app/cache/b');

  expect(fs.mv).toHaveBeenCalledWith('/app/tmp/a', '/app/cache/b');
});

describe('readBase64Range', () => {
  test('resolves the contents of the slice', async () => {
    fs.stat.mockResolvedValue({ size: 3 });
    fs.readFile.mockResolvedValue('AQID');

    expect(await fileSystem.readBase64Range('/backup', 6, 9)).toBe('AQID');
    const [slicePath] = fs.readFile.mock.lastCall;
    expect(fs.slice).toHaveBeenCalledWith('/backup', slicePath, 6, 9);
  });

  test('rejects on a short read', async () => {
    fs.stat.mockResolvedValue({ size: 2 });

    await expect(fileSystem.readBase64Range('/backup', 6, 9)).rejects.toThrow(
      'read 2 bytes',
    );
  });

  test.each([3, 2])('deletes a slice that holds %i of 3 bytes', async size => {
    fs.stat.mockResolvedValue({ size });

    await Promise.allSettled([fileSystem.readBase64Range('/backup', 6, 9)]);

    const [, slicePath] = fs.slice.mock.lastCall;
    expect(fs.unlink).toHaveBeenCalledWith(slicePath);
  });
});

describe('deletePath', () => {
  beforeEach(() => {
    fs.unlink.mockRejectedValue(
      Object.assign(new Error("Failed to delete '/a'"), {
        code: 'EUNSPECIFIED',
      }),
    );
  });

  test('resolves when Android rejects a missing path', async () => {
    fs.exists.mockResolvedValue(false);

    await expect(fileSystem.deletePath('/a')).resolves.toBeUndefined();
  });

  test('rejects when path still exists', async () => {
    fs.exists.mockResolvedValue(true);

    await expect(fileSystem.deletePath('/a')).rejects.toThrow(
      'Failed to delete',
    );
  });
});

describe('listTemporaryPaths', () => {
  function mockDirectories(namesByPath: Record<string, string[]>) {
    fs.isDir.mockImplementation(async (path: string) => path in namesByPath);
    fs.ls.mockImplementation(async (path: string) => namesByPath[path]);
  }

  test.each([
    ['ios', ['/app/cache/a', '/app/tmp/b']],
    ['android', ['/app/cache/a']],
  ] as const)('on %s lists %j', async (os, expectedPaths) => {
    Platform.OS = os;
    mockDirectories({ '/app/cache': ['a'], '/app/tmp': ['b'] });

    expect(await fileSystem.listTemporaryPaths()).toEqual(expectedPaths);
  });

  test('omits only the entries that the system keeps open', async () => {
    Platform.OS = 'ios';
    mockDirectories({
      '/app/cache': ['app.handback', 'WebView', 'notifee_core_database.lck'],
      '/app/tmp': ['WebKit', 'app.handback-Inbox'],
    });

    expect(await fileSystem.listTemporaryPaths()).toEqual([
      '/app/tmp/app.handback-Inbox',
    ]);
  });

  test('skips a directory that the system deleted', async () => {
    Platform.OS = 'ios';
    mockDirectories({ '/app/tmp': ['b'] });

    expect(await fileSystem.listTemporaryPaths()).toEqual(['/app/tmp/b']);
  });
});

test('calculateSha256 resolves the native hexadecimal digest', async () => {
  fs.hash.mockResolvedValue('ab'.repeat(32));

  expect(await fileSystem.calculateSha256('/app/cache/file')).toBe(
    'ab'.repeat(32),
  );
  expect(fs.hash).toHaveBeenCalledWith('/app/cache/file', 'sha256');
});
