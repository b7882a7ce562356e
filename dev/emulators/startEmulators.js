import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getDevPorts, LOOPBACK_HOST } from '../ports.js';
import { getDataDirectory, ROOT_DIRECTORY } from '../paths.js';
import { startServerProcess } from '../serverProcess.js';
import { EMULATOR_PROJECT_ID } from './connectEmulators.js';
import { startGrpcProxy } from './grpcProxy.js';

// The Firestore emulator does too little work to repay the optimizing compiler and a concurrent collector.
const JDK_JAVA_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

function createEmulatorConfig(configDirectory, host) {
    const ports = getDevPorts();
    return {
        firestore: { rules: path.join(ROOT_DIRECTORY, 'functions/firestore.rules') },
        functions: {
            source: path.relative(configDirectory, path.join(ROOT_DIRECTORY, 'dev/functions')),
            runtime: 'nodejs20',
        },
        emulators: {
            auth: { host, port: ports.auth },
            firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
            functions: { host, port: ports.functions },
            hub: { host: LOOPBACK_HOST, port: ports.emulatorHub },
            logging: { host: LOOPBACK_HOST, port: ports.emulatorLogging },
            eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
            tasks: { host: LOOPBACK_HOST, port: ports.tasks },
            ui: { enabled: false },
            singleProjectMode: false,
        },
    };
}

/** Starts empty Auth, Firestore and Functions emulators on the dev ports. Returns what `startServerProcess` does. */
export async function startEmulators({ host = LOOPBACK_HOST } = {}) {
    const directory = getDataDirectory('emulators');
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(createEmulatorConfig(directory, host)));
    const ports = getDevPorts();
    const proxy = await startGrpcProxy({ port: ports.firestoreGrpc, targetPort: ports.firestore });
    const emulators = startServerProcess({
        name: 'emulators',
        command: ['firebase', 'emulators:start', '--only=auth,firestore,functions', `--project=${EMULATOR_PROJECT_ID}`],
        cwd: directory,
        env: { METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '60', JDK_JAVA_OPTIONS },
        readyPattern: /All emulators ready/,
    });
    return { ...emulators, stop: () => emulators.stop().finally(proxy.stop) };
}
