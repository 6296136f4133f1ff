import {
  BoxGeometry,
  ConeGeometry,
  CylinderGeometry,
  SphereGeometry,
  TorusGeometry,
  Vector3,
  type BufferGeometry,
} from 'three';

import { getById } from '@/domain/content';
import type { GetGeometry } from '@/domain/figure/figure';
import { getFigureBounds } from '@/domain/figure/figure-bounds';
import { getLevelAxes, projectPoint } from '@/domain/figure/projection';
import type { Editor } from '@/features/workshop/editor/create-editor';
import { getViewport } from '@/features/workshop/editor/editor-state';
import { createHeadlessEditor } from '@/tools/bench/figure/headless-editor';
import { createSeededRandom } from '@/tools/seeded-random';

/** In the sizes of the sample's objects, which a museum replaces. */
const GEOMETRIES: Record<string, BufferGeometry> = {
  pebble: new SphereGeometry(0.045, 24, 12).scale(1.55, 1, 1),
  sphere: new SphereGeometry(0.045, 24, 12),
  ring: new TorusGeometry(0.045, 0.015, 8, 24),
  bottle: new CylinderGeometry(0.014, 0.034, 0.18),
  spoon: new BoxGeometry(0.03, 0.18, 0.01),
  cone: new ConeGeometry(0.043, 0.14),
};

export const getGeometry: GetGeometry = (objectId) => GEOMETRIES[objectId];

const DROP_ERROR = 10;

/**
 * Returns a function that drags `objectId` from the tray onto a part and returns the new part's id.
 * `x` and `y` run from -1 to 1 across that part, and each drop is DROP_ERROR points off.
 */
function createDropper(editor: Editor, seed: string) {
  const random = createSeededRandom(seed);
  return (objectId: string, targetId: string, x: number, y: number) => {
    const viewport = getViewport(editor.getState())!;
    const bounds = getFigureBounds(
      [getById(editor.getState().history.present, targetId)],
      editor.getGeometry,
    );
    const { right } = getLevelAxes(viewport.cameraPose);
    const halfSize = bounds.getSize(new Vector3()).divideScalar(2);
    const target = bounds
      .getCenter(new Vector3())
      .add(right.multiplyScalar(x).setY(y).multiply(halfSize));
    const point = projectPoint(viewport, target)!;
    const angle = random(0, 2 * Math.PI);
    editor
      .beginAdd(objectId, {
        x: point.x + DROP_ERROR * Math.cos(angle),
        y: point.y + DROP_ERROR * Math.sin(angle),
      })!
      .finish();
    return editor.getState().selectedPartId!;
  };
}

function startWithBody(seed: string) {
  const editor = createHeadlessEditor(getGeometry, [], Object.keys(GEOMETRIES));
  editor.addPart('pebble');
  return { editor, body: editor.getState().selectedPartId!, drop: createDropper(editor, seed) };
}

/** Six gestures: the body, Symmetry, and one drop each for legs, head, arms and eyes. */
export function buildPerson(seed: string, legObjectId: string) {
  const { editor, body, drop } = startWithBody(seed);
  editor.setSymmetry(true);
  drop(legObjectId, body, 0.5, -1);
  const head = drop('sphere', body, 0, 1.1);
  drop('spoon', body, 1, 0.2);
  drop('ring', head, 0.4, 0.25);
  return { parts: editor.getState().history.present, body, head };
}

/** Seven gestures, all from the front: the body, four legs, a head and a tail. */
export function buildAnimal(seed: string, legObjectId: string) {
  const { editor, body, drop } = startWithBody(seed);
  [-0.55, 0.55, -0.55, 0.55].forEach((x) => drop(legObjectId, body, x, -1));
  drop('sphere', body, 0.9, 0.7);
  drop('cone', body, -1, 0.3);
  return { parts: editor.getState().history.present, body };
}
