import path from 'node:path';
import { loadDeviceIdentity } from '@ingle/device-kit/deviceIdentity';
import { execa } from 'execa';
import { waitUntil } from '../gateway/waitUntil.js';
import { ROOT_DIRECTORY } from '../paths.js';
import { LOOPBACK_HOST } from '../ports.js';
import { createDeviceDirectory } from './localDevices.js';

function getExamplePath(exampleName) {
    return path.join(ROOT_DIRECTORY, 'packages/device-kit/examples', `${exampleName}.js`);
}

/** Runs the example 'dimmer' or 'thermostat' as a process on a free port, and resolves when it listens. */
export async function spawnExampleDevice(cleanupStack, exampleName, options = {}) {
    const { host = LOOPBACK_HOST, extraArguments = [], runCommand = execa } = options;
    const dataDirectory = options.dataDirectory ?? (await createDeviceDirectory(cleanupStack));
    const commandArguments = ['--host', host, '--port', '0', '--data-directory', dataDirectory, ...extraArguments];
    const subprocess = runCommand(process.execPath, [getExamplePath(exampleName), ...commandArguments], {
        all: true,
        reject: false,
    });
    let output = '';
    let isRunning = true;
    subprocess.all.on('data', (chunk) => (output += chunk));
    subprocess.then(() => (isRunning = false));

    /** Resolves to the exit code. */
    async function stopDevice() {
        subprocess.kill();
        return (await subprocess).exitCode;
    }
    cleanupStack.add(stopDevice);

    const [, portText] = await waitUntil(() => {
        if (!isRunning) {
            throw new Error(`exampleName=${exampleName} exited: ${output}`);
        }
        return /listens on port (\d+)\./.exec(output);
    });
    const address = { host, port: Number(portText) };

    return {
        address,
        dataDirectory,
        pairingCode: loadDeviceIdentity(dataDirectory).pairingCode,
        stop: stopDevice,
        getOutput: () => output,
        /** Returns what mDNS would advertise, or null while the device is stopped. */
        getService() {
            if (!isRunning) {
                return null;
            }
            const { id, isPaired } = loadDeviceIdentity(dataDirectory);
            return { ...address, role: 'device', id, isPaired };
        },
    };
}
