import { readFile } from 'node:fs/promises';

import { STLLoader } from 'three/examples/jsm/loaders/STLLoader.js';

import { assertTriangleCount } from './model-limits';
import { getDefaultMaterialLoader, type SourceMesh } from './source-mesh';

const HEADER_BYTE_COUNT = 84;
const TRIANGLE_BYTE_COUNT = 50;

export async function readStl(path: string): Promise<SourceMesh[]> {
  const bytes = await readFile(path);
  assertTriangleCount(countTriangles(bytes));
  // The file's normals are those of the facets, and often zero.
  const geometry = new STLLoader().parse(new Uint8Array(bytes).buffer).deleteAttribute('normal');
  return [{ geometry, loadMaterial: getDefaultMaterialLoader(geometry) }];
}

function countTriangles(bytes: Buffer): number {
  if (bytes.includes('endfacet')) {
    return bytes.toString('latin1').split('endfacet').length - 1;
  }
  const triangleCount = bytes.readUInt32LE(HEADER_BYTE_COUNT - 4);
  if (HEADER_BYTE_COUNT + triangleCount * TRIANGLE_BYTE_COUNT > bytes.length) {
    throw new Error(`${bytes.length} bytes cannot hold the ${triangleCount} declared triangles`);
  }
  return triangleCount;
}
