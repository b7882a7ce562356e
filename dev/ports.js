export const LOOPBACK_HOST = '127.0.0.1';
export const DEFAULT_BASE_PORT = 8081;

const SERVER_NAMES = [
    'preview',
    'auth',
    'firestore',
    'functions',
    'discovery',
    'demoGateway',
    'unpairedGateway',
    'firestoreWebSocket',
    'emulatorHub',
    'emulatorLogging',
    'eventarc',
    'tasks',
    'firestoreGrpc',
];

/**
 * Returns the port of each dev server by name. The ports are consecutive and start at the preview's, so the app can
 * derive them all from the address that it was loaded from.
 */
export function getDevPorts(basePort = Number(process.env.INGLE_BASE_PORT ?? DEFAULT_BASE_PORT)) {
    return Object.fromEntries(SERVER_NAMES.map((name, index) => [name, basePort + index]));
}
