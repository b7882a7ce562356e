// It speeds up only the schemas that are created after it.
import 'zod/compile';
import path from 'node:path';
import { exitWithError } from '@ingle/device-kit/host/runProcess';
import { IngleError } from '@ingle/domain/errors';
import { readDataDirectory } from './config.js';

const USAGE = `Usage: npm run gateway -- [COMMAND]

  start          Run the gateway (the default)
  reset          Unpair it; devices, radio keys and history stay
  backup FILE    Write the data directory to FILE
  restore FILE   Restore FILE into an empty data directory`;

const dataDirectory = readDataDirectory(process.env);

// Each command imports its own module, so that a running gateway does not load tar.
const COMMANDS = {
    async start() {
        const { startFromEnvironment } = await import('./commands/start.js');
        await startFromEnvironment(process.env);
    },
    async reset() {
        const { resetPairing } = await import('./commands/reset.js');
        resetPairing(dataDirectory);
        console.log('The gateway is unpaired. Start it to see its new pairing code.');
    },
    async backup(archivePath) {
        const { createBackup } = await import('./commands/backup.js');
        await createBackup(dataDirectory, archivePath);
        console.log(`Wrote ${archivePath}. It holds the keys to your home, so keep it private.`);
    },
    async restore(archivePath) {
        const { restoreBackup } = await import('./commands/restore.js');
        await restoreBackup(dataDirectory, archivePath);
        console.log(`Restored ${archivePath} into ${dataDirectory}.`);
    },
    help: () => console.log(USAGE),
};

async function runCommand([commandArgument = 'start', ...filePaths]) {
    const name = commandArgument.replace(/^--/, '');
    if (!Object.hasOwn(COMMANDS, name) || COMMANDS[name].length !== filePaths.length) {
        throw new IngleError('INVALID_ARGUMENT', USAGE);
    }
    // npm runs scripts in the repository root, and passes the caller's directory in INIT_CWD.
    await COMMANDS[name](...filePaths.map((filePath) => path.resolve(process.env.INIT_CWD ?? '', filePath)));
}

await runCommand(process.argv.slice(2)).catch(exitWithError);
