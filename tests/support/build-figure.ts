import {
  BoxGeometry,
  CylinderGeometry,
  LatheGeometry,
  SphereGeometry,
  TorusGeometry,
  Vector2,
  Vector3,
  type BufferGeometry,
  type Vector3Tuple,
} from 'three';

import type { Part } from '@/domain/creation';
import type { Figure } from '@/domain/figure/figure';
import { projectPoint, type Viewport } from '@/domain/figure/projection';

import { buildPart } from './build-part';

const CUBE = new BoxGeometry(0.1, 0.1, 0.1);
/** Radius and height, from the outer floor over the brim to the inner floor. */
const CUP_PROFILE = [
  [0, -0.05],
  [0.05, -0.05],
  [0.05, 0.05],
  [0.04, 0.05],
  [0.04, -0.04],
  [0, -0.04],
];
const SHAPES: Record<string, BufferGeometry> = {
  sphere: new SphereGeometry(0.05),
  ring: new TorusGeometry(0.04, 0.01),
  rod: new BoxGeometry(0.01, 0.2, 0.01),
  cup: new LatheGeometry(CUP_PROFILE.map(([radius, y]) => new Vector2(radius, y))),
  tube: new CylinderGeometry(0.08, 0.08, 0.2, 24, 1, true),
};

/** Every `objectId` that is not in SHAPES is a 10 cm cube. */
export function getTestGeometry(objectId: string) {
  return SHAPES[objectId] ?? CUBE;
}

export function buildCube(id: string, position: Vector3Tuple, overrides: Partial<Part> = {}) {
  return buildPart({ id, objectId: 'cube', position, ...overrides });
}

export function buildFigure(parts: readonly Part[]): Figure {
  return { parts, getGeometry: getTestGeometry };
}

/** Three cubes, "base", "middle" and "top", each joined to the one below. */
export function buildTower(): Figure {
  return buildFigure([
    buildCube('base', [0, 0.05, 0]),
    buildCube('middle', [0, 0.15, 0], { parentPartId: 'base', order: 1 }),
    buildCube('top', [0, 0.25, 0], { parentPartId: 'middle', order: 2 }),
  ]);
}

export const FRONT_VIEWPORT: Viewport = {
  cameraPose: { position: [0, 0.2, 2], forward: [0, 0, -1], up: [0, 1, 0], verticalFovDegrees: 30 },
  width: 400,
  height: 800,
};

export function getFrontScreenPoint(position: Vector3Tuple) {
  return projectPoint(FRONT_VIEWPORT, new Vector3(...position))!;
}

/** Matches an array whose numbers are within 0.0005 of `values`. */
export function matchCloseTo(values: readonly number[]) {
  return values.map((value) => expect.closeTo(value, 3));
}
