import { fireEvent, screen } from '@testing-library/react-native';

import { workshop } from '@/locales/en';
import { pressHardwareBack, setAppState } from '@/tests/support/device-events';
import { pressButton } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';
import {
  getDrawnFigure,
  OBJECT_NAMES,
  openWorkshop,
  pressRadio,
} from '@/tests/support/workshop-driver';

const [surface] = testContent.surfaces;

function getSurfaceIds() {
  return getDrawnFigure().parts.map((part) => part.surfaceId);
}

describe('surface picker', () => {
  async function previewSurface() {
    const app = await openWorkshop(2);
    await pressButton('Surface');
    await pressRadio(surface.nameEn);
    return app;
  }

  test('previews a surface on the selected part', async () => {
    await previewSurface();

    expect(getSurfaceIds()).toEqual([null, surface.id]);
  });

  test('discards the preview on Cancel', async () => {
    await previewSurface();

    await pressButton('Cancel');

    expect(getSurfaceIds()).toEqual([null, null]);
  });

  test('saves the preview on backgrounding', async () => {
    const { stores } = await previewSurface();

    await setAppState('background');

    const { creations, loadParts } = stores.creations.getState();
    expect((await loadParts(creations[0].id))[1].surfaceId).toBe(surface.id);
  });

  test('reverts the preview on Undo', async () => {
    await previewSurface();

    await pressButton('Undo');

    expect(getSurfaceIds()).toEqual([null, null]);
  });

  test('keeps the preview when the sheet is dismissed', async () => {
    await previewSurface();

    await pressHardwareBack();
    await pressButton('Undo');
    await pressButton('Redo');

    expect(getSurfaceIds()).toEqual([null, surface.id]);
  });

  async function applyToWholeFigure() {
    await previewSurface();
    fireEvent.press(screen.getByRole('switch', { name: workshop.wholeFigure }));
    await pressButton('Done');
  }

  test('applies a surface to the whole figure', async () => {
    await applyToWholeFigure();

    expect(getSurfaceIds()).toEqual([surface.id, surface.id]);
  });

  test('reverts the whole figure in one undo step', async () => {
    await applyToWholeFigure();

    await pressButton('Undo');

    expect(getSurfaceIds()).toEqual([null, null]);
  });
});

describe('parts list', () => {
  beforeEach(async () => {
    await openWorkshop(3);
    await pressButton('Parts');
  });

  test('moves a chosen part and its descendants by a step', async () => {
    await pressRadio(OBJECT_NAMES[1]);

    await pressButton('Move right');

    expect(getDrawnFigure().parts.map(({ position }) => position[0] > 0.005)).toEqual([
      false,
      true,
      true,
    ]);
  });

  test('rotates a part by a step', async () => {
    await pressRadio('Rotate');

    await pressButton('Lean left');

    expect(getDrawnFigure().parts[2].rotation[2]).toBeCloseTo(Math.sin(Math.PI / 24));
  });

  test('closes when Undo removes the last part', async () => {
    for (let pressCount = 0; pressCount < 3; pressCount++) {
      await pressButton('Undo');
    }

    expect(screen.getByRole('heading', { name: 'Ideas' })).toBeOnTheScreen();
  });

  test('joins a part to another without a drag', async () => {
    await pressRadio('Put on');

    await pressButton(`Put on ${OBJECT_NAMES[0]}`);

    expect(screen.getByText(`Joined to ${OBJECT_NAMES[0]}`)).toBeOnTheScreen();
  });
});
