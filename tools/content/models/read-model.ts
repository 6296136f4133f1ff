import { readFile } from 'node:fs/promises';

import { Logger, Primitive, WebIO, type Accessor, type Document } from '@gltf-transform/core';
import { validateBytes } from 'gltf-validator';
import { Box3, BufferAttribute, BufferGeometry, Matrix4, Vector3 } from 'three';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

import { formatCount, InvalidFileError } from '../problem';

// Keeps a figure of 40 parts within 200,000 triangles.
const MAX_TRIANGLE_COUNT = 5000;

const EXPORT_REMEDY =
  'Export it again from the 3D program as "glTF Binary (.glb)", with normals and UVs and without compression.';

/**
 * Bakes a GLB's scene into one indexed geometry, centred on its bounding box, whose longest side
 * is `sizeM`. Rejects with an InvalidFileError for a model that the app could not draw.
 */
export async function readModel(path: string, sizeM: number): Promise<BufferGeometry> {
  const root = (await parseGlb(new Uint8Array(await readFile(path)))).getRoot();
  const geometries: BufferGeometry[] = [];
  (root.getDefaultScene() ?? root.listScenes().at(0))?.traverse((node) => {
    const worldMatrix = new Matrix4().fromArray(node.getWorldMatrix());
    for (const primitive of node.getMesh()?.listPrimitives() ?? []) {
      geometries.push(bakePrimitive(primitive, worldMatrix));
    }
  });

  const bounds = new Box3();
  for (const { attributes } of geometries) {
    bounds.union(new Box3().setFromArray(attributes.position.array));
  }
  const longestSide = Math.max(...bounds.getSize(new Vector3()));
  if (longestSide === 0) {
    throw new InvalidFileError('contains no shape.', EXPORT_REMEDY);
  }

  const geometry = mergeGeometries(geometries);
  const triangleCount = getVertexIndices(geometry).length / 3;
  if (triangleCount > MAX_TRIANGLE_COUNT) {
    throw new InvalidFileError(
      `has ${formatCount(triangleCount, 'triangle')}, too many for a phone to draw 40 times.`,
      `Reduce it to ${formatCount(MAX_TRIANGLE_COUNT, 'triangle')} or fewer, for example with "Decimate" in Blender.`,
    );
  }
  const scale = sizeM / longestSide;
  return geometry.center().scale(scale, scale, scale);
}

export function getVertexIndices({ index, attributes }: BufferGeometry): number[] {
  return index ? [...index.array] : [...Array(attributes.position.count).keys()];
}

async function parseGlb(bytes: Uint8Array): Promise<Document> {
  const { issues, info } = await validateBytes(bytes, { format: 'glb' });
  if (info?.extensionsRequired) {
    const extensions = info.extensionsRequired.join(', ');
    throw new InvalidFileError(
      `needs ${extensions}, which the camera view cannot load.`,
      EXPORT_REMEDY,
    );
  }
  const error = issues.messages.find(({ severity }) => severity === 0);
  if (error) {
    throw new InvalidFileError(`is not a valid GLB model. (${error.message})`, EXPORT_REMEDY);
  }
  const io = new WebIO().setLogger(new Logger(Logger.Verbosity.SILENT));
  return io.readBinary(bytes).catch((cause: Error) => {
    throw new InvalidFileError(`cannot be read. (${cause.message})`, EXPORT_REMEDY, { cause });
  });
}

function bakePrimitive(primitive: Primitive, worldMatrix: Matrix4): BufferGeometry {
  if (primitive.getMode() !== Primitive.Mode.TRIANGLES) {
    throw new InvalidFileError('is not made of triangles only.', EXPORT_REMEDY);
  }
  const geometry = new BufferGeometry()
    .setAttribute('position', readAttribute(primitive.getAttribute('POSITION'), 'positions'))
    .setAttribute('normal', readAttribute(primitive.getAttribute('NORMAL'), 'normals'))
    .setAttribute('uv', readAttribute(primitive.getAttribute('TEXCOORD_0'), 'UVs'))
    .applyMatrix4(worldMatrix);

  const indices = [...(primitive.getIndices()?.getArray() ?? getVertexIndices(geometry))];
  // A negative scale mirrors the triangles, which would turn their back faces outwards.
  return geometry.setIndex(worldMatrix.determinant() < 0 ? indices.reverse() : indices);
}

function readAttribute(accessor: Accessor | null, description: string): BufferAttribute {
  if (!accessor) {
    throw new InvalidFileError(`has no ${description}.`, EXPORT_REMEDY);
  }
  // getElement converts normalised integers to floats, the only component type that Viro reads.
  const values = Array.from({ length: accessor.getCount() }, (_, index) =>
    accessor.getElement<number[]>(index, []),
  );
  return new BufferAttribute(new Float32Array(values.flat()), accessor.getElementSize());
}
