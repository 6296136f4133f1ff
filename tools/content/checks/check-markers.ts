import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { getById } from '@/domain/content';

import type { CommandContext } from '../command-context';
import { analyzeMarker, MIN_MARKER_SCORE, type MarkerAnalysis } from '../markers/marker-analysis';
import { findConfusablePairs, type ConfusablePair } from '../markers/marker-confusion';
import { MIN_MARKER_SIDE_PX } from '../markers/marker-image';
import type { BuildCache } from '../pipeline/build-cache';
import { createMarkerStep } from '../pipeline/build-steps';
import { RESTORE_REMEDY } from '../plaques/plaque-registry';
import { getMaxMarkerWidthCm } from '../print/plaque-size';
import { InvalidFileError, type Problem } from '../problem';
import { mapWithProgress } from '../progress';
import type { PlaqueSculpture } from '../source/content-source';

export interface CheckedMarker {
  sculpture: PlaqueSculpture;
  /** The image that the AR session registers. */
  imagePath: string;
  analysis: MarkerAnalysis;
}

export interface MarkerCheckResult {
  problems: Problem[];
  markers: CheckedMarker[];
  confusablePairs: ConfusablePair[];
}

export async function checkMarkers(
  sculptures: PlaqueSculpture[],
  { cache, onProgress }: CommandContext,
): Promise<MarkerCheckResult> {
  const results = await mapWithProgress(
    sculptures.flatMap(({ markerPath, ...fields }) =>
      markerPath ? { ...fields, markerPath } : [],
    ),
    'Testing markers',
    onProgress,
    (sculpture) => analyzeSculptureMarker(sculpture, cache),
  );
  const markers = results.filter((result) => 'analysis' in result);
  const confusablePairs = await cache.getJsonResult({
    name: 'confusion',
    inputPaths: markers.map(({ imagePath }) => imagePath),
    parameters: markers.map(({ sculpture }) => sculpture.id),
    run: () =>
      findConfusablePairs(
        markers.map(({ sculpture, analysis }) => ({ sculptureId: sculpture.id, analysis })),
      ),
  });
  const problems = [
    ...results.filter((result) => 'remedy' in result),
    ...markers.flatMap(checkRecognition),
    ...markers.flatMap(checkPrintedWidth),
    ...confusablePairs.flatMap((pair) => describeConfusion(pair, sculptures)),
  ];
  return { problems, markers, confusablePairs };
}

export function exceedsPageSize({ sculpture, analysis }: CheckedMarker): boolean {
  return sculpture.markerWidthM > getMaxMarkerWidthCm(analysis) / 100;
}

async function analyzeSculptureMarker(
  sculpture: PlaqueSculpture & { markerPath: string },
  cache: BuildCache,
): Promise<CheckedMarker | Problem> {
  try {
    const imagePath = await cache.getResultPath(createMarkerStep(sculpture.markerPath));
    const analysis = await cache.getJsonResult({
      name: 'analysis',
      inputPaths: [imagePath],
      run: async () => analyzeMarker(await readFile(imagePath)),
    });
    return { sculpture, imagePath, analysis };
  } catch (error) {
    if (!(error instanceof InvalidFileError)) {
      throw error;
    }
    const message = `The saved marker "${basename(sculpture.markerPath)}" ${error.predicate}`;
    return { ...sculpture.location, column: 'marker', message, remedy: RESTORE_REMEDY };
  }
}

function checkRecognition({ sculpture, analysis }: CheckedMarker): Problem[] {
  const location = { ...sculpture.location, column: 'marker' };
  const { widthPx, heightPx, score } = analysis;
  if (Math.min(widthPx, heightPx) < MIN_MARKER_SIDE_PX) {
    const message = `The marker has ${widthPx} × ${heightPx} pixels. Phones need at least ${MIN_MARKER_SIDE_PX} on each side.`;
    return [{ ...location, message, remedy: getMarkerRemedy(sculpture, 'a larger picture') }];
  }
  if (score < MIN_MARKER_SCORE) {
    const message = `The marker scores ${score} out of 100. Below ${MIN_MARKER_SCORE}, phones often fail to recognise it.`;
    const remedy = getMarkerRemedy(
      sculpture,
      'a picture with sharp, irregular detail from edge to edge',
    );
    return [{ ...location, message, remedy }];
  }
  return [];
}

/** A supplied marker may be wider: it can be a panel that already hangs in the museum. */
function checkPrintedWidth(marker: CheckedMarker): Problem[] {
  if (marker.sculpture.markerOrigin === 'supplied' || !exceedsPageSize(marker)) {
    return [];
  }
  const message = 'A generated marker of this width does not fit on an A4 page.';
  const remedy = `Enter ${getMaxMarkerWidthCm(marker.analysis)} or less.`;
  return [{ ...marker.sculpture.location, column: 'marker_width_cm', message, remedy }];
}

function describeConfusion(pair: ConfusablePair, sculptures: PlaqueSculpture[]): Problem[] {
  const first = getById(sculptures, pair.firstSculptureId);
  const second = getById(sculptures, pair.secondSculptureId);
  // A duplicate id is already a problem of its own.
  if (first === second) {
    return [];
  }
  const message = `A phone could mistake this marker for the one of "${first.id}" in row ${first.location.row}.`;
  const remedy = getMarkerRemedy(
    second,
    'a picture that shares no frame, logo or photo with the other',
  );
  return [{ ...second.location, column: 'marker', message, remedy }];
}

function getMarkerRemedy({ markerOrigin }: PlaqueSculpture, requirement: string): string {
  return markerOrigin === 'supplied'
    ? `Use ${requirement}, or empty the cell to get a generated marker.`
    : 'Use another photo, or enter "none" for a plaque with only a code.';
}
