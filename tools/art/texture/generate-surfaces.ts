import { writeSourceFile } from '../sample-source';
import { encodeTexture } from './encode-texture';
import { SURFACE_PAINTERS } from './surfaces';

export async function generateSurfaces(): Promise<void> {
  for (const [id, paintTexture] of Object.entries(SURFACE_PAINTERS)) {
    await writeSourceFile(`textures/${id}.jpg`, await encodeTexture(paintTexture));
  }
}
