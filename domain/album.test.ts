import { getAlbumSections, getSeenCounts } from './album';
import type { Room, Sculpture } from './content';

const rooms = [{ id: 'birds' }, { id: 'sea' }] as Room[];

function buildSculpture(id: string, roomId: string | null, isOnDisplay = true) {
  return { id, roomId, isOnDisplay } as Sculpture;
}

function buildSeen(sculptureId: string, seenAt: number, favoritedAt: number | null = null) {
  return { [sculptureId]: { sculptureId, seenAt, favoritedAt } };
}

const birds = ['owl', 'swan', 'hen'].map((id) => buildSculpture(id, 'birds'));

test('orders the sections as the rooms, with the sculptures without a room last', () => {
  const sculptures = [buildSculpture('gate', null), buildSculpture('crab', 'sea'), ...birds];

  const sections = getAlbumSections({ rooms, sculptures }, {});

  expect(sections.map(({ room }) => room?.id)).toEqual(['birds', 'sea', undefined]);
});

test('lists only the seen sculptures of a room', () => {
  const [section] = getAlbumSections({ rooms, sculptures: birds }, buildSeen('swan', 1));

  expect(section).toMatchObject({ sculptures: [{ id: 'swan' }], seenCount: 1, totalCount: 3 });
});

describe('the cover', () => {
  test('is the sculpture last seen', () => {
    const seen = { ...buildSeen('owl', 1), ...buildSeen('swan', 3), ...buildSeen('hen', 2) };

    const [section] = getAlbumSections({ rooms, sculptures: birds }, seen);

    expect(section.sculptures.map(({ id }) => id)).toEqual(['swan', 'owl', 'hen']);
  });

  test('is the latest favourite once there is one', () => {
    const seen = { ...buildSeen('owl', 2, 4), ...buildSeen('swan', 9), ...buildSeen('hen', 1, 5) };

    const [section] = getAlbumSections({ rooms, sculptures: birds }, seen);

    expect(section.sculptures[0].id).toBe('hen');
  });
});

describe('a sculpture that is not on display', () => {
  const sculptures = [...birds, buildSculpture('on_loan', null, false)];

  test('is not counted', () => {
    expect(getSeenCounts(sculptures, buildSeen('on_loan', 1))).toEqual({
      seenCount: 0,
      totalCount: 3,
    });
  });

  test('stays listed once seen', () => {
    const sections = getAlbumSections({ rooms, sculptures }, buildSeen('on_loan', 1));

    expect(sections.at(-1)?.sculptures).toMatchObject([{ id: 'on_loan' }]);
  });

  test('adds no section while unseen', () => {
    expect(getAlbumSections({ rooms, sculptures }, {})).toHaveLength(1);
  });
});
