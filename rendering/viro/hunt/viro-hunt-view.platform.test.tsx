import { viroNativeModules } from '@/tests/support/viro/native-modules';

import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { Vector3, type Vector3Tuple } from 'three';

import { AppRoot } from '@/app-root';
import { getById } from '@/domain/content';
import { WARNING_DEBOUNCE_MS } from '@/domain/tracking/ar-state';
import { FIRST_SCAN_WINDOW_MS } from '@/domain/tracking/marker-schedule';
import { MARKER_RETENTION_MS, STABLE_TRACKING_MS } from '@/domain/tracking/marker-tracks';
import { HuntScreen } from '@/features/hunt/hunt-screen';
import { NarrationProvider } from '@/features/read-aloud/narration-provider';
import { convertFromViroRotation } from '@/rendering/viro/euler-angles';
import { NAVIGATOR_TEARDOWN_MS } from '@/rendering/viro/host/navigator-lock';
import { advanceTime, pressButton } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';
import {
  buildNativeAnchor,
  emitMarkerFound,
  emitNativeEvent,
  emitTrackingState,
  getMarkerView,
  getNativeViews,
  layOutArHost,
  startCamera,
  TRACKING_STATES,
  turnCamera,
} from '@/tests/support/viro/native-events';
import {
  MARKER_COUNT,
  renderViroHunt,
  startViroHunt,
  sendTrackedFrame,
} from '@/tests/support/viro/render-viro-hunt';

import { getTargetName } from './marker-targets';

const { objects, sculptures } = testContent;
const objectSculptures = objects.map(({ sculptureId }) => getById(sculptures, sculptureId));
const [hintedSculpture] = objectSculptures;
// Registered second: it hides an object in the room where a visit begins.
const secondSculpture = objectSculptures.find(
  (sculpture) => sculpture !== hintedSculpture && sculpture.roomId === sculptures[0].roomId,
)!;

const queryTapButton = () => screen.queryByRole('button', { name: 'Tap the object' });
const getRegisteredTargets = () =>
  getNativeViews('VRTARImageMarker').map((marker) => marker.props.target);

async function stabilizeHintedMarker() {
  const app = await startViroHunt();
  emitMarkerFound(hintedSculpture);
  await advanceTime(STABLE_TRACKING_MS);
  return app;
}

describe('registration', () => {
  test('creates every target with its width and an orientation', async () => {
    await renderViroHunt();

    const [targets] = viroNativeModules.VRTARTrackingTargetsModule.createTargets.mock.lastCall;
    expect(Object.keys(targets)).toHaveLength(MARKER_COUNT);
    expect(targets[getTargetName(hintedSculpture)]).toMatchObject({
      physicalWidth: hintedSculpture.markerWidthM,
      orientation: 'Up',
    });
  });

  test('detects no planes', async () => {
    await startViroHunt();

    expect(getNativeViews('VRTARScene')[0].props.anchorDetectionTypes).toEqual([]);
  });

  test('adds further markers only after a tracked frame', async () => {
    await renderViroHunt();
    startCamera();
    await advanceTime(FIRST_SCAN_WINDOW_MS);
    expect(getRegisteredTargets()).toHaveLength(1);

    await sendTrackedFrame();
    await advanceTime(FIRST_SCAN_WINDOW_MS);

    expect(getRegisteredTargets().length).toBeGreaterThan(1);
  });

  test('mounts the hinted marker alone, before the camera starts', async () => {
    await renderViroHunt();

    layOutArHost();

    expect(getRegisteredTargets()).toEqual([getTargetName(hintedSculpture)]);
  });
});

describe('tracking', () => {
  test('becomes tappable at 500 ms and not at 499 ms, without any update', async () => {
    await startViroHunt();
    emitMarkerFound(hintedSculpture);

    await advanceTime(499);
    expect(queryTapButton()).toBeNull();
    await advanceTime(1);
    expect(queryTapButton()).toBeVisible();
  });

  test('stays tappable for MARKER_RETENTION_MS after the marker leaves the view', async () => {
    await stabilizeHintedMarker();
    turnCamera('awayFrom', hintedSculpture);

    await advanceTime(MARKER_RETENTION_MS - 1);
    expect(queryTapButton()).toBeVisible();
    await advanceTime(1);
    expect(queryTapButton()).toBeNull();
  });

  test('removes the model of a lost marker, which Viro would keep drawing', async () => {
    await stabilizeHintedMarker();

    turnCamera('awayFrom', hintedSculpture);
    await advanceTime(MARKER_RETENTION_MS);

    expect(getNativeViews('VRT3DObject')).toHaveLength(0);
  });

  test('warns after losing a marker', async () => {
    await stabilizeHintedMarker();

    turnCamera('awayFrom', hintedSculpture);
    await advanceTime(WARNING_DEBOUNCE_MS);

    expect(screen.getByText('Move closer / more light')).toBeVisible();
  });

  test('becomes tappable again when back in view, without a second found event', async () => {
    await stabilizeHintedMarker();
    turnCamera('awayFrom', hintedSculpture);
    await advanceTime(MARKER_RETENTION_MS);

    turnCamera('towards', hintedSculpture);
    await advanceTime(STABLE_TRACKING_MS);

    expect(queryTapButton()).toBeVisible();
  });

  test('offers the object of the more central of two markers', async () => {
    const { stores } = await startViroHunt(2);
    emitMarkerFound(hintedSculpture, [0.15, 0, -0.7]);
    emitMarkerFound(secondSculpture, [0, 0, -0.7]);
    await advanceTime(STABLE_TRACKING_MS);

    await pressButton('Tap the object');

    expect(stores.progress.getState().objectStates).toMatchObject({
      [objects[0].id]: { status: 'locked' },
      [secondSculpture.hiddenObjectId!]: { status: 'found' },
    });
  });

  test('commits nothing to React during a thousand frames of one marker', async () => {
    const { dependencies } = await renderViroHunt();
    screen.unmount();
    await advanceTime(NAVIGATOR_TEARDOWN_MS);
    const countCommit = jest.fn();
    const ProfiledHunt = () => (
      <NarrationProvider>
        <Profiler id="hunt" onRender={countCommit}>
          <HuntScreen embeddedScreens={{ hintOrder: () => null, floorPlan: () => null }} />
        </Profiler>
      </NarrationProvider>
    );
    renderRouter(
      { index: ProfiledHunt },
      { wrapper: ({ children }) => <AppRoot dependencies={dependencies}>{children}</AppRoot> },
    );
    await advanceTime(0);
    startCamera();
    await sendTrackedFrame();
    emitMarkerFound(hintedSculpture);
    await advanceTime(STABLE_TRACKING_MS);
    await sendTrackedFrame();
    const [scene] = getNativeViews('VRTARScene');
    const marker = getMarkerView(hintedSculpture);
    expect(countCommit).toHaveBeenCalled();
    countCommit.mockClear();

    for (let frameIndex = 0; frameIndex < 1000; frameIndex++) {
      const jitterM = Math.sin(frameIndex) / 100;
      const cameraTransform = [0, jitterM, 0, 0, 0, 0, 0, 0, -1, 0, 1, 0];
      const anchorUpdatedMap = buildNativeAnchor([jitterM, 0, -0.7]);
      emitNativeEvent(scene, 'onCameraTransformUpdateViro', { cameraTransform });
      emitNativeEvent(marker, 'onAnchorUpdatedViro', { anchorUpdatedMap });
      await advanceTime(16);
    }

    expect(countCommit).not.toHaveBeenCalled();
  });
});

describe('model', () => {
  test.each<[string, Vector3Tuple, Vector3Tuple]>([
    ['on a wall', [0, 0, -0.7], [90, 0, 0]],
    ['on a lectern', [0, 0, -0.7], [40, 20, 0]],
    ['that lies flat', [0, -0.3, -0.7], [0, -30, 0]],
  ])('stands upright at a plaque %s', async (_title, position, markerRotation) => {
    await startViroHunt();

    emitMarkerFound(hintedSculpture, position, markerRotation);

    const modelUp = new Vector3(0, 1, 0)
      .applyQuaternion(
        convertFromViroRotation(getNativeViews('VRTViewContainer')[0].props.rotation),
      )
      .applyQuaternion(convertFromViroRotation(markerRotation));
    expect(modelUp.y).toBeCloseTo(1);
  });

  test('is removed while tracking is lost', async () => {
    await stabilizeHintedMarker();

    emitTrackingState(TRACKING_STATES.unavailable);

    expect(getNativeViews('VRT3DObject')).toHaveLength(0);
  });

  test('uses a material that has been created', async () => {
    await stabilizeHintedMarker();

    const [materials] = viroNativeModules.VRTMaterialManager.setJSMaterials.mock.lastCall;
    const [materialName] = getNativeViews('VRT3DObject')[0].props.shaderOverrides;
    expect(materials[materialName]).toMatchObject({ lightingModel: 'PBR', wrapS: 'Repeat' });
  });

  test('runs an animation that has been registered', async () => {
    await stabilizeHintedMarker();

    const [animations] = viroNativeModules.VRTAnimationManager.setJSAnimations.mock.lastCall;
    const { animation } = getNativeViews('VRT3DObject')[0].props;
    expect(animation).toEqual({ name: Object.keys(animations)[0], loop: true, run: true });
  });
});
