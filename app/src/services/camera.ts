import { Camera } from 'expo-camera';
import { toPermission } from './toPermission';
import type { CameraService } from './types';

export const camera: CameraService = {
  getPermission: async () => toPermission(await Camera.getCameraPermissionsAsync()),
  async requestPermission() {
    await Camera.requestCameraPermissionsAsync();
  },
};
