import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { formatCheck, hasPassed, type Check } from './check';
import { checkAndroidProject } from './check-android-project';
import { checkBundleModules } from './check-bundle';
import { checkIosProject } from './check-ios-project';
import { exportBundles } from './export-bundles';
import { generateNativeProjects } from './generate-native-projects';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

// Printed and not enforced: a museum's own collection may be larger than the sample.
const TARGET_SIZE_MB = 16;

function reportChecks(title: string, checks: Check[]): void {
  console.log(['', title, ...checks.map(formatCheck)].join('\n'));
  if (!checks.every(hasPassed)) {
    process.exitCode = 1;
  }
}

function reportSize(bytecodeByteCount: number, assetByteCount: number): void {
  const formatSize = (byteCount: number): string => `${(byteCount / 1e6).toFixed(2)} MB`;
  console.log(
    `size  ${formatSize(bytecodeByteCount)} bytecode + ${formatSize(assetByteCount)} assets = ` +
      `${formatSize(bytecodeByteCount + assetByteCount)} (target: at most ${TARGET_SIZE_MB} MB)`,
  );
}

async function verifyNativeProjects(): Promise<void> {
  console.log('Generating the native projects…');
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'findling-prebuild-'));
  try {
    generateNativeProjects(PROJECT_DIRECTORY, temporaryDirectory);
    reportChecks('The Android project', await checkAndroidProject(temporaryDirectory));
    reportChecks('The iOS project', checkIosProject(temporaryDirectory));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

function verifyBundles(): void {
  console.log('\nExporting the production bundles to dist/…');
  for (const bundle of exportBundles(PROJECT_DIRECTORY, path.join(PROJECT_DIRECTORY, 'dist'))) {
    reportChecks(`The ${bundle.platform} bundle`, checkBundleModules(bundle.modulePaths));
    reportSize(bundle.bytecodeByteCount, bundle.assetByteCount);
  }
}

void verifyNativeProjects().then(verifyBundles);
