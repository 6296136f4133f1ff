import type { Part } from '@/domain/creation';
import { drawThumbnail, THUMBNAIL_SIZE } from '@/rendering/three/draw-thumbnail';
import type { ModelLibrary } from '@/services/model-library';

/** Draws `parts` as a phone does, then copies the framebuffer to a canvas to encode a PNG. */
export async function renderBrowserThumbnail(
  modelLibrary: ModelLibrary,
  parts: readonly Part[],
  frontAzimuthRad: number,
): Promise<Blob> {
  const { width, height } = THUMBNAIL_SIZE;
  const canvas = new OffscreenCanvas(width, height);
  const gl = canvas.getContext('webgl2', { antialias: false });
  if (!gl) {
    throw new Error('getContext("webgl2") returned null');
  }

  try {
    drawThumbnail(gl, modelLibrary, parts, frontAzimuthRad);
    gl.bindFramebuffer(gl.DRAW_FRAMEBUFFER, null);
    gl.blitFramebuffer(0, 0, width, height, 0, 0, width, height, gl.COLOR_BUFFER_BIT, gl.NEAREST);
    return await canvas.convertToBlob({ type: 'image/png' });
  } finally {
    // Chromium allows 16 live contexts and then discards the oldest, which may be on screen.
    gl.getExtension('WEBGL_lose_context')?.loseContext();
  }
}
