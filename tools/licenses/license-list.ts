import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { SHIPPED_PACKAGE_NAMES } from './shipped-packages';

interface PackageLicense {
  name: string;
  /** An SPDX identifier, which names a file in texts/. */
  license: string;
  copyright: string;
}

interface LicenseList {
  packages: PackageLicense[];
  licenseTexts: Record<string, string>;
}

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const FONT_PACKAGE_SCOPE = '@expo-google-fonts/';
const COPYRIGHT_LINE_PATTERN = /^ *Copyright (\(c\)|©|\d).*$/gim;

// A font package declares the licence of its JavaScript wrapper, which the app does not ship.
const FONT_LICENSES: PackageLicense[] = [
  {
    name: 'Galada',
    license: 'OFL-1.1',
    copyright: 'Copyright (c) 2010 Pablo Impallari\nCopyright (c) 2015 Black Foundry',
  },
  { name: 'Ionicons', license: 'MIT', copyright: 'Copyright (c) 2015-present Ionic' },
  // expo-router adds this font to the Android app.
  { name: 'Material Symbols', license: 'Apache-2.0', copyright: 'Copyright 2026 Google LLC' },
  {
    name: 'Mona Sans',
    license: 'OFL-1.1',
    copyright: 'Copyright 2022 The Mona Sans Project Authors, with Reserved Font Name "Mona"',
  },
  {
    name: 'Montez',
    license: 'Apache-2.0',
    copyright: 'Copyright (c) 2011 Brian J. Bonislawsky DBA Astigmatic (AOETI)',
  },
];

// Includes the packages that npm nests inside another package.
const INSTALLED_PACKAGE_PATHS = Object.keys(
  JSON.parse(readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8')).packages,
);

function findPackageDirectory(name: string): string {
  const packagePath = INSTALLED_PACKAGE_PATHS.find((key) => key.endsWith(`node_modules/${name}`));
  if (!packagePath) {
    throw new Error(`"${name}" is in SHIPPED_PACKAGE_NAMES but not in package-lock.json`);
  }
  return path.join(PROJECT_DIRECTORY, packagePath);
}

function readPackageLicense(name: string): PackageLicense {
  const directory = findPackageDirectory(name);
  const readText = (file: string): string => readFileSync(path.join(directory, file), 'utf8');
  const { license }: { license: string } = JSON.parse(readText('package.json'));
  const copyrightLines = readdirSync(directory)
    .filter((file) => /^licen[cs]e/i.test(file))
    .flatMap((file) => readText(file).match(COPYRIGHT_LINE_PATTERN) ?? [])
    .map((line) => line.trim());
  // Some packages are published without their licence file.
  const copyright = copyrightLines.join('\n') || `Copyright (c) the authors of ${name}`;
  return { name, license, copyright };
}

export function createLicenseList(): LicenseList {
  const packageNames = SHIPPED_PACKAGE_NAMES.filter((name) => !name.startsWith(FONT_PACKAGE_SCOPE));
  const packages = [...FONT_LICENSES, ...packageNames.map(readPackageLicense)];
  const licenseIds = [...new Set(packages.map(({ license }) => license))].sort();
  const licenseTexts = Object.fromEntries(
    licenseIds.map((id) => [
      id,
      readFileSync(path.join(__dirname, 'texts', `${id}.txt`), 'utf8').trim(),
    ]),
  );
  return { packages, licenseTexts };
}
