import { createBallEye } from './face-parts';
import type { Room } from './room';

/** The picture on the artist's page. It is not part of the collection. */
export const ARTIST_STUDIO: Room = {
  wall: { center: '#55658c', edge: '#181e33' },
  compositions: {
    self_portrait: {
      material: 'plaster',
      azimuth: 5,
      parts: [
        { shape: 'bottle', from: [0, -8], to: [0, 32], width: 34, material: 'blue' },
        { shape: 'ring', at: [0, 22], size: [21, 21, 6], pitch: 100, material: 'red' },
        { shape: 'sphere', at: [0, 45], size: [37, 41, 32] },
        {
          shape: 'snail_shell',
          at: [19, 39, 1],
          size: 14,
          fan: [3, 28, 0, 45],
          mirror: 'x',
          material: 'copper',
        },
        { shape: 'pebble', at: [-4, 67, 1], size: [42, 15, 34], roll: 12, material: 'red' },
        { shape: 'cone', from: [-5, 72], to: [-7, 80], width: 4, material: 'red' },
        ...createBallEye([7.5, 48], 9, { mirror: 'x', gaze: [-0.05, 0.05] }),
        { shape: 'ring', at: [7.5, 48, 16], size: [15, 15, 2.5], mirror: 'x', material: 'gold' },
        { shape: 'pebble', on: [0, 41], size: [5, 5.5, 6] },
        { shape: 'crescent', on: [0, 35], size: [14, 6, 5], material: 'red' },
        { shape: 'sphere', from: [13, 10, 3], to: [31, 17, 8], width: 8, material: 'blue' },
        { shape: 'sphere', at: [30, 18, 9], size: 8 },
        { shape: 'spoon', from: [29, 11, 11], to: [37, 46, 11], material: 'spoon' },
        { shape: 'sphere', from: [-13, 10, 3], to: [-31, 15, 8], width: 8, material: 'blue' },
        { shape: 'sphere', at: [-30, 16, 9], size: 8 },
        {
          shape: 'scallop_shell',
          from: [-30, 18, 11],
          to: [-33, 33, 11],
          material: 'scallop_shell',
        },
      ],
    },
  },
};
