import { dependencies } from '@/package.json';

// Dependencies of dependencies that end up in a bundle. `npm run verify:native` names any that
// are missing here.
const BUNDLED_TRANSITIVE_PACKAGE_NAMES = ['expo-modules-core', 'scheduler'];

export const SHIPPED_PACKAGE_NAMES = [
  ...Object.keys(dependencies),
  ...BUNDLED_TRANSITIVE_PACKAGE_NAMES,
].sort();
