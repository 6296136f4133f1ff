import { createSeededRandom, type RandomSource } from '@/tools/seeded-random';

import type { Point } from './homography';

/** A convex polygon in a square of side `PATTERN_SIZE`, inside the circle (`center`, `radius`). */
interface Chip {
  center: Point;
  radius: number;
  vertices: Point[];
}

export const CEMENT_COLOR = '#F5F0E6';

// Trackers see only luminance, so most entries are much darker than CEMENT_COLOR.
const CHIP_COLORS = [
  '#1C1C1E',
  '#1C1C1E',
  '#33302D',
  '#1B3566',
  '#1B3566',
  '#1E4F45',
  '#A8401F',
  '#A8401F',
  '#D9952B',
  '#7E9C8B',
  '#D59B7F',
];

const PATTERN_SIZE = 1000;
const CHIP_GAP = 6;

// Largest first: each size fills the gaps that the previous one left.
const CHIP_SIZES = [
  { radius: 68, attemptCount: 45 },
  { radius: 45, attemptCount: 700 },
  { radius: 28, attemptCount: 2600 },
  { radius: 17, attemptCount: 2600 },
  { radius: 8, attemptCount: 1500 },
];

function createChip(nominalRadius: number, random: RandomSource): Chip {
  const center: Point = [random(0, PATTERN_SIZE), random(0, PATTERN_SIZE)];
  const radius = nominalRadius * random(0.8, 1.2);
  const minorRadius = radius * random(0.55, 0.95);
  const rotation = random(0, 2 * Math.PI);
  const vertexCount = Math.floor(random(4, 7));
  // Points in angular order on an ellipse always form a convex polygon.
  const vertices = Array.from({ length: vertexCount }, (_, index): Point => {
    const angle = ((index + random(-0.38, 0.38)) / vertexCount) * 2 * Math.PI;
    const x = radius * Math.cos(angle);
    const y = minorRadius * Math.sin(angle);
    return [
      center[0] + x * Math.cos(rotation) - y * Math.sin(rotation),
      center[1] + x * Math.sin(rotation) + y * Math.cos(rotation),
    ];
  });
  return { center, radius, vertices };
}

function hasSeparatingEdge(chip: Chip, otherChip: Chip): boolean {
  return chip.vertices.some(([startX, startY], index) => {
    const [endX, endY] = chip.vertices[(index + 1) % chip.vertices.length];
    const normalX = endY - startY;
    const normalY = startX - endX;
    const minProjection = CHIP_GAP * Math.sqrt(normalX ** 2 + normalY ** 2);
    return otherChip.vertices.every(
      ([x, y]) => (x - startX) * normalX + (y - startY) * normalY > minProjection,
    );
  });
}

function areChipsSeparated(first: Chip, second: Chip): boolean {
  const contactDistance = first.radius + second.radius + CHIP_GAP;
  return (
    Math.abs(first.center[0] - second.center[0]) > contactDistance ||
    Math.abs(first.center[1] - second.center[1]) > contactDistance ||
    hasSeparatingEdge(first, second) ||
    hasSeparatingEdge(second, first)
  );
}

function packChips(random: RandomSource): Chip[] {
  const chips: Chip[] = [];
  for (const { radius, attemptCount } of CHIP_SIZES) {
    for (let attempt = 0; attempt < attemptCount; attempt += 1) {
      const candidate = createChip(radius, random);
      if (chips.every((chip) => areChipsSeparated(chip, candidate))) {
        chips.push(candidate);
      }
    }
  }
  return chips;
}

/** Returns a square SVG of stone chips in cement. No two seeds share an arrangement. */
export function renderTerrazzoSvg(seed: string, sizePx: number): string {
  const random = createSeededRandom(seed);
  const polygons = packChips(random).map(({ vertices }) => {
    const points = vertices.flat().map((coordinate) => coordinate.toFixed(1));
    const color = CHIP_COLORS[Math.floor(random(0, CHIP_COLORS.length))];
    return `<polygon points="${points.join(' ')}" fill="${color}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="0 0 ${PATTERN_SIZE} ${PATTERN_SIZE}">
    <rect width="100%" height="100%" fill="${CEMENT_COLOR}"/>${polygons.join('')}
  </svg>`;
}
