import { Camera } from 'expo-camera';
import { camera } from '../camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

const reads = (answer) => jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(answer);

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('a phone that says denied, with canAskAgain %s, counts as %s', async (canAskAgain, permission) => {
  reads({ status: 'denied', canAskAgain });
  expect(await camera.getPermission()).toBe(permission);
});

test('in a browser that cannot be asked for the permission, the answer to the prompt counts', async () => {
  const { camera: browserCamera } = jest.requireActual('../camera.web');
  reads({ status: 'undetermined', canAskAgain: true });
  expect(await browserCamera.getPermission()).toBe('undetermined');
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ status: 'granted' } as any);
  await browserCamera.requestPermission();
  expect(await browserCamera.getPermission()).toBe('granted');
  reads({ status: 'denied', canAskAgain: true });
  expect(await browserCamera.getPermission()).toBe('denied');
});
