import { viroNativeModules } from '@/tests/support/viro/native-modules';

import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { Vector3 } from 'three';

import { AppRoot } from '@/app-root';
import { getById, OBJECT_COUNT } from '@/domain/content';
import {
  MARKER_RETENTION_MS,
  STABLE_TRACKING_MS,
  WARNING_DEBOUNCE_MS,
} from '@/domain/tracking/tracking-state';
import { HuntScreen } from '@/features/hunt/hunt-screen';
import { convertFromViroRotation } from '@/rendering/viro/euler-angles';
import { NAVIGATOR_TEARDOWN_MS } from '@/rendering/viro/host/navigator-lock';
import { bundledContent } from '@/services/bundled-content';
import { advanceTime } from '@/tests/support/render-app';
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
  waitForRegistrations,
} from '@/tests/support/viro/render-viro-hunt';

import { getTargetName } from './marker-targets';

const CLICKED_STATE = 3;

const { objects, sculptures } = bundledContent;
const objectSculptures = objects.map(({ sculptureId }) => getById(sculptures, sculptureId));
const [hintedSculpture, secondSculpture] = objectSculptures;

const queryTapButton = () => screen.queryByRole('button', { name: 'Tap the object' });
const getRegisteredTargets = () =>
  getNativeViews('VRTARImageMarker').map((marker) => marker.props.target);

function clickModel() {
  const [model] = getNativeViews('VRT3DObject');
  emitNativeEvent(model, 'onClickViro', { clickState: CLICKED_STATE, position: [0, 0, 0] });
}

async function stabilizeHintedMarker() {
  const app = await startViroHunt(1);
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
    await startViroHunt(0);

    expect(getNativeViews('VRTARScene')[0].props.anchorDetectionTypes).toEqual([]);
  });

  test('waits until the camera tracks', async () => {
    await renderViroHunt();
    layOutArHost();

    await waitForRegistrations(5);

    expect(getRegisteredTargets()).toEqual([]);
  });

  test('starts with the hinted sculpture', async () => {
    await startViroHunt(1);

    expect(getRegisteredTargets()).toEqual([getTargetName(hintedSculpture)]);
  });

  test('registers the sculptures with objects before the rest', async () => {
    await startViroHunt(OBJECT_COUNT);

    expect(new Set(getRegisteredTargets())).toEqual(new Set(objectSculptures.map(getTargetName)));
  });

  test('registers every marker although registering interrupts tracking', async () => {
    await startViroHunt(1);

    emitTrackingState(TRACKING_STATES.unavailable);
    await waitForRegistrations();

    expect(getRegisteredTargets()).toHaveLength(MARKER_COUNT);
  });

  test('pauses while a marker is recognised', async () => {
    await stabilizeHintedMarker();

    await waitForRegistrations(5);

    expect(getRegisteredTargets()).toHaveLength(1);
  });
});

describe('tracking', () => {
  test('becomes tappable at 500 ms and not at 499 ms, without any update', async () => {
    await startViroHunt(1);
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
    const { stores } = await startViroHunt(OBJECT_COUNT);
    emitMarkerFound(hintedSculpture, [0.15, 0, -0.7]);
    emitMarkerFound(secondSculpture, [0, 0, -0.7]);
    await advanceTime(STABLE_TRACKING_MS);

    clickModel();

    expect(stores.progress.getState().objectStates).toMatchObject({
      [objects[0].id]: { status: 'locked' },
      [objects[1].id]: { status: 'found' },
    });
  });

  test('commits nothing to React during a thousand frames of one marker', async () => {
    const { dependencies } = await renderViroHunt();
    screen.unmount();
    await advanceTime(NAVIGATOR_TEARDOWN_MS);
    const countCommit = jest.fn();
    const ProfiledHunt = () => (
      <Profiler id="hunt" onRender={countCommit}>
        <HuntScreen />
      </Profiler>
    );
    renderRouter(
      { index: ProfiledHunt },
      { wrapper: ({ children }) => <AppRoot dependencies={dependencies}>{children}</AppRoot> },
    );
    await advanceTime(0);
    startCamera();
    await waitForRegistrations(1);
    emitMarkerFound(hintedSculpture);
    await advanceTime(STABLE_TRACKING_MS);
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
  test('stands upright in front of a plaque on a wall', async () => {
    await stabilizeHintedMarker();

    const { rotation, position } = getNativeViews('VRTViewContainer')[0].props;
    const markerRotation = convertFromViroRotation(buildNativeAnchor().rotation);
    const modelUp = new Vector3(0, 1, 0).applyEuler(convertFromViroRotation(rotation));
    expect(modelUp.applyEuler(markerRotation).y).toBeCloseTo(1);
    expect(new Vector3(...position).applyEuler(markerRotation).z).toBeGreaterThan(0);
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

  test('a click marks the object as found', async () => {
    const { stores } = await stabilizeHintedMarker();

    clickModel();

    expect(stores.progress.getState().objectStates[objects[0].id].status).toBe('found');
  });

  test('a click before the marker is stable does nothing', async () => {
    const { stores } = await startViroHunt(1);
    emitMarkerFound(hintedSculpture);

    clickModel();

    expect(stores.progress.getState().objectStates[objects[0].id].status).toBe('locked');
  });
});
