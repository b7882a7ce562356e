// `firebase deploy` uploads one directory, in which @ingle/domain cannot be installed. This bundles it into dist/.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const INSTALLED_PACKAGES = ['firebase-admin', 'firebase-functions'];
const NODE_VERSION = '22';

const functionsDirectory = path.dirname(import.meta.dirname);
const outputDirectory = path.join(functionsDirectory, 'dist');
const lockfile = JSON.parse(await readFile(path.join(functionsDirectory, '../package-lock.json'), 'utf8'));

await build({
    entryPoints: [path.join(functionsDirectory, 'src/index.cjs')],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: `node${NODE_VERSION}`,
    external: INSTALLED_PACKAGES,
    logLevel: 'info',
});

const manifest = {
    name: 'ingle-functions',
    private: true,
    main: 'index.js',
    engines: { node: NODE_VERSION },
    dependencies: Object.fromEntries(
        INSTALLED_PACKAGES.map((name) => [name, lockfile.packages[`node_modules/${name}`].version]),
    ),
};
await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 4));
