import { Camera } from 'expo-camera';
import type { CameraService } from './types';

export const camera: CameraService = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  async requestPermission() {
    await Camera.requestCameraPermissionsAsync();
  },
};
