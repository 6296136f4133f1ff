import { getById } from '@/domain/content';
import type { Part } from '@/domain/creation';
import { getChildren } from '@/domain/figure/part-tree';

import { buildAnimal, buildPerson, getGeometry } from './build-by-touch';
import { getLowestY, MAX_GAP_M } from './true-geometry';

const SEEDS = Array.from({ length: 12 }, (_, index) => `${index}`);
const LEG_OBJECT_IDS = ['bottle', 'spoon', 'cone'];
const CASES = SEEDS.map((seed, index) => [seed, LEG_OBJECT_IDS[index % LEG_OBJECT_IDS.length]]);

// Each editor leaves an autosave pending.
jest.useFakeTimers();

/** Names where each child of `partId` lies, such as "above centre". */
function describeChildren(parts: readonly Part[], partId: string) {
  const [parentX, parentY, parentZ] = getById(parts, partId).position;
  return getChildren(parts, partId)
    .map((part) => {
      const [x, y, z] = part.position;
      const side = Math.abs(x - parentX) < 0.005 ? 'centre' : x < parentX ? 'left' : 'right';
      const row = Math.abs(z - parentZ) < 0.015 ? 'middle' : z < parentZ ? 'back' : 'front';
      const isStanding = getLowestY({ parts, getGeometry }, part) < MAX_GAP_M && y < parentY;
      return `${isStanding ? 'leg' : part.objectId} ${side} ${row}`;
    })
    .sort();
}

describe.each(CASES)('with every drop 10 points off, seed %s and %s legs', (seed, legObjectId) => {
  test('a person has a head, two arms and two legs', () => {
    const { parts, body } = buildPerson(seed, legObjectId);

    expect(describeChildren(parts, body)).toEqual([
      'leg left middle',
      'leg right middle',
      'sphere centre middle',
      'spoon left middle',
      'spoon right middle',
    ]);
  });

  test('a person has two eyes', () => {
    const { parts, head } = buildPerson(seed, legObjectId);

    expect(describeChildren(parts, head)).toEqual(['ring left front', 'ring right front']);
  });

  test('an animal has four separate legs, a head and a tail', () => {
    const { parts, body } = buildAnimal(seed, legObjectId);

    expect(describeChildren(parts, body)).toEqual([
      'cone left middle',
      'leg left back',
      'leg left front',
      'leg right back',
      'leg right front',
      'sphere right middle',
    ]);
  });
});
