import { Euler, MathUtils, Quaternion, type QuaternionTuple, type Vector3Tuple } from 'three';

// Viro reads and reports rotation as Euler degrees in ZYX order.
const EULER_ORDER = 'ZYX';

export function convertToViroRotation(rotation: QuaternionTuple): Vector3Tuple {
  const { x, y, z } = new Euler().setFromQuaternion(new Quaternion(...rotation), EULER_ORDER);
  return [MathUtils.radToDeg(x), MathUtils.radToDeg(y), MathUtils.radToDeg(z)];
}

export function convertFromViroRotation(degrees: Vector3Tuple): Quaternion {
  const [x, y, z] = degrees.map(MathUtils.degToRad);
  return new Quaternion().setFromEuler(new Euler(x, y, z, EULER_ORDER));
}
