import { useState } from 'react';

import { useNoticesStore } from '@/context/stores-context';
import { useArSupport } from '@/hooks/use-ar-support';
import { useCameraAccess, type CameraAccess } from '@/hooks/use-camera-access';

type WorkshopMode = 'stage' | 'ar';

export interface WorkshopModeState {
  /** Null until AR support and camera access are known. */
  mode: WorkshopMode | null;
  isArSupported: boolean;
  /** True when AR is requested but the stage is shown for lack of camera access. */
  needsCameraAccess: boolean;
  cameraAccess: CameraAccess;
  requestMode: (mode: WorkshopMode) => void;
}

/** Starts in AR, unless there is nothing to show or the system has yet to ask for the camera. */
export function useWorkshopMode(hasContent: boolean): WorkshopModeState {
  const { isCameraNoticeDismissed, dismissCameraNotice } = useNoticesStore((state) => state);
  const arSupport = useArSupport();
  const cameraAccess = useCameraAccess();
  const [requestedMode, setRequestedMode] = useState<WorkshopMode | null>(
    hasContent ? null : 'stage',
  );

  const isArSupported = arSupport === 'supported';
  const isGranted = cameraAccess.status === 'granted';
  const isChecking = arSupport === 'checking' || cameraAccess.status === 'checking';
  const isNoticeDue = cameraAccess.status === 'denied' && !isCameraNoticeDismissed;
  const defaultMode = isGranted || isNoticeDue ? 'ar' : 'stage';
  const isArRequested = !isChecking && isArSupported && (requestedMode ?? defaultMode) === 'ar';
  const mode = isArRequested && isGranted ? 'ar' : 'stage';
  const needsCameraAccess = isArRequested && !isGranted;

  function requestMode(nextMode: WorkshopMode): void {
    if (needsCameraAccess) {
      dismissCameraNotice();
    }
    setRequestedMode(nextMode);
  }

  return {
    mode: isChecking ? null : mode,
    isArSupported,
    needsCameraAccess,
    cameraAccess,
    requestMode,
  };
}
