import { GLView } from 'expo-gl';

import { THUMBNAIL_SIZE } from './draw-thumbnail';

/** Decodes the PNG at `localUri` in a headless GL context. Returns RGBA, top row first. */
export async function readDeviceThumbnail(localUri: string): Promise<Uint8Array> {
  const { width, height } = THUMBNAIL_SIZE;
  const gl = await GLView.createContextAsync();
  try {
    const texture = gl.createTexture();
    gl.bindTexture(gl.TEXTURE_2D, texture);
    // expo-gl decodes any object with a `localUri`. A file that it cannot decode reads as zeros.
    const image = { localUri } as unknown as TexImageSource;
    gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, image);
    gl.bindFramebuffer(gl.FRAMEBUFFER, gl.createFramebuffer());
    gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, texture, 0);
    const pixels = new Uint8Array(4 * width * height);
    gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
    return pixels;
  } finally {
    await GLView.destroyContextAsync(gl);
  }
}
