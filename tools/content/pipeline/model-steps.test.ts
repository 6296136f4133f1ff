import { readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { measureGeometry } from '../models/orient-model';
import { readModel } from '../models/read-model';
import { buildSheets } from '../testing/synthetic-source';
import { TestCollection } from '../testing/test-collection';
import { writeTestFile } from '../testing/test-files';

const RECTANGLE_OBJ = 'mtllib a.mtl\nv 0 0 0\nv 1 0 0\nv 1 0 20\nv 0 0 20\nusemtl a\nf 1 2 3 4\n';

function createCollection(cells: Record<string, string>) {
  const collection = new TestCollection(buildSheets());
  Object.assign(collection.sheets.objects[0], { model: 'a.obj', ...cells });
  writeTestFile('models/a.obj', RECTANGLE_OBJ, collection.sourceDirectory);
  return collection;
}

test('builds a model upright and at its size', async () => {
  const collection = createCollection({ up: 'Front', size_cm: '20' });

  const [object] = (await collection.buildContent()).objects;

  const [{ geometry }] = await readModel(join(collection.outputDirectory, object.model));
  expect([...measureGeometry(geometry)].map((side) => Math.round(100 * side))).toEqual([1, 20, 0]);
});

test.each(['a.obj', 'a.bin'])('refuses an oversized %s before it reads any file', async (name) => {
  const collection = createCollection({});
  truncateSync(writeTestFile(`models/${name}`, '', collection.sourceDirectory), 3e9);

  const { output } = await collection.run('check');

  expect(output).toContain(`"${name}" has 3000 MB. The limit is 300.`);
  expect(output).not.toContain('Reading');
});

test("an empty texture cell follows the model's material list", async () => {
  const collection = createCollection({ texture: '' });
  writeTestFile('models/a.mtl', 'newmtl a\nKd 1 0 0', collection.sourceDirectory);
  await collection.buildContent();
  writeTestFile('models/a.mtl', 'newmtl a\nKd 0 0 1', collection.sourceDirectory);

  const [object] = (await collection.buildContent()).objects;

  const texture = readFileSync(join(collection.outputDirectory, object.texture));
  expect((await sharp(texture).stats()).dominant).toEqual({ r: 8, g: 8, b: 248 });
});
