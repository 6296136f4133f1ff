import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import type { CommandContext } from '../command-context';
import type { BuildCache } from '../pipeline/build-cache';
import { getBilingualTexts } from '../print/drawing';
import { formatList, type Problem } from '../problem';
import { mapWithProgress } from '../progress';
import type { ContentSource, PlaqueSculpture, SourceMuseum } from '../source/content-source';
import { resolvePackageIds } from '../source/package-ids';
import { getPackageId } from '../source/row-ids';
import { writeFilesAtomically, type OutputFile } from '../write-files';
import {
  assignPlaqueCodes,
  formatRegistry,
  PLAQUE_DIRECTORY,
  readRegistry,
  REGISTRY_FILE,
  type PlaqueRecord,
  type PlaqueState,
  type Registry,
} from './plaque-registry';
import { resolveMarker, type ResolvedMarker } from './resolve-marker';

const VERSION_1_NOTICE =
  'The earlier version did not record what your plaques show, so they count as printed with the texts, markers and widths of today. If you have changed one since, use "print" with --id. If you have changed any id since, enter the old one in former_id.';

export interface ResolvedPlaque {
  sculpture: PlaqueSculpture;
  marker: ResolvedMarker;
  record: PlaqueRecord;
  /** What the plaque would show if it were printed now. */
  state: PlaqueState;
}

export interface ResolvedPlaques {
  /** All rows, including those that are not on display. */
  sculptures: PlaqueSculpture[];
  displayedPlaques: ResolvedPlaque[];
  /** Includes what is not saved yet. */
  registry: Registry;
  savedRegistry: Registry;
  problems: Problem[];
  notices: string[];
}

/** Gives each sculpture its saved code and marker, or new ones. It writes only to the cache. */
export async function resolvePlaques(
  source: ContentSource,
  context: CommandContext,
  regeneratedIds: string[] = [],
): Promise<ResolvedPlaques> {
  const { sourceDirectory, cache, onProgress } = context;
  const savedRegistry = readRegistry(sourceDirectory);
  const { ids, problems, notices } = resolvePackageIds(source, savedRegistry.ids, cache);
  const packageIds = source.sculptures.map(({ id }) => getPackageId(ids.sculptures, id));
  const records = assignPlaqueCodes(savedRegistry.plaques, packageIds);
  const recordIds = records.map(({ sculptureId }) => sculptureId);

  const plaques = await mapWithProgress(
    source.sculptures,
    'Preparing plaques',
    onProgress,
    async (row, rowIndex): Promise<ResolvedPlaque> => {
      const record = records[recordIds.indexOf(packageIds[rowIndex])];
      const marker = await resolveMarker(row, record, regeneratedIds.includes(row.id), context);
      const sculpture = { ...row, plaqueCode: record.code, markerPath: marker.path };
      const state = getPlaqueState({ sculpture, marker, record }, source.museum, cache);
      return { sculpture, marker, state, record: updateRecord(record, marker, state) };
    },
  );
  const displayedPlaques = plaques.filter(({ sculpture }) => sculpture.isOnDisplay);
  const updatedRecords = new Map(
    displayedPlaques.map(({ record }) => [record.sculptureId, record]),
  );
  const hasVersion1Plaque = records.some(
    ({ sculptureId, printed }) => printed === 'unknown' && updatedRecords.has(sculptureId),
  );

  return {
    sculptures: plaques.map(({ sculpture }) => sculpture),
    displayedPlaques,
    registry: {
      plaques: records.map((record) => updatedRecords.get(record.sculptureId) ?? record),
      ids,
    },
    savedRegistry,
    problems: [...problems, ...plaques.flatMap(({ marker }) => marker.problem ?? [])],
    notices: [
      ...notices,
      ...(hasVersion1Plaque ? [VERSION_1_NOTICE] : []),
      ...describeReplacedPhotos(displayedPlaques, savedRegistry, cache),
    ],
  };
}

export function hasOutdatedPhoto(
  { sculpture, marker }: Pick<ResolvedPlaque, 'sculpture' | 'marker'>,
  cache: BuildCache,
): boolean {
  const { photoPath } = sculpture;
  return marker.isPrinted && photoPath !== '' && marker.photoHash !== cache.hashFile(photoPath);
}

function getPlaqueState(
  plaque: Omit<ResolvedPlaque, 'state'>,
  museum: SourceMuseum,
  cache: BuildCache,
): PlaqueState {
  const { sculpture, marker, record } = plaque;
  // The credit belongs to the photo in the marker, which need not be the one in the app.
  const printedCredit = record.printed === 'unknown' ? '' : (record.printed?.photoCredit ?? '');
  const photoCredit = hasOutdatedPhoto(plaque, cache) ? printedCredit : sculpture.photoCredit;
  const logoHashes = museum.logo?.path ? [cache.hashFile(museum.logo.path)] : [];
  return {
    markerHash: marker.path && cache.hashFile(marker.path),
    widthCm: marker.path ? Math.round(sculpture.markerWidthM * 10_000) / 100 : null,
    title: getBilingualTexts(sculpture, 'title').join(' · '),
    date: getBilingualTexts(sculpture, 'date').join(' · '),
    photoCredit: sculpture.markerOrigin === 'generated' ? photoCredit : '',
    museum: [...getBilingualTexts(museum, 'name'), ...logoHashes, museum.appName]
      .filter(Boolean)
      .join(' · '),
  };
}

/** A version 1 plaque counts as printed and built in `state`, except for a marker that is new. */
function updateRecord(
  record: PlaqueRecord,
  { markerFile, photoHash }: ResolvedMarker,
  state: PlaqueState,
): PlaqueRecord {
  if (record.printed !== 'unknown') {
    return { ...record, markerFile, photoHash };
  }
  const { markerHash, widthCm } =
    markerFile === record.markerFile ? state : { markerHash: null, widthCm: null };
  const built = { markerHash, widthCm };
  return { ...record, markerFile, photoHash, built, printed: { ...state, ...built } };
}

/** A plaque may keep its photo indefinitely, so a replacement is listed only until it is saved. */
function describeReplacedPhotos(
  plaques: ResolvedPlaque[],
  savedRegistry: Registry,
  cache: BuildCache,
): string[] {
  const isPhotoSaved = ({ sculpture, record }: ResolvedPlaque): boolean =>
    savedRegistry.ids.sculptures.some(
      ({ packageId, fingerprints }) =>
        packageId === record.sculptureId &&
        fingerprints.includes(cache.hashFile(sculpture.photoPath)),
    );
  const ids = plaques
    .filter((plaque) => hasOutdatedPhoto(plaque, cache) && !isPhotoSaved(plaque))
    .map(({ sculpture }) => sculpture.id);
  return ids.length > 0
    ? [
        `Printed with an earlier photo, and still working: ${formatList(ids, 'conjunction')}. For the new photo, use "print" with --id and --new-marker.`,
      ]
    : [];
}

/**
 * Saves the registry with `records` for its plaques, the markers that are new, and `otherFiles`.
 * It must run before a code or marker leaves the tool in a package or a PDF.
 */
export function savePlaques(
  sourceDirectory: string,
  { displayedPlaques, registry, savedRegistry }: ResolvedPlaques,
  records: PlaqueRecord[],
  otherFiles: OutputFile[] = [],
): void {
  const getPath = (markerFile: string): string =>
    join(sourceDirectory, PLAQUE_DIRECTORY, markerFile);
  const newMarkerFiles = displayedPlaques.flatMap(({ sculpture, marker: { markerFile, path } }) =>
    sculpture.markerOrigin === 'generated' && markerFile && path && path !== getPath(markerFile)
      ? { path: getPath(markerFile), data: readFileSync(path) }
      : [],
  );
  writeFilesAtomically([
    ...otherFiles,
    ...newMarkerFiles,
    {
      path: join(sourceDirectory, REGISTRY_FILE),
      data: formatRegistry({ ...registry, plaques: records }),
    },
  ]);

  const currentFiles = new Set(records.map(({ markerFile }) => markerFile));
  for (const { markerFile } of savedRegistry.plaques) {
    if (markerFile && !currentFiles.has(markerFile)) {
      rmSync(getPath(markerFile), { force: true });
    }
  }
}
