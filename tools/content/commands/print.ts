import { checkContent } from '../checks/check-content';
import { exceedsPageSize } from '../checks/check-markers';
import type { CommandContext } from '../command-context';
import { createPrintedMarkerStep } from '../pipeline/build-steps';
import { savePlaques } from '../pipeline/plaques';
import { renderPlaques } from '../print/render-plaques';
import { assertNoProblems, formatCount } from '../problem';
import { mapWithProgress } from '../progress';
import { writeFilesAtomically } from '../write-files';

/** Returns the summary for the editor. */
export async function runPrint(outputPath: string, context: CommandContext): Promise<string> {
  const { problems, source, plaques, markers } = await checkContent(context);
  assertNoProblems(problems);

  const oversizedIds = markers.filter(exceedsPageSize).map(({ sculpture }) => sculpture.id);
  const printedPlaques = await mapWithProgress(
    source.sculptures,
    'Laying out plaques',
    context.onProgress,
    async (sculpture) => {
      const { id, markerPath, markerWidthM } = sculpture;
      const marker =
        markerPath && !oversizedIds.includes(id)
          ? {
              image: await context.cache.getResult(createPrintedMarkerStep(markerPath)),
              widthCm: Math.round(markerWidthM * 10_000) / 100,
            }
          : null;
      return { ...sculpture, sculptureId: id, marker };
    },
  );
  const pdf = await renderPlaques({
    museum: source.museum,
    plaques: printedPlaques,
    objects: source.objects,
  });
  savePlaques(context.sourceDirectory, plaques);
  writeFilesAtomically([{ path: outputPath, data: pdf }]);

  return [
    `Wrote ${formatCount(printedPlaques.length, 'plaque')} to ${outputPath}. Print it at 100% ("Actual size").`,
    ...oversizedIds.map(
      (id) => `The marker of "${id}" is larger than A4, so its plaque shows only the code.`,
    ),
  ].join('\n');
}
