import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

const { createResizedImage } = jest.requireMock(
  '@bam.tech/react-native-image-resizer',
);

beforeEach(() => {
  createResizedImage.mockResolvedValue({
    path: '/cache/1.JPEG',
    uri: 'file:///cache/1.JPEG',
    name: '1.JPEG',
    size: 9000,
    width: 400,
    height: 300,
  });
});

test('resolves the plain path of the result', async () => {
  expect(await imageResizer.resizeImage('/cache/a', 400)).toBe('/cache/1.JPEG');
});

test('requests a downscaled JPEG without metadata from the encoded URI', async () => {
  await imageResizer.resizeImage('/cache/room #2', 400);

  expect(createResizedImage).toHaveBeenLastCalledWith(
    'file:///cache/room%20%232',
    400,
    400,
    'JPEG',
    80,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test('rejects when the source cannot be decoded', async () => {
  const error = new Error('Unable to load source image from path');
  createResizedImage.mockRejectedValue(error);

  await expect(imageResizer.resizeImage('/cache/a', 400)).rejects.toBe(error);
});
