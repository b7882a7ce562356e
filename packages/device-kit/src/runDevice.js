// It speeds up only the schemas that are created after it.
import 'zod/compile';
import { parseCommandLine } from './commandLine.js';
import { printPairingCode } from './host/printPairingCode.js';
import { exitWithError, registerShutdown } from './host/runProcess.js';
import { startDevice } from './startDevice.js';

async function printStatus({ isPaired, pairingCode, port }) {
    if (isPaired) {
        console.log(`Paired. This device listens on port ${port}.`);
        return;
    }
    await printPairingCode(pairingCode);
    console.log(`In the Ingle app, choose Add device, then Kit device. This device listens on port ${port}.`);
}

async function startFromCommandLine(definition) {
    const { shouldReset, ...options } = parseCommandLine(process.argv.slice(2), definition.model);
    const device = await startDevice(definition, { ...options, onStatusChange: printStatus });
    registerShutdown({ stop: device.stop, onUncaughtException: console.error });
    if (shouldReset) {
        device.resetPairing();
    }
    return device;
}

/** Runs one device as the whole process: reads the command line, prints the pairing code and stops on a signal. */
export function runDevice(definition) {
    return startFromCommandLine(definition).catch(exitWithError);
}
