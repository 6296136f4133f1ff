import { checkContent } from '../checks/check-content';
import type { CommandContext } from '../command-context';
import { installPackage, listPackageFiles } from '../package/install-package';
import { planPackage } from '../package/plan-package';
import { savePlaques } from '../pipeline/plaques';
import { assertNoProblems, formatCount, formatList } from '../problem';
import { mapWithProgress } from '../progress';

/** Returns the summary for the editor. */
export async function runBuild(outputDirectory: string, context: CommandContext): Promise<string> {
  // Refuses a foreign outputDirectory before the slow checks.
  listPackageFiles(outputDirectory);
  const { problems, source, plaques, markers } = await checkContent(context);
  assertNoProblems(problems);

  const { content, assetSteps } = await planPackage(source, context.cache);
  const assets = await mapWithProgress(
    [...assetSteps],
    'Packing files',
    context.onProgress,
    async ([path, step]) => ({
      path,
      data: await context.cache.getResult(step),
    }),
  );
  savePlaques(context.sourceDirectory, plaques);
  installPackage(outputDirectory, content, assets);

  const byteCount = assets.reduce(
    (sum, { data }) => sum + data.length,
    JSON.stringify(content).length,
  );
  const lines = [
    `Built ${formatCount(source.sculptures.length, 'sculpture')} with ${formatCount(markers.length, 'marker')} (${(byteCount / 1e6).toFixed(1)} MB) in ${outputDirectory}.`,
  ];
  if (plaques.newPlaqueIds.length === source.sculptures.length) {
    lines.push('All plaques are new. Print them with the command "print".');
  } else if (plaques.newPlaqueIds.length > 0) {
    lines.push(`New plaques to print: ${formatList(plaques.newPlaqueIds, 'conjunction')}.`);
  }
  return lines.join('\n');
}
