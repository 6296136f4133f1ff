import { getFloors, getRoomProgress, sortHintsFromRoom } from './floor-plan';
import { createObjectStates } from './progress';

const ROOM_IDS_BY_OBJECT_ID = { spoon: 'a', cone: 'a', ring: 'b', plate: null, pebble: 'd' };
const OBJECT_IDS = Object.keys(ROOM_IDS_BY_OBJECT_ID);

const content = {
  rooms: [
    { id: 'a', plan: { image: 1, aspectRatio: 1 } },
    { id: 'b', plan: { image: 2, aspectRatio: 2 } },
    { id: 'c', plan: null },
    { id: 'd', plan: { image: 1, aspectRatio: 1 } },
  ],
  objects: OBJECT_IDS.map((id) => ({ id, sculptureId: id })),
  sculptures: Object.entries(ROOM_IDS_BY_OBJECT_ID).map(([id, roomId]) => ({ id, roomId })),
} as Parameters<typeof sortHintsFromRoom>[0];

test.each([
  ['a', ['spoon', 'cone', 'ring', 'pebble', 'plate']],
  ['b', ['ring', 'pebble', 'spoon', 'cone', 'plate']],
  ['d', ['pebble', 'spoon', 'cone', 'ring', 'plate']],
])('sorts the hints from room %s through the following rooms', (roomId, expectedOrder) => {
  expect(sortHintsFromRoom(content, OBJECT_IDS, roomId)).toEqual(expectedOrder);
});

test('keeps the relative order of the hints of one room', () => {
  const hintOrder = [...OBJECT_IDS].reverse();

  expect(sortHintsFromRoom(content, hintOrder, 'a').slice(0, 2)).toEqual(['cone', 'spoon']);
});

test('groups the rooms that share a plan image into one floor', () => {
  const roomIdsByFloor = getFloors(content.rooms).map(({ rooms }) => rooms.map(({ id }) => id));

  expect(roomIdsByFloor).toEqual([['a', 'd'], ['b']]);
});

test('counts the locked objects of each room', () => {
  const objectStates = createObjectStates(OBJECT_IDS, [
    { objectId: 'cone', status: 'collected', foundAt: 1, collectedAt: 2 },
  ]);

  const progress = getRoomProgress(content, objectStates, null);

  expect(progress.map(({ lockedCount }) => lockedCount)).toEqual([1, 1, 0, 1]);
});
