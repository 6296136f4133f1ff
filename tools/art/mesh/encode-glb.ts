import { Document, WebIO } from '@gltf-transform/core';
import type { BufferGeometry } from 'three';

const ATTRIBUTES = [
  { semantic: 'POSITION', name: 'position', type: 'VEC3' },
  { semantic: 'NORMAL', name: 'normal', type: 'VEC3' },
  { semantic: 'TEXCOORD_0', name: 'uv', type: 'VEC2' },
] as const;

/** Writes the subset of glTF that Viro loads: float attributes and one material without maps. */
export function encodeGlb(modelName: string, geometry: BufferGeometry): Promise<Uint8Array> {
  if (!geometry.index) {
    throw new Error(`geometry of model "${modelName}" has no index`);
  }
  const document = new Document();
  const buffer = document.createBuffer();
  const indices = Uint16Array.from(geometry.index.array);
  const primitive = document
    .createPrimitive()
    .setMaterial(document.createMaterial(modelName).setMetallicFactor(0))
    .setIndices(document.createAccessor('', buffer).setArray(indices));
  for (const { semantic, name, type } of ATTRIBUTES) {
    const values = Float32Array.from(geometry.getAttribute(name).array);
    primitive.setAttribute(
      semantic,
      document.createAccessor('', buffer).setType(type).setArray(values),
    );
  }
  const node = document
    .createNode(modelName)
    .setMesh(document.createMesh(modelName).addPrimitive(primitive));
  document.getRoot().setDefaultScene(document.createScene().addChild(node));
  return new WebIO().writeBinary(document);
}
