import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';

import type { CameraPermission } from '@/services/camera-permission';

let hasRequestedSinceLaunch = false;

export const deviceCameraPermission: CameraPermission = {
  async getStatus() {
    const { status, canAskAgain } = await Camera.getCameraPermissionsAsync();
    // Android reports "denied" after "Only this time" expires, although it would prompt again.
    const canPrompt = status === 'denied' && canAskAgain && !hasRequestedSinceLaunch;
    return canPrompt ? 'undetermined' : status;
  },
  async requestAccess() {
    hasRequestedSinceLaunch = true;
    return (await Camera.requestCameraPermissionsAsync()).status;
  },
  openSettings,
};
