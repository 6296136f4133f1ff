import type { Page } from '@playwright/test';

interface WebglCounters {
  /** Frames of all canvases. three clears the colour buffer once for each. */
  frameCount: number;
  /** The most draw calls that one frame has made. */
  maxDrawCallCount: number;
  /** Contexts that have drawn a frame and have not been released. */
  liveContextCount: number;
}

declare global {
  interface Window {
    readWebglCounters: () => WebglCounters;
  }
}

/**
 * An init script that makes WebGL throw wherever expo-gl does, and counts frames and draw calls.
 * Playwright serialises the function, so it refers to nothing outside itself.
 */
export function restrictWebgl(): void {
  // Every UNIMPL_NATIVE_METHOD in expo-gl/common/EXWebGLMethods*.cpp.
  const unimplementedMethods = [
    'clientWaitSync',
    'compressedTexImage2D',
    'compressedTexImage3D',
    'compressedTexSubImage2D',
    'compressedTexSubImage3D',
    'deleteSync',
    'fenceSync',
    'getActiveUniformBlockParameter',
    'getBufferSubData',
    'getFramebufferAttachmentParameter',
    'getRenderbufferParameter',
    'getSyncParameter',
    'getTexParameter',
    'getUniform',
    'getVertexAttrib',
    'getVertexAttribOffset',
    'isSync',
    'renderbufferStorageMultisample',
    'waitSync',
  ] as const;
  const drawMethods = [
    'drawArrays',
    'drawArraysInstanced',
    'drawElements',
    'drawElementsInstanced',
  ] as const;
  const { prototype } = WebGL2RenderingContext;
  const contexts = new Set<WebGL2RenderingContext>();
  let frameCount = 0;
  let drawCallCount = 0;
  let maxDrawCallCount = 0;

  function observeMethod(
    name: keyof WebGL2RenderingContext,
    onCall: (context: WebGL2RenderingContext) => void,
  ): void {
    const method = prototype[name] as (...parameters: unknown[]) => unknown;
    Object.assign(prototype, {
      [name](this: WebGL2RenderingContext, ...parameters: unknown[]) {
        onCall(this);
        return method.apply(this, parameters);
      },
    });
  }

  for (const name of unimplementedMethods) {
    observeMethod(name, () => {
      const error = new Error(`expo-gl does not implement ${name}()`);
      // three catches errors from some GL calls, and the test must still fail.
      reportError(error);
      throw error;
    });
  }
  for (const name of drawMethods) {
    observeMethod(name, () => {
      drawCallCount += 1;
      maxDrawCallCount = Math.max(maxDrawCallCount, drawCallCount);
    });
  }
  observeMethod('clear', (context) => {
    contexts.add(context);
    frameCount += 1;
    drawCallCount = 0;
  });

  window.readWebglCounters = () => ({
    frameCount,
    maxDrawCallCount,
    liveContextCount: [...contexts].filter((context) => !context.isContextLost()).length,
  });
}

export function readWebglCounters(page: Page): Promise<WebglCounters> {
  return page.evaluate(() => window.readWebglCounters());
}

/** Returns how many GL frames the page draws during its next 20 animation frames. */
export function countUpcomingFrames(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const initialFrameCount = window.readWebglCounters().frameCount;
    for (let index = 0; index < 20; index++) {
      await new Promise(requestAnimationFrame);
    }
    return window.readWebglCounters().frameCount - initialFrameCount;
  });
}
