import { viroNativeModules } from '@/tests/support/viro/native-modules';

import { PixelRatio } from 'react-native';
import { MathUtils, type Vector3Tuple } from 'three';

import { DEFAULT_FOV_DEGREES } from '@/domain/tracking/field-of-view';
import { advanceTime } from '@/tests/support/render-app';
import {
  emitCameraPose,
  emitSceneEvent,
  emitTrackingState,
  layOutArHost,
  startCamera,
  TRACKING_STATES,
  VIEW_SIZE,
} from '@/tests/support/viro/native-events';
import { expectCloseTo, renderWorkshopView } from '@/tests/support/viro/render-viro-workshop';

const { unproject } = viroNativeModules.VRTARSceneNavigatorModule;

function emitNodeAnchor(anchorId: string, position: Vector3Tuple) {
  const anchor = { type: 'anchor', anchorId, position, rotation: [0, 0, 0] };
  emitSceneEvent('onAnchorUpdatedViro', { anchor });
}

function unprojectWithFov(fovDegrees: number) {
  const halfHeightPx = (VIEW_SIZE.height * PixelRatio.get()) / 2;
  const slope = Math.tan(MathUtils.degToRad(fovDegrees / 2));
  unproject.mockImplementation(async (_viewTag, [, yPx]) => ({
    position: [0, 50 * slope * (1 - yPx / halfHeightPx), -50],
  }));
}

describe('camera pose', () => {
  test('is null while tracking is lost', async () => {
    const { confirmFloor, getReportedPose } = await renderWorkshopView();
    confirmFloor();

    emitTrackingState(TRACKING_STATES.unavailable);
    emitCameraPose();

    expect(getReportedPose()).toBeNull();
  });

  test('follows a map correction of the figure, and of no other node', async () => {
    const { confirmFloor, getReportedPose } = await renderWorkshopView();
    confirmFloor();
    emitNodeAnchor('reticle', [0, 0, 0]);
    emitNodeAnchor('figure', [0, -1, -1]);

    emitNodeAnchor('figure', [0.2, -1, -1]);
    emitNodeAnchor('reticle', [0.5, 0, 0]);

    expectCloseTo(getReportedPose().position, [-0.2, 1, 1]);
  });

  test('keeps its focal length after a rotation to landscape', async () => {
    const { confirmFloor, getReportedPose } = await renderWorkshopView();
    confirmFloor();

    layOutArHost({ width: VIEW_SIZE.height, height: VIEW_SIZE.width });
    emitCameraPose();

    expect(getReportedPose().verticalFovDegrees).toBeCloseTo(29.9, 1);
  });

  test('is reported in figure space', async () => {
    const { confirmFloor, getReportedPose } = await renderWorkshopView();
    emitCameraPose({ forward: [1, 0, 0] });

    confirmFloor([2, -1, 0]);

    expectCloseTo(getReportedPose().position, [0, 1, 2]);
    expectCloseTo(getReportedPose().forward, [0, 0, -1]);
  });

  test('has the field of view that unproject implies', async () => {
    unprojectWithFov(68);
    const { confirmFloor, getReportedPose } = await renderWorkshopView();
    confirmFloor();

    emitCameraPose();

    expect(getReportedPose().verticalFovDegrees).toBeCloseTo(68);
  });

  test('keeps its measured field of view when a later unproject fails', async () => {
    unprojectWithFov(68);
    const { confirmFloor, getReportedPose } = await renderWorkshopView();
    confirmFloor();
    unproject.mockResolvedValue({ position: [0, 0, 0] });

    startCamera();
    await advanceTime(0);
    emitCameraPose();

    expect(getReportedPose().verticalFovDegrees).toBeCloseTo(68);
  });

  test.each([
    ['never settles', () => new Promise(() => undefined)],
    ['rejects', () => Promise.reject(new Error('AR view has been unmounted'))],
    ['returns the zero vector', async () => ({ position: [0, 0, 0] })],
  ])('has the default field of view when unproject %s', async (_title, implementation) => {
    unproject.mockImplementation(implementation);
    const { confirmFloor, getReportedPose } = await renderWorkshopView();
    confirmFloor();

    emitCameraPose();

    expect(getReportedPose().verticalFovDegrees).toBeCloseTo(DEFAULT_FOV_DEGREES);
  });
});
