import { viroNativeModules } from '@/tests/support/viro/native-modules';

import { Viro3DObject } from '@reactvision/react-viro';
import { act, screen } from '@testing-library/react-native';
import { MathUtils, Matrix4, Quaternion, Vector3, type Vector3Tuple } from 'three';

import { MAX_PART_COUNT, type Part } from '@/domain/creation';
import { createFigureScene } from '@/rendering/three/scene/figure-scene';
import { NEUTRAL_MATERIAL_NAME } from '@/rendering/viro/materials';
import { buildPart } from '@/tests/support/build-part';
import { loadTestModelLibrary } from '@/tests/support/load-test-model-library';
import { testContent } from '@/tests/support/test-content';
import {
  emitNativeEvent,
  emitTrackingState,
  getNativeViews,
  TRACKING_STATES,
} from '@/tests/support/viro/native-events';
import {
  emitHitTest,
  expectCloseTo,
  MODEL_URI,
  renderWorkshopView,
} from '@/tests/support/viro/render-viro-workshop';
import { createSeededRandom } from '@/tools/seeded-random';

const { objects, surfaces } = testContent;

function buildRandomParts(partCount: number): Part[] {
  const getRandom = createSeededRandom('viro parts');
  const getComponents = (length: number) => Array.from({ length }, () => getRandom(-1, 1));
  return Array.from({ length: partCount }, (_, index) =>
    buildPart({
      id: `part-${index}`,
      objectId: objects[index % objects.length].id,
      position: new Vector3().fromArray(getComponents(3)).toArray(),
      rotation: new Quaternion().fromArray(getComponents(4)).normalize().toArray(),
      scale: getRandom(0.25, 4),
    }),
  );
}

/** Composes a node's transform as Viro does: scale, rotate about X, Y and then Z, translate. */
function getViroMatrix({ position, rotation, scale }: Record<string, Vector3Tuple>): Matrix4 {
  const [x, y, z] = rotation.map(MathUtils.degToRad);
  return new Matrix4()
    .makeScale(...scale)
    .premultiply(new Matrix4().makeRotationX(x))
    .premultiply(new Matrix4().makeRotationY(y))
    .premultiply(new Matrix4().makeRotationZ(z))
    .setPosition(...position);
}

function getFigureNode() {
  return getNativeViews('VRTViewContainer').find(({ props }) => props.rotation)!;
}

describe('floor', () => {
  test('shows the reticle on a detected plane', async () => {
    const { arSession } = await renderWorkshopView();

    emitHitTest([0, -1, -1]);

    expect(arSession.getState().floorStatus).toBe('detected');
    expect(getNativeViews('VRTPolyline')).toHaveLength(1);
  });

  test('ignores a feature point', async () => {
    const { arSession } = await renderWorkshopView();

    emitHitTest([0, -1, -1], 'FeaturePoint');

    expect(arSession.getState().floorStatus).toBe('searching');
  });

  test('draws no part before the floor is confirmed', async () => {
    await renderWorkshopView(buildRandomParts(1));

    emitHitTest([0, -1, -1]);

    expect(getNativeViews('VRT3DObject')).toHaveLength(0);
  });

  test('stops hit testing once the floor is confirmed', async () => {
    const { confirmFloor } = await renderWorkshopView();

    confirmFloor();

    expect(getNativeViews('VRTARScene')[0].props.canCameraARHitTest).toBe(false);
  });

  test('moves the figure to a second floor point, facing the camera', async () => {
    const { arSession, confirmFloor } = await renderWorkshopView();
    confirmFloor();

    act(() => arSession.requestFloorPlane());
    confirmFloor([2, -1, 0]);

    expect(getFigureNode().props).toMatchObject({ position: [2, -1, 0], rotation: [0, -90, 0] });
  });
});

describe('figure', () => {
  test('is hidden while tracking is lost', async () => {
    (await renderWorkshopView()).confirmFloor();

    emitTrackingState(TRACKING_STATES.unavailable);

    expect(getFigureNode().props.visible).toBe(false);
  });

  test('is drawn at figureScale', async () => {
    (await renderWorkshopView([], { figureScale: 4 })).confirmFloor();

    expect(getFigureNode().props.scale).toEqual([4, 4, 4]);
  });

  test('turns its front to the camera', async () => {
    const { confirmFloor, getReportedPose } = await renderWorkshopView([], {
      frontAzimuthRad: Math.PI / 2,
    });

    confirmFloor();

    expectCloseTo(getReportedPose().position, [1, 1, 0]);
  });

  test('draws its ghost parts translucent', async () => {
    (await renderWorkshopView([], { ghostParts: buildRandomParts(2) })).confirmFloor();

    const ghostNode = getNativeViews('VRTViewContainer').find(({ props }) => props.opacity < 1)!;
    expect(ghostNode.findAllByType(Viro3DObject)).toHaveLength(2);
  });
});

describe('parts', () => {
  test('Viro and three receive the same transform for each part', async () => {
    const parts = buildRandomParts(MAX_PART_COUNT);
    const { scene, setParts } = createFigureScene(await loadTestModelLibrary(), 'none');
    setParts(parts);
    scene.updateMatrixWorld(true);

    (await renderWorkshopView(parts)).confirmFloor();

    const models = getNativeViews('VRT3DObject');
    parts.forEach((part, index) => {
      const expectedMatrix = scene.getObjectByName(part.id)!.matrixWorld;
      expectCloseTo(getViroMatrix(models[index].props).elements, expectedMatrix.elements);
    });
  });

  test('loads each model from an extracted file, not from the bundled resource', async () => {
    (await renderWorkshopView(buildRandomParts(1))).confirmFloor();

    expect(screen.UNSAFE_getByType(Viro3DObject).props.source).toEqual({ uri: MODEL_URI });
  });

  test('moving one part renders only that part', async () => {
    const parts = buildRandomParts(MAX_PART_COUNT);
    const { confirmFloor, setParts } = await renderWorkshopView(parts);
    confirmFloor();
    const renderModel = jest.spyOn(Viro3DObject.prototype, 'render').mockClear();

    setParts([{ ...parts[0], position: [0, 1, 0] }, ...parts.slice(1)]);

    expect(renderModel).toHaveBeenCalledTimes(1);
  });

  test('deleting the first part renders no other part', async () => {
    const parts = buildRandomParts(3);
    const { confirmFloor, setParts } = await renderWorkshopView(parts);
    confirmFloor();
    const renderModel = jest.spyOn(Viro3DObject.prototype, 'render').mockClear();

    setParts(parts.slice(1));

    expect(getNativeViews('VRT3DObject')).toHaveLength(2);
    expect(renderModel).not.toHaveBeenCalled();
  });

  test('undoing a delete fills an existing empty node', async () => {
    const parts = buildRandomParts(MAX_PART_COUNT);
    const { confirmFloor, setParts } = await renderWorkshopView(parts);
    confirmFloor();
    setParts(parts.slice(1));
    const nodeCount = getNativeViews('VRTViewContainer').length;

    setParts(parts);

    expect(getNativeViews('VRT3DObject')).toHaveLength(MAX_PART_COUNT);
    expect(getNativeViews('VRTViewContainer')).toHaveLength(nodeCount);
  });

  test('a surface selects a created material with its finish', async () => {
    const surface = surfaces.find(({ finish }) => finish === 'metal')!;
    const part = buildPart({ objectId: objects[0].id, surfaceId: surface.id });

    (await renderWorkshopView([part])).confirmFloor();

    const [materials] = viroNativeModules.VRTMaterialManager.setJSMaterials.mock.lastCall;
    const [materialName] = getNativeViews('VRT3DObject')[0].props.shaderOverrides;
    expect(materials[materialName].metalness).toBeGreaterThan(0);
  });

  test('a removed surface is drawn neutral', async () => {
    const part = buildPart({ objectId: objects[0].id, surfaceId: 'removed' });

    (await renderWorkshopView([part])).confirmFloor();

    expect(getNativeViews('VRT3DObject')[0].props.shaderOverrides).toEqual([NEUTRAL_MATERIAL_NAME]);
  });

  test('a removed object is drawn as a sphere', async () => {
    (await renderWorkshopView([buildPart({ objectId: 'removed' })])).confirmFloor();

    expect(getNativeViews('VRTSphere')).toHaveLength(1);
  });
});

test('logs a model that fails to load', async () => {
  const { confirmFloor, logError } = await renderWorkshopView(buildRandomParts(1));
  confirmFloor();

  emitNativeEvent(getNativeViews('VRT3DObject')[0], 'onErrorViro', { error: 'invalid GLB' });

  expect(logError).toHaveBeenCalledWith('ar.loadModel', 'invalid GLB');
});
