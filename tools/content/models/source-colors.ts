import sharp from 'sharp';
import { Color, Triangle, Vector3, type BufferGeometry } from 'three';
import { MeshBVH } from 'three-mesh-bvh';

import { createImageSampler, type ImageSampler } from '../rendering/image-sampler';
import type { MaterialLoader, SourceMesh } from './source-mesh';

// The images of one model share this many pixels, which bounds their memory.
const TOTAL_IMAGE_SIDE_PX = 3072;

/** Writes the linear colour of the surface nearest to `point` to `target`. */
export type SurfaceSampler = (point: Vector3, target: Color) => Color;

interface DecodedMaterial {
  color: Color;
  sampleImage: ImageSampler | null;
}

/** `shape` holds the vertices of all `meshes` in their order. Its triangles get reordered. */
export async function createSurfaceSampler(
  meshes: SourceMesh[],
  shape: BufferGeometry,
): Promise<SurfaceSampler> {
  const materials = await decodeMaterials(meshes);
  const hasVertexColors = meshes.some(({ geometry }) => geometry.hasAttribute('color'));
  const [{ color, sampleImage }] = materials;
  if (new Set(materials).size === 1 && !sampleImage && !hasVertexColors) {
    return (_, target) => target.copy(color);
  }

  const meshIndexByVertex = new Uint32Array(shape.attributes.position.count);
  let vertexCount = 0;
  const vertexOffsets = meshes.map(({ geometry }, meshIndex) => {
    const offset = vertexCount;
    vertexCount += geometry.attributes.position.count;
    meshIndexByVertex.fill(meshIndex, offset, vertexCount);
    return offset;
  });
  const bvh = new MeshBVH(shape);
  const triangle = new Triangle();
  const weights = new Vector3();
  const factor = new Color();

  return (point, target) => {
    const hit = bvh.closestPointToPoint(point)!;
    const [a, b, c] = shape.index!.array.subarray(3 * hit.faceIndex, 3 * hit.faceIndex + 3);
    triangle.setFromAttributeAndIndices(shape.attributes.position, a, b, c);
    if (!triangle.getBarycoord(hit.point, weights)) {
      weights.set(1, 0, 0);
    }
    const meshIndex = meshIndexByVertex[a];
    const offset = vertexOffsets[meshIndex];
    const { attributes } = meshes[meshIndex].geometry;
    const interpolate = (name: string, component: number): number =>
      weights.x * attributes[name].getComponent(a - offset, component) +
      weights.y * attributes[name].getComponent(b - offset, component) +
      weights.z * attributes[name].getComponent(c - offset, component);

    const material = materials[meshIndex];
    target.copy(material.color);
    if (attributes.color) {
      target.multiply(factor.fromArray([0, 1, 2].map((channel) => interpolate('color', channel))));
    }
    if (material.sampleImage && attributes.uv) {
      target.multiply(material.sampleImage(interpolate('uv', 0), interpolate('uv', 1), factor));
    }
    return target;
  };
}

/** Returns one entry for each mesh, and decodes each material once. */
async function decodeMaterials(meshes: SourceMesh[]): Promise<DecodedMaterial[]> {
  const loaders = new Set(meshes.map(({ loadMaterial }) => loadMaterial));
  const sidePx = Math.ceil(TOTAL_IMAGE_SIDE_PX / Math.sqrt(loaders.size + 1));
  const materials = new Map<MaterialLoader, DecodedMaterial>();
  for (const loadMaterial of loaders) {
    const { color, image } = await loadMaterial();
    materials.set(loadMaterial, {
      color,
      sampleImage: image && (await createOpaqueSampler(image, sidePx)),
    });
  }
  return meshes.map(({ loadMaterial }) => materials.get(loadMaterial)!);
}

async function createOpaqueSampler(image: Buffer, maxSidePx: number): Promise<ImageSampler> {
  const opaqueImage = await sharp(image, { failOn: 'error' })
    .removeAlpha()
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return createImageSampler(opaqueImage);
}
