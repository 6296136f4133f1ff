import { BufferAttribute, MathUtils, type BufferGeometry } from 'three';
import { mergeVertices, toCreasedNormals } from 'three/examples/jsm/utils/BufferGeometryUtils.js';
import { Atlas, Initialize } from 'watlas';

import { getVertexIndices } from './source-mesh';

const CREASE_ANGLE = MathUtils.degToRad(55);
// toCreasedNormals merges positions within 0.01, and xatlas skips triangles below a fixed area.
const WORKING_SCALE = 1000;
const CHART_PADDING_PX = 2;

/**
 * Gives a welded `geometry`, whose longest side is 1, normals and UVs. The UVs do not overlap and
 * have an even density, so they suit a baked texture and a repeating surface alike.
 */
export async function unwrapMesh(
  geometry: BufferGeometry,
  textureSidePx: number,
): Promise<BufferGeometry> {
  const scaled = geometry.clone().scale(WORKING_SCALE, WORKING_SCALE, WORKING_SCALE);
  const cornerUvs = await computeCornerUvs(scaled, textureSidePx);
  const unwrapped = toCreasedNormals(scaled, CREASE_ANGLE)
    .setAttribute('position', geometry.toNonIndexed().attributes.position)
    .setAttribute('uv', new BufferAttribute(cornerUvs, 2));
  return mergeVertices(unwrapped, 1e-6);
}

/** Two components for each corner of each triangle. */
async function computeCornerUvs(
  geometry: BufferGeometry,
  textureSidePx: number,
): Promise<Float32Array> {
  await Initialize();
  const indices = getVertexIndices(geometry);
  const atlas = new Atlas();
  try {
    atlas.addMesh({
      vertexPositionData: geometry.attributes.position.array as Float32Array,
      vertexCount: geometry.attributes.position.count,
      vertexPositionStride: 3 * Float32Array.BYTES_PER_ELEMENT,
      indexData: indices,
      indexCount: indices.length,
    });
    atlas.generate({}, { resolution: textureSidePx, padding: CHART_PADDING_PX });
    const mesh = atlas.getMesh(0);
    const atlasIndices = new Uint32Array(mesh.indexCount);
    mesh.getIndexArray(atlasIndices);
    const sidePx = Math.max(atlas.width, atlas.height);
    return Float32Array.from(
      [...atlasIndices].flatMap((index) => mesh.getVertex(index).uv),
      (coordinate) => coordinate / sidePx,
    );
  } finally {
    atlas.delete();
  }
}
