import { Vector3 } from 'three';

import { MAX_PART_COUNT } from '@/domain/creation';
import { projectPoint } from '@/domain/figure/projection';
import { MAX_SCALE } from '@/domain/figure/scaling';
import { buildCube } from '@/tests/support/build-figure';
import {
  createTestEditor,
  getCommittedParts,
  getPartScreenPoint,
  getShownParts,
} from '@/tests/support/create-test-editor';

import { getViewport } from './editor-state';

jest.useFakeTimers();

const CUBE = buildCube('cube', [0, 0.05, 0]);

describe('adding', () => {
  test('selects the new part', () => {
    const editor = createTestEditor();

    editor.addPart('rod');

    expect(editor.getState().selectedPartId).toBe(getCommittedParts(editor)[3].id);
  });

  test('rejects an object that is not collected', () => {
    expect(createTestEditor().addPart('sphere')).toBe('objectLocked');
  });

  test('rejects a part beyond MAX_PART_COUNT', () => {
    const initialParts = Array.from({ length: MAX_PART_COUNT }, (_, index) =>
      buildCube(`cube-${index}`, [0, 0.05, 0]),
    );

    expect(createTestEditor({ initialParts }).addPart('cube')).toBe('partLimit');
  });
});

describe('selection', () => {
  test('is the part under the fingertip', () => {
    const editor = createTestEditor();

    editor.selectPartAt(getPartScreenPoint(editor, 'middle'));

    expect(editor.getState().selectedPartId).toBe('middle');
  });

  test('is required for an edit of the selected part', () => {
    expect(createTestEditor().editSelectedPart({ type: 'delete' })).toBe('noSelection');
  });

  test('is cleared when undo removes the selected part', () => {
    const editor = createTestEditor();
    editor.addPart('rod');

    editor.undo();

    expect(editor.getState().selectedPartId).toBeNull();
  });
});

describe('history', () => {
  test('keeps redo when the selection changes', () => {
    const editor = createTestEditor();
    editor.addPart('rod');
    editor.undo();

    editor.selectPart('base');
    editor.redo();

    expect(getCommittedParts(editor)).toHaveLength(4);
  });

  test('records no step for enlarging a part at MAX_SCALE', () => {
    const editor = createTestEditor({ initialParts: [{ ...CUBE, scale: MAX_SCALE }] });
    editor.selectPart('cube');

    expect(editor.editSelectedPart({ type: 'scaleStep', stepCount: 1 })).toBe('maxScale');
    expect(editor.getState().history.past).toEqual([]);
  });
});

describe('the last part of a finished work', () => {
  test('cannot be deleted', () => {
    const editor = createTestEditor({ initialParts: [CUBE], isCreationFinished: () => true });
    editor.selectPart('cube');

    expect(editor.editSelectedPart({ type: 'delete' })).toBe('lastPart');
    expect(getCommittedParts(editor)).toEqual([CUBE]);
  });

  test('cannot be undone', () => {
    const editor = createTestEditor({ initialParts: [], isCreationFinished: () => true });
    editor.addPart('cube');

    expect(editor.undo()).toBe('lastPart');
    expect(getCommittedParts(editor)).toHaveLength(1);
  });
});

describe('a guide', () => {
  function startGuide() {
    const editor = createTestEditor({ initialParts: [] });
    editor.setGuide('bird');
    return { editor, getStep: () => editor.getState().guide?.step };
  }

  test('advances on a tapped object', () => {
    const { editor, getStep } = startGuide();

    editor.addPart('rod');

    expect(getStep()?.filledSlotCount).toBe(1);
  });

  test('advances on a dragged object', () => {
    const { editor, getStep } = startGuide();

    editor.beginAdd('rod', { x: 20, y: 200 })?.finish();

    expect(getStep()?.filledSlotCount).toBe(1);
  });

  test('previews an object that is dragged onto the figure in its slot', () => {
    const { editor } = startGuide();
    editor.addPart('cube');
    const [{ id }] = getCommittedParts(editor);
    const session = editor.beginAdd('rod', getPartScreenPoint(editor, id))!;
    const previewedParts = getShownParts(editor);

    session.finish();

    expect(getCommittedParts(editor)).toEqual(previewedParts);
  });

  test('adds the suggested object on a tap on the ghost', () => {
    const { editor, getStep } = startGuide();
    const [{ objectId, position }] = getStep()!.ghostParts;

    editor.selectPartAt(projectPoint(getViewport(editor.getState())!, new Vector3(...position))!);

    expect(getCommittedParts(editor)).toMatchObject([{ objectId, position }]);
  });

  test('turns off Symmetry, whose switch it hides', () => {
    const editor = createTestEditor({ initialParts: [] });
    editor.setSymmetry(true);

    editor.setGuide('bird');

    expect(editor.getState().isSymmetryEnabled).toBe(false);
  });

  test('returns to the previous slot on undo', () => {
    const { editor, getStep } = startGuide();
    editor.addPart('cube');

    editor.undo();

    expect(getStep()?.filledSlotCount).toBe(0);
  });

  test('keeps its parts when it is closed', () => {
    const { editor } = startGuide();
    editor.addPart('cube');

    editor.setGuide(null);

    expect(editor.getState().guide).toBeNull();
    expect(getCommittedParts(editor)).toHaveLength(1);
  });
});
