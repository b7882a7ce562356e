import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const SOURCE_LAUNCH_COMMAND = [process.execPath, path.join(import.meta.dirname, '../main.js')];

/** Runs the production entry point on loopback. The promise of `{ exitCode, stdout, stderr }` also has the `child`. */
export function runGatewayCommand(commandArguments, environment, launchCommand = SOURCE_LAUNCH_COMMAND) {
    const [executablePath, ...launchArguments] = launchCommand;
    let child;
    const completion = new Promise((resolve) => {
        const env = { INGLE_HOST: '127.0.0.1', ...environment };
        child = execFile(executablePath, [...launchArguments, ...commandArguments], { env }, (_, stdout, stderr) =>
            resolve({ exitCode: child.exitCode, stdout, stderr }),
        );
    });
    return Object.assign(completion, { child });
}

export async function createTemporaryDirectory(testContext) {
    const directory = await mkdtemp(path.join(tmpdir(), 'ingle-test-'));
    testContext.after(() => rm(directory, { recursive: true }));
    return directory;
}
