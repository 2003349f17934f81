import { DeviceEventEmitter, NativeModules } from 'react-native';
import { zipArchiver } from './zipArchiver';

const zipFolder = jest.fn();
NativeModules.RNZipArchive = {
  zipFolder,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

function emitProgress(progress: number) {
  // iOS sends an empty filePath.
  DeviceEventEmitter.emit('zipArchiveProgressEvent', {
    progress,
    filePath: '',
  });
}

function createArchive(onProgress = jest.fn()) {
  return zipArchiver.zipDirectory(
    '/cache/敷金 #1',
    '/cache/100%.zip',
    onProgress,
  );
}

beforeEach(() => {
  zipFolder.mockImplementation(async (_sourceDirectory, outputPath) => {
    emitProgress(0.5);
    return outputPath;
  });
});

test('passes unencoded paths and the fastest compression level', async () => {
  await createArchive();

  expect(zipFolder).toHaveBeenLastCalledWith(
    '/cache/敷金 #1',
    '/cache/100%.zip',
    1,
  );
});

test('reports to each concurrent call only its own progress', async () => {
  const firstListener = jest.fn();
  const secondListener = jest.fn();

  await Promise.all([
    createArchive(firstListener),
    createArchive(secondListener),
  ]);

  expect(firstListener.mock.calls).toEqual([[0.5]]);
  expect(secondListener.mock.calls).toEqual([[0.5]]);
});

test('stops reporting progress after a failure', async () => {
  const error = Object.assign(new Error('unable to zip'), { code: 'ERR_ZIP' });
  zipFolder.mockRejectedValue(error);
  const onProgress = jest.fn();

  await expect(createArchive(onProgress)).rejects.toBe(error);
  emitProgress(1);

  expect(onProgress).not.toHaveBeenCalled();
});
