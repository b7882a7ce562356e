import { readFile } from 'node:fs/promises';
import { globSync } from 'tinyglobby';
import { exportBundles } from '../dev/expo.js';
import { getDataDirectory } from '../dev/paths.js';
import { CommandError, runCommand } from '../dev/runCommand.js';

const PLATFORMS = ['ios', 'android'];
const ENTRY_PATH = '/mobile/index.js';
const DEV_MODULE_PATTERN =
    /^\/(dev|e2e)\/|^\/(mobile|packages)\/(?!node_modules\/)(.*\/)?testing\/|\/react-native-web\//;

/** Returns the path of each module in the bundle, relative to the repository's root. */
async function listBundledModules(outputDirectory, platform) {
    const [sourceMapPath] = globSync(`_expo/static/js/${platform}/*.map`, { cwd: outputDirectory, absolute: true });
    return JSON.parse(await readFile(sourceMapPath, 'utf8')).sources;
}

await runCommand(async () => {
    const outputDirectory = getDataDirectory('production-bundles');
    const platformArguments = PLATFORMS.map((platform) => `--platform=${platform}`);
    // The Hermes compiler has no build for Linux on Arm.
    await exportBundles('mobile', outputDirectory, [...platformArguments, '--source-maps', '--no-bytecode']);

    for (const platform of PLATFORMS) {
        const modulePaths = await listBundledModules(outputDirectory, platform);
        if (!modulePaths.includes(ENTRY_PATH)) {
            throw new CommandError(`The ${platform} source map lacks ${ENTRY_PATH}, so its paths cannot be checked.`);
        }
        const devModulePaths = modulePaths.filter((modulePath) => DEV_MODULE_PATTERN.test(modulePath));
        if (devModulePaths.length > 0) {
            throw new CommandError(`The ${platform} bundle holds dev modules: ${devModulePaths.join(', ')}`);
        }
        console.log(`The ${platform} bundle has ${modulePaths.length} modules, none from dev/.`);
    }
});
