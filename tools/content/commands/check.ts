import { readFileSync } from 'node:fs';

import { checkContent } from '../checks/check-content';
import type { MarkerCheckResult } from '../checks/check-markers';
import type { CommandContext } from '../command-context';
import {
  describePlaqueTasks,
  describeUnbuiltPlaques,
  needsPrinting,
} from '../plaques/plaque-changes';
import { assertNoProblems, ContentError, formatCount } from '../problem';
import { loadProof, type Proof } from '../report/load-proof';
import { renderReport } from '../report/render-report';
import { writeFilesAtomically } from '../write-files';

/** Returns the summary for the editor. The report is also written when there are problems. */
export async function runCheck(
  reportPath: string | undefined,
  context: CommandContext,
): Promise<string> {
  const result = await checkContent(context).catch((error: unknown) => {
    // A check that ends early must not leave an earlier report standing.
    if (reportPath && error instanceof ContentError) {
      writeReport(reportPath, { problems: error.problems, markers: [], confusablePairs: [] }, null);
    }
    throw error;
  });
  if (reportPath) {
    writeReport(reportPath, result, await loadProof(result.source, context));
  }
  assertNoProblems(result.problems);
  const printedPlaques = result.plaques.displayedPlaques.filter((plaque) => !needsPrinting(plaque));
  return [
    `No problems in ${formatCount(result.source.sculptures.length, 'sculpture')} with ${formatCount(result.markers.length, 'marker')}.`,
    ...describePlaqueTasks(result.plaques),
    ...describeUnbuiltPlaques(printedPlaques),
  ].join('\n');
}

function writeReport(
  path: string,
  { problems, markers, confusablePairs }: MarkerCheckResult,
  proof: Proof | null,
): void {
  const reportMarkers = markers.map(({ sculpture, imagePath, analysis }) => ({
    sculptureId: sculpture.id,
    title: sculpture.titleEn || sculpture.titleDe,
    image: readFileSync(imagePath),
    analysis,
  }));
  writeFilesAtomically([
    { path, data: renderReport({ problems, markers: reportMarkers, confusablePairs, proof }) },
  ]);
}
