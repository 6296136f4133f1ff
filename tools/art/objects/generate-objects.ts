import { encodeModel } from '@/tools/content/models/encode-model';

import { writeSourceFile } from '../sample-source';
import { encodeTexture } from '../texture/encode-texture';
import { getObjectGeometry, SAMPLE_OBJECTS } from './sample-objects';

export async function generateObjects(): Promise<void> {
  for (const [id, object] of Object.entries(SAMPLE_OBJECTS)) {
    await writeSourceFile(`models/${id}.glb`, await encodeModel(getObjectGeometry(object)));
    await writeSourceFile(`textures/${id}.jpg`, await encodeTexture(object.paintTexture));
  }
}
