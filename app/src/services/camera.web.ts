import { Camera } from 'expo-camera';
import type { CameraService, Permission } from './types';

// Firefox does not tell whether the camera is allowed, so there the last prompt's answer has to do.
let lastAnswer: Permission = 'undetermined';

export const camera: CameraService = {
  async getPermission() {
    const { status } = await Camera.getCameraPermissionsAsync();
    return status === 'undetermined' ? lastAnswer : status;
  },
  async requestPermission() {
    lastAnswer = (await Camera.requestCameraPermissionsAsync()).status;
  },
};
