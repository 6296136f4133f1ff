import { checkContent } from '../checks/check-content';
import type { CommandContext } from '../command-context';
import { installPackage, listPackageFiles } from '../package/install-package';
import { planPackage } from '../package/plan-package';
import { describePlaqueTasks, markBuilt } from '../plaques/plaque-changes';
import { savePlaques } from '../plaques/resolve-plaques';
import { assertNoProblems, formatCount } from '../problem';
import { mapWithProgress } from '../progress';
import { applyPackageIds } from '../source/package-ids';

/** Returns the summary for the editor. */
export async function runBuild(outputDirectory: string, context: CommandContext): Promise<string> {
  // Refuses an outputDirectory with other files before the slow checks.
  listPackageFiles(outputDirectory);
  const { problems, source, plaques, markers } = await checkContent(context);
  assertNoProblems(problems);

  const packageSource = applyPackageIds(source, plaques.registry.ids);
  const { content, assetSteps } = await planPackage(packageSource, context.cache);
  const assets = await mapWithProgress(
    [...assetSteps],
    'Packing files',
    context.onProgress,
    async ([path, step]) => ({
      path,
      data: await context.cache.getResult(step),
    }),
  );
  // The codes are saved before they leave the tool, but count as built only once the package is.
  savePlaques(context.sourceDirectory, plaques, plaques.registry.plaques);
  installPackage(outputDirectory, content, assets);
  savePlaques(context.sourceDirectory, plaques, markBuilt(plaques));

  const byteCount = assets.reduce(
    (sum, { data }) => sum + data.length,
    JSON.stringify(content).length,
  );
  return [
    `Built ${formatCount(source.sculptures.length, 'sculpture')} with ${formatCount(markers.length, 'marker')} (${(byteCount / 1e6).toFixed(1)} MB) in ${outputDirectory}.`,
    ...describePlaqueTasks(plaques),
  ].join('\n');
}
