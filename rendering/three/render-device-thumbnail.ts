import { GLView } from 'expo-gl';
import { AppState } from 'react-native';

import type { Part } from '@/domain/creation';
import type { ModelLibrary } from '@/services/model-library';

import { drawThumbnail, THUMBNAIL_SIZE } from './draw-thumbnail';

/** Renders `parts` in a headless GL context. Returns the URI of a PNG in the cache directory. */
export async function renderDeviceThumbnail(
  modelLibrary: ModelLibrary,
  parts: readonly Part[],
  frontAzimuthRad: number,
): Promise<string> {
  const gl = await GLView.createContextAsync();
  try {
    // iOS suspends the GL queue of an inactive app, and a GL query would block the JS thread.
    if (AppState.currentState !== 'active') {
      throw new Error(`Cannot render a thumbnail in app state "${AppState.currentState}"`);
    }
    const framebuffer = drawThumbnail(gl, modelLibrary, parts, frontAzimuthRad);
    // expo-gl batches GL calls, and a snapshot runs only the batches that have been ended.
    gl.endFrameEXP();
    // Blocks until they are drawn. iOS skips drawing while inactive, but still takes the snapshot.
    gl.flushEXP();
    const snapshot = await GLView.takeSnapshotAsync(gl, {
      framebuffer,
      rect: { x: 0, y: 0, ...THUMBNAIL_SIZE },
      format: 'png',
    });
    return snapshot.localUri;
  } finally {
    await GLView.destroyContextAsync(gl);
  }
}
