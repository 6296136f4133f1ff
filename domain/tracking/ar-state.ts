/** `cameraLost`: the device lost its own position while a marker or a figure was anchored. */
export type TrackingWarning = 'poorLight' | 'markerLost' | 'cameraLost';

/** What a screen needs to know about the mounted AR view. Changes only on transitions. */
export interface ArState {
  /** `failed`: no camera frame arrived in time. It still becomes `running` if one arrives later. */
  status: 'starting' | 'running' | 'failed';
  /** Debounced, and null again after a few seconds. */
  trackingWarning: TrackingWarning | null;
  /** `detected`: the reticle lies on a horizontal plane. `confirmed`: the figure stands there. */
  floorStatus: 'searching' | 'detected' | 'confirmed';
}
