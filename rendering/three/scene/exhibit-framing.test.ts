import { Box3, PerspectiveCamera, Vector3 } from 'three';

import { getExhibitAngles, getStandingCameraPose } from './exhibit-framing';

const AREA = { width: 280, height: 400 };
const BOTTOM_MARGIN = 28;
const CANVAS_HEIGHT = AREA.height + BOTTOM_MARGIN;

/** Returns the canvas position of `point`, with the figure inside a cylinder of the given size. */
function projectPoint(point, radiusM, heightM) {
  const halfSide = radiusM / Math.SQRT2;
  const bounds = new Box3(
    new Vector3(-halfSide, 0, -halfSide),
    new Vector3(halfSide, heightM, halfSide),
  );
  const pose = getStandingCameraPose(bounds, getExhibitAngles(0), AREA, BOTTOM_MARGIN);
  const camera = new PerspectiveCamera(pose.verticalFovDegrees, AREA.width / CANVAS_HEIGHT);
  camera.position.fromArray(pose.position);
  camera.lookAt(new Vector3(...pose.forward).add(camera.position));
  camera.updateMatrixWorld();
  const { x, y } = new Vector3(...point).project(camera);
  return { x: ((x + 1) / 2) * AREA.width, y: ((1 - y) / 2) * CANVAS_HEIGHT };
}

describe.each([
  ['tall', 0.05, 1.2],
  ['wide', 0.6, 0.1],
])('a %s figure', (_shape, radiusM, heightM) => {
  test('stands on the bottom edge of the area', () => {
    expect(Math.abs(projectPoint([0, 0, 0], radiusM, heightM).y - AREA.height)).toBeLessThan(4);
  });

  test('fits into the area', () => {
    const topRight = projectPoint([radiusM, heightM, 0], radiusM, heightM);

    expect(topRight.x).toBeLessThanOrEqual(AREA.width);
    expect(topRight.y).toBeGreaterThanOrEqual(0);
  });
});
