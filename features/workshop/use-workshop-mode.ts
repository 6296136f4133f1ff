import { useState } from 'react';

import { usePreferencesStore } from '@/context/stores-context';
import type { ArCamera, CameraProblem } from '@/hooks/use-ar-camera';

import type { Renderer } from './editor/editor-state';

export interface WorkshopModeState {
  /** Null until AR support and camera access are known. */
  mode: Renderer | null;
  isArSupported: boolean;
  /** Why AR is not shown although it is requested. */
  cameraProblem: CameraProblem | null;
  /** Also applies to later visits. */
  requestMode: (mode: Renderer) => void;
}

/**
 * Starts in the mode that the visitor chose last. Without a choice it starts in AR, unless there is
 * nothing to show or the system has yet to ask for the camera.
 */
export function useWorkshopMode(
  { arSupport, accessStatus, problem }: ArCamera,
  hasContent: boolean,
): WorkshopModeState {
  const savedMode = usePreferencesStore((state) => state.workshopMode);
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);
  const [requestedMode, setRequestedMode] = useState(hasContent ? savedMode : 'stage');

  const isArSupported = arSupport === 'supported';
  const isGranted = accessStatus === 'granted';
  const isChecking = arSupport === 'checking' || accessStatus === 'checking';
  const defaultMode = accessStatus === 'undetermined' ? 'stage' : 'ar';
  const isArRequested = !isChecking && isArSupported && (requestedMode ?? defaultMode) === 'ar';
  const mode = isArRequested && isGranted ? 'ar' : 'stage';

  function requestMode(workshopMode: Renderer): void {
    setRequestedMode(workshopMode);
    updatePreferences({ workshopMode });
  }

  return {
    mode: isChecking ? null : mode,
    isArSupported,
    cameraProblem: isArRequested ? problem : null,
    requestMode,
  };
}
