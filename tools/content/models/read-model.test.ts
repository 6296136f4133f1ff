import { Extension, WebIO, type Document } from '@gltf-transform/core';
import { validateBytes } from 'gltf-validator';
import { Box3, BoxGeometry, SphereGeometry, Triangle, Vector3 } from 'three';

import { writeTestFile } from '../testing/test-files';
import { encodeModel } from './encode-model';
import { getVertexIndices, readModel } from './read-model';

async function writeUnitCube(editDocument: (document: Document) => void, io = new WebIO()) {
  const document = await io.readBinary(new Uint8Array(await encodeModel(new BoxGeometry())));
  editDocument(document);
  return writeTestFile('model.glb', Buffer.from(await io.writeBinary(document)));
}

function addSecondCube(document: Document) {
  const [node] = document.getRoot().listNodes();
  node.addChild(document.createNode().setMesh(node.getMesh()).setTranslation([3, 0, 0]));
}

test('bakes all nodes into one centred geometry whose longest side is sizeM', async () => {
  const geometry = await readModel(await writeUnitCube(addSecondCube), 0.5);

  const { min, max } = new Box3().setFromArray(geometry.attributes.position.array);
  expect([...min, ...max]).toEqual([-0.25, -0.0625, -0.0625, 0.25, 0.0625, 0.0625]);
});

test('encodes a baked model as valid glTF', async () => {
  const model = await encodeModel(await readModel(await writeUnitCube(addSecondCube), 0.5));

  const { issues } = await validateBytes(new Uint8Array(model));

  expect(issues).toMatchObject({ numErrors: 0, numWarnings: 0 });
});

test('keeps triangles facing outwards under a negative scale', async () => {
  const path = await writeUnitCube((document) =>
    document.getRoot().listNodes()[0].setScale([-1, 1, 1]),
  );

  const geometry = await readModel(path, 1);

  const [a, b, c] = getVertexIndices(geometry);
  const triangle = new Triangle().setFromAttributeAndIndices(geometry.attributes.position, a, b, c);
  expect(triangle.getNormal(new Vector3()).dot(triangle.a)).toBeGreaterThan(0);
});

test.each([
  ['NORMAL', 'has no normals'],
  ['TEXCOORD_0', 'has no UVs'],
])('rejects a model without %s', async (semantic, expectedMessage) => {
  const path = await writeUnitCube((document) =>
    document.getRoot().listMeshes()[0].listPrimitives()[0].getAttribute(semantic)?.dispose(),
  );

  await expect(readModel(path, 1)).rejects.toThrow(expectedMessage);
});

test('rejects a scene without a mesh', async () => {
  const path = await writeUnitCube((document) => document.getRoot().listNodes()[0].setMesh(null));

  await expect(readModel(path, 1)).rejects.toThrow('contains no shape');
});

test('rejects a model with too many triangles', async () => {
  const path = writeTestFile('model.glb', await encodeModel(new SphereGeometry(1, 100, 51)));

  await expect(readModel(path, 1)).rejects.toThrow('has 10,000 triangles');
});

test.each(['', 'v 0 0 0\nv 1 0 0\n'])('rejects %j, which is not a GLB', async (text) => {
  await expect(readModel(writeTestFile('model.glb', text), 1)).rejects.toThrow(
    'is not a valid GLB',
  );
});

test('names a required extension', async () => {
  class DracoExtension extends Extension {
    static override EXTENSION_NAME = 'KHR_draco_mesh_compression';
    override readonly extensionName = DracoExtension.EXTENSION_NAME;
    read = () => this;
    write = () => this;
  }
  const path = await writeUnitCube(
    (document) => document.createExtension(DracoExtension).setRequired(true),
    new WebIO().registerExtensions([DracoExtension]),
  );

  await expect(readModel(path, 1)).rejects.toThrow('needs KHR_draco_mesh_compression');
});
