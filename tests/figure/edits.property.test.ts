import { findById } from '@/domain/content';
import { MAX_PART_COUNT } from '@/domain/creation';
import type { GetGeometry } from '@/domain/figure/figure';
import { buildGuideFigure } from '@/domain/figure/guides/guide-steps';
import { GUIDE_IDS } from '@/domain/figure/guides/guides';
import { loadTestModelLibrary } from '@/tests/support/load-test-model-library';
import { OBJECT_IDS } from '@/tools/bench/figure/headless-editor';
import { pickItem } from '@/tools/bench/figure/seeded-figure';
import { createSeededRandom } from '@/tools/seeded-random';

import { recordRandomEdits, type EditRecord } from './random-edits';
import { findDetachedParts, findUngroundedRoots, getVisibleFraction } from './true-geometry';

const SEED_COUNT = 4 + Number(process.env.PROPERTY_RUN_MULTIPLIER ?? 1);
const EDIT_COUNT = 200;
/** The rules require at least 0.4, which they estimate from 12 points of a coarse mesh. */
const MIN_VISIBLE_FRACTION = 0.1;

let getGeometry: GetGeometry;

beforeAll(async () => {
  ({ getGeometry } = await loadTestModelLibrary());
  // Each editor leaves an autosave pending.
  jest.useFakeTimers();
});

describe.each(Array.from({ length: SEED_COUNT }, (_, index) => `${index}`))('seed %s', (seed) => {
  let records: EditRecord[];

  function findViolations(isViolation: (record: EditRecord) => boolean) {
    return records.filter(isViolation).map(({ label }) => label);
  }

  beforeAll(() => {
    records = recordRandomEdits(getGeometry, seed, EDIT_COUNT);
  });

  afterAll(() => {
    records = [];
    jest.clearAllTimers();
  });

  test('most edits change the figure', () => {
    expect(records.filter(({ before, after }) => after !== before).length).toBeGreaterThan(
      EDIT_COUNT / 2,
    );
  });

  test('every tree stands on the plinth', () => {
    expect(
      findViolations(({ after }) => findUngroundedRoots({ parts: after, getGeometry }).length > 0),
    ).toEqual([]);
  });

  test('every join has a gap under 5 mm', () => {
    expect(
      findViolations(({ after }) => findDetachedParts({ parts: after, getGeometry }).length > 0),
    ).toEqual([]);
  });

  // A mirrored copy may be on the far side of its body.
  test('at least a tenth of every added part is visible from the camera', () => {
    const isHidden = ({ name, before, after, selectedPartId, eyePoint }: EditRecord) =>
      after.length > before.length &&
      name !== 'mirror' &&
      getVisibleFraction({ parts: after, getGeometry }, selectedPartId!, eyePoint) <
        MIN_VISIBLE_FRACTION;

    expect(findViolations(isHidden)).toEqual([]);
  });

  test('one Undo restores the figure exactly', () => {
    expect(
      findViolations(({ beforeJson, afterUndo }) => JSON.stringify(afterUndo) !== beforeJson),
    ).toEqual([]);
  });

  test('twins refer to each other', () => {
    const hasBrokenPair = ({ after }: EditRecord) =>
      after.some(
        ({ id, twinPartId }) =>
          twinPartId !== null && findById(after, twinPartId)?.twinPartId !== id,
      );

    expect(findViolations(hasBrokenPair)).toEqual([]);
  });

  test('no figure exceeds MAX_PART_COUNT', () => {
    expect(findViolations(({ after }) => after.length > MAX_PART_COUNT)).toEqual([]);
  });

  test('every guide stands with any three objects', () => {
    const random = createSeededRandom(seed);
    const objectIds = Array.from({ length: 3 }, () => pickItem(OBJECT_IDS, random));

    const figures = GUIDE_IDS.map((id) => ({
      parts: buildGuideFigure(id, objectIds, getGeometry),
      getGeometry,
    }));

    expect(
      figures.flatMap((figure) => [...findDetachedParts(figure), ...findUngroundedRoots(figure)]),
    ).toEqual([]);
  });
});
