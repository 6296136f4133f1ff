import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';

import type { CameraPermission } from '@/services/camera-permission';

export const deviceCameraPermission: CameraPermission = {
  getStatus: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).status,
  openSettings,
};
