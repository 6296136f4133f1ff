import { useState } from 'react';

import { useArState } from '@/hooks/use-ar-state';
import { useArSupport, type ArSupport } from '@/hooks/use-ar-support';
import { useCameraAccess, type CameraAccess } from '@/hooks/use-camera-access';
import { useIsScreenInForeground } from '@/hooks/use-is-screen-visible';

export type CameraProblem = 'unsupported' | 'undetermined' | 'denied' | 'startFailure';

export interface ArCamera {
  /** The React key of the AR view, or null while that view must not be mounted. */
  viewKey: number | null;
  isRunning: boolean;
  arSupport: ArSupport;
  accessStatus: CameraAccess['status'];
  problem: CameraProblem | null;
  requestAccess: () => void;
  openSettings: () => void;
  restartView: () => void;
}

export function useArCamera(): ArCamera {
  const isInForeground = useIsScreenInForeground();
  const arSupport = useArSupport();
  const { status: accessStatus, requestAccess, openSettings } = useCameraAccess();
  const { status: arStatus } = useArState();
  const [restartCount, setRestartCount] = useState(0);
  const canMountView = isInForeground && arSupport === 'supported' && accessStatus === 'granted';

  // Support comes first: a phone that cannot scan is never asked for its camera.
  function getProblem(): CameraProblem | null {
    if (arSupport !== 'supported') {
      return arSupport === 'unsupported' ? 'unsupported' : null;
    }
    if (accessStatus === 'undetermined' || accessStatus === 'denied') {
      return accessStatus;
    }
    return arStatus === 'failed' ? 'startFailure' : null;
  }

  return {
    viewKey: canMountView ? restartCount : null,
    isRunning: canMountView && arStatus === 'running',
    arSupport,
    accessStatus,
    problem: getProblem(),
    requestAccess,
    openSettings,
    restartView: () => setRestartCount(restartCount + 1),
  };
}
