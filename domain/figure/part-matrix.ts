import { Matrix4, Quaternion, Vector3 } from 'three';

import type { Part } from '@/domain/creation';

/** Returns the transform from the model space of `part` to figure space. */
export function getPartMatrix({ position, rotation, scale }: Part): Matrix4 {
  return new Matrix4().compose(
    new Vector3().fromArray(position),
    new Quaternion().fromArray(rotation),
    new Vector3(scale, scale, scale),
  );
}
