import { Vector3 } from 'three';

import type { Part } from '@/domain/creation';
import type { GetGeometry } from '@/domain/figure/figure';
import { getFigureBounds } from '@/domain/figure/figure-bounds';
import { getJoinCandidates } from '@/domain/figure/part-tree';
import { projectPoint } from '@/domain/figure/projection';
import { getCameraPose } from '@/domain/orbit-camera';
import type { Editor } from '@/features/workshop/editor/create-editor';
import type { GestureSession } from '@/features/workshop/editor/editor-core';
import { getViewport } from '@/features/workshop/editor/editor-state';
import { createHeadlessEditor, OBJECT_IDS } from '@/tools/bench/figure/headless-editor';
import { pickItem, SIDES } from '@/tools/bench/figure/seeded-figure';
import { createSeededRandom, type RandomSource } from '@/tools/seeded-random';

export interface EditRecord {
  /** Identifies the edit in a failure message. */
  label: string;
  name: string;
  before: readonly Part[];
  /** Taken before the edit, so that it also shows a mutation of `before`. */
  beforeJson: string;
  after: readonly Part[];
  afterUndo: readonly Part[];
  selectedPartId: string | null;
  eyePoint: Vector3;
}

function runGesture<Input>(session: GestureSession<Input> | null, input: Input) {
  session?.update(input);
  session?.finish();
}

function createEdits(editor: Editor, random: RandomSource): Record<string, () => unknown> {
  const getParts = () => editor.getState().history.present;
  const pickStepCount = () => pickItem([-3, -1, 1, 3], random);
  const pickPoint = () => {
    const position = new Vector3(...(pickItem(getParts(), random)?.position ?? [0, 0, 0]));
    const { x, y } = projectPoint(getViewport(editor.getState())!, position) ?? { x: 195, y: 400 };
    const spread = pickItem([15, 50, 150], random);
    return { x: x + random(-spread, spread), y: y + random(-spread, spread) };
  };
  const { editSelectedPart } = editor;

  return {
    add: () => editor.addPart(pickItem(OBJECT_IDS, random)),
    drop: () => editor.beginAdd(pickItem(OBJECT_IDS, random), pickPoint())?.finish(),
    duplicate: () => editSelectedPart({ type: 'duplicate' }),
    mirror: () => editSelectedPart({ type: 'mirror' }),
    delete: () => editSelectedPart({ type: 'delete' }),
    move: () => runGesture(editor.beginMove(pickPoint()), pickPoint()),
    turn: () => runGesture(editor.beginTurn(), { roll: random(-180, 180), pitch: random(-90, 90) }),
    spin: () => runGesture(editor.beginSpin(), random(-180, 180)),
    pinch: () => runGesture(editor.beginScale(), 2 ** random(-2, 2)),
    scaleStep: () => editSelectedPart({ type: 'scaleStep', stepCount: pickStepCount() }),
    step() {
      const axis = pickItem(
        ['right', 'up', 'forward', 'roll', 'pitch', 'yaw', 'spin'] as const,
        random,
      );
      editSelectedPart({ type: 'step', axis, stepCount: pickStepCount() });
    },
    join() {
      const { selectedPartId } = editor.getState();
      const parent =
        selectedPartId && pickItem(getJoinCandidates(getParts(), selectedPartId), random);
      const side = pickItem(SIDES, random);
      return parent && editSelectedPart({ type: 'join', parentPartId: parent.id, side });
    },
  };
}

/** Makes `editCount` seeded edits, each on a random part, from a random camera, as in AR. */
export function recordRandomEdits(getGeometry: GetGeometry, seed: string, editCount: number) {
  const random = createSeededRandom(seed);
  const editor = createHeadlessEditor(getGeometry);
  const edits = createEdits(editor, random);
  const names = [...Object.keys(edits), 'add', 'drop', 'drop', 'move'];
  const getParts = () => editor.getState().history.present;
  editor.setRenderer('ar');

  return Array.from({ length: editCount }, (_, index): EditRecord => {
    const before = getParts();
    const beforeJson = JSON.stringify(before);
    const bounds = getFigureBounds(before, getGeometry).expandByPoint(new Vector3());
    const cameraPose = getCameraPose({
      target: bounds.getCenter(new Vector3()).toArray(),
      distance: random(2, 5) * Math.max(bounds.getSize(new Vector3()).length(), 0.4),
      azimuth: random(0, 2 * Math.PI),
      elevation: random(0.03, 1.4),
    });
    editor.setArCameraPose(cameraPose);
    editor.setSymmetry(random(0, 1) < 0.5);
    editor.selectPart(pickItem(before, random)?.id ?? null);

    const name = pickItem(names, random);
    edits[name]();
    const after = getParts();
    const { selectedPartId } = editor.getState();
    let afterUndo = after;
    if (after !== before) {
      editor.undo();
      afterUndo = getParts();
      editor.redo();
    }
    // The stage's camera rises with a figure that is lifted.
    const riseM =
      before.length > 0 && after.length > 0 ? after[0].position[1] - before[0].position[1] : 0;
    const eyePoint = new Vector3(...cameraPose.position).add(new Vector3(0, riseM, 0));
    return {
      label: `${name} at edit ${index} of seed ${seed}`,
      name,
      before,
      beforeJson,
      after,
      afterUndo,
      selectedPartId,
      eyePoint,
    };
  });
}
