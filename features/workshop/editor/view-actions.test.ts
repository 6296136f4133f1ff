import { createTestEditor, getPartScreenPoint } from '@/tests/support/create-test-editor';

import type { Editor } from './create-editor';
import { isFrontShown } from './view-actions';

jest.useFakeTimers();

function orbitStage(editor: Editor, translationX: number) {
  const session = editor.beginOrbit({ x: 0, y: 0 })!;
  session.update({ x: translationX, y: 40 });
  session.finish();
}

function zoomIn(editor: Editor) {
  const session = editor.beginZoom(getPartScreenPoint(editor, 'top'))!;
  session.update(3);
  session.finish();
}

test('opens a work at its saved front', () => {
  expect(createTestEditor({ frontAzimuthRad: 1 }).getState().stageCamera.azimuth).toBe(1);
});

test('returns to the front after an orbit', () => {
  const editor = createTestEditor({ frontAzimuthRad: 1 });
  const expectedCamera = editor.getState().stageCamera;
  orbitStage(editor, 200);

  editor.showFront();

  expect(editor.getState().stageCamera).toEqual(expectedCamera);
});

test('shows the front again after all four sides', () => {
  const editor = createTestEditor();

  const frontFlags = [1, 2, 3, 4].map(() => {
    editor.showNextSide();
    return isFrontShown(editor.getState());
  });

  expect(frontFlags).toEqual([false, false, false, true]);
});

test('returns to the whole figure after zooming', () => {
  const editor = createTestEditor();
  const expectedCamera = editor.getState().stageCamera;
  zoomIn(editor);

  editor.showWholeFigure();

  expect(editor.getState()).toMatchObject({ stageCamera: expectedCamera, isZoomed: false });
});

test('keeps a zoomed view during an edit', () => {
  const editor = createTestEditor();
  zoomIn(editor);
  const expectedCamera = editor.getState().stageCamera;
  editor.selectPart('top');

  editor.editSelectedPart({ type: 'scaleStep', stepCount: 1 });

  expect(editor.getState().stageCamera).toBe(expectedCamera);
});

test('leaves a zoomed view when a tap adds a part', () => {
  const editor = createTestEditor();
  zoomIn(editor);

  editor.addPart('rod');

  expect(editor.getState().isZoomed).toBe(false);
});

describe('a panel that changes its height during a gesture', () => {
  const layout = { figureArea: { left: 0, top: 100, right: 400, bottom: 400 } };

  test('does not move the figure under the finger', () => {
    const editor = createTestEditor();
    const expectedCamera = editor.getState().stageCamera;
    editor.beginMoveAt(getPartScreenPoint(editor, 'top'));

    editor.updateLayout(layout);

    expect(editor.getState().stageCamera).toBe(expectedCamera);
  });

  test('reframes the figure when the gesture ends', () => {
    const editor = createTestEditor();
    const session = editor.beginOrbit({ x: 0, y: 0 })!;
    editor.updateLayout(layout);

    session.update({ x: 80, y: 0 });
    session.finish();

    expect(editor.getState().stageCamera.targetScreenY).toBe(240);
  });
});

test('keeps the Surface sheet open while another side is shown', () => {
  const editor = createTestEditor();
  editor.beginSurface();

  editor.showNextSide();

  expect(editor.getState().interaction.kind).toBe('surface');
});

test('saves the shown side as the front for signing', () => {
  const saveFrontAzimuth = jest.fn();
  const editor = createTestEditor({ saveFrontAzimuth });
  editor.showNextSide();

  editor.prepareSigning();

  expect(saveFrontAzimuth).toHaveBeenCalledWith(expect.closeTo(Math.PI / 2));
});
