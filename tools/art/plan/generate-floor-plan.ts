import sharp from 'sharp';

import { writeSourceFile } from '../sample-source';

// The app draws each room's name and progress over this picture, so it contains no text. The
// rectangles in content/source/rooms.csv are ROOMS in percent of WIDTH and HEIGHT.

const WIDTH = 600;
const HEIGHT = 1000;
const PIXELS_PER_UNIT = 1.6;

const WALL_COLOR = '#2C2C2E';
const PICTOGRAM_COLOR = '#636366';

const ROOM_WIDTH = 246;
const ROOM_HEIGHT = 260;
const WEST_X = 6;
const EAST_X = 348;
const TOP_Y = 10;
const FOYER_Y = TOP_Y + 3 * ROOM_HEIGHT;
const BOTTOM_Y = 960;
const DOOR_WIDTH = 68;

/** Rooms 1 to 6, clockwise from the entrance. */
const ROOMS = [
  { x: WEST_X, rowIndex: 2, tint: '#ECE6DF' },
  { x: WEST_X, rowIndex: 1, tint: '#DDEBE3' },
  { x: WEST_X, rowIndex: 0, tint: '#FDF0DC' },
  { x: EAST_X, rowIndex: 0, tint: '#E1E3F4' },
  { x: EAST_X, rowIndex: 1, tint: '#F9E5DE' },
  { x: EAST_X, rowIndex: 2, tint: '#D6E9F0' },
].map(({ rowIndex, ...room }) => ({ ...room, y: TOP_Y + rowIndex * ROOM_HEIGHT }));

/** The building's outline, which is open at the entrance. */
const OUTER_WALL_PATH = `M246 ${BOTTOM_Y}H34a28 28 0 0 1-28-28V38a28 28 0 0 1 28-28H566a28 28 0 0 1 28 28V932a28 28 0 0 1-28 28H354`;

// Pictograms, each centred on the origin.
const BENCH = `<rect x="-17" y="-15" width="34" height="9" rx="3"/><rect x="-21" y="-2" width="42" height="8" rx="3"/><path d="M-15 4h5v12h-5zM10 4h5v12h-5z"/>`;
const LIFT = `<rect x="-18" y="-23" width="36" height="46" rx="7" fill="none" stroke="${PICTOGRAM_COLOR}" stroke-width="3.5"/><path d="M0-15l9 11h-18zM0 15l9-11h-18z"/>`;
const COAT_HANGER = `<path d="M-6-12a6 6 0 1 1 6 6v4L22 12q3 4-2 4h-40q-5 0-2-4L0-2" fill="none" stroke="${PICTOGRAM_COLOR}" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round"/>`;
const ENTRANCE = `<circle r="36" fill="${WALL_COLOR}"/><path d="M0 15V-14M-12-3L0-15 12-3" fill="none" stroke="white" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>`;

function drawPictogram(svg: string, x: number, y: number): string {
  return `<g transform="translate(${x} ${y})" fill="${PICTOGRAM_COLOR}">${svg}</g>`;
}

function drawWall(path: string, width = 5): string {
  return `<path d="${path}" fill="none" stroke="${WALL_COLOR}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** The room's lower wall, and the wall to the corridor with a door in it. */
function drawRoomWalls({ x, y }: (typeof ROOMS)[number]): string {
  const [outerX, corridorX] = x === WEST_X ? [x, x + ROOM_WIDTH] : [x + ROOM_WIDTH, x];
  const doorY = y + (ROOM_HEIGHT - DOOR_WIDTH) / 2;
  return drawWall(`M${corridorX} ${y}V${doorY}m0 ${DOOR_WIDTH}V${y + ROOM_HEIGHT}H${outerX}`);
}

export async function generateFloorPlan(): Promise<void> {
  const floors = ROOMS.map(
    ({ x, y, tint }) =>
      `<rect x="${x}" y="${y}" width="${ROOM_WIDTH}" height="${ROOM_HEIGHT}" fill="${tint}"/>`,
  );
  const svg = `<svg width="${WIDTH * PIXELS_PER_UNIT}" height="${HEIGHT * PIXELS_PER_UNIT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">
    <clipPath id="building"><path d="${OUTER_WALL_PATH}z"/></clipPath>
    <g clip-path="url(#building)">
      <rect width="${WIDTH}" height="${HEIGHT}" fill="white"/>
      ${floors.join('')}
      <rect x="470" y="${FOYER_Y + 40}" width="130" height="130" fill="#EFEFEF"/>
    </g>
    ${ROOMS.map(drawRoomWalls).join('')}
    ${drawWall(`M594 ${FOYER_Y + 40}H470v36m0 58V${BOTTOM_Y}`)}
    ${drawWall(OUTER_WALL_PATH, 8)}
    ${drawPictogram(BENCH, WIDTH / 2, 62)}
    ${drawPictogram(BENCH, WIDTH / 2, TOP_Y + 2 * ROOM_HEIGHT)}
    ${drawPictogram(BENCH, 72, 895)}
    ${drawPictogram(COAT_HANGER, 160, 893)}
    ${drawPictogram(LIFT, 532, 895)}
    ${drawPictogram(ENTRANCE, WIDTH / 2, BOTTOM_Y)}
  </svg>`;
  const png = await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toBuffer();
  await writeSourceFile('plans/ground_floor.png', png);
}
