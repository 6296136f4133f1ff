import fc from 'fast-check';
import { Box3, PerspectiveCamera, Vector3 } from 'three';

import {
  DISTANCE_RANGE_M,
  ELEVATION_RANGE,
  frameBounds,
  getCameraPose,
  rotateOrbit,
  zoomOrbit,
  type OrbitCamera,
} from './orbit-camera';

const ORBIT: OrbitCamera = { target: [0, 1, 0], distance: 2, azimuth: 0, elevation: 0.3 };

/** Returns the largest normalised device coordinate of the corners of `bounds`. The edge is 1. */
function measureCoverage({ min, max }: Box3, orbit: OrbitCamera, aspectRatio: number) {
  const pose = getCameraPose(orbit);
  const camera = new PerspectiveCamera(pose.verticalFovDegrees, aspectRatio);
  camera.position.fromArray(pose.position);
  camera.lookAt(...orbit.target);
  camera.updateMatrixWorld();
  const corners = [min.x, max.x].flatMap((x) =>
    [min.y, max.y].flatMap((y) => [min.z, max.z].map((z) => new Vector3(x, y, z).project(camera))),
  );
  return Math.max(...corners.flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]));
}

describe('frameBounds', () => {
  test('shows every corner of any box, from any angle and at any aspect ratio', () => {
    const side = fc.double({ min: 0.01, max: 4, noNaN: true });
    const angles = fc.record({
      azimuth: fc.double({ min: -7, max: 7, noNaN: true }),
      elevation: fc.double({ ...ELEVATION_RANGE, noNaN: true }),
    });
    const aspectRatios = fc.double({ min: 0.3, max: 3, noNaN: true });

    fc.assert(
      fc.property(fc.tuple(side, side, side), angles, aspectRatios, (size, angle, aspectRatio) => {
        const bounds = new Box3(new Vector3(), new Vector3(...size));
        const orbit = frameBounds(bounds, aspectRatio, angle);

        expect(measureCoverage(bounds, orbit, aspectRatio)).toBeLessThan(1);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('lets an upright figure fill most of the view', () => {
    const bounds = new Box3(new Vector3(-0.15, 0, -0.08), new Vector3(0.15, 0.7, 0.08));

    expect(measureCoverage(bounds, frameBounds(bounds, 0.8), 0.8)).toBeGreaterThan(0.8);
  });
});

describe('rotateOrbit', () => {
  test('moves the camera left for a drag to the right', () => {
    expect(getCameraPose(rotateOrbit(ORBIT, 50, 0)).position[0]).toBeLessThan(0);
  });

  test.each([
    [10_000, ELEVATION_RANGE.max],
    [-10_000, ELEVATION_RANGE.min],
  ])('clamps the elevation for translationY %d', (translationY, expectedElevation) => {
    expect(rotateOrbit(ORBIT, 0, translationY).elevation).toBe(expectedElevation);
  });
});

describe('zoomOrbit', () => {
  test('halves the distance for pinchScale 2', () => {
    expect(zoomOrbit(ORBIT, 2).distance).toBe(1);
  });

  test.each([
    [1000, DISTANCE_RANGE_M.min],
    [0, DISTANCE_RANGE_M.max],
  ])('clamps the distance for pinchScale %d', (pinchScale, expectedDistance) => {
    expect(zoomOrbit(ORBIT, pinchScale).distance).toBe(expectedDistance);
  });
});

describe('getCameraPose', () => {
  const pose = getCameraPose({ ...ORBIT, azimuth: 2 });
  const forward = new Vector3(...pose.forward);

  test('looks at the target from the orbit distance', () => {
    const viewedPoint = new Vector3(...pose.position).addScaledVector(forward, ORBIT.distance);

    expect(viewedPoint.distanceTo(new Vector3(...ORBIT.target))).toBeCloseTo(0);
  });

  test('has no roll', () => {
    const expectedUp = new Vector3(0, 1, 0).projectOnPlane(forward).normalize();

    expect(expectedUp.distanceTo(new Vector3(...pose.up))).toBeCloseTo(0);
  });
});
