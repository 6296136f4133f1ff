import { ContentError } from './problem';

function buildProblem(row: number, message = 'The cell is empty.') {
  return { file: 'works.csv', row, column: 'photo', message, remedy: 'Fill it in.' };
}

test('states a problem of several rows once, with their ranges', () => {
  const { message } = new ContentError([2, 3, 4, 7, 9, 10].map((row) => buildProblem(row)));

  expect(message).toBe(
    'works.csv, rows 2–4, 7, 9–10, column photo\n  The cell is empty.\n  To fix: Fill it in.',
  );
});

test('keeps problems with different messages apart', () => {
  const { message } = new ContentError([buildProblem(2, 'No "a".'), buildProblem(3, 'No "b".')]);

  expect(message).toMatch(/row 2, column photo\n {2}No "a".*row 3, column photo\n {2}No "b"/s);
});
