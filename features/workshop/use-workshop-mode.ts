import { useState } from 'react';

import { usePreferencesStore } from '@/context/stores-context';
import { useArSupport } from '@/hooks/use-ar-support';
import { useCameraAccess, type CameraAccess } from '@/hooks/use-camera-access';

import type { Renderer } from './editor/editor-state';

export interface WorkshopModeState {
  /** Null until AR support and camera access are known. */
  mode: Renderer | null;
  isArSupported: boolean;
  /** True when AR is requested but the stage is shown for lack of camera access. */
  needsCameraAccess: boolean;
  cameraAccess: CameraAccess;
  /** Also applies to later visits. */
  requestMode: (mode: Renderer) => void;
}

/**
 * Starts in the mode that the visitor chose last. Without a choice it starts in AR, unless there is
 * nothing to show or the system has yet to ask for the camera.
 */
export function useWorkshopMode(hasContent: boolean): WorkshopModeState {
  const savedMode = usePreferencesStore((state) => state.workshopMode);
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);
  const arSupport = useArSupport();
  const cameraAccess = useCameraAccess();
  const [requestedMode, setRequestedMode] = useState(hasContent ? savedMode : 'stage');

  const isArSupported = arSupport === 'supported';
  const isGranted = cameraAccess.status === 'granted';
  const isChecking = arSupport === 'checking' || cameraAccess.status === 'checking';
  const defaultMode = cameraAccess.status === 'undetermined' ? 'stage' : 'ar';
  const isArRequested = !isChecking && isArSupported && (requestedMode ?? defaultMode) === 'ar';
  const mode = isArRequested && isGranted ? 'ar' : 'stage';

  function requestMode(workshopMode: Renderer): void {
    setRequestedMode(workshopMode);
    updatePreferences({ workshopMode });
  }

  return {
    mode: isChecking ? null : mode,
    isArSupported,
    needsCameraAccess: isArRequested && !isGranted,
    cameraAccess,
    requestMode,
  };
}
