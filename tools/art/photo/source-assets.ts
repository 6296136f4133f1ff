import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { WebIO, type Accessor } from '@gltf-transform/core';

import { SOURCE_DIRECTORY } from '../sample-source';
import type { MeshData } from './figure-view';

async function readDirectoryByBaseName<Value>(
  directoryName: string,
  parseFile: (bytes: Buffer) => Promise<Value> | Value,
): Promise<Record<string, Value>> {
  const directory = path.join(SOURCE_DIRECTORY, directoryName);
  const values: Record<string, Value> = {};
  for (const fileName of await readdir(directory)) {
    const bytes = await readFile(path.join(directory, fileName));
    values[path.parse(fileName).name] = await parseFile(bytes);
  }
  return values;
}

function readAccessor(accessor: Accessor | null | undefined): number[] {
  const values = accessor?.getArray();
  if (!values) {
    throw new Error('a model lacks one of POSITION, NORMAL, TEXCOORD_0 and indices');
  }
  return Array.from(values);
}

export function readMeshes(): Promise<Record<string, MeshData>> {
  return readDirectoryByBaseName('models', async (bytes) => {
    const document = await new WebIO().readBinary(bytes);
    const primitive = document.getRoot().listMeshes()[0]?.listPrimitives()[0];
    return {
      positions: readAccessor(primitive?.getAttribute('POSITION')),
      normals: readAccessor(primitive?.getAttribute('NORMAL')),
      uvs: readAccessor(primitive?.getAttribute('TEXCOORD_0')),
      indices: readAccessor(primitive?.getIndices()),
    };
  });
}

export function readTextureUrls(): Promise<Record<string, string>> {
  return readDirectoryByBaseName(
    'textures',
    (bytes) => `data:image/jpeg;base64,${bytes.toString('base64')}`,
  );
}
