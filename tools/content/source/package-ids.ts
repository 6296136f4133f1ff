import type { Localized } from '@/domain/language';

import type { BuildCache } from '../pipeline/build-cache';
import type { Registry } from '../plaques/plaque-registry';
import { formatList, type Problem } from '../problem';
import type { ContentSource, SourceSculpture } from './content-source';
import { getPackageId, isSameInventoryNumber, resolveIds } from './row-ids';

export interface PackageIds {
  ids: Registry['ids'];
  problems: Problem[];
  notices: string[];
}

/** Matches the rows of `source` to the ids that were built before. */
export function resolvePackageIds(
  source: ContentSource,
  savedIds: Registry['ids'],
  cache: BuildCache,
): PackageIds {
  // A photo that several rows share is a placeholder, and identifies none of them.
  const isOwnPhoto = (path: string): boolean =>
    path !== '' && source.sculptures.filter(({ photoPath }) => photoPath === path).length === 1;
  const getFingerprints = ({ titleDe, titleEn, dateDe, photoPath }: SourceSculpture): string[] => [
    [titleDe, titleEn, dateDe].join(' | '),
    ...(isOwnPhoto(photoPath) ? [cache.hashFile(photoPath)] : []),
  ];
  // Works are often added and removed, so only a new row that resembles a removed one is a rename.
  const sculptures = resolveIds(source.sculptures, savedIds.sculptures, {
    consequence: 'its printed plaque would stop working and visitors would lose it',
    getFingerprints,
    isPossibleRename: (newRecord, { id, fingerprints }) =>
      isSameInventoryNumber(newRecord.id, id) ||
      newRecord.fingerprints.some((fingerprint) => fingerprints.includes(fingerprint)),
  });
  const namedRowRules = {
    getFingerprints: ({ nameDe, nameEn }: Localized<'name'>): string[] => [nameDe, nameEn],
    isPossibleRename: () => true,
  };
  const objects = resolveIds(source.objects, savedIds.objects, {
    ...namedRowRules,
    consequence: 'visitors would lose this find, and see grey balls for it in their figures',
  });
  const surfaces = resolveIds(source.surfaces, savedIds.surfaces, {
    ...namedRowRules,
    consequence: "visitors' figures would lose this surface",
  });

  const removedIds = [...objects.removedIds, ...surfaces.removedIds];
  return {
    ids: { sculptures: sculptures.records, objects: objects.records, surfaces: surfaces.records },
    problems: [...sculptures.problems, ...objects.problems, ...surfaces.problems],
    notices:
      removedIds.length > 0
        ? [
            `Figures that visitors have saved will show a neutral shape or surface for ${formatList(removedIds, 'conjunction')}. To prevent that, name each in the former_id of its replacement.`,
          ]
        : [],
  };
}

/** Returns `source` with every id, and every reference to one, as the package has it. */
export function applyPackageIds<Sculpture extends SourceSculpture>(
  source: ContentSource<Sculpture>,
  ids: Registry['ids'],
): ContentSource<Sculpture> {
  return {
    ...source,
    sculptures: source.sculptures.map((row) => ({
      ...row,
      id: getPackageId(ids.sculptures, row.id),
      shapeIds: row.shapeIds.map((id) => getPackageId(ids.objects, id)),
    })),
    objects: source.objects.map((row) => ({
      ...row,
      id: getPackageId(ids.objects, row.id),
      sculptureId: getPackageId(ids.sculptures, row.sculptureId),
    })),
    quizzes: source.quizzes.map((row) => ({
      ...row,
      sculptureId: getPackageId(ids.sculptures, row.sculptureId),
    })),
    surfaces: source.surfaces.map((row) => ({ ...row, id: getPackageId(ids.surfaces, row.id) })),
  };
}
