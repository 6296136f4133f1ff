const { pathToFileURL } = require('node:url');

const { transformSync } = require('esbuild');

// Converts ESM-only packages to CommonJS, which Node does by itself and Jest does not.
module.exports = {
  process: (source, path) =>
    transformSync(source, {
      format: 'cjs',
      supported: { 'dynamic-import': false },
      define: { 'import.meta.url': JSON.stringify(pathToFileURL(path)) },
    }),
};
