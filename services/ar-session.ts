import type { ComponentType } from 'react';

import type { CameraPose } from '@/domain/camera-pose';
import type { CollectibleObject } from '@/domain/content';
import type { Part } from '@/domain/creation';
import type { ProjectedSphere } from '@/domain/figure/projection';
import type { ArState } from '@/domain/tracking/ar-state';

type Unsubscribe = () => void;

/** Runs while one of the `ArViews` is mounted. Each mount starts from the initial `ArState`. */
export interface ArSession {
  /** Never rejects. */
  isSupported(): Promise<boolean>;
  /** Fires when a marker is acquired, and once more when `stableMs` reaches STABLE_TRACKING_MS. */
  onMarkerTracked(listener: (sculptureId: string, stableMs: number) => void): Unsubscribe;
  /** Fires at once for an unstable marker, and MARKER_RETENTION_MS later for a stable one. */
  onTrackingLost(listener: () => void): Unsubscribe;
  /** Removes the figure from the floor and shows the reticle again. */
  requestFloorPlane(): void;
  /** Puts the figure at the reticle, facing the camera. Requires `floorStatus` "detected". */
  confirmFloorPlane(): void;
  getState(): ArState;
  onStateChange(listener: () => void): Unsubscribe;
}

export interface HuntViewProps {
  /** This sculpture's marker is registered first. */
  hintedSculptureId: string | null;
  /** Drawn in front of the marker of `overlayObject.sculptureId`. */
  overlayObject: CollectibleObject | null;
  onOverlayPress: () => void;
  /** Called up to once a frame. `circle` encloses the object; null when it is behind the camera. */
  onOverlayMove: (circle: ProjectedSphere | null) => void;
}

export interface WorkshopViewProps {
  /** Drawn on the floor while `floorStatus` is "confirmed". Unchanged parts keep their identity. */
  parts: readonly Part[];
  /**
   * Called on confirmation and then up to once a frame. `cameraPose` is in figure space, and its
   * field of view spans the height of this view.
   */
  onCameraPoseChange: (cameraPose: CameraPose) => void;
}

/**
 * Camera views that fill their parent. Mount one only while its screen is visible, AR is supported
 * and camera access is granted, and never beside a GL canvas. Change its `key` to restart it.
 */
export interface ArViews {
  HuntView: ComponentType<HuntViewProps>;
  WorkshopView: ComponentType<WorkshopViewProps>;
}
