import type { CameraPermission } from '@/services/camera-permission';

const mockGetResponse = jest.fn();

jest.mock('expo-linking', () => ({}));
jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: mockGetResponse,
    requestCameraPermissionsAsync: mockGetResponse,
  },
}));

function launchWithDenial(canAskAgain: boolean): CameraPermission {
  jest.resetModules();
  mockGetResponse.mockResolvedValue({ status: 'denied', canAskAgain });
  return require('./camera-permission').deviceCameraPermission;
}

test('is undetermined at launch when the system would prompt again', async () => {
  expect(await launchWithDenial(true).getStatus()).toBe('undetermined');
});

test('is denied when the system would not prompt again', async () => {
  expect(await launchWithDenial(false).getStatus()).toBe('denied');
});

test('stays denied after a request was denied since launch', async () => {
  const cameraPermission = launchWithDenial(true);

  await cameraPermission.requestAccess();

  expect(await cameraPermission.getStatus()).toBe('denied');
});
