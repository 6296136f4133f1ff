import type { CommandContext } from '../command-context';
import { resolvePlaques, type ResolvedPlaques } from '../plaques/resolve-plaques';
import { LimitError, type Problem } from '../problem';
import type { ContentSource, PlaqueSculpture, SourceSculpture } from '../source/content-source';
import { readSource } from '../source/read-source';
import { MAX_MARKER_COUNT, needsMarker } from '../source/sheet-rules';
import { checkFiles, findOversizedImages, findOversizedModels } from './check-files';
import { checkMarkers, type MarkerCheckResult } from './check-markers';
import { checkPlaqueTexts } from './check-plaque-texts';
import { checkSharedPhotos } from './check-shared-photos';

export interface CheckResult extends MarkerCheckResult {
  source: ContentSource<PlaqueSculpture>;
  plaques: ResolvedPlaques;
}

/**
 * Runs every check on whatever is readable, and changes nothing in the source directory. The
 * sculptures in `regeneratedIds` get a new marker even if theirs is printed.
 */
export async function checkContent(
  context: CommandContext,
  regeneratedIds: string[] = [],
): Promise<CheckResult> {
  const { source, problems: sheetProblems } = await readSource(context.sourceDirectory);
  const sizeProblems = [...(await findOversizedImages(source)), ...findOversizedModels(source)];
  if (sizeProblems.length > 0) {
    throw new LimitError(sortProblems([...sheetProblems, ...sizeProblems]));
  }

  const files = await checkFiles(source, context);
  const omitInvalidPath = (path: string): string => (files.invalidPaths.has(path) ? '' : path);
  // Markers above the limit are already a problem; generating them would only delay its report.
  const excessSculptures = source.sculptures.filter(needsMarker).slice(MAX_MARKER_COUNT);
  const sculptures = source.sculptures.map((sculpture): SourceSculpture => ({
    ...sculpture,
    photoPath: omitInvalidPath(sculpture.photoPath),
    suppliedMarkerPath: omitInvalidPath(sculpture.suppliedMarkerPath),
    markerOrigin: excessSculptures.includes(sculpture) ? 'none' : sculpture.markerOrigin,
  }));
  const plaques = await resolvePlaques({ ...source, sculptures }, context, regeneratedIds);
  const checkedSource = { ...source, sculptures: plaques.sculptures };
  const markerResult = await checkMarkers(plaques.sculptures, context);

  return {
    ...markerResult,
    problems: sortProblems([
      ...sheetProblems,
      ...files.problems,
      ...plaques.problems,
      ...(await checkSharedPhotos(plaques.displayedPlaques, context.cache)),
      ...checkPlaqueTexts(checkedSource),
      ...markerResult.problems,
    ]),
    source: checkedSource,
    plaques,
  };
}

function sortProblems(problems: Problem[]): Problem[] {
  return problems.sort(
    (first, second) =>
      first.file.localeCompare(second.file, 'en') || (first.row ?? 0) - (second.row ?? 0),
  );
}
