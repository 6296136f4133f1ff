import { ROOM_1 } from './room-1';
import { ROOM_2 } from './room-2';
import { ROOM_3 } from './room-3';
import { ROOM_4 } from './room-4';
import { ROOM_5 } from './room-5';
import { ROOM_6 } from './room-6';

export const ROOMS = [ROOM_1, ROOM_2, ROOM_3, ROOM_4, ROOM_5, ROOM_6];

/** Every sculpture by its id. */
export const COMPOSITIONS = Object.fromEntries(
  ROOMS.flatMap(({ compositions }) => Object.entries(compositions)),
);
