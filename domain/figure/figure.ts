import { Vector3, type BufferGeometry } from 'three';

import type { Part } from '@/domain/creation';

export type GetGeometry = (objectId: string) => BufferGeometry;

/** The input of every edit. An edit returns new parts, and unchanged parts keep their identity. */
export interface Figure {
  parts: readonly Part[];
  getGeometry: GetGeometry;
}

/** Figure-space directions. Clone them before calling a mutating method. */
export const UP = new Vector3(0, 1, 0);
export const DOWN = new Vector3(0, -1, 0);
export const FRONT = new Vector3(0, 0, 1);
export const RIGHT = new Vector3(1, 0, 0);
