import type { ShapeId } from '../objects/sample-objects';
import type { MaterialId } from '../photo/materials';
import type { Composition, PartDefinition } from '../sculptures/composition';
import { ROOM_2 } from '../sculptures/rooms/room-2';

export const SILHOUETTE_COLOR = '#D5CEC1';

export const BIRD = ROOM_2.compositions.shore_bird;

/** A smiling plate, 28 cm wide, centred at height `y`. */
function createFace(y: number): PartDefinition[] {
  return [
    { shape: 'plate', at: [0, y, 1], size: 28 },
    { shape: 'ring', on: [4.4, y + 2.2], size: [8.4, 8.4, 3], mirror: 'x', material: 'gold' },
    { shape: 'sphere', on: [4.4, y + 2.2], size: 6.6, mirror: 'x', material: 'plaster' },
    { shape: 'sphere', on: [4.1, y + 2.6], size: [3.9, 3.9, 2.2], mirror: 'x', material: 'iron' },
    { shape: 'sphere', on: [-4.8, y + 3.4], size: 1.05, material: 'plaster' },
    { shape: 'sphere', on: [3.4, y + 3.4], size: 1.05, material: 'plaster' },
    { shape: 'cone', from: [0, y - 3.6, 1.5], to: [0, y + 1, 1.2], width: 3.6 },
    { shape: 'crescent', on: [0, y - 5.8], size: [8.5, 3.2, 2.4], material: 'blue' },
  ];
}

export const KING: Composition = {
  parts: [
    { shape: 'flowerpot', from: [0, 30], to: [0, 0] },
    { shape: 'pebble', at: [0, 38], size: 29 },
    { shape: 'bottle', from: [0, 34], to: [0, 60, -3] },
    { shape: 'spoon', from: [-11, 39, 3], to: [-31, 70, 6] },
    { shape: 'spoon', from: [11, 40, 3], to: [38, 19, 8] },
    ...createFace(67),
    { shape: 'crescent', at: [0, 89.5, 1], size: 26 },
  ],
};

export const KING_HEAD: Composition = {
  parts: [...createFace(14), { shape: 'crescent', at: [0, 33.5, 2], size: [25, 17, 6] }],
};

/** Two eyes peer out of a flowerpot beside a fallen crown. */
export const HIDING_KING: Composition = {
  parts: [
    { shape: 'flowerpot', from: [-5, 0], to: [-5, 27] },
    { shape: 'pebble', at: [-5, 28], size: [25, 24, 22], roll: 8 },
    ...[-10, 0].flatMap((x): PartDefinition[] => [
      { shape: 'sphere', on: [x, 32.5], size: 8.5, material: 'plaster' },
      { shape: 'sphere', on: [x + 1.5, 32.5], size: [4, 4, 2.6], material: 'iron' },
    ]),
    { shape: 'spoon', from: [-15, 20], to: [-25, 46, 2] },
    { shape: 'crescent', at: [15, 7.6, 9], size: 18, roll: -55, pitch: -12 },
  ],
};

/** Four separate objects around the empty centre of a plinth. */
export const SEPARATE_OBJECTS: Composition = {
  parts: [
    { shape: 'cone', from: [-22, 0, 15], to: [-22, 18, 15] },
    { shape: 'sphere', at: [32, 5.7, 2], size: 12 },
    { shape: 'bottle', from: [-31, 0, -4], to: [-31, 30, -4] },
    { shape: 'snail_shell', at: [22, 7, 16], size: 15 },
  ],
};

export const MAGNIFIER: Composition = {
  parts: [
    { shape: 'bottle', from: [26, 0], to: [8.5, 19.5], width: 6, material: 'wood' },
    { shape: 'ring', at: [0, 29], size: [32, 32, 5], material: 'gold' },
  ],
};

export function applyMaterial({ parts }: Composition, material: MaterialId): Composition {
  return { parts: parts.map((part) => ({ ...part, material })) };
}

export function createSingleObject(shape: ShapeId, material?: MaterialId): Composition {
  return { material, parts: [{ shape, at: [0, 0], size: 20, roll: shape === 'spoon' ? -30 : 0 }] };
}
