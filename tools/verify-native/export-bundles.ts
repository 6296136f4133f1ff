import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './run-expo';

export interface Bundle {
  platform: string;
  /** From the source map, relative to the project, with forward slashes. */
  modulePaths: string[];
  bytecodeByteCount: number;
  assetByteCount: number;
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const PLATFORMS = ['android', 'ios'];

/** Exports the production Hermes bundle and the assets of each platform to `outputDirectory`. */
export function exportBundles(projectDirectory: string, outputDirectory: string): Bundle[] {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(
    ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    projectDirectory,
  );

  const readText = (file: string): string => readFileSync(path.join(outputDirectory, file), 'utf8');
  const getByteCount = (file: string): number => statSync(path.join(outputDirectory, file)).size;
  const { fileMetadata }: ExportMetadata = JSON.parse(readText('metadata.json'));
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const { sources }: { sources: string[] } = JSON.parse(readText(`${bundle}.map`));
    const assetPaths = new Set(assets.map((asset) => asset.path));
    return {
      platform,
      modulePaths: sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, '')),
      bytecodeByteCount: getByteCount(bundle),
      assetByteCount: [...assetPaths].reduce((sum, file) => sum + getByteCount(file), 0),
    };
  });
}
