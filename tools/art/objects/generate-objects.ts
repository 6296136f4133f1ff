import { encodeGlb } from '../mesh/encode-glb';
import { encodeTexture } from '../texture/paint';
import { writeProjectFile } from '../write-project-file';
import { createObjectGeometry, SAMPLE_OBJECTS } from './sample-objects';

export async function generateObjects(): Promise<void> {
  for (const [id, object] of Object.entries(SAMPLE_OBJECTS)) {
    const model = await encodeGlb(id, createObjectGeometry(object));
    const texture = await encodeTexture(object.paintTexture);
    await writeProjectFile(`content/source/models/${id}.glb`, model);
    await writeProjectFile(`content/source/textures/${id}.jpg`, texture);
  }
}
