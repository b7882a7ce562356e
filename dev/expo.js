import path from 'node:path';
import { execa } from 'execa';
import { ROOT_DIRECTORY } from './paths.js';
import { getDevPorts } from './ports.js';
import { CommandError } from './runCommand.js';
import { startServerProcess } from './serverProcess.js';
import { COMPILER_ENVIRONMENT, WORKER_COUNT } from './workerSettings.js';

// Lets the Expo CLI run without internet, and keeps it from advertising itself or opening a browser.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_BONJOUR: '0', BROWSER: 'none' };

/** Starts Metro with the dev entry point, for the browser and for a development build. */
export function startExpoServer({ isLan, onLine }) {
    return startServerProcess({
        name: 'expo',
        command: ['expo', 'start', '--dev-client', isLan ? '--lan' : '--localhost', `--port=${getDevPorts().preview}`],
        cwd: path.join(ROOT_DIRECTORY, 'dev'),
        env: EXPO_ENVIRONMENT,
        readyPattern: /Waiting on/,
        onLine,
    });
}

/** Exports the production-mode bundles of the Expo project in `projectName`, which is 'dev' or 'mobile'. */
export async function exportBundles(projectName, outputDirectory, exportArguments) {
    // By default, Metro uses only one of two cores.
    const options = [`--output-dir=${outputDirectory}`, `--max-workers=${WORKER_COUNT}`];
    const { failed, message } = await execa('expo', ['export', ...options, ...exportArguments], {
        cwd: path.join(ROOT_DIRECTORY, projectName),
        env: { ...EXPO_ENVIRONMENT, ...COMPILER_ENVIRONMENT },
        preferLocal: true,
        reject: false,
    });
    if (failed) {
        throw new CommandError(message);
    }
}
