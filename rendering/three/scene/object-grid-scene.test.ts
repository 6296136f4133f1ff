import { Box3, Vector3 } from 'three';

import { OBJECT_IMAGE_FILL_RATIO } from '@/domain/object-image';
import { loadTestModelLibrary } from '@/tests/support/load-test-model-library';
import { testContent } from '@/tests/support/test-content';

import { createObjectGridScene } from './object-grid-scene';

const CANVAS_SIZE = { width: 300, height: 400 };
const PREVIEW = { objectId: testContent.objects[0].id, centerX: 50, centerY: 60, size: 80 };

async function setUpScene() {
  const gridScene = createObjectGridScene(await loadTestModelLibrary());
  const measureBounds = () => new Box3().setFromObject(gridScene.scene, true);
  const getPivot = () => gridScene.scene.getObjectByName(PREVIEW.objectId)!.children[0];
  return { ...gridScene, measureBounds, getPivot };
}

test('centres an object on its preview, in a scene whose origin is the canvas centre', async () => {
  const { setPreviews, measureBounds } = await setUpScene();

  setPreviews([PREVIEW], CANVAS_SIZE);

  const center = measureBounds().getCenter(new Vector3());
  expect(center.distanceTo(new Vector3(-100, 140, 0))).toBeCloseTo(0);
});

test.each(testContent.objects)('starts $id at the size of its image', async ({ id }) => {
  const { setPreviews, measureBounds } = await setUpScene();

  setPreviews([{ ...PREVIEW, objectId: id }], CANVAS_SIZE);

  const { x: width, y: height } = measureBounds().getSize(new Vector3());
  expect(Math.max(width, height)).toBeCloseTo(PREVIEW.size * OBJECT_IMAGE_FILL_RATIO);
});

test('keeps the angle of an object when the previews are set again', async () => {
  const { setPreviews, advanceTime, getPivot } = await setUpScene();
  setPreviews([PREVIEW], CANVAS_SIZE);
  advanceTime(2);

  setPreviews([{ ...PREVIEW }], CANVAS_SIZE);

  expect(getPivot().rotation.y).toBeGreaterThan(0);
});

test('enlarges an object that is added to a running scene', async () => {
  const { setPreviews, advanceTime, getPivot } = await setUpScene();
  setPreviews([], CANVAS_SIZE);

  setPreviews([PREVIEW], CANVAS_SIZE);
  advanceTime(0.2);

  expect(getPivot().scale.x).toBeGreaterThan(1.1);
});

test('does not enlarge the objects that the scene starts with', async () => {
  const { setPreviews, advanceTime, getPivot } = await setUpScene();

  setPreviews([PREVIEW], CANVAS_SIZE);
  advanceTime(0.2);

  expect(getPivot().scale.x).toBe(1);
});
