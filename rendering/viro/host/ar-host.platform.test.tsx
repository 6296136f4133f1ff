import { viroNativeModules } from '@/tests/support/viro/native-modules';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { START_TIMEOUT_MS, WARNING_DEBOUNCE_MS } from '@/domain/tracking/ar-state';
import { setAppState } from '@/tests/support/device-events';
import { advanceTime, pressButton } from '@/tests/support/render-app';
import {
  emitAmbientLight,
  emitTrackingState,
  getNativeViews,
  layOutArHost,
  startCamera,
  TRACKING_REASONS,
  TRACKING_STATES,
} from '@/tests/support/viro/native-events';
import { renderViroHunt, startViroHunt } from '@/tests/support/viro/render-viro-hunt';

import { NAVIGATOR_TEARDOWN_MS } from './navigator-lock';

const START_FAILURE_TITLE = 'The camera didn’t start';
const TRACKING_WARNING = 'Move closer / more light';

function emitPoorLight() {
  if (Platform.OS === 'ios') {
    emitAmbientLight(120);
  } else {
    emitTrackingState(TRACKING_STATES.unavailable, TRACKING_REASONS.insufficientLight);
  }
}

async function remountAfterBackground() {
  await setAppState('background');
  await setAppState('active');
  await advanceTime(NAVIGATOR_TEARDOWN_MS);
  startCamera();
}

describe('start', () => {
  test('configures the navigator for image tracking without a hosted service', async () => {
    await startViroHunt();

    expect(getNativeViews('VRTARSceneNavigator')[0].props).toMatchObject({
      autofocus: true,
      numberOfTrackedImages: 2,
      cloudAnchorProvider: 'none',
      geospatialAnchorProvider: 'none',
    });
  });

  test('shows the notice and mounts no navigator on an unsupported device', async () => {
    const { VRTARUtils, VRTARSceneNavigatorModule } = viroNativeModules;
    VRTARUtils.isARSupported.mockImplementation((reply) => reply(null, { isARSupported: false }));
    VRTARSceneNavigatorModule.isARSupportedOnDevice.mockImplementation((reply) =>
      reply('UNSUPPORTED'),
    );

    await renderViroHunt();

    expect(screen.getByText('Scanning needs a supported device')).toBeVisible();
    expect(screen.queryByTestId('ar-host', { includeHiddenElements: true })).toBeNull();
  });

  test('reports a failure when only the initial tracking state ever arrives', async () => {
    await renderViroHunt();
    layOutArHost();
    emitTrackingState(TRACKING_STATES.unavailable);

    await advanceTime(START_TIMEOUT_MS);

    expect(screen.getByText(START_FAILURE_TITLE)).toBeVisible();
  });

  test('reports no failure for a running camera that cannot track yet', async () => {
    await renderViroHunt();
    layOutArHost();
    const state = Platform.OS === 'ios' ? TRACKING_STATES.limited : TRACKING_STATES.unavailable;
    emitTrackingState(state, TRACKING_REASONS.excessiveMotion);

    await advanceTime(START_TIMEOUT_MS);

    expect(screen.queryByText(START_FAILURE_TITLE)).toBeNull();
  });

  test('removes the failure notice when the camera starts late', async () => {
    await renderViroHunt();
    layOutArHost();
    await advanceTime(START_TIMEOUT_MS);

    emitTrackingState(TRACKING_STATES.normal);

    expect(screen.getByText('Point at the plaque')).toBeVisible();
  });

  test('mounts a new navigator NAVIGATOR_TEARDOWN_MS after Retry removed the old one', async () => {
    await renderViroHunt();
    layOutArHost();
    await advanceTime(START_TIMEOUT_MS);
    await pressButton('Retry');
    layOutArHost();

    await advanceTime(NAVIGATOR_TEARDOWN_MS - 1);
    expect(getNativeViews('VRTARSceneNavigator')).toHaveLength(0);
    await advanceTime(1);
    expect(getNativeViews('VRTARSceneNavigator')).toHaveLength(1);
  });
});

if (Platform.OS === 'android') {
  describe('after the ARCore install prompt', () => {
    beforeEach(async () => {
      await renderViroHunt();
      layOutArHost();
      await setAppState('background');
      await setAppState('active');
      layOutArHost();
      await advanceTime(NAVIGATOR_TEARDOWN_MS);
    });

    test('shows the failure notice and mounts no navigator, which would prompt again', () => {
      expect(screen.getByText(/Google Play Services for AR/)).toBeVisible();
      expect(getNativeViews('VRTARSceneNavigator')).toHaveLength(0);
    });

    test('Retry mounts a navigator', async () => {
      await pressButton('Retry');
      layOutArHost();

      expect(getNativeViews('VRTARSceneNavigator')).toHaveLength(1);
    });
  });
}

describe('lifecycle', () => {
  test('unmounts the navigator in the background', async () => {
    await startViroHunt();

    await setAppState('background');

    expect(getNativeViews('VRTARSceneNavigator')).toHaveLength(0);
  });

  test('keeps its navigator while the app is inactive', async () => {
    await startViroHunt();

    await setAppState('inactive');

    expect(getNativeViews('VRTARSceneNavigator')).toHaveLength(1);
  });

  test('lets no touch reach the navigator', async () => {
    await startViroHunt();

    expect(screen.getByTestId('ar-host', { includeHiddenElements: true })).toHaveStyle({
      pointerEvents: 'none',
    });
  });

  test('unmounts the navigator below another screen', async () => {
    await startViroHunt();

    act(() => router.push('/settings'));

    expect(getNativeViews('VRTARSceneNavigator')).toHaveLength(0);
  });

  test('creates the materials again for a second navigator', async () => {
    await startViroHunt();

    await remountAfterBackground();

    expect(viroNativeModules.VRTMaterialManager.setJSMaterials).toHaveBeenCalledTimes(2);
  });

  test('creates the targets only for the first navigator', async () => {
    await startViroHunt();

    await remountAfterBackground();

    expect(viroNativeModules.VRTARTrackingTargetsModule.createTargets).toHaveBeenCalledTimes(1);
  });

  test('registers the markers gradually again for a second navigator', async () => {
    await startViroHunt(2);

    await remountAfterBackground();

    expect(getNativeViews('VRTARImageMarker')).toHaveLength(1);
  });
});

describe('light', () => {
  test('warns after WARNING_DEBOUNCE_MS of poor light', async () => {
    await startViroHunt();

    emitPoorLight();
    await advanceTime(WARNING_DEBOUNCE_MS);

    expect(screen.getByText(TRACKING_WARNING)).toBeVisible();
  });

  test('does not warn at the intensity of a well-lit room', async () => {
    await startViroHunt();

    emitAmbientLight(Platform.OS === 'ios' ? 1000 : 0);
    await advanceTime(WARNING_DEBOUNCE_MS);

    expect(screen.queryByText(TRACKING_WARNING)).toBeNull();
  });
});
