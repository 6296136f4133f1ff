import { QuadraticBezierCurve, Vector2, Vector3 } from 'three';

import { sampleRange, TILE_SIZE_CM, type Patch } from './patch';

type ProfileCorner = [radius: number, height: number, filletSize?: number];

/** Returns the polyline through `corners`, with a fillet at each corner that has a size. */
export function createProfile(corners: ProfileCorner[], filletStepCount = 2): Vector2[] {
  const points = corners.map(([radius, height]) => new Vector2(radius, height));
  return points.flatMap((point, index) => {
    const filletSize = corners[index][2];
    if (!filletSize) {
      return [point];
    }
    const [start, end] = [points[index - 1], points[index + 1]].map((neighbor) =>
      neighbor.clone().sub(point).setLength(filletSize).add(point),
    );
    return new QuadraticBezierCurve(start, point, end).getPoints(filletStepCount);
  });
}

/** Revolves `profile` about Y. `angle` runs from -π to π and is 0 at the front. */
export function revolveProfile(
  profile: Vector2[],
  segmentCount: number,
  getTexturePoint: (rowIndex: number, angle: number) => Vector2,
): Patch {
  return profile.map(({ x: radius, y }, rowIndex) =>
    sampleRange(segmentCount, (fraction) => {
      const angle = (2 * fraction - 1) * Math.PI;
      return {
        position: new Vector3().setFromCylindricalCoords(radius, angle, y),
        texturePoint: getTexturePoint(rowIndex, angle),
      };
    }),
  );
}

/** For a shallow profile that starts or ends on the axis: the texture is projected along Y. */
export function revolveDisc(profile: Vector2[], segmentCount: number): Patch {
  return revolveProfile(profile, segmentCount, (rowIndex, angle) =>
    new Vector2(Math.sin(angle), Math.cos(angle)).multiplyScalar(profile[rowIndex].x),
  );
}

/**
 * For a steep profile: the texture wraps around it `repeatCount` times. Rows advance through the
 * texture in inverse proportion to their radius, which keeps the texels square.
 */
export function revolveWall(profile: Vector2[], segmentCount: number, repeatCount: number): Patch {
  const textureRadius = (repeatCount * TILE_SIZE_CM) / (2 * Math.PI);
  const rowOffsets = [-TILE_SIZE_CM / 2];
  profile.slice(1).forEach((point, index) => {
    const meanRadius = (point.x + profile[index].x) / 2;
    const step = (point.distanceTo(profile[index]) * textureRadius) / meanRadius;
    rowOffsets.push(rowOffsets[index] + step);
  });
  return revolveProfile(
    profile,
    segmentCount,
    (rowIndex, angle) => new Vector2(angle * textureRadius, rowOffsets[rowIndex]),
  );
}
