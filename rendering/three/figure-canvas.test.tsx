import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { act, cleanupAsync, render, screen } from '@testing-library/react-native';
import { BufferGeometry, EventDispatcher, Material, Texture } from 'three';

import { MAX_PART_COUNT, type Part } from '@/domain/creation';
import { FRONT_ANGLES, getCameraPose } from '@/domain/orbit-camera';
import { buildPart } from '@/tests/support/build-part';
import { loadTestModelLibrary } from '@/tests/support/load-test-model-library';
import { glRecord, layOutCanvas, resetGlRecord } from '@/tests/support/mock-expo-gl';
import { testContent } from '@/tests/support/test-content';

import { FigureCanvas } from './figure-canvas';

jest.mock('expo-gl', () => require('@/tests/support/mock-expo-gl'));
jest.useFakeTimers();

const { objects } = testContent;
const CAMERA_POSE = getCameraPose({ ...FRONT_ANGLES, target: [0, 0.2, 0], distance: 2 });
const PARTS = Array.from({ length: MAX_PART_COUNT }, (_, index) =>
  buildPart({ id: `part-${index}`, objectId: objects[index % objects.length].id }),
);

async function runFrames() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function mountCanvas() {
  const modelLibrary = await loadTestModelLibrary();
  const createElement = (parts: Part[]) => (
    <FigureCanvas modelLibrary={modelLibrary} parts={parts} cameraPose={CAMERA_POSE} plinth="low" />
  );
  render(createElement(PARTS));
  layOutCanvas();
  await runFrames();

  async function setParts(parts: Part[]) {
    screen.rerender(createElement(parts));
    await runFrames();
  }
  return { setParts };
}

describe('frames', () => {
  beforeEach(resetGlRecord);

  test('draws each part, the plinth and the shadow in one call each', async () => {
    await mountCanvas();

    expect(glRecord.drawCallCountsByFrame.at(-1)).toBe(MAX_PART_COUNT + 2);
  });

  test('draws no frame while idle', async () => {
    await mountCanvas();
    resetGlRecord();

    await runFrames();

    expect(glRecord.drawCallCountsByFrame).toHaveLength(0);
  });

  test('draws no frame for a render with the same props', async () => {
    const { setParts } = await mountCanvas();
    resetGlRecord();

    await setParts(PARTS);

    expect(glRecord.drawCallCountsByFrame).toHaveLength(0);
  });

  test('draws one frame when the parts change', async () => {
    const { setParts } = await mountCanvas();
    resetGlRecord();

    await setParts(PARTS.slice(1));

    expect(glRecord.drawCallCountsByFrame).toHaveLength(1);
  });
});

describe('after 50 mounts', () => {
  const MOUNT_COUNT = 50;
  // React and fiber keep their most recent roots in module variables.
  const MAX_RETAINED_MOUNT_COUNT = 2;
  const listenerRefs: WeakRef<object>[] = [];
  const resources: { type: object; ref: WeakRef<object> }[] = [];

  function countRetained(refs: WeakRef<object>[]) {
    return refs.filter((ref) => ref.deref()).length;
  }

  function expectReleased(refs: WeakRef<object>[]) {
    const countPerMount = refs.length / MOUNT_COUNT;
    expect(countPerMount).toBeGreaterThanOrEqual(1);
    expect(countRetained(refs)).toBeLessThanOrEqual(countPerMount * MAX_RETAINED_MOUNT_COUNT);
  }

  beforeAll(async () => {
    // A renderer adds a dispose listener to everything that it uploads. A Jest spy would retain both.
    const { addEventListener } = EventDispatcher.prototype;
    EventDispatcher.prototype.addEventListener = function (eventName, listener) {
      const type = [BufferGeometry, Material, Texture].find((type) => this instanceof type);
      if (type) {
        resources.push({ type, ref: new WeakRef(this) });
        listenerRefs.push(new WeakRef(listener));
      }
      addEventListener.call(this, eventName, listener);
    };
    resetGlRecord();
    for (let index = 0; index < MOUNT_COUNT; index++) {
      await mountCanvas();
      await cleanupAsync();
      await runFrames();
    }
    EventDispatcher.prototype.addEventListener = addEventListener;

    jest.clearAllMocks();
    await setImmediate();
    setFlagsFromString('--expose-gc');
    runInNewContext('gc')();
  });

  test.each([BufferGeometry, Material, Texture])('releases each %p', (type) => {
    expectReleased(resources.filter((resource) => resource.type === type).map(({ ref }) => ref));
  });

  test('releases the dispose listeners', () => {
    expectReleased(listenerRefs);
  });

  test('releases the GL contexts', () => {
    expectReleased(glRecord.contextRefs);
  });

  test('leaves no timer or animation frame pending', () => {
    expect(jest.getTimerCount()).toBe(0);
  });
});
