import { findDamagedCells } from './damaged-cells';

function checkDateCell(column: string, text: string) {
  const records = [{ rowNumber: 2, cells: { [column]: text }, dateCellColumns: [column] }];
  return findDamagedCells(
    { file: 'works.xlsx', rows: [], headerIndex: 0, delimiter: null, records },
    ['date'],
  );
}

test('reports an id that Excel turned into a date', () => {
  expect(checkDateCell('id', '2027-12-03')).toMatchObject([{ row: 2, column: 'id' }]);
});

test('reports a date to which Excel may have added the day', () => {
  expect(checkDateCell('date', '1944-05-01')).toMatchObject([{ row: 2, column: 'date' }]);
});

test('accepts a complete date', () => {
  expect(checkDateCell('date', '1961-03-04')).toEqual([]);
});
