import { readFile } from 'node:fs/promises';

import { BufferAttribute, Color, type BufferGeometry } from 'three';
import { PLYLoader } from 'three/examples/jsm/loaders/PLYLoader.js';

import { resolveLink } from './linked-files';
import { assertTriangleCount } from './model-limits';
import {
  flipUvs,
  getDefaultMaterialLoader,
  getVertexIndices,
  type SourceMesh,
} from './source-mesh';

export async function readPly(path: string): Promise<SourceMesh[]> {
  const bytes = await readFile(path);
  const header = bytes.toString('utf8', 0, Math.max(bytes.indexOf('end_header'), 0));
  const faceCount = Number(/^element face (\d+)/m.exec(header)?.[1] ?? 0);
  assertTriangleCount(faceCount);
  const imageLinks = Array.from(
    header.matchAll(/^comment TextureFile (.*\S)/gim),
    ([, link]) => link,
  );

  const geometry = new PLYLoader().parse(new Uint8Array(bytes).buffer).deleteAttribute('normal');
  // PLYLoader skips larger faces and those that a truncated file lacks.
  if (getVertexIndices(geometry).length / 3 < faceCount) {
    throw new Error('some faces are missing or have more than four corners');
  }
  convertPositionsToFloat32(geometry);
  flipUvs(geometry);

  const loadImageMaterial: SourceMesh['loadMaterial'] = async () => {
    if (imageLinks.length > 1) {
      throw new Error(`it has ${imageLinks.length} texture files, and only one can be read`);
    }
    return { color: new Color(), image: await readFile(resolveLink(path, imageLinks[0])) };
  };
  if (imageLinks.length > 0 && geometry.hasAttribute('uv')) {
    return [{ geometry: geometry.deleteAttribute('color'), loadMaterial: loadImageMaterial }];
  }
  return [{ geometry, loadMaterial: getDefaultMaterialLoader(geometry) }];
}

/** A PLY file may hold integers or doubles. Offsets from the first vertex keep the precision. */
function convertPositionsToFloat32(geometry: BufferGeometry): void {
  const { array } = geometry.attributes.position;
  const positions = new Float32Array(array.length).map(
    (_, index) => array[index] - array[index % 3],
  );
  geometry.setAttribute('position', new BufferAttribute(positions, 3));
}
