import type { Accessor, Node, Primitive, Skin, TextureInfo } from '@gltf-transform/core';
import type { Transform } from '@gltf-transform/extensions';
import { BufferAttribute, BufferGeometry, Matrix3, Matrix4, Vector3 } from 'three';

import { getVertexIndices } from './source-mesh';

/** Returns the primitive in scene coordinates, with the UVs that `textureInfo` samples with. */
export function createPrimitiveGeometry(
  primitive: Primitive,
  node: Node,
  textureInfo: TextureInfo | null,
): BufferGeometry {
  const transform = textureInfo?.getExtension<Transform>('KHR_texture_transform');
  const uvSet = transform?.getTexCoord() ?? textureInfo?.getTexCoord() ?? 0;
  const semantics = {
    position: 'POSITION',
    normal: 'NORMAL',
    uv: `TEXCOORD_${uvSet}`,
    color: 'COLOR_0',
  };
  const geometry = new BufferGeometry();
  for (const [name, semantic] of Object.entries(semantics)) {
    const accessor = primitive.getAttribute(semantic);
    if (accessor) {
      geometry.setAttribute(name, readAttribute(accessor));
    }
  }
  if (transform) {
    const matrix = new Matrix3()
      .makeTranslation(...transform.getOffset())
      .multiply(new Matrix3().makeRotation(-transform.getRotation()))
      .multiply(new Matrix3().makeScale(...transform.getScale()));
    (geometry.getAttribute('uv') as BufferAttribute | undefined)?.applyMatrix3(matrix);
  }

  const indexArray = primitive.getIndices()?.getArray();
  const indices = indexArray ? new Uint32Array(indexArray) : getVertexIndices(geometry);
  const skin = node.getSkin();
  if (skin) {
    applySkin(geometry, primitive, skin);
  } else {
    const worldMatrix = new Matrix4().fromArray(node.getWorldMatrix());
    geometry.applyMatrix4(worldMatrix);
    // A negative scale mirrors the triangles, which would turn their back faces outwards.
    if (worldMatrix.determinant() < 0) {
      indices.reverse();
    }
  }
  return geometry.setIndex(new BufferAttribute(indices, 1));
}

/** getElement converts normalised integers to floats, the only component type that Viro reads. */
function readAttribute(accessor: Accessor): BufferAttribute {
  const itemSize = accessor.getElementSize();
  const values = new Float32Array(accessor.getCount() * itemSize);
  const element: number[] = [];
  for (let index = 0; index < accessor.getCount(); index++) {
    values.set(accessor.getElement(index, element), index * itemSize);
  }
  return new BufferAttribute(values, itemSize);
}

/** The joints position a skinned mesh, and its own node does not. The normals are discarded. */
function applySkin(geometry: BufferGeometry, primitive: Primitive, skin: Skin): void {
  const joints = primitive.getAttribute('JOINTS_0');
  const weights = primitive.getAttribute('WEIGHTS_0');
  if (!joints || !weights) {
    return;
  }
  const jointMatrices = skin.listJoints().map((joint, index) => {
    const inverseBind = skin.getInverseBindMatrices()?.getElement<number[]>(index, []);
    return new Matrix4()
      .fromArray(joint.getWorldMatrix())
      .multiply(new Matrix4().fromArray(inverseBind ?? new Matrix4().elements));
  });
  const { position } = geometry.deleteAttribute('normal').attributes;
  const posed = new Vector3();
  const term = new Vector3();
  for (let index = 0; index < position.count; index++) {
    const jointIndices = joints.getElement<number[]>(index, []);
    const jointWeights = weights.getElement<number[]>(index, []);
    posed.setScalar(0);
    jointWeights.forEach((weight, slot) => {
      term.fromBufferAttribute(position, index).applyMatrix4(jointMatrices[jointIndices[slot]]);
      posed.addScaledVector(term, weight);
    });
    posed.divideScalar(jointWeights.reduce((sum, weight) => sum + weight));
    position.setXYZ(index, posed.x, posed.y, posed.z);
  }
}
