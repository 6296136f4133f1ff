import { Color, type BufferGeometry } from 'three';

import { sceneColors } from '@/constants/colors';

export interface SourceMaterial {
  /** Linear. It is multiplied by the image and by the vertex colours. */
  color: Color;
  image: Buffer | null;
}

/** Only called when the colours are needed, so a missing image does not matter otherwise. */
export type MaterialLoader = () => Promise<SourceMaterial>;

/** The triangles of a model file that share a material, in the coordinates of its scene. */
export interface SourceMesh {
  /** Has float positions, and may have an index, normals, linear colours and glTF's UVs. */
  geometry: BufferGeometry;
  /** The same function for all meshes of one material. */
  loadMaterial: MaterialLoader;
}

const loadWhiteMaterial: MaterialLoader = async () => ({ color: new Color(), image: null });

const loadNeutralMaterial: MaterialLoader = async () => ({
  color: new Color(sceneColors.neutralSurface),
  image: null,
});

/** For a mesh without a material. White leaves vertex colours unchanged. */
export function getDefaultMaterialLoader(geometry: BufferGeometry): MaterialLoader {
  return geometry.hasAttribute('color') ? loadWhiteMaterial : loadNeutralMaterial;
}

/** Three for each triangle. */
export function getVertexIndices({ index, attributes }: BufferGeometry): Uint32Array {
  return index
    ? new Uint32Array(index.array)
    : new Uint32Array(attributes.position.count).map((_, vertexIndex) => vertexIndex);
}

/** OBJ and PLY put v = 0 at the bottom of the image, and glTF at the top. */
export function flipUvs({ attributes: { uv } }: BufferGeometry): void {
  for (let index = 0; index < (uv?.count ?? 0); index++) {
    uv.setY(index, 1 - uv.getY(index));
  }
}
