// The editorial standard of the sample collection. jest.config.js leaves this file out once a
// museum's own content is bundled.
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { OBJECT_KINDS } from '@/domain/content';
import { bundledContent } from '@/services/bundled-content';
import { COMPOSITIONS, ROOMS } from '@/tools/art/sculptures/rooms/all-rooms';
import { SAMPLE_TEXT_PATTERN } from '@/tools/content/source/sample-collection';

const MAX_PACKAGE_BYTES = 8_000_000;
const MAX_HINT_LENGTH = 80;

const { sculptures, objects, facts, quizzes, museum } = bundledContent;

/** Compares by the last word of `phrase`, which skips articles and prepositions. */
function containsKeyword(text: string, phrase: string): boolean {
  const keyword = phrase.slice(phrase.lastIndexOf(' ') + 1);
  return text.toLowerCase().includes(keyword.toLowerCase());
}

test('has 72 sculptures', () => {
  expect(sculptures).toHaveLength(72);
});

test('has four objects of each kind', () => {
  const counts = OBJECT_KINDS.map((kind) => objects.filter((item) => item.kind === kind).length);

  expect(counts).toEqual([4, 4, 4]);
});

test('lists every sculpture in the room where it is photographed', () => {
  const expectedRooms = ROOMS.flatMap((room, index) =>
    Object.keys(room.compositions).map((id) => [id, `Room ${index + 1}`]),
  );

  expect(sculptures.map(({ id, roomEn }) => [id, roomEn])).toEqual(expectedRooms);
});

test('describes every photo in both languages', () => {
  expect(sculptures.filter(({ altTextDe, altTextEn }) => !altTextDe || !altTextEn)).toEqual([]);
});

test('repeats no fact', () => {
  const texts = facts.flatMap(({ textDe, textEn }) => [textDe, textEn]);

  expect(texts).toEqual([...new Set(texts)]);
});

describe.each(objects)('$id', ({ id, sculptureId, nameDe, nameEn, hintDe, hintEn }) => {
  test('is a part of its sculpture', () => {
    expect(COMPOSITIONS[sculptureId].parts.map(({ shape }) => shape)).toContain(id);
  });

  test('has a hint that does not name it', () => {
    expect(containsKeyword(hintDe, nameDe)).toBe(false);
    expect(containsKeyword(hintEn, nameEn)).toBe(false);
  });

  test('has a hint of at most MAX_HINT_LENGTH characters', () => {
    expect(Math.max(hintDe.length, hintEn.length)).toBeLessThanOrEqual(MAX_HINT_LENGTH);
  });
});

test.each([0, 1, 2, 3])('has correctIndex %i in at least two quizzes', (index) => {
  const quizCount = quizzes.filter(({ correctIndex }) => correctIndex === index).length;

  expect(quizCount).toBeGreaterThanOrEqual(2);
});

test.each(quizzes)('explains $id without naming the correct answer', (quiz) => {
  const correctAnswer = quiz.answers[quiz.correctIndex];

  expect(containsKeyword(quiz.explanationDe, correctAnswer.de)).toBe(false);
  expect(containsKeyword(quiz.explanationEn, correctAnswer.en)).toBe(false);
});

test('bundles at most MAX_PACKAGE_BYTES', () => {
  const directory = path.resolve(__dirname, '../../content/generated');

  const byteCount = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .reduce((sum, { parentPath, name }) => sum + statSync(path.join(parentPath, name)).size, 0);

  expect(byteCount).toBeLessThanOrEqual(MAX_PACKAGE_BYTES);
});

test("marks every museum text as the sample's, so that a museum cannot ship it", () => {
  const texts = Object.entries(museum).filter(([field]) => /(De|En)$/.test(field));

  expect(texts.filter(([, text]) => !SAMPLE_TEXT_PATTERN.test(text))).toEqual([]);
});
