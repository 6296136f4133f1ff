import { act, render } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { FRONT_ANGLES, getCameraPose } from '@/domain/orbit-camera';
import { buildPart } from '@/tests/support/build-part';
import { loadTestModelLibrary } from '@/tests/support/load-test-model-library';
import { glRecord, layOutCanvas, resetGlRecord } from '@/tests/support/mock-expo-gl';
import { testContent } from '@/tests/support/test-content';

import type { StageFrame } from './scene/stage-frame';
import { StageCanvas } from './stage-canvas';

jest.mock('expo-gl', () => require('@/tests/support/mock-expo-gl'));
jest.useFakeTimers();

const PART = buildPart({ objectId: testContent.objects[0].id });
// The part, the plinth, its shadow and the front marker.
const BASE_DRAW_CALL_COUNT = 4;

async function runFrames() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function mountStage() {
  const frameStore = createStore<StageFrame>(() => ({
    parts: [PART],
    ghostParts: [],
    frontAzimuthRad: 0,
    cameraPose: getCameraPose({ ...FRONT_ANGLES, target: [0, 0.2, 0], distance: 2 }),
  }));
  const frameSource = { getFrame: frameStore.getState, subscribe: frameStore.subscribe };
  render(<StageCanvas modelLibrary={await loadTestModelLibrary()} frameSource={frameSource} />);
  layOutCanvas();
  await runFrames();
  resetGlRecord();
  return frameStore;
}

test('draws no frame while idle', async () => {
  await mountStage();

  await runFrames();

  expect(glRecord.drawCallCountsByFrame).toEqual([]);
});

test('draws several changes in one frame', async () => {
  const frameStore = await mountStage();

  frameStore.setState({ parts: [{ ...PART, scale: 2 }] });
  frameStore.setState({ parts: [{ ...PART, scale: 3 }] });
  await runFrames();

  expect(glRecord.drawCallCountsByFrame).toEqual([BASE_DRAW_CALL_COUNT]);
});

test.each([
  ['an outline around the selected part', { selectedPart: PART }, 1],
  ['a ghost and its outline', { ghostParts: [PART] }, 2],
])('draws %s', async (_, marks, addedDrawCallCount) => {
  const frameStore = await mountStage();

  frameStore.setState(marks);
  await runFrames();

  expect(glRecord.drawCallCountsByFrame).toEqual([BASE_DRAW_CALL_COUNT + addedDrawCallCount]);
});
