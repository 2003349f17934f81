import { Linking, Platform } from 'react-native';
import { camera } from './camera';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('./fileSystem', () => ({}));
jest.mock('./imageResizer', () => ({}));

const { launchCamera } = jest.requireMock('react-native-image-picker');
const { request } = jest.requireMock('react-native-permissions');

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({
    assets: [
      {
        uri: 'file:///My%20App/tmp/1.jpg',
        type: 'image/jpg',
        width: 2560,
        height: 1920,
      },
    ],
  });
});

test('resolves the decoded path of the photo', async () => {
  expect(await camera.capturePhoto(2560)).toEqual({
    status: 'captured',
    path: '/My App/tmp/1.jpg',
  });
});

test('limits both sides to maxDimensionPx', async () => {
  await camera.capturePhoto(2560);

  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 2560, maxHeight: 2560 }),
  );
});

test.each([
  ['permission_denied', 'blocked'],
  ['unavailable', 'unavailable'],
])(
  'resolves %s without launching when the iOS permission is %s',
  async (status, permission) => {
    request.mockResolvedValue(permission);

    expect(await camera.capturePhoto(2560)).toEqual({ status });
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

test('requests no permission on Android', async () => {
  Platform.OS = 'android';

  await camera.capturePhoto(2560);

  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['cancelled', { didCancel: true }],
  ['unavailable', { errorCode: 'camera_unavailable' }],
  [
    'unavailable',
    { errorCode: 'others', errorMessage: 'No Activity found to handle Intent' },
  ],
])('resolves %s for %j', async (status, response) => {
  launchCamera.mockResolvedValue(response);

  expect(await camera.capturePhoto(2560)).toEqual({ status });
});

test('rejects on any other error response', async () => {
  launchCamera.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Activity error',
  });

  await expect(camera.capturePhoto(2560)).rejects.toThrow('Activity error');
});

test('openSettings opens the system settings of the app', async () => {
  await camera.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
