import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { setConsoleFunction } from 'three';

// Replaces expo-gl, so that fiber's native Canvas and three's renderer run in Jest:
//   jest.mock('expo-gl', () => require('@/tests/support/mock-expo-gl'));

const SAMPLER_2D_TYPE = 0x8b5e;
const SAMPLER_NAMES = ['map', 'matcap'];

// fiber causes these warnings when it creates and releases a canvas, on a phone too.
const EXPECTED_WARNING_PATTERN = /^THREE\.Clock|WEBGL_lose_context/;

setConsoleFunction((level, message, ...details) => {
  if (!EXPECTED_WARNING_PATTERN.test(message)) {
    console[level](message, ...details);
  }
});

export const glRecord = {
  /** One entry for each `endFrameEXP` call. */
  drawCallCountsByFrame: [] as number[],
  /** The number of ended frames at the last `flushEXP` call. */
  flushedFrameCount: 0,
  viewport: [] as number[],
  contextRefs: [] as WeakRef<object>[],
};

export function resetGlRecord() {
  glRecord.drawCallCountsByFrame = [];
  glRecord.flushedFrameCount = 0;
  glRecord.viewport = [];
  glRecord.contextRefs = [];
}

/** A context on which every call succeeds. The value of a constant is its own name. */
function createStubContext() {
  let drawCallCount = 0;
  const parameters: Record<string, unknown> = {
    VERSION: 'WebGL 2.0',
    VIEWPORT: [0, 0, 1, 1],
    SCISSOR_BOX: [0, 0, 1, 1],
    ACTIVE_ATTRIBUTES: 0,
    ACTIVE_UNIFORMS: SAMPLER_NAMES.length,
  };
  const members: Record<string | symbol, unknown> = {
    then: undefined,
    drawingBufferWidth: 1,
    drawingBufferHeight: 1,
    getParameter: (name: string) => parameters[name] ?? 4096,
    getProgramParameter: (_program: object, name: string) => parameters[name] ?? true,
    getActiveUniform: (_program: object, index: number) => ({
      name: SAMPLER_NAMES[index],
      type: SAMPLER_2D_TYPE,
    }),
    getExtension: () => null,
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
    viewport: (...rectangle: number[]) => (glRecord.viewport = rectangle),
    drawElements: () => (drawCallCount += 1),
    flushEXP: () => (glRecord.flushedFrameCount = glRecord.drawCallCountsByFrame.length),
    endFrameEXP() {
      glRecord.drawCallCountsByFrame.push(drawCallCount);
      drawCallCount = 0;
    },
  };
  const context = new Proxy(members, {
    get(target, name) {
      if (name in target || typeof name === 'symbol') {
        return target[name];
      }
      return name === name.toUpperCase() ? name : () => ({});
    },
  });
  glRecord.contextRefs.push(new WeakRef(context));
  return context;
}

export function GLView({ onContextCreate }: { onContextCreate: (context: object) => void }) {
  useEffect(() => onContextCreate(createStubContext()), [onContextCreate]);
  return null;
}

GLView.createContextAsync = async () => createStubContext();
GLView.takeSnapshotAsync = jest.fn();
GLView.destroyContextAsync = jest.fn();

/** fiber's Canvas creates its GL view after its first layout. */
export function layOutCanvas(width = 360, height = 600) {
  const container = screen.getByTestId('scene-canvas', { includeHiddenElements: true });
  const canvasView = container.find(({ props }) => props.onLayout);
  fireEvent(canvasView, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}
