import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './run-expo';

const PREBUILD_INPUTS = [
  'package.json',
  'app.config.ts',
  'plugins',
  'assets',
  'content/generated/content.json',
];

/**
 * Creates android/ and ios/ in `outputDirectory`. Prebuild runs on a copy of its inputs because it
 * rewrites package.json and replaces any native project that a developer has generated.
 */
export function generateNativeProjects(projectDirectory: string, outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(projectDirectory, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(projectDirectory, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], outputDirectory);
}
