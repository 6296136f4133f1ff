import type { Sculpture } from '@/domain/content';

import { getAlbumRows } from './album-rows';

function getTileRows(seenCount: number, totalCount: number, columnCount = 5) {
  const sculptures = Array.from(
    { length: seenCount },
    (_, index) => ({ id: `${index}` }) as Sculpture,
  );
  return getAlbumRows([{ room: null, sculptures, seenCount, totalCount }], columnCount)
    .filter((row) => row.type === 'tiles')
    .map(({ cover, tiles }) => (cover ? [cover, ...tiles] : tiles));
}

test('fills three lines of five with a cover and eleven tiles', () => {
  expect(getTileRows(5, 12).map((tiles) => tiles.length)).toEqual([7, 5]);
});

test.each([5, 8])('shows each of 720 sculptures once in %d columns', (columnCount) => {
  const tiles = getTileRows(720, 720, columnCount).flat();

  const ids = tiles.map((tile) => tile.type === 'seen' && tile.sculpture.id);
  expect(ids).toEqual(Array.from({ length: 720 }, (_, index) => `${index}`));
});

test('counts the unseen sculptures of a large room on its last tile', () => {
  const unseenTiles = getTileRows(2, 720).flat().slice(2);

  expect(unseenTiles).toHaveLength(12);
  expect(unseenTiles.at(-1)).toEqual({ type: 'unseen', count: 707 });
});
