import pLimit from 'p-limit';
import { BufferAttribute, BufferGeometry, Color, Triangle, Vector3 } from 'three';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

import { InvalidFileError } from '../problem';
import { bakeTexture } from './bake-texture';
import { addBackFaces, isOpenMesh, orientOutwards } from './mesh-sides';
import { EXPORT_REMEDY, MAX_BUILT_TRIANGLE_COUNT } from './model-limits';
import { fitGeometry } from './orient-model';
import { readModel } from './read-model';
import { simplifyMesh } from './simplify-mesh';
import { createSurfaceSampler } from './source-colors';
import { getVertexIndices, type SourceMesh } from './source-mesh';
import { unwrapMesh } from './unwrap-mesh';

// In textures. UVs into a colour palette cover less, and UVs in millimetres more.
const UV_AREA_RANGE = { min: 0.05, max: 200 };

/** One mesh with one texture, as the app draws it. Its position and size are arbitrary. */
export interface PreparedModel {
  /** Indexed, with positions, normals and UVs on which any surface fits. */
  geometry: BufferGeometry;
  /** An image for those UVs, or null if the given texture is. */
  bakedTexture: Buffer | null;
}

// A large scan needs most of the tool's memory.
const runExclusively = pLimit(1);

/**
 * `texture` replaces the model's own colours; null keeps them. A small model with normals, good
 * UVs and a `texture` stays as its author made it. Rejects with an InvalidFileError.
 */
export function prepareModel(
  path: string,
  texture: Buffer | null,
  bakedSidePx: number,
): Promise<PreparedModel> {
  return runExclusively(async () => {
    try {
      const meshes = await readModel(path);
      const geometry = texture && mergeIfDrawable(meshes);
      return geometry
        ? { geometry, bakedTexture: null }
        : await rebuildModel(meshes, texture, bakedSidePx);
    } catch (cause) {
      if (cause instanceof InvalidFileError) {
        throw cause;
      }
      const predicate = `cannot be read. (${(cause as Error).message})`;
      throw new InvalidFileError(predicate, EXPORT_REMEDY, { cause });
    }
  });
}

function mergeAttributes(meshes: SourceMesh[], names: string[]): BufferGeometry {
  const parts = meshes.map(({ geometry }) => {
    const part = new BufferGeometry().setIndex(new BufferAttribute(getVertexIndices(geometry), 1));
    names.forEach((name) => part.setAttribute(name, geometry.attributes[name]));
    return part;
  });
  // Merging copies the indices into a plain array, which is slow and needless for one mesh.
  return parts.length === 1 ? parts[0] : mergeGeometries(parts);
}

function mergeIfDrawable(meshes: SourceMesh[]): BufferGeometry | null {
  const indexCount = meshes.reduce(
    (sum, { geometry }) => sum + getVertexIndices(geometry).length,
    0,
  );
  const hasAttributes = meshes.every(
    ({ geometry: { attributes } }) => attributes.normal && attributes.uv,
  );
  if (indexCount > 3 * MAX_BUILT_TRIANGLE_COUNT || !hasAttributes) {
    return null;
  }
  const geometry = mergeAttributes(meshes, ['position', 'normal', 'uv']);
  const uvArea = measureUvArea(geometry);
  return uvArea >= UV_AREA_RANGE.min && uvArea <= UV_AREA_RANGE.max ? geometry : null;
}

function measureUvArea(geometry: BufferGeometry): number {
  const { uv } = geometry.attributes;
  const corners = Array.from(
    getVertexIndices(geometry),
    (index) => new Vector3(uv.getX(index), uv.getY(index)),
  );
  let area = 0;
  for (let offset = 0; offset < corners.length; offset += 3) {
    area += new Triangle(...corners.slice(offset, offset + 3)).getArea();
  }
  return area;
}

/** Simplifies and unwraps the shape, then copies the original's colours onto it. */
async function rebuildModel(
  meshes: SourceMesh[],
  texture: Buffer | null,
  bakedSidePx: number,
): Promise<PreparedModel> {
  const shape = fitGeometry(mergeAttributes(meshes, ['position']), 1);
  const simplified = orientOutwards(await simplifyMesh(shape, MAX_BUILT_TRIANGLE_COUNT));
  const isOpen = isOpenMesh(simplified);
  const front = await unwrapMesh(
    isOpen ? await simplifyMesh(simplified, MAX_BUILT_TRIANGLE_COUNT / 2) : simplified,
    bakedSidePx,
  );
  const geometry = isOpen ? addBackFaces(front) : front;

  if (texture && !meshes.every((mesh) => mesh.geometry.hasAttribute('uv'))) {
    return { geometry, bakedTexture: null };
  }
  // A given texture may have been painted for the file's UVs, so it is read through them.
  const coloredMeshes = texture ? replaceColors(meshes, texture) : meshes;
  const sampleSurface = await createSurfaceSampler(coloredMeshes, shape);
  return { geometry, bakedTexture: await bakeTexture(front, sampleSurface, bakedSidePx) };
}

function replaceColors(meshes: SourceMesh[], image: Buffer): SourceMesh[] {
  const loadMaterial: SourceMesh['loadMaterial'] = async () => ({ color: new Color(), image });
  return meshes.map(({ geometry }) => ({
    geometry: geometry.deleteAttribute('color'),
    loadMaterial,
  }));
}
