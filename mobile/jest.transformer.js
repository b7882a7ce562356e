const path = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS_BY_EXTENSION = { '.js': 'jsx', '.mjs': 'js', '.ts': 'ts', '.tsx': 'tsx' };

/** A Jest transformer for libraries that need no Babel plugin. Babel takes a minute per platform to compile them. */
module.exports = {
    process: (sourceText, sourcePath, { transformerConfig: { platform } }) =>
        transformSync(sourceText, {
            loader: LOADERS_BY_EXTENSION[path.extname(sourcePath)],
            format: 'cjs',
            jsx: 'automatic',
            define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
        }),
};
