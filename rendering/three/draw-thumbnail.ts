import { WebGLRenderer } from 'three';

import type { Part } from '@/domain/creation';
import { frameBounds, getCameraPose } from '@/domain/orbit-camera';
import type { ModelLibrary } from '@/services/model-library';

import { getExhibitAngles, getExhibitBounds } from './scene/exhibit-framing';
import { createFigureScene } from './scene/figure-scene';

/**
 * Pixels. expo-gl cannot multisample off screen, so the image is larger than its card and is
 * smoothed by scaling down. iOS divides each side by the screen scale, so both are multiples of 6.
 */
export const THUMBNAIL_SIZE = { width: 720, height: 900 } as const;

/** Draws `parts` on a transparent background. Returns the framebuffer, which stays bound. */
export function drawThumbnail(
  gl: WebGL2RenderingContext,
  modelLibrary: ModelLibrary,
  parts: readonly Part[],
  frontAzimuthRad: number,
): WebGLFramebuffer {
  const aspectRatio = THUMBNAIL_SIZE.width / THUMBNAIL_SIZE.height;
  const bounds = getExhibitBounds(parts, modelLibrary);
  const orbit = frameBounds(bounds, aspectRatio, getExhibitAngles(frontAzimuthRad));
  const { scene, camera, setParts, setCameraPose } = createFigureScene(modelLibrary, 'tall');
  setParts(parts);
  setCameraPose(getCameraPose(orbit), aspectRatio);

  const renderer = new WebGLRenderer({ canvas: createCanvasAdapter(gl), alpha: true });
  const framebuffer = bindNewFramebuffer(gl);
  // The viewport of a headless context does not follow the size of its framebuffer.
  renderer.setViewport(0, 0, THUMBNAIL_SIZE.width, THUMBNAIL_SIZE.height);
  renderer.render(scene, camera);
  renderer.dispose();
  return framebuffer;
}

/** A headless context has no canvas. These are the members that `WebGLRenderer` uses. */
function createCanvasAdapter(gl: WebGL2RenderingContext): HTMLCanvasElement {
  const canvas = {
    ...THUMBNAIL_SIZE,
    getContext: (): WebGL2RenderingContext => gl,
    addEventListener: (): void => undefined,
    removeEventListener: (): void => undefined,
  };
  return canvas as unknown as HTMLCanvasElement;
}

/** A snapshot needs the framebuffer's handle, which a `WebGLRenderTarget` does not expose. */
function bindNewFramebuffer(gl: WebGL2RenderingContext): WebGLFramebuffer {
  const framebuffer = gl.createFramebuffer();
  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
  attachRenderbuffer(gl, gl.COLOR_ATTACHMENT0, gl.RGBA8);
  attachRenderbuffer(gl, gl.DEPTH_ATTACHMENT, gl.DEPTH_COMPONENT24);
  return framebuffer;
}

function attachRenderbuffer(gl: WebGL2RenderingContext, attachment: GLenum, format: GLenum): void {
  const renderbuffer = gl.createRenderbuffer();
  gl.bindRenderbuffer(gl.RENDERBUFFER, renderbuffer);
  gl.renderbufferStorage(gl.RENDERBUFFER, format, THUMBNAIL_SIZE.width, THUMBNAIL_SIZE.height);
  gl.framebufferRenderbuffer(gl.FRAMEBUFFER, attachment, gl.RENDERBUFFER, renderbuffer);
}
