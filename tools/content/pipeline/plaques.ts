import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { CommandContext } from '../command-context';
import { MARKER_MASTER_EXTENSION } from '../markers/marker-image';
import { createFileStem } from '../package/asset-paths';
import type { Problem } from '../problem';
import { mapWithProgress } from '../progress';
import type { PlaqueSculpture, SourceSculpture } from '../source/content-source';
import {
  assignPlaqueCodes,
  findAlteredIds,
  formatPlaqueRegistry,
  PLAQUE_DIRECTORY,
  readPlaqueRecords,
  REGISTRY_FILE,
  RESTORE_REMEDY,
  type PlaqueRecord,
} from '../source/plaque-registry';
import { writeFilesAtomically } from '../write-files';
import { createMarkerMasterStep } from './build-steps';

export interface ResolvedPlaques {
  sculptures: PlaqueSculpture[];
  problems: Problem[];
  /** The registry including what is not saved yet. */
  records: PlaqueRecord[];
  /** The cached result for each `markerFile` that is not saved yet. */
  newMarkers: { markerFile: string; cachePath: string }[];
  /** The sculptures whose code or generated marker is not saved yet. */
  newPlaqueIds: string[];
}

/** Gives each sculpture its saved code and marker, or new ones. It writes only to the cache. */
export async function resolvePlaques(
  sourceSculptures: SourceSculpture[],
  { sourceDirectory, cache, onProgress }: CommandContext,
): Promise<ResolvedPlaques> {
  const savedRecords = readPlaqueRecords(sourceDirectory);
  const records = assignPlaqueCodes(
    savedRecords,
    sourceSculptures.map(({ id }) => id),
  );
  const problems = findAlteredIds(savedRecords, sourceSculptures);
  const newMarkers: ResolvedPlaques['newMarkers'] = [];

  async function resolveGeneratedMarker(
    sculpture: SourceSculpture,
    recordIndex: number,
  ): Promise<string | null> {
    const savedMarkerFile = savedRecords.at(recordIndex)?.markerFile;
    if (savedMarkerFile) {
      const path = join(sourceDirectory, PLAQUE_DIRECTORY, savedMarkerFile);
      if (existsSync(path)) {
        return path;
      }
      problems.push({
        ...sculpture.location,
        column: 'marker',
        message: `The marker on this sculpture's plaque, "${PLAQUE_DIRECTORY}/${savedMarkerFile}", is missing.`,
        remedy: RESTORE_REMEDY,
      });
      return null;
    }
    if (!sculpture.photoPath) {
      return null;
    }
    const markerFile = `${createFileStem(sculpture.id)}${MARKER_MASTER_EXTENSION}`;
    const cachePath = await cache.getResultPath(createMarkerMasterStep(sculpture));
    records[recordIndex] = { ...records[recordIndex], markerFile };
    newMarkers.push({ markerFile, cachePath });
    return cachePath;
  }

  const sculptures = await mapWithProgress(
    sourceSculptures,
    'Preparing plaques',
    onProgress,
    async (sculpture) => {
      const recordIndex = records.findIndex(({ sculptureId }) => sculptureId === sculpture.id);
      const markerPath =
        sculpture.markerOrigin === 'generated'
          ? await resolveGeneratedMarker(sculpture, recordIndex)
          : sculpture.suppliedMarkerPath || null;
      return { ...sculpture, plaqueCode: records[recordIndex].code, markerPath };
    },
  );
  const newPlaqueIds = records
    .filter((record) => !savedRecords.includes(record))
    .map(({ sculptureId }) => sculptureId);
  return { sculptures, problems, records, newMarkers, newPlaqueIds };
}

/** Must run before a code or marker leaves the tool in a package or a PDF. */
export function savePlaques(
  sourceDirectory: string,
  { records, newMarkers, newPlaqueIds }: ResolvedPlaques,
): void {
  if (newPlaqueIds.length > 0) {
    writeFilesAtomically([
      ...newMarkers.map(({ markerFile, cachePath }) => ({
        path: join(sourceDirectory, PLAQUE_DIRECTORY, markerFile),
        data: readFileSync(cachePath),
      })),
      { path: join(sourceDirectory, REGISTRY_FILE), data: formatPlaqueRegistry(records) },
    ]);
  }
}
