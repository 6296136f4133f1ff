import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { workshop } from '@/locales/en';
import { setAppState } from '@/tests/support/device-events';
import { advanceTime, pressButton } from '@/tests/support/render-app';
import {
  getDrawnFigure,
  OBJECT_NAMES,
  openWorkshop,
  pinchCanvas,
  pressRadio,
  startGesture,
} from '@/tests/support/workshop-driver';

const ADD_LABEL = `Add ${OBJECT_NAMES[0]}`;
const AR_SETTLE_MS = 2000;
const AR_FAILURE_WAIT_MS = 30_000;

async function openArWithOnePart() {
  const app = await openWorkshop(0, { isArSupported: true });
  act(app.arControls.detectFloor);
  await advanceTime(AR_SETTLE_MS);
  await pressButton(workshop.floor.confirm);
  await pressButton(ADD_LABEL);
  await advanceTime(AR_SETTLE_MS);
  return app;
}

describe('in AR', () => {
  test('cannot confirm the floor before one is detected', async () => {
    await openWorkshop(0, { isArSupported: true });
    await advanceTime(AR_SETTLE_MS);

    expect(screen.getByRole('button', { name: workshop.floor.confirm })).toBeDisabled();
  });

  test('edits with the gestures of the stage', async () => {
    await openArWithOnePart();

    pinchCanvas(2);

    expect(getDrawnFigure().parts).toMatchObject([{ scale: 2 }]);
  });

  test('keeps the figure when it is placed again', async () => {
    await openArWithOnePart();

    await pressButton(workshop.floor.replace);
    await advanceTime(AR_SETTLE_MS);
    await pressButton(workshop.floor.confirm);

    expect(getDrawnFigure().parts).toHaveLength(1);
  });

  test('keeps the figure on a switch to 3D', async () => {
    await openArWithOnePart();
    const { parts } = getDrawnFigure();

    await pressRadio('3D');

    expect(getDrawnFigure().parts).toBe(parts);
  });

  test.each(['Delete', 'Undo'])('keeps %s enabled on a switch to 3D', async (name) => {
    await openArWithOnePart();

    await pressRadio('3D');

    expect(screen.getByRole('button', { name })).toBeEnabled();
  });

  test('renders no component when the camera moves', async () => {
    const { dependencies } = await openArWithOnePart();
    const { onCameraPoseChange } = screen.UNSAFE_getByType(dependencies.arViews.WorkshopView).props;
    const previousProps = new Set(screen.UNSAFE_root.findAll(() => true).map(({ props }) => props));

    act(() => onCameraPoseChange({ ...getDrawnFigure().cameraPose, position: [0.2, 1, 1] }));

    expect(screen.UNSAFE_root.findAll(({ props }) => !previousProps.has(props))).toHaveLength(0);
  });

  test.each(['Undo', 'Finish'])('hides %s while it asks for the floor', async (name) => {
    await openArWithOnePart();

    await pressButton(workshop.floor.replace);

    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  });

  test('disables Undo while tracking is lost', async () => {
    const { arControls } = await openArWithOnePart();

    act(arControls.loseTracking);
    await advanceTime(AR_SETTLE_MS);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('keeps the parts list working after backgrounding', async () => {
    const { arControls } = await openArWithOnePart();
    await pressButton('Parts');
    await setAppState('background');
    await setAppState('active');
    act(arControls.detectFloor);
    await advanceTime(AR_SETTLE_MS);
    await pressButton(workshop.floor.confirm);
    await advanceTime(AR_SETTLE_MS);

    await pressButton('Move right');

    expect(getDrawnFigure().parts[0].position[0]).toBeGreaterThan(0.005);
  });

  test('keeps the figure on the floor while the app is inactive', async () => {
    await openArWithOnePart();

    await setAppState('inactive');
    await setAppState('active');
    await advanceTime(AR_SETTLE_MS);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  });

  test('hides the handles while tracking is lost', async () => {
    const { arControls } = await openArWithOnePart();

    act(arControls.loseTracking);
    await advanceTime(AR_SETTLE_MS);

    expect(screen.queryByRole('button', { name: 'Turn' })).not.toBeOnTheScreen();
  });

  test('finishes the drag of a handle that lost tracking hides', async () => {
    const { arControls } = await openArWithOnePart();
    startGesture('move-handle', { translationX: 0, translationY: 0 }).update({ translationX: 60 });
    act(arControls.loseTracking);
    await advanceTime(AR_SETTLE_MS);
    act(arControls.detectFloor);
    await advanceTime(AR_SETTLE_MS);

    await pressButton('Undo');

    expect(getDrawnFigure().parts[0].position[0]).toBeCloseTo(0);
  });

  test('starts on the stage after the visitor chose it, also after a restart', async () => {
    const { restartApp } = await openArWithOnePart();
    await pressRadio('3D');

    await restartApp('/workshop');

    expect(await screen.findByRole('radio', { name: '3D' })).toBeChecked();
  });

  test('asks for more light in a dark room', async () => {
    const { arControls } = await openArWithOnePart();

    act(() => arControls.setLowLight(true));
    await advanceTime(AR_SETTLE_MS);

    expect(screen.getByText('Move closer / more light')).toBeOnTheScreen();
  });
});

describe('falling back to the stage', () => {
  test('offers no AR switch on an unsupported device', async () => {
    await openWorkshop(1, { isArSupported: false });

    expect(screen.queryByRole('radio', { name: 'AR' })).not.toBeOnTheScreen();
  });

  test('offers the settings when the camera is denied', async () => {
    const { cameraPermission } = await openWorkshop(0, {
      isArSupported: true,
      cameraStatus: 'denied',
    });

    await pressButton('Open settings');

    expect(cameraPermission.getOpenSettingsCount()).toBe(1);
  });

  test.each([
    ['the camera is denied', { cameraStatus: 'denied' }],
    ['AR does not start', { canArStart: false }],
  ] as const)('builds in 3D when %s', async (_, overrides) => {
    await openWorkshop(0, { isArSupported: true, ...overrides });
    await advanceTime(AR_FAILURE_WAIT_MS);

    await pressButton(workshop.useStage);
    await pressButton(ADD_LABEL);

    expect(getDrawnFigure().parts).toHaveLength(1);
  });

  test('does not repeat a dismissed explanation at the next visit', async () => {
    await openWorkshop(0, { isArSupported: true, cameraStatus: 'denied' });
    await pressButton(workshop.useStage);

    await pressButton('Back');
    await act(async () => router.push('/workshop'));

    expect(await screen.findByRole('button', { name: ADD_LABEL })).toBeOnTheScreen();
  });

  test('switches to AR after access is granted in the settings', async () => {
    const { cameraPermission } = await openWorkshop(0, {
      isArSupported: true,
      cameraStatus: 'denied',
    });

    await setAppState('background');
    cameraPermission.setStatus('granted');
    await setAppState('active');

    expect(screen.getByRole('radio', { name: 'AR' })).toBeChecked();
  });

  test('starts on the stage before the system has asked for the camera', async () => {
    await openWorkshop(1, { isArSupported: true, cameraStatus: 'undetermined' });

    expect(screen.getByRole('radio', { name: '3D' })).toBeChecked();
  });
});

test('unmounts the canvas in the background', async () => {
  await openWorkshop(1);

  await setAppState('background');

  expect(screen.queryByTestId('scene-canvas', { includeHiddenElements: true })).toBeNull();
});
