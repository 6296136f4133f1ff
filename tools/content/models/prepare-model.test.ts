import { readFileSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';

import type { Document, Primitive } from '@gltf-transform/core';
import { KHRTextureBasisu, KHRTextureTransform } from '@gltf-transform/extensions';
import { draco, meshopt } from '@gltf-transform/functions';
import { validateBytes } from 'gltf-validator';
import { MeshoptEncoder } from 'meshoptimizer';
import sharp from 'sharp';
import {
  BoxGeometry,
  Color,
  Mesh,
  PlaneGeometry,
  Raycaster,
  SphereGeometry,
  Triangle,
  Vector3,
  type BufferGeometry,
} from 'three';
import { STLExporter } from 'three/examples/jsm/exporters/STLExporter.js';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

import { createImageSampler } from '../rendering/image-sampler';
import { formatPly, writeGltf } from '../testing/model-files';
import { createTestDirectory, getFixturePath, writeTestFile } from '../testing/test-files';
import { encodeModel } from './encode-model';
import { fitGeometry, measureGeometry } from './orient-model';
import { prepareModel, type PreparedModel } from './prepare-model';
import { getVertexIndices } from './source-mesh';

const RED_OVER_BLUE_SVG =
  '<svg width="16" height="16"><rect width="16" height="16" fill="blue"/><rect width="16" height="8" fill="red"/></svg>';
const SQUARE_OBJ = `mtllib square.mtl
v 0 0 0\nv 1 0 0\nv 1 1 0\nv 0 1 0\nvt 0 0\nvt 1 0\nvt 1 1\nvt 0 1
usemtl first\nf 1/1 2/2 3/3\nusemtl second\nf 1/1 3/3 4/4\n`;

let redOverBlue: Buffer;

beforeAll(async () => {
  redOverBlue = await sharp(Buffer.from(RED_OVER_BLUE_SVG)).png().toBuffer();
});

/** A small baked texture keeps the tests fast. */
function prepareSmallModel(path: string, texture: Buffer | null) {
  return prepareModel(path, texture, 64);
}

function writeModel(
  editDocument?: (document: Document, primitive: Primitive) => unknown,
  geometry?: BufferGeometry,
  name = 'model.glb',
) {
  return writeGltf(join(createTestDirectory(), name), editDocument, geometry);
}

function addTexture(document: Document, primitive: Primitive) {
  const texture = document.createTexture().setImage(redOverBlue).setMimeType('image/png');
  primitive.getMaterial()!.setBaseColorTexture(texture.setURI('colors.png'));
}

function writeStl(geometry: BufferGeometry, binary = true) {
  const data = new STLExporter().parse(new Mesh(geometry), { binary });
  return writeTestFile('model.STL', typeof data === 'string' ? data : Buffer.from(data.buffer));
}

/** The front face that a viewer at `side` of the z axis sees at (`x`, `y`) of the fitted model. */
function castRay(geometry: BufferGeometry, x: number, y: number, side = 1) {
  const raycaster = new Raycaster(new Vector3(x, y, 2 * side), new Vector3(0, 0, -side));
  return raycaster.intersectObject(new Mesh(fitGeometry(geometry, 1))).at(0);
}

async function getHue({ geometry, bakedTexture }: PreparedModel, x: number, y: number) {
  const { x: u, y: v } = castRay(geometry, x, y)!.uv!;
  const channels = (await createImageSampler(bakedTexture!))(u, v, new Color()).toArray();
  return ['red', 'green', 'blue'].filter((_, index) => channels[index] > 0.5).join('+');
}

function getProportions({ geometry }: PreparedModel) {
  return [...measureGeometry(fitGeometry(geometry, 1))].map((side) => Number(side.toFixed(2)));
}

function countTriangles({ geometry }: PreparedModel) {
  return getVertexIndices(geometry).length / 3;
}

describe('shape', () => {
  const box = new BoxGeometry(400, 200, 100);

  test.each<[string, () => Promise<string> | string]>([
    ['glTF with a separate buffer', () => writeModel(undefined, box, 'model.gltf')],
    ['Draco', () => writeModel((document) => document.transform(draco()), box)],
    [
      'meshopt',
      () => writeModel((document) => document.transform(meshopt({ encoder: MeshoptEncoder })), box),
    ],
    ['binary STL', () => writeStl(box)],
    ['text STL', () => writeStl(box, false)],
    ['STL in a tiny unit', () => writeStl(box.clone().scale(1e-7, 1e-7, 1e-7))],
  ])('reads %s', async (_, writeFile) => {
    const model = await prepareSmallModel(await writeFile(), redOverBlue);

    expect(getProportions(model)).toEqual([1, 0.5, 0.25]);
  });

  test("ignores an OBJ's loose edges", async () => {
    const path = writeTestFile('square.obj', `${SQUARE_OBJ}v 0 0 9\nl 1 5\n`);

    expect(getProportions(await prepareSmallModel(path, redOverBlue))).toEqual([1, 1, 0]);
  });

  test('merges all nodes at their positions', async () => {
    const path = await writeModel((document) => {
      const [node] = document.getRoot().listNodes();
      node.addChild(document.createNode().setMesh(node.getMesh()).setTranslation([3, 0, 0]));
    });

    expect(getProportions(await prepareSmallModel(path, redOverBlue))).toEqual([1, 0.25, 0.25]);
  });

  test('poses a skinned mesh by its joints', async () => {
    const path = await writeModel((document, primitive) => {
      const createVectors = (array: Uint8Array<ArrayBuffer> | Float32Array<ArrayBuffer>) =>
        document
          .createAccessor('', document.getRoot().listBuffers()[0])
          .setType('VEC4')
          .setArray(array);
      primitive
        .setAttribute('JOINTS_0', createVectors(new Uint8Array(96)))
        .setAttribute('WEIGHTS_0', createVectors(new Float32Array(96).fill(0.25)));
      const [node] = document.getRoot().listNodes();
      node.setSkin(document.createSkin().addJoint(document.createNode().setScale([1, 2, 1])));
    });

    expect(getProportions(await prepareSmallModel(path, redOverBlue))).toEqual([0.5, 1, 0.5]);
  });

  test('keeps a small model with normals, UVs and a texture as it is', async () => {
    const { geometry } = await prepareSmallModel(await writeModel(undefined, box), redOverBlue);

    expect([...geometry.attributes.uv.array]).toEqual([...box.attributes.uv.array]);
  });

  test('simplifies a large model and keeps its surface', async () => {
    const model = await prepareSmallModel(writeStl(new SphereGeometry(1, 128, 64)), redOverBlue);

    expect(countTriangles(model)).toBeLessThanOrEqual(5000);
    expect(castRay(model.geometry, 0.3, 0.01)?.point.z).toBeCloseTo(0.4, 2);
  });

  test('simplifies a model of many separate pieces', async () => {
    const pieces = Array.from({ length: 900 }, (_, index) =>
      new BoxGeometry().translate(
        2 * (index % 10),
        2 * (Math.floor(index / 10) % 10),
        2 * Math.floor(index / 100),
      ),
    );

    const model = await prepareSmallModel(writeStl(mergeGeometries(pieces)), redOverBlue);

    expect(countTriangles(model)).toBeLessThanOrEqual(5000);
    expect(getProportions(model)[1]).toBeGreaterThan(0.9);
  });

  test.each<[string, () => Promise<string> | string]>([
    [
      'a negative scale',
      () => writeModel((document) => document.getRoot().listNodes()[0].setScale([-1, 1, 1])),
    ],
    ['an inside-out mesh', () => writeStl(new BoxGeometry().scale(-1, 1, 1))],
  ])('turns the triangles of %s outwards', async (_, writeFile) => {
    const { geometry } = await prepareSmallModel(await writeFile(), redOverBlue);

    expect(castRay(geometry, 0.1, 0.2)?.point.z).toBeCloseTo(0.5);
  });

  test('makes an open mesh visible from behind', async () => {
    const { geometry } = await prepareSmallModel(writeStl(new PlaneGeometry()), redOverBlue);

    expect(castRay(geometry, 0.1, 0.2, -1)?.normal?.z).toBeCloseTo(-1);
  });

  test('a rebuilt model encodes as valid glTF', async () => {
    const { geometry } = await prepareSmallModel(
      writeStl(new SphereGeometry(1, 16, 8, 0, 4)),
      null,
    );

    const { issues } = await validateBytes(new Uint8Array(await encodeModel(geometry)));

    expect(issues).toMatchObject({ numErrors: 0, numWarnings: 0 });
  });
});

describe('UVs', () => {
  test.each<[string, (uvs: NonNullable<ReturnType<Primitive['getAttribute']>>) => unknown]>([
    ['missing', (uvs) => uvs.dispose()],
    ['all in one point', (uvs) => uvs.getArray()!.fill(0.25)],
  ])('that are %s are replaced with evenly spread ones', async (_, editUvs) => {
    const path = await writeModel((_, primitive) => editUvs(primitive.getAttribute('TEXCOORD_0')!));

    const { geometry } = await prepareSmallModel(path, redOverBlue);

    const { uv } = geometry.toNonIndexed().attributes;
    const corners = Array.from({ length: uv.count }, (_, i) => new Vector3(uv.getX(i), uv.getY(i)));
    const areas = Array.from({ length: 12 }, (_, index) =>
      new Triangle(...corners.slice(3 * index, 3 * index + 3)).getArea(),
    );
    expect(Math.min(...areas)).toBeGreaterThan(0.8 * Math.max(...areas));
  });
});

describe('colours', () => {
  // PlaneGeometry has v = 0 at its bottom edge, so the image is upside down on it.
  const plane = new PlaneGeometry();

  test('keeps a glTF texture', async () => {
    const model = await prepareSmallModel(await writeModel(addTexture, plane, 'model.gltf'), null);

    expect([await getHue(model, 0, 0.25), await getHue(model, 0, -0.25)]).toEqual(['blue', 'red']);
  });

  test('applies a texture transform', async () => {
    const path = await writeModel((document, primitive) => {
      addTexture(document, primitive);
      const transform = document.createExtension(KHRTextureTransform).createTransform();
      const textureInfo = primitive.getMaterial()!.getBaseColorTextureInfo()!;
      textureInfo.setExtension('KHR_texture_transform', transform.setOffset([0, 0.5]));
    }, plane);

    expect(await getHue(await prepareSmallModel(path, null), 0, 0.25)).toBe('red');
  });

  test('keeps a KTX2 texture', async () => {
    const path = await writeModel((document, primitive) => {
      addTexture(document, primitive);
      document.createExtension(KHRTextureBasisu).setRequired(true);
      const image = readFileSync(getFixturePath('red-over-blue.ktx2'));
      document.getRoot().listTextures()[0].setImage(image).setMimeType('image/ktx2');
    }, plane);

    expect(await getHue(await prepareSmallModel(path, null), 0, -0.25)).toBe('red');
  });

  test("reads a given texture through a simplified model's former UVs", async () => {
    const path = await writeModel(undefined, new PlaneGeometry(1, 1, 60, 60));

    expect(await getHue(await prepareSmallModel(path, redOverBlue), 0.1, -0.25)).toBe('red');
  });

  test("keeps an OBJ's materials, also when they name a path of another machine", async () => {
    const path = writeTestFile('square.obj', SQUARE_OBJ);
    const library = 'newmtl first\nKd 0 1 0\nnewmtl second\nmap_Kd -s 1 1 1 C:\\Scans\\My Map.PNG';
    writeTestFile('square.mtl', library, dirname(path));
    writeTestFile('maps/my map.png', redOverBlue, dirname(path));

    const model = await prepareSmallModel(path, null);

    expect([await getHue(model, 0.3, 0), await getHue(model, -0.3, 0.3)]).toEqual(['green', 'red']);
  });

  test("keeps a PLY's vertex colours", async () => {
    const vertices = ['0 0 0 0 0 255', '1 0 0 0 0 255', '1 1 0 255 0 0', '0 1 0 255 0 0'];
    const path = writeTestFile('square.ply', formatPly(vertices, ['4 0 1 2 3']));

    const model = await prepareSmallModel(path, null);

    expect([await getHue(model, 0, 0.4), await getHue(model, 0, -0.4)]).toEqual(['red', 'blue']);
  });

  test('names a missing texture file', async () => {
    const path = await writeModel(addTexture, plane, 'model.gltf');
    rmSync(join(dirname(path), 'colors.png'));

    await expect(prepareSmallModel(path, null)).rejects.toThrow('needs the file "colors.png"');
  });

  test('needs no material list when a texture is given', async () => {
    const model = await prepareSmallModel(writeTestFile('square.obj', SQUARE_OBJ), redOverBlue);

    expect(await getHue(model, 0, 0.25)).toBe('red');
  });

  test("reads no file outside the model's directory", async () => {
    const path = writeTestFile('models/square.obj', SQUARE_OBJ.replace('square', '../square'));
    writeTestFile('../square.mtl', 'newmtl first\nKd 0 1 0', dirname(path));

    await expect(prepareSmallModel(path, null)).rejects.toThrow('needs the file "../square.mtl"');
  });
});
