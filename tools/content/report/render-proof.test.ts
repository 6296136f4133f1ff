import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildSheets, createPicture } from '../testing/synthetic-source';
import { TestCollection } from '../testing/test-collection';
import { writeTestFile } from '../testing/test-files';

let page: string;

function getSection(id: string) {
  return page.split('<section').find((section) => section.startsWith(` id="${id}"`)) ?? '';
}

function getVisibleText(id: string) {
  return getSection(id).replace(/(<[^>]*>|\s)+/g, ' ');
}

beforeAll(async () => {
  const collection = new TestCollection(buildSheets());
  const { objects, sculptures } = collection.sheets;
  Object.assign(objects[0], { photo_x: '40', photo_y: '30', photo_radius: '10' });
  objects[1].model = 'broken.glb';
  sculptures[1].fact_1_en = '1 < 2 & "3"';
  writeTestFile('models/broken.glb', 'broken', collection.sourceDirectory);
  const plan = await createPicture('plan', 200);
  writeTestFile('plans/ground.jpg', plan, collection.sourceDirectory);
  const reportPath = join(collection.outputDirectory, 'report.html');

  await collection.run('check', '--report', reportPath);
  page = readFileSync(reportPath, 'utf8');
});

test('shows a hint in both languages', () => {
  expect(getVisibleText('hints')).toContain(
    'Deutsch hint 1 für Gäste clue 1 für Gäste English hint 1 clue 1',
  );
});

test("circles a hint's region on its photo", () => {
  expect(getSection('hints')).toContain('left: 40.0%; top: 30.0%; width: 20.0%');
});

test('shows a close-up only for the hint that has one', () => {
  expect(getVisibleText('hints').match(/Close-up/g)).toHaveLength(1);
});

test("marks a quiz's correct answer", () => {
  expect(getVisibleText('sculptures')).toContain('answer_1 1 answer_2 1 Correct answer_3 1');
});

test('shows the other models when one is unreadable', () => {
  expect(getVisibleText('objects').match(/ top front right /g)).toHaveLength(11);
});

test('shows a floor plan that no room names yet', () => {
  expect(getSection('plans')).toContain('data-shape="rectangle"');
});

test("keeps the editor's text as text", () => {
  expect(getSection('sculptures')).toContain('1 &#60; 2 &#38; &#34;3&#34;');
});
