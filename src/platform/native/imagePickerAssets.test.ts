import { fileSystem } from './fileSystem';
import { resolveAssetPath } from './imagePickerAssets';
import { imageResizer } from './imageResizer';

jest.mock('./fileSystem', () => ({ fileSystem: { deletePath: jest.fn() } }));
jest.mock('./imageResizer', () => ({
  imageResizer: { resizeImage: jest.fn() },
}));

const resizeImage = jest.mocked(imageResizer.resizeImage);
const OVERSIZED_ASSET = {
  uri: 'file:///cache/a.jpg',
  width: 8160,
  height: 6120,
};

afterEach(() => {
  jest.resetAllMocks();
});

test('keeps an asset within maxDimensionPx', async () => {
  const asset = { ...OVERSIZED_ASSET, width: 2560, height: 1920 };

  expect(await resolveAssetPath(asset, 2560)).toBe('/cache/a.jpg');
  expect(fileSystem.deletePath).not.toHaveBeenCalled();
});

test('replaces an asset that Android failed to resize', async () => {
  resizeImage.mockResolvedValue('/cache/resized.JPEG');

  expect(await resolveAssetPath(OVERSIZED_ASSET, 2560)).toBe(
    '/cache/resized.JPEG',
  );
  expect(fileSystem.deletePath).toHaveBeenCalledWith('/cache/a.jpg');
});

test('deletes the asset and rejects when the second resize fails', async () => {
  resizeImage.mockRejectedValue(new Error('Unable to resize image.'));

  await expect(resolveAssetPath(OVERSIZED_ASSET, 2560)).rejects.toThrow(
    'Unable to resize',
  );
  expect(fileSystem.deletePath).toHaveBeenCalledWith('/cache/a.jpg');
});
