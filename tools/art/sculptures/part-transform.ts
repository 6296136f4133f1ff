import { Box3, Euler, MathUtils, Matrix4, Quaternion, Vector3 } from 'three';

import type { PartDefinition, Point, Size, SpanningPart } from './composition';

const Y_AXIS = new Vector3(0, 1, 0);
const Z_AXIS = new Vector3(0, 0, 1);
/** Vertices within this fraction of a shape's height from its lowest point form its base. */
const BASE_HEIGHT_RATIO = 0.04;

export function createVector([x, y, z = 0]: Point): Vector3 {
  return new Vector3(x, y, z);
}

function getRotation({ pitch = 0, yaw = 0, roll = 0 }: PartDefinition): Quaternion {
  const radians = new Vector3(pitch, yaw, roll).multiplyScalar(MathUtils.DEG2RAD);
  return new Quaternion().setFromEuler(new Euler().setFromVector3(radians, 'ZYX'));
}

/** Turns +Y into `direction` by rolling first, so that the shape's front keeps facing +Z. */
function getAimRotation(direction: Vector3): Quaternion {
  const roll = new Quaternion().setFromAxisAngle(Z_AXIS, Math.atan2(-direction.x, direction.y));
  const rolledAxis = Y_AXIS.clone().applyQuaternion(roll);
  return new Quaternion().setFromUnitVectors(rolledAxis, direction).multiply(roll);
}

export function getCenteredMatrix(
  part: PartDefinition & { size: Size },
  center: Vector3,
  shapeVertices: Vector3[],
): Matrix4 {
  const shapeSize = new Box3().setFromPoints(shapeVertices).getSize(new Vector3());
  const scale =
    typeof part.size === 'number'
      ? new Vector3().setScalar(part.size / Math.max(...shapeSize))
      : new Vector3(...part.size).divide(shapeSize);
  return new Matrix4().compose(center, getRotation(part), scale);
}

export function getSpanningMatrix(part: SpanningPart, shapeVertices: Vector3[]): Matrix4 {
  const bounds = new Box3().setFromPoints(shapeVertices);
  const shapeSize = bounds.getSize(new Vector3());
  const maxBaseY = bounds.min.y + shapeSize.y * BASE_HEIGHT_RATIO;
  const base = new Box3()
    .setFromPoints(shapeVertices.filter(({ y }) => y < maxBaseY))
    .getCenter(new Vector3())
    .setY(bounds.min.y);

  const start = createVector(part.from);
  const span = createVector(part.to).sub(start);
  const lengthScale = span.length() / shapeSize.y;
  const widthScale = part.width === undefined ? lengthScale : part.width / shapeSize.x;
  const rotation = getAimRotation(span.normalize()).multiply(getRotation(part));
  return new Matrix4()
    .compose(start, rotation, new Vector3(widthScale, lengthScale, widthScale))
    .multiply(new Matrix4().makeTranslation(base.negate()));
}

function repeatTransform(count: number, getTransform: (index: number) => Matrix4): Matrix4[] {
  return Array.from({ length: count }, (_, index) => getTransform(index));
}

/** One figure-space transform for each copy of `part`; the first is the identity. */
export function getCopyTransforms(part: PartDefinition): Matrix4[] {
  const { fan = [1, 0, 0, 0], circle = 1, row = [1, 0, 0], mirror = '' } = part;
  const [fanCount, fanStepDegrees, pivotX, pivotY] = fan;
  const [rowCount, ...rowStep] = row;
  const repetitions = [
    repeatTransform(fanCount, (index) =>
      new Matrix4()
        .makeTranslation(pivotX, pivotY, 0)
        .multiply(new Matrix4().makeRotationZ(MathUtils.degToRad(index * fanStepDegrees)))
        .multiply(new Matrix4().makeTranslation(-pivotX, -pivotY, 0)),
    ),
    repeatTransform(circle, (index) => new Matrix4().makeRotationY((index * 2 * Math.PI) / circle)),
    repeatTransform(rowCount, (index) =>
      new Matrix4().makeTranslation(createVector(rowStep).multiplyScalar(index)),
    ),
    ...[...mirror].map((axis) => [
      new Matrix4(),
      new Matrix4().makeScale(axis === 'x' ? -1 : 1, 1, axis === 'z' ? -1 : 1),
    ]),
  ];
  return repetitions.reduce((copies, transforms) =>
    transforms.flatMap((transform) => copies.map((copy) => transform.clone().multiply(copy))),
  );
}
