import { Box3, Color, Frustum, Matrix4, Vector3, type Mesh } from 'three';

import { sceneColors } from '@/constants/colors';
import type { Part } from '@/domain/creation';
import { getModelVertices } from '@/domain/figure/model-index';
import { frameBounds, getCameraPose } from '@/domain/orbit-camera';
import { buildPart } from '@/tests/support/build-part';
import { loadTestModelLibrary } from '@/tests/support/load-test-model-library';
import { testContent } from '@/tests/support/test-content';

import { getExhibitBounds } from './exhibit-framing';
import { createFigureScene } from './figure-scene';

const objectId = testContent.objects[0].id;
const BASE = buildPart({ id: 'base', objectId, position: [0, 0.07, 0] });
const ARM = buildPart({ id: 'arm', objectId, position: [0.3, 0.5, 0.1], scale: 2 });

async function setUpScene(parts: Part[], azimuth = 0) {
  const modelLibrary = await loadTestModelLibrary();
  const figureScene = createFigureScene(modelLibrary, 'tall');
  const orbit = frameBounds(getExhibitBounds(parts, modelLibrary), 0.8, {
    azimuth,
    elevation: 0.2,
  });
  figureScene.setParts(parts);
  figureScene.setCameraPose(getCameraPose(orbit), 0.8);
  const findMesh = (partId: string) => figureScene.scene.getObjectByName(partId) as Mesh;
  return { ...figureScene, findMesh };
}

test('draws a part at its position', async () => {
  const { findMesh } = await setUpScene([ARM]);

  const center = new Box3().setFromObject(findMesh('arm')).getCenter(new Vector3());

  expect(center.distanceTo(new Vector3(...ARM.position))).toBeCloseTo(0);
});

test('keeps the mesh of an unmoved part while another moves', async () => {
  const { setParts, findMesh } = await setUpScene([BASE, ARM]);
  const baseMesh = findMesh('base');

  setParts([BASE, { ...ARM, position: [0, 0.4, 0] }]);

  expect(findMesh('base')).toBe(baseMesh);
});

test('reuses the geometry and material of a moved part', async () => {
  const { setParts, findMesh } = await setUpScene([ARM]);
  const { geometry, material } = findMesh('arm');

  setParts([{ ...ARM, position: [0, 0.4, 0] }]);

  expect(findMesh('arm').geometry).toBe(geometry);
  expect(findMesh('arm').material).toBe(material);
});

test('removes the mesh of a deleted part', async () => {
  const { setParts, findMesh } = await setUpScene([BASE, ARM]);

  setParts([BASE]);

  expect(findMesh('arm')).toBeUndefined();
});

test('draws a removed surface in the neutral colour', async () => {
  const { findMesh } = await setUpScene([{ ...BASE, surfaceId: 'removed' }]);

  expect(findMesh('base').material).toMatchObject({
    map: null,
    color: new Color(sceneColors.neutralSurface),
  });
});

test.each([0, 1.5, 3, 4.5])('clips no vertex of an exhibit at azimuth %d', async (azimuth) => {
  const { camera, findMesh } = await setUpScene([BASE, ARM], azimuth);
  const frustum = new Frustum().setFromProjectionMatrix(
    new Matrix4().multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse),
  );

  const clippedVertices = [findMesh('base'), findMesh('arm')]
    .flatMap(({ geometry, matrixWorld }) =>
      getModelVertices(geometry).map((vertex) => vertex.clone().applyMatrix4(matrixWorld)),
    )
    .filter((vertex) => !frustum.containsPoint(vertex));

  expect(clippedVertices).toHaveLength(0);
});

test('resolves 0.1 mm at the far plane with a 16-bit depth buffer', async () => {
  const { near, far } = (await setUpScene([BASE, ARM])).camera;

  const depthStepM = (far * (far - near)) / (near * 2 ** 16);

  expect(depthStepM).toBeLessThan(0.0001);
});
