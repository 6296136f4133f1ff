import { readFileSync } from 'node:fs';

import { checkContent } from '../checks/check-content';
import type { CommandContext } from '../command-context';
import { assertNoProblems, formatCount } from '../problem';
import { renderReport } from '../report/render-report';
import { writeFilesAtomically } from '../write-files';

/** Returns the summary for the editor. The report is written also when there are problems. */
export async function runCheck(reportPath: string | undefined, context: CommandContext): Promise<string> {
  const { problems, source, markers, confusablePairs } = await checkContent(context);
  if (reportPath) {
    const html = renderReport({
      problems,
      markers: markers.map(({ sculpture, imagePath, analysis }) => ({
        sculptureId: sculpture.id,
        title: sculpture.titleEn || sculpture.titleDe,
        image: readFileSync(imagePath),
        analysis,
      })),
      confusablePairs,
    });
    writeFilesAtomically([{ path: reportPath, data: html }]);
  }
  assertNoProblems(problems);
  return `No problems in ${formatCount(source.sculptures.length, 'sculpture')} with ${formatCount(markers.length, 'marker')}.`;
}
