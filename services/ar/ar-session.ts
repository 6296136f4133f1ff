import type { ComponentType } from 'react';

import type { CameraPose } from '@/domain/camera-pose';
import type { CollectibleObject } from '@/domain/content';
import type { Part } from '@/domain/creation';
import type { ProjectedSphere } from '@/domain/figure/projection';
import type { ArState } from '@/domain/tracking/ar-state';

type Unsubscribe = () => void;

/**
 * Runs while one of the `ArViews` is mounted. Each mount starts from the initial `ArState`. It
 * stores nothing and changes no progress.
 */
export interface ArSession {
  /** Never rejects. */
  isSupported(): Promise<boolean>;
  /**
   * Fires when a marker becomes stable, after `stableMs` of tracking. `recognitionMs` also counts
   * the time for which the camera rested before that, including detections that did not settle.
   */
  onMarkerTracked(
    listener: (sculptureId: string, stableMs: number, recognitionMs: number) => void,
  ): Unsubscribe;
  /** Fires when a stable marker has been lost for MARKER_RETENTION_MS. */
  onTrackingLost(listener: () => void): Unsubscribe;
  /** Removes the figure from the floor and shows the reticle again. */
  requestFloorPlane(): void;
  /** Puts the figure at the reticle, facing the camera. Requires `floorStatus` "detected". */
  confirmFloorPlane(): void;
  getState(): ArState;
  onStateChange(listener: () => void): Unsubscribe;
}

export interface HuntViewProps {
  /** The sculptures whose markers to register, the likeliest first. See `getMarkerOrder`. */
  sculptureIds: readonly string[];
  /** True while something hides the camera image. Markers then register without a pause. */
  isCovered: boolean;
  /** Drawn in front of the marker of `overlayObject.sculptureId`. */
  overlayObject?: CollectibleObject | null;
  /** Called up to once a frame. `circle` encloses the object; null when it cannot be located. */
  onOverlayMove?: (circle: ProjectedSphere | null) => void;
}

export interface WorkshopViewProps {
  /** Drawn on the floor while `floorStatus` is "confirmed". Unchanged parts keep their identity. */
  parts: readonly Part[];
  /** Drawn translucent with the figure. At most a mirrored pair. */
  ghostParts?: readonly Part[];
  /** The side of the figure that faces the camera when the floor is confirmed. Defaults to 0, +Z. */
  frontAzimuthRad?: number;
  /** The uniform scale of the figure, its ring and its shadow. Defaults to 1. */
  figureScale?: number;
  /**
   * Called up to once a frame. `cameraPose` is in figure space, and its field of view spans the
   * height of this view. It is null while the figure is hidden: before the floor is confirmed, and
   * while tracking is lost.
   */
  onCameraPoseChange?: (cameraPose: CameraPose | null) => void;
}

/**
 * Camera views that fill their parent and take no touches. Mount one only while its screen is
 * visible, AR is supported and camera access is granted, and never beside a GL canvas. Change its
 * `key` to restart it.
 */
export interface ArViews {
  HuntView: ComponentType<HuntViewProps>;
  WorkshopView: ComponentType<WorkshopViewProps>;
}
