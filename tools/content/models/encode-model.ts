import { Document, WebIO, type Accessor, type GLTF } from '@gltf-transform/core';
import type { BufferGeometry } from 'three';

import { createCollisionIndices } from './collision-mesh';
import { getVertexIndices } from './source-mesh';

/** Writes the subset of glTF that Viro loads: one mesh, float attributes, no maps or extensions. */
export async function encodeModel(geometry: BufferGeometry): Promise<Buffer> {
  const document = new Document();
  const buffer = document.createBuffer();
  const createAttribute = (name: string, type: GLTF.AccessorType): Accessor =>
    document
      .createAccessor('', buffer)
      .setType(type)
      .setArray(Float32Array.from(geometry.attributes[name].array));

  const vertexIndices = getVertexIndices(geometry);
  const IndexArray = geometry.attributes.position.count < 0xffff ? Uint16Array : Uint32Array;
  const primitive = document
    .createPrimitive()
    .setAttribute('POSITION', createAttribute('position', 'VEC3'))
    .setAttribute('NORMAL', createAttribute('normal', 'VEC3'))
    .setAttribute('TEXCOORD_0', createAttribute('uv', 'VEC2'))
    .setIndices(document.createAccessor('', buffer).setArray(new IndexArray(vertexIndices)))
    .setExtras({ collisionIndices: await createCollisionIndices(geometry, vertexIndices) })
    .setMaterial(document.createMaterial('surface').setMetallicFactor(0));
  const node = document.createNode().setMesh(document.createMesh().addPrimitive(primitive));
  document.getRoot().setDefaultScene(document.createScene().addChild(node));
  return Buffer.from(await new WebIO().writeBinary(document));
}
