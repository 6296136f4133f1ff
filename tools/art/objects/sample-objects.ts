import type { BufferGeometry } from 'three';

import { memoizeByIdentity } from '@/domain/figure/memoize-by-identity';

import { mergePatches } from '../mesh/patch';
import { bottle } from './bottle';
import { branch } from './branch';
import { flowerpot } from './flowerpot';
import { cone, crescent, ring, sphere } from './geometric-forms';
import { pebble } from './pebble';
import { plate } from './plate';
import type { SampleObject } from './sample-object';
import { scallopShell } from './scallop-shell';
import { snailShell } from './snail-shell';
import { spoon } from './spoon';

export const SAMPLE_OBJECTS = {
  flowerpot,
  spoon,
  pebble,
  snail_shell: snailShell,
  scallop_shell: scallopShell,
  bottle,
  cone,
  crescent,
  ring,
  branch,
  sphere,
  plate,
};

export type ShapeId = keyof typeof SAMPLE_OBJECTS;

/** The result is shared: clone it before changing it. */
export const getObjectGeometry = memoizeByIdentity((object: SampleObject): BufferGeometry =>
  mergePatches(object.createPatches(), object.sizeCm),
);
