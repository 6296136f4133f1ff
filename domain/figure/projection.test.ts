import { PerspectiveCamera, Vector3 } from 'three';

import { getCameraPose } from '@/domain/orbit-camera';
import { FRONT_VIEWPORT, matchCloseTo } from '@/tests/support/build-figure';

import { getLevelAxes, getScreenRay, projectPoint } from './projection';

const cameraPose = getCameraPose({ target: [0, 0, 0], distance: 2, azimuth: 0.7, elevation: 0.5 });
const viewport = { cameraPose, width: 400, height: 800 };
const point = new Vector3(0.1, 0.3, -0.05);

test('projects a point where a three camera draws it', () => {
  const camera = new PerspectiveCamera(cameraPose.verticalFovDegrees, 0.5);
  camera.position.fromArray(cameraPose.position);
  camera.lookAt(0, 0, 0);
  camera.updateMatrixWorld();
  const expected = point.clone().project(camera);

  const { x, y } = projectPoint(viewport, point)!;

  expect([x, y]).toEqual(matchCloseTo([200 + 200 * expected.x, 400 - 400 * expected.y]));
});

test('casts the ray of a projected point through that point', () => {
  const ray = getScreenRay(viewport, projectPoint(viewport, point)!);

  expect(ray.distanceToPoint(point)).toBeCloseTo(0, 6);
});

test('does not project a point behind the camera', () => {
  expect(projectPoint(FRONT_VIEWPORT, new Vector3(0, 0, 3))).toBeNull();
});

test('takes the heading from the top of the screen when the camera points straight down', () => {
  const { forward } = getLevelAxes({ ...cameraPose, forward: [0, -1, 0], up: [1, 0, 0] });

  expect(forward.toArray()).toEqual(matchCloseTo([1, 0, 0]));
});
