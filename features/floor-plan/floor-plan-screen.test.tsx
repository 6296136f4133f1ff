import { fireEvent, screen } from '@testing-library/react-native';

import { getById, type Room } from '@/domain/content';
import { pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

const PLAN = { image: 1, aspectRatio: 1, x: 0, y: 0, width: 1, height: 1 };
const ROOM_OBJECT_COUNT = 4;

function buildRoom(number: number, plan: Room['plan']): Room {
  const label = `Hall ${number}`;
  return { id: label, labelDe: label, labelEn: label, nameDe: '', nameEn: '', plan };
}

/** Spreads the objects over one room per entry of `plans`, `ROOM_OBJECT_COUNT` to a room. */
function openFloorPlan(plans: Room['plan'][], foundCount = 0) {
  const rooms = plans.map((plan, index) => buildRoom(index + 1, plan));
  const objectSculptures = testContent.objects.map(({ sculptureId }, index) => ({
    ...getById(testContent.sculptures, sculptureId),
    roomId: rooms[Math.floor(index / ROOM_OBJECT_COUNT)]?.id ?? null,
  }));
  return renderApp('nothing_found', {
    url: '/floor-plan',
    foundCount,
    dependencies: { content: { ...testContent, rooms, sculptures: objectSculptures } },
  });
}

test('shows the progress of each room and marks the room of the next hint', async () => {
  await openFloorPlan([PLAN, PLAN, PLAN], 5);

  const labels = screen
    .getAllByRole('button', { name: /^Hall \d,/ })
    .map(({ props }) => props.accessibilityLabel);

  expect(labels).toEqual([
    'Hall 1, 4/4 found',
    'Hall 2, 1/4 found, Next hint',
    'Hall 3, 0/4 found',
  ]);
});

test('stores an order that begins in the tapped room and continues through the others', async () => {
  const { restartApp } = await openFloorPlan([PLAN, PLAN, PLAN]);
  const objectIds = testContent.objects.map(({ id }) => id);

  await pressButton(/^Hall 2,/);
  await pressButton('Start here: Hall 2');

  expect((await restartApp()).preferences.getState().hintOrder).toEqual([
    ...objectIds.slice(ROOM_OBJECT_COUNT),
    ...objectIds.slice(0, ROOM_OBJECT_COUNT),
  ]);
});

test('opens on the floor of the next hint', async () => {
  await openFloorPlan([PLAN, PLAN, { ...PLAN, image: 2 }], 8);

  expect(screen.getByRole('radio', { name: 'Hall 3' })).toBeChecked();
});

test('shows only the rooms of the selected floor', async () => {
  await openFloorPlan([PLAN, PLAN, { ...PLAN, image: 2 }], 8);

  fireEvent.press(screen.getByRole('radio', { name: 'Hall 1 – Hall 2' }));

  expect(screen.getAllByRole('button', { name: /^Hall \d,/ })).toHaveLength(2);
});

test('lists the rooms of a museum without a plan picture', async () => {
  await openFloorPlan([null, null, null]);

  expect(screen.getAllByLabelText(/^Hall \d,/)).toHaveLength(3);
});

test('lists a room whose objects are all found last', async () => {
  await openFloorPlan([null, null, null], ROOM_OBJECT_COUNT);

  expect(screen.getAllByLabelText(/^Hall \d,/).at(-1)).toHaveAccessibleName('Hall 1, 4/4 found');
});

test('returns from a small room’s sheet to the plan on "Start here"', async () => {
  await openFloorPlan([PLAN, { ...PLAN, width: 0.1 }, PLAN]);
  await pressButton(/^Hall 2,/);

  await pressButton('Start here: Hall 2');

  expect(screen.getByRole('button', { name: 'Hall 2, 0/4 found, Next hint' })).toBeOnTheScreen();
});

test('offers no start in a room whose objects are all found', async () => {
  await openFloorPlan([null, null, null], ROOM_OBJECT_COUNT);

  expect(screen.queryByRole('button', { name: 'Start here: Hall 1' })).toBeNull();
});

test('lists the rooms when the plan picture fails to load', async () => {
  await openFloorPlan([PLAN, PLAN, PLAN]);

  fireEvent(screen.getByTestId('floor-plan-image'), 'error', { nativeEvent: { error: 'ENOENT' } });

  expect(screen.getByRole('button', { name: 'Start here: Hall 3' })).toBeOnTheScreen();
});

test('says so when the museum has no rooms', async () => {
  await openFloorPlan([]);

  expect(screen.getByRole('heading', { name: 'No floor plan' })).toBeOnTheScreen();
});
