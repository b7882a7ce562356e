import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../src');

// These load native code or data files by paths within their own packages.
const EXTERNAL_PACKAGES = [
    '@matter/main',
    '@zwave-js/core',
    'better-sqlite3',
    'zigbee-herdsman',
    'zigbee-herdsman-converters',
    'zwave-js',
];

/**
 * Bundles the gateway into `outputDirectory`, which it empties first, and returns the path of the bundled entry point.
 * Unbundled, a gateway spends half of its startup time resolving and reading modules.
 */
export async function bundleGateway(outputDirectory, entryPointPath = path.join(SOURCE_DIRECTORY, 'main.js')) {
    await rm(outputDirectory, { recursive: true, force: true });
    await build({
        entryPoints: {
            main: entryPointPath,
            bridgeWorker: path.join(SOURCE_DIRECTORY, 'add-ons/voice-bridge/bridgeWorker.js'),
        },
        outdir: outputDirectory,
        bundle: true,
        // Modules that are imported dynamically, such as the Firebase SDK, still load only when they are needed.
        splitting: true,
        format: 'esm',
        platform: 'node',
        // V8 keeps the source text in memory. Names stay as they are, for stack traces.
        minifyWhitespace: true,
        lineLimit: 200,
        external: EXTERNAL_PACKAGES,
        // Bundled CommonJS libraries call `require` for Node's own modules.
        banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
    });
    return path.join(outputDirectory, 'main.js');
}
