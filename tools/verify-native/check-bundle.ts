import { SHIPPED_PACKAGE_NAMES } from '@/tools/licenses/shipped-packages';

import type { Check } from './check';

const DEVELOPMENT_MODULE_PATTERN = /^(dev|tests|e2e|tools)\//;
// Each of these files defines three's classes. With two in a bundle, `instanceof` fails across them.
const THREE_CORE_PATTERN =
  /node_modules\/three\/(build\/three\.core(\.min)?|src\/Three\.Core)\.js$/;
const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

export function checkBundleModules(modulePaths: string[]): Check[] {
  const packageNames = new Set(
    modulePaths.flatMap((modulePath) => PACKAGE_NAME_PATTERN.exec(modulePath)?.[1] ?? []),
  );
  return [
    {
      description: 'has the production entry',
      actual: modulePaths.includes('index.ts'),
      expected: true,
    },
    {
      description: 'has no development module',
      actual: modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath)),
      expected: [],
    },
    {
      description: 'has one copy of three',
      actual: modulePaths.filter((modulePath) => THREE_CORE_PATTERN.test(modulePath)).length,
      expected: 1,
    },
    {
      description: 'has only packages that tools/licenses/shipped-packages.ts lists',
      actual: [...packageNames].filter((name) => !SHIPPED_PACKAGE_NAMES.includes(name)).sort(),
      expected: [],
    },
  ];
}
