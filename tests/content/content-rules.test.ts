import { getById, OBJECT_COUNT } from '@/domain/content';
import { isValidPlaqueCode } from '@/domain/plaque-code';
import { bundledContent } from '@/services/bundled-content';

const { sculptures, objects, facts, quizzes, surfaces, museum } = bundledContent;
const TABLES = { sculptures, objects, facts, quizzes, surfaces };

function getIds(entities: { id: string }[]): string[] {
  return entities.map(({ id }) => id).sort();
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('counts', () => {
  test('has OBJECT_COUNT objects with default orders from 1 upwards', () => {
    const expectedOrders = Array.from({ length: OBJECT_COUNT }, (_, index) => index + 1);

    expect(objects.map(({ defaultOrder }) => defaultOrder)).toEqual(expectedOrders);
  });

  test('gives every sculpture 2 to 4 facts', () => {
    expect(sculptures.filter(({ factIds }) => factIds.length < 2 || factIds.length > 4)).toEqual(
      [],
    );
  });

  test('gives every quiz 3 or 4 answers', () => {
    expect(quizzes.filter(({ answers }) => answers.length < 3 || answers.length > 4)).toEqual([]);
  });

  test('has at least one surface', () => {
    expect(surfaces).not.toHaveLength(0);
  });
});

describe('references', () => {
  test.each(Object.entries(TABLES))('repeats no id in %s', (_tableName, entities) => {
    expect(findDuplicates(getIds(entities))).toEqual([]);
  });

  test('assigns every fact to exactly one sculpture', () => {
    expect(sculptures.flatMap(({ factIds }) => factIds).sort()).toEqual(getIds(facts));
  });

  test('assigns every quiz to exactly one sculpture', () => {
    expect(sculptures.flatMap(({ quizId }) => quizId ?? []).sort()).toEqual(getIds(quizzes));
  });

  test('hides every object in exactly the sculpture that it names', () => {
    const expectedPairs = objects.map(({ id, sculptureId }) => [id, sculptureId]);

    const pairs = sculptures
      .filter(({ hiddenObjectId }) => hiddenObjectId !== null)
      .map(({ id, hiddenObjectId }) => [hiddenObjectId, id]);

    expect(pairs.sort()).toEqual(expectedPairs.sort());
  });

  test('has a quiz for every object', () => {
    expect(objects.filter(({ sculptureId }) => !getById(sculptures, sculptureId).quizId)).toEqual(
      [],
    );
  });

  test('points every correctIndex at an answer', () => {
    expect(quizzes.filter(({ answers, correctIndex }) => !answers[correctIndex])).toEqual([]);
  });
});

describe('languages', () => {
  const anyText = expect.stringMatching(/\S/);

  test.each<[string, string, object[]]>([
    ['sculpture', 'title', sculptures],
    ['object', 'name', objects],
    ['object', 'hint', objects],
    ['object', 'clue', objects],
    ['fact', 'text', facts],
    ['quiz', 'question', quizzes],
    ['quiz', 'explanation', quizzes],
    ['surface', 'name', surfaces],
    ['museum', 'name', [museum]],
    ['museum', 'about', [museum]],
    ['museum', 'imprint', [museum]],
    ['museum', 'accessibility', [museum]],
  ])('has every %s %s in German and English', (_entityName, field, entities) => {
    const expectedFields = { [`${field}De`]: anyText, [`${field}En`]: anyText };

    expect(entities).toMatchObject(entities.map(() => expectedFields));
  });

  test('has every quiz answer in German and English', () => {
    const answers = quizzes.flatMap((quiz) => quiz.answers);

    expect(answers).toEqual(answers.map(() => ({ de: anyText, en: anyText })));
  });
});

describe('plaque codes', () => {
  const plaqueCodes = sculptures.map(({ plaqueCode }) => plaqueCode);

  test('are valid', () => {
    expect(plaqueCodes.filter((code) => !isValidPlaqueCode(code))).toEqual([]);
  });

  test('are unique', () => {
    expect(findDuplicates(plaqueCodes)).toEqual([]);
  });
});
