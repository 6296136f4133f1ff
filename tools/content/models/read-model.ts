import { extname } from 'node:path';

import { InvalidFileError } from '../problem';
import { assertTriangleCount, EXPORT_REMEDY } from './model-limits';
import { readGltf } from './read-gltf';
import { readObj } from './read-obj';
import { readPly } from './read-ply';
import { readStl } from './read-stl';
import { getVertexIndices, type SourceMesh } from './source-mesh';

const READERS: Partial<Record<string, (path: string) => Promise<SourceMesh[]>>> = {
  '.glb': readGltf,
  '.gltf': readGltf,
  '.obj': readObj,
  '.stl': readStl,
  '.ply': readPly,
};

const FORMAT_NAMES: Partial<Record<string, string>> = {
  '.3ds': 'a 3D Studio model',
  '.3mf': 'a 3MF print file',
  '.blend': 'a Blender project',
  '.dae': 'a COLLADA model',
  '.e57': 'an E57 point cloud',
  '.fbx': 'an FBX model',
  '.mtl': 'the material list of an OBJ model',
  '.skp': 'a SketchUp project',
  '.step': 'a STEP drawing',
  '.stp': 'a STEP drawing',
  '.usdz': 'a USDZ model',
  '.zip': 'a ZIP archive',
};

/** Returns the file's triangles. Rejects with an InvalidFileError for a format or size. */
export async function readModel(path: string): Promise<SourceMesh[]> {
  const extension = extname(path).toLowerCase();
  const readMeshes = READERS[extension];
  if (!readMeshes) {
    throw new InvalidFileError(
      `is ${FORMAT_NAMES[extension] ?? 'in another format'}. Models must be .glb, .gltf, .obj, .stl or .ply files.`,
      extension === '.zip' ? 'Unpack it, and enter the name of the model in it.' : EXPORT_REMEDY,
    );
  }
  const meshes = await readMeshes(path);
  assertTriangleCount(meshes.reduce((sum, mesh) => sum + countValidTriangles(mesh), 0));
  return meshes;
}

function countValidTriangles({ geometry }: SourceMesh): number {
  const { array, count } = geometry.attributes.position;
  const indices = getVertexIndices(geometry);
  if (indices.length % 3 > 0 || indices.some((index) => index >= count)) {
    throw new Error('a triangle refers to a vertex that does not exist');
  }
  if (!array.every(Number.isFinite)) {
    throw new Error('a vertex position is missing or not a number');
  }
  return indices.length / 3;
}
