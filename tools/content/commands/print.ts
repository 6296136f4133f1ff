import { findById, getById } from '@/domain/content';

import { checkContent } from '../checks/check-content';
import { exceedsPageSize } from '../checks/check-markers';
import type { CommandContext } from '../command-context';
import { createLogoStep, createPrintedMarkerStep } from '../pipeline/build-steps';
import {
  describeChanges,
  describeObsoletePlaques,
  describeUnbuiltPlaques,
  markPrinted,
  needsPrinting,
} from '../plaques/plaque-changes';
import { savePlaques, type ResolvedPlaque } from '../plaques/resolve-plaques';
import type { Plaque } from '../print/print-job';
import { renderPlaques } from '../print/render-plaques';
import { assertNoProblems, formatCount, type Problem } from '../problem';
import { mapWithProgress } from '../progress';
import type { ContentSource } from '../source/content-source';

export interface PrintOptions {
  output: string;
  changed?: boolean;
  id?: string[];
  /** Makes the markers of `id` again from their current photos. */
  newMarker?: boolean;
}

/** Returns the summary for the editor. */
export async function runPrint(options: PrintOptions, context: CommandContext): Promise<string> {
  const { output: outputPath, id: ids = [] } = options;
  const { problems, source, plaques, markers } = await checkContent(
    context,
    options.newMarker ? ids : [],
  );
  assertNoProblems(problems);
  assertNoProblems(ids.flatMap((id) => checkSelectedId(id, source, options)));

  const isFullPrint = !options.changed && ids.length === 0;
  const isSelected = (plaque: ResolvedPlaque): boolean =>
    isFullPrint ||
    ids.includes(plaque.sculpture.id) ||
    (options.changed === true && needsPrinting(plaque));
  const selectedPlaques = plaques.displayedPlaques.filter(isSelected);
  const includesTakeDown = isFullPrint || options.changed === true;
  const oversizedIds = markers.filter(exceedsPageSize).map(({ sculpture }) => sculpture.id);

  const { museum, objects, sculptures } = source;
  const pdf = await renderPlaques({
    museum: {
      ...museum,
      logo: museum.logo && (await context.cache.getResult(createLogoStep(museum.logo.path))),
    },
    plaques: await mapWithProgress(
      selectedPlaques,
      'Laying out plaques',
      context.onProgress,
      (plaque) => createPlaque(plaque, oversizedIds.includes(plaque.sculpture.id), context),
    ),
    objectLocations: includesTakeDown
      ? objects.map((object) => ({ object, sculpture: getById(sculptures, object.sculptureId) }))
      : [],
  });
  // With nothing to print, an earlier PDF stays: it may not have reached the printer yet.
  const pdfFiles = selectedPlaques.length > 0 ? [{ path: outputPath, data: pdf }] : [];
  const records = markPrinted(plaques, selectedPlaques, { includesTakeDown });
  savePlaques(context.sourceDirectory, plaques, records, pdfFiles);

  return [
    selectedPlaques.length > 0
      ? `Wrote ${formatCount(selectedPlaques.length, 'plaque')} to ${outputPath}. Print it at 100% ("Actual size").`
      : 'No plaque needs printing, so no PDF was written. For a new front-desk sheet, leave out --changed and print only the last page.',
    ...(isFullPrint ? [] : describeChanges(selectedPlaques)),
    ...(includesTakeDown ? describeObsoletePlaques(plaques) : []),
    ...selectedPlaques
      .map(({ sculpture }) => sculpture.id)
      .filter((id) => oversizedIds.includes(id))
      .map((id) => `The marker of "${id}" is larger than A4, so its plaque shows only the code.`),
    ...plaques.notices,
    ...describeUnbuiltPlaques(selectedPlaques),
  ].join('\n');
}

function checkSelectedId(
  id: string,
  { sculptures }: ContentSource,
  { newMarker }: PrintOptions,
): Problem[] {
  const sculpture = findById(sculptures, id);
  if (!sculpture) {
    const remedy = 'After --id, give the id exactly as the sculptures sheet has it.';
    return [
      { file: sculptures[0].location.file, message: `No sculpture has the id "${id}".`, remedy },
    ];
  }
  if (!sculpture.isOnDisplay) {
    const message = `"${id}" is not on display, so it has no plaque.`;
    return [{ ...sculpture.location, column: 'on_display', message, remedy: 'Empty the cell.' }];
  }
  if (newMarker && sculpture.markerOrigin !== 'generated') {
    const message = `"${id}" has no generated marker to make again.`;
    const remedy = 'Leave out --new-marker, or empty the cell.';
    return [{ ...sculpture.location, column: 'marker', message, remedy }];
  }
  return [];
}

async function createPlaque(
  { sculpture, state: { widthCm, photoCredit } }: ResolvedPlaque,
  isOversized: boolean,
  { cache }: CommandContext,
): Promise<Plaque> {
  const { id, markerPath } = sculpture;
  const marker =
    markerPath && widthCm && !isOversized
      ? { image: await cache.getResult(createPrintedMarkerStep(markerPath)), widthCm }
      : null;
  return { ...sculpture, sculptureId: id, photoCredit, marker };
}
