import { FRONT_VIEWPORT } from '@/tests/support/build-figure';
import {
  createTestEditor,
  getCommittedParts,
  getPartScreenPoint,
  getShownParts,
} from '@/tests/support/create-test-editor';

import type { Editor } from './create-editor';

jest.useFakeTimers();

const FREE_POINT = { x: 40, y: 500 };
const TRAY_POINT = { x: 40, y: 720 };

function startMove(editor: Editor) {
  const session = editor.beginMoveAt(getPartScreenPoint(editor, 'top'))!;
  session.update(FREE_POINT);
  return session;
}

function showInAr(editor: Editor) {
  editor.setRenderer('ar');
  editor.setArCameraPose(FRONT_VIEWPORT.cameraPose);
  return editor;
}

describe('a gesture', () => {
  test('is one undo step, however many updates it has', () => {
    const editor = createTestEditor();
    const expectedParts = getCommittedParts(editor);
    const session = startMove(editor);
    session.update({ x: 360, y: 500 });
    session.finish();

    editor.undo();

    expect(getCommittedParts(editor)).toBe(expectedParts);
  });

  test('restores the parts and the selection when it is cancelled', () => {
    const editor = createTestEditor();
    editor.selectPart('base');

    startMove(editor).cancel();

    expect(getShownParts(editor)).toBe(getCommittedParts(editor));
    expect(editor.getState()).toMatchObject({ selectedPartId: 'base', history: { past: [] } });
  });

  test('out of the tray adds nothing when it returns to the panel', () => {
    const editor = createTestEditor();
    const session = editor.beginAdd('rod', FREE_POINT)!;

    session.update(TRAY_POINT);
    session.finish();

    expect(getShownParts(editor)).toHaveLength(3);
  });

  test('out of the tray adds its part when it is too short to leave the panel', () => {
    const editor = createTestEditor();

    editor.beginAdd('rod', TRAY_POINT)!.finish();

    expect(getCommittedParts(editor)).toHaveLength(4);
  });

  test('out of the tray adds its part when a rotation moves the panel under the finger', () => {
    const editor = createTestEditor();
    editor.beginAdd('rod', FREE_POINT);

    editor.updateLayout({ figureArea: { left: 0, top: 60, right: 450, bottom: 400 } });
    editor.updateLayout({ width: 450, height: 400 });

    expect(getCommittedParts(editor)).toHaveLength(4);
  });

  test('cannot end the interaction that followed it', () => {
    const editor = createTestEditor();
    const endedSession = startMove(editor);
    endedSession.cancel();
    editor.beginAdd('rod', FREE_POINT);

    endedSession.finish();

    expect(editor.getState().interaction.kind).toBe('add');
  });
});

describe('during a drag out of the tray, a second finger', () => {
  test.each<[string, (editor: Editor) => unknown]>([
    ['tapping a tile', (editor) => editor.addPart('cube')],
    ['tapping the figure', (editor) => editor.selectPartAt(FREE_POINT)],
    ['dragging a tile', (editor) => editor.beginAdd('cube', FREE_POINT)?.finish()],
    ['dragging a part', (editor) => editor.beginMoveAt(FREE_POINT)?.update(TRAY_POINT)],
    ['orbiting', (editor) => editor.beginOrbit(FREE_POINT)?.update(TRAY_POINT)],
    ['pinching', (editor) => editor.beginScale()?.update(2)],
    ['dragging Turn', (editor) => editor.beginTurn()?.update({ roll: 30 })],
    ['dragging Spin', (editor) => editor.beginSpin()?.update(30)],
    ['dragging Move', (editor) => editor.beginMove(FREE_POINT)?.update(TRAY_POINT)],
    ['stepping', (editor) => editor.editSelectedPart({ type: 'step', axis: 'up', stepCount: 1 })],
    ['pressing Delete', (editor) => editor.editSelectedPart({ type: 'delete' })],
    ['pressing Undo', (editor) => editor.undo()],
    ['pressing Surface', (editor) => editor.beginSurface()],
    ['pressing Parts', (editor) => editor.setPanelView('parts')],
    ['pressing Side', (editor) => editor.showNextSide()],
  ])('changes nothing by %s', (_, runSecondAction) => {
    const editor = createTestEditor();
    editor.beginAdd('rod', FREE_POINT);
    const expectedState = editor.getState();

    runSecondAction(editor);

    expect(editor.getState()).toBe(expectedState);
  });
});

describe.each<[string, (editor: Editor) => void]>([
  ['a switch to AR', (editor) => editor.setRenderer('ar')],
  ['a rotation of the screen', (editor) => editor.updateLayout({ width: 800, height: 400 })],
  ['saving', (editor) => editor.save()],
])('%s during a drag', (_, interrupt) => {
  test('commits the drag', () => {
    const editor = createTestEditor();
    startMove(editor);

    interrupt(editor);

    expect(editor.getState().interaction.kind).toBe('idle');
    expect(editor.getState().history.past).toHaveLength(1);
  });

  test('makes the finger’s later movement change nothing', () => {
    const editor = createTestEditor();
    const session = startMove(editor);
    interrupt(editor);
    const expectedState = editor.getState();

    session.update({ x: 300, y: 300 });
    session.finish();

    expect(editor.getState()).toBe(expectedState);
  });
});

describe('while AR hides the figure', () => {
  test('a drag pauses', () => {
    const editor = showInAr(createTestEditor());
    const session = startMove(editor);
    const expectedParts = getShownParts(editor);

    editor.setArCameraPose(null);
    session.update({ x: 300, y: 300 });

    expect(getShownParts(editor)).toBe(expectedParts);
  });

  test('a paused drag resumes with the figure', () => {
    const editor = showInAr(createTestEditor());
    const session = startMove(editor);
    editor.setArCameraPose(null);

    showInAr(editor);
    session.update({ x: 360, y: 500 });

    expect(getShownParts(editor)[2].position[0]).toBeGreaterThan(0);
  });

  test('undo is rejected', () => {
    const editor = createTestEditor();
    editor.addPart('rod');

    editor.setRenderer('ar');

    expect(editor.undo()).toBe('figureHidden');
  });
});

describe('a surface chosen in the open sheet', () => {
  function previewGold(editor: Editor) {
    editor.beginSurface();
    editor.previewSurface('wood', true);
    editor.previewSurface('gold', true);
    return editor;
  }

  test('is saved on backgrounding', () => {
    const saveParts = jest.fn();

    previewGold(createTestEditor({ saveParts })).save();

    expect(saveParts.mock.lastCall[0][0].surfaceId).toBe('gold');
  });

  test('is reverted by one undo', () => {
    const editor = createTestEditor();
    const expectedParts = getCommittedParts(editor);

    previewGold(editor).undo();

    expect(getShownParts(editor)).toBe(expectedParts);
  });

  test('stays when a tap on another part gives that part the next surface', () => {
    const editor = createTestEditor();
    editor.selectPart('top');
    editor.beginSurface();
    editor.previewSurface('gold', false);

    editor.selectPartAt(getPartScreenPoint(editor, 'base'));
    editor.previewSurface('wood', false);

    expect(getShownParts(editor).map(({ surfaceId }) => surfaceId)).toEqual(['wood', null, 'gold']);
  });

  test('is committed by a tap in empty space', () => {
    const editor = previewGold(createTestEditor());

    editor.selectPartAt(FREE_POINT);

    expect(editor.getState().interaction.kind).toBe('idle');
    expect(getCommittedParts(editor)[0].surfaceId).toBe('gold');
  });

  test('stays a preview when the screen rotates', () => {
    const editor = previewGold(createTestEditor());

    editor.updateLayout({ width: 800, height: 400 });

    expect(editor.getState().interaction.kind).toBe('surface');
  });
});
