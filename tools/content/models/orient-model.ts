import { Box3, MathUtils, Quaternion, Vector3, type BufferGeometry } from 'three';

/** The sides of a model as its file holds it: `top` is +Y, `front` is +Z and `right` is +X. */
export const MODEL_SIDES = ['top', 'front', 'right', 'bottom', 'back', 'left'] as const;

export type ModelSide = (typeof MODEL_SIDES)[number];

export interface ModelOrientation {
  upSide: ModelSide;
  /** About the vertical axis, anticlockwise from above. Applies after `upSide`. */
  turnDegrees: number;
}

const X_AXIS = new Vector3(1, 0, 0);
const Y_AXIS = new Vector3(0, 1, 0);
const Z_AXIS = new Vector3(0, 0, 1);

const UPRIGHT_ROTATIONS: Record<ModelSide, Quaternion> = {
  top: new Quaternion(),
  front: new Quaternion().setFromAxisAngle(X_AXIS, -Math.PI / 2),
  right: new Quaternion().setFromAxisAngle(Z_AXIS, Math.PI / 2),
  bottom: new Quaternion().setFromAxisAngle(Z_AXIS, Math.PI),
  back: new Quaternion().setFromAxisAngle(X_AXIS, Math.PI / 2),
  left: new Quaternion().setFromAxisAngle(Z_AXIS, -Math.PI / 2),
};

/** Rotates `geometry` in place. */
export function orientModel(
  geometry: BufferGeometry,
  { upSide, turnDegrees }: ModelOrientation,
): BufferGeometry {
  // Even the identity would round the normals again.
  if (upSide === 'top' && turnDegrees === 0) {
    return geometry;
  }
  const turn = new Quaternion().setFromAxisAngle(Y_AXIS, MathUtils.degToRad(turnDegrees));
  return geometry.applyQuaternion(turn.multiply(UPRIGHT_ROTATIONS[upSide]));
}

export function measureGeometry({ attributes }: BufferGeometry): Vector3 {
  return new Box3().setFromArray(attributes.position.array).getSize(new Vector3());
}

/** Centres `geometry` on its bounding box and scales its longest side to `size`, in place. */
export function fitGeometry(geometry: BufferGeometry, size: number): BufferGeometry {
  const scale = size / Math.max(...measureGeometry(geometry));
  if (!Number.isFinite(scale)) {
    throw new Error('all vertices lie in one point');
  }
  return geometry.center().scale(scale, scale, scale);
}
