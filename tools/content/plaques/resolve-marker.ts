import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { CommandContext } from '../command-context';
import { MARKER_MASTER_EXTENSION } from '../markers/marker-image';
import { createFileStem } from '../package/asset-paths';
import { createMarkerMasterStep } from '../pipeline/build-steps';
import type { Problem } from '../problem';
import type { SourceSculpture } from '../source/content-source';
import { PLAQUE_DIRECTORY, RESTORE_REMEDY, type PlaqueRecord } from './plaque-registry';

export interface ResolvedMarker extends Pick<PlaqueRecord, 'markerFile' | 'photoHash'> {
  /** The image at print resolution, which is in the cache until it is saved. */
  path: string | null;
  /** Whether this is a generated marker that is on a printed plaque, and so must not change. */
  isPrinted: boolean;
  problem?: Problem;
}

/** A generated marker follows its photo until it is printed, and then only if `isRegenerated`. */
export async function resolveMarker(
  sculpture: SourceSculpture,
  record: PlaqueRecord,
  isRegenerated: boolean,
  { sourceDirectory, cache }: CommandContext,
): Promise<ResolvedMarker> {
  const { markerFile, printed } = record;
  const noMarker = { markerFile, photoHash: record.photoHash, path: null, isPrinted: false };
  if (!sculpture.isOnDisplay) {
    return noMarker;
  }
  if (sculpture.markerOrigin !== 'generated') {
    return { ...noMarker, path: sculpture.suppliedMarkerPath || null };
  }

  const photoHash = sculpture.photoPath ? cache.hashFile(sculpture.photoPath) : null;
  if (markerFile && !isRegenerated) {
    const path = join(sourceDirectory, PLAQUE_DIRECTORY, markerFile);
    if (!existsSync(path)) {
      const message = `The marker on this sculpture's plaque, "${PLAQUE_DIRECTORY}/${markerFile}", is missing.`;
      const problem = { ...sculpture.location, column: 'marker', message, remedy: RESTORE_REMEDY };
      return { ...noMarker, problem };
    }
    const isPrinted = printed === 'unknown' || printed?.markerHash === cache.hashFile(path);
    if (isPrinted || record.photoHash === photoHash) {
      return { markerFile, photoHash: record.photoHash ?? photoHash, path, isPrinted };
    }
  }
  if (!photoHash) {
    return noMarker;
  }
  // The package id seeds the pattern, so a corrected id leaves it as it is.
  const step = createMarkerMasterStep({ ...sculpture, id: record.sculptureId });
  return {
    markerFile: `${createFileStem(record.sculptureId, photoHash)}${MARKER_MASTER_EXTENSION}`,
    photoHash,
    path: await cache.getResultPath(step),
    isPrinted: false,
  };
}
