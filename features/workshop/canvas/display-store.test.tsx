import { createTestEditor, getCommittedParts } from '@/tests/support/create-test-editor';

import { createDisplayStore, syncDisplayStore, SETTLE_DURATION_MS } from './display-store';

jest.useFakeTimers();

/** Releases the top cube of a tower in the air beside it. */
function dropCube(isMotionReduced: boolean) {
  const editor = createTestEditor();
  const displayStore = createDisplayStore(editor);
  syncDisplayStore(displayStore, editor, isMotionReduced);
  const getDrawnHeight = () => displayStore.getState().parts[2].position[1];
  editor.selectPart('top');
  const session = editor.beginMove({ x: 0, y: 0 })!;
  session.update({ x: -190, y: -60 });
  const releaseHeight = getDrawnHeight();
  session.finish();
  return { getDrawnHeight, releaseHeight, restHeight: getCommittedParts(editor)[2].position[1] };
}

test('draws a released part between its release and rest heights', () => {
  const { getDrawnHeight, releaseHeight, restHeight } = dropCube(false);

  jest.advanceTimersByTime(SETTLE_DURATION_MS / 2);

  expect(getDrawnHeight()).toBeLessThan(releaseHeight);
  expect(getDrawnHeight()).toBeGreaterThan(restHeight);
});

test('settles a released part in under 300 ms', () => {
  const { getDrawnHeight, restHeight } = dropCube(false);

  jest.advanceTimersByTime(299);

  expect(getDrawnHeight()).toBe(restHeight);
});

test('settles at once when motion is reduced', () => {
  const { getDrawnHeight, restHeight } = dropCube(true);

  expect(getDrawnHeight()).toBe(restHeight);
});
