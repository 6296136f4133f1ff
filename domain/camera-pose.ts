import type { Vector3Tuple } from 'three';

/** A perspective camera. `forward` and `up` are orthogonal unit vectors. */
export interface CameraPose {
  position: Vector3Tuple;
  forward: Vector3Tuple;
  up: Vector3Tuple;
  verticalFovDegrees: number;
}
