import { readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { runCommand } from '../testing/run-command';
import { buildSheets, createPicture, writeSource } from '../testing/synthetic-source';
import { createTestDirectory, writeTestFile } from '../testing/test-files';

let page: string;

function getSection(id: string) {
  return page.split('<section').find((section) => section.startsWith(` id="${id}"`)) ?? '';
}

function getVisibleText(id: string) {
  return getSection(id).replace(/(<[^>]*>|\s)+/g, ' ');
}

beforeAll(async () => {
  const sheets = buildSheets();
  const room = { room_de: 'Saal', room_en: 'Hall' };
  const rectangle = { plan_x: '5', plan_y: '10', plan_width: '40', plan_height: '80' };
  sheets.rooms = [{ ...room, plan: 'ground.jpg', ...rectangle }];
  Object.assign(sheets.sculptures[1], room, { fact_1_en: '1 < 2 & "3"' });
  Object.assign(sheets.objects[0], { photo_x: '40', photo_y: '30', photo_radius: '10' });
  sheets.objects[1].model = 'broken.glb';
  const directory = relative('.', createTestDirectory());
  writeTestFile('models/broken.glb', 'broken', directory);
  writeTestFile('plans/ground.jpg', await createPicture('ground', 200), directory);
  writeTestFile('plans/upper.jpg', await createPicture('upper', 200), directory);
  await writeSource(directory, sheets);
  const reportPath = join(directory, 'report.html');

  const options = ['--source', directory, '--cache', createTestDirectory()];
  await runCommand('check', ...options, '--report', reportPath);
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

test('draws a room on its floor plan', () => {
  expect(getSection('plans')).toContain('left: 5.0%; top: 10.0%; width: 40.0%; height: 80.0%');
});

test('shows a floor plan that no room names yet', () => {
  expect(getVisibleText('plans')).toContain('upper.jpg');
});

test("keeps the editor's text as text", () => {
  expect(getSection('sculptures')).toContain('1 &#60; 2 &#38; &#34;3&#34;');
});
