import { Vector3 } from 'three';

import { FRONT_ANGLES } from '@/domain/orbit-camera';
import { buildCube, buildFigure, buildTower } from '@/tests/support/build-figure';

import { createColliders, toFigurePoint } from './collider';
import { estimatePartBounds } from './part-bounds';
import { getPlinthRadius, PLINTH_HEIGHT_TO_RADIUS_RATIOS } from './plinth';
import { getScreenDistance, projectPoint } from './projection';
import { frameFigure, getStagePose, zoomStage, type StageCamera } from './stage-camera';

const area = { left: 0, top: 100, right: 400, bottom: 450 };
const figure = buildFigure([...buildTower().parts, buildCube('far', [0.4, 0.9, -0.2])]);
const overview = frameFigure(figure, area, 800);
const camera = { ...FRONT_ANGLES, ...overview };
const focus = new Vector3(0, 0.25, 0);

function projectOnStage(stageCamera: StageCamera, point: Vector3) {
  return projectPoint(
    { cameraPose: getStagePose(stageCamera, 800), width: 400, height: 800 },
    point,
  )!;
}

test.each([0, 1, 2, 3, 4, 5])('frames the whole figure in the area at azimuth %d', (azimuth) => {
  const pointsOutsideArea = createColliders(figure.parts, figure.getGeometry)
    .flatMap((collider) =>
      collider.shape.index.vertices.map((vertex) => toFigurePoint(collider, vertex)),
    )
    .map((point) => projectOnStage({ ...camera, azimuth }, point))
    .filter(({ x, y }) => x < area.left || x > area.right || y < area.top || y > area.bottom);

  expect(pointsOutsideArea).toEqual([]);
});

test.each([0, -0.2, -0.5])(
  'keeps the plinth of a part at z = %d above the bottom of the area',
  (z) => {
    const cube = buildCube('cube', [0, 0.05, z]);
    const cubeFigure = buildFigure([cube]);
    const cubeBounds = estimatePartBounds(cube, cubeFigure.getGeometry(cube.objectId));
    const radius = getPlinthRadius([cubeBounds], 'low');
    const frontEdge = new Vector3(0, -radius * PLINTH_HEIGHT_TO_RADIUS_RATIOS.low, radius);

    const framing = frameFigure(cubeFigure, area, 800);

    expect(projectOnStage({ ...FRONT_ANGLES, ...framing }, frontEdge).y).toBeLessThan(area.bottom);
  },
);

test('keeps the focus under the fingers while zooming in', () => {
  const zoomedCamera = { ...camera, ...zoomStage(camera, overview, focus, 3) };

  expect(
    getScreenDistance(projectOnStage(zoomedCamera, focus), projectOnStage(camera, focus)),
  ).toBeCloseTo(0);
});

test('zooms out no further than the overview', () => {
  const zoomedCamera = { ...camera, ...zoomStage(camera, overview, focus, 3) };

  expect(zoomStage(zoomedCamera, overview, focus, 0.1)).toBe(overview);
});
