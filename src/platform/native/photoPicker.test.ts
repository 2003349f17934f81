import { Platform } from 'react-native';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('./fileSystem', () => ({}));
jest.mock('./imageResizer', () => ({}));

const { launchImageLibrary } = jest.requireMock('react-native-image-picker');

test('requests resized photos without includeExtra, which needs a permission', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await photoPicker.pickPhotos(2560, 12);

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    maxWidth: 2560,
    maxHeight: 2560,
    quality: 0.8,
    selectionLimit: 12,
  });
});

test.each([
  ['ios', '6F9619FF-8B86-4011-B42D-00C04FC964FF.jpg', null],
  ['android', '1000000034.jpg', null],
  ['android', 'Kitchen.png', 'Kitchen.png'],
  ['android', 'Kitchen.HEIC', 'Kitchen.jpg'],
] as const)(
  'on %s maps fileName %s to %s',
  async (os, fileName, expectedFilename) => {
    Platform.OS = os;
    launchImageLibrary.mockResolvedValue({
      assets: [
        { uri: 'file:///cache/1.jpg', fileName, width: 800, height: 600 },
      ],
    });

    expect(await photoPicker.pickPhotos(2560, 12)).toEqual([
      { path: '/cache/1.jpg', filename: expectedFilename },
    ]);
  },
);

test('resolves [] on cancel', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await photoPicker.pickPhotos(2560, 12)).toEqual([]);
});

test('rejects on an error response', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(photoPicker.pickPhotos(2560, 12)).rejects.toThrow(
    'errorCode others',
  );
});
