import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '@/context/dependencies-context';
import type { CameraPermissionStatus } from '@/services/camera-permission';

export interface CameraAccess {
  status: CameraPermissionStatus | 'checking';
  /** Shows the system's permission prompt. */
  requestAccess: () => void;
  openSettings: () => void;
}

/** Reads the permission on mount and on each return to the app, such as from system settings. */
export function useCameraAccess(): CameraAccess {
  const { cameraPermission } = useDependencies();
  const [status, setStatus] = useState<CameraAccess['status']>('checking');

  useEffect(() => {
    void cameraPermission.getStatus().then(setStatus);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void cameraPermission.getStatus().then(setStatus);
      }
    });
    return () => subscription.remove();
  }, [cameraPermission]);

  return {
    status,
    requestAccess: () => void cameraPermission.requestAccess().then(setStatus),
    openSettings: () => void cameraPermission.openSettings(),
  };
}
