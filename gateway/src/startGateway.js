import { randomBytes } from 'node:crypto';
import { NATIVE_KEY_EXCHANGE } from '@ingle/device-kit/host/nativeKeyExchange';
import { startWebSocketServer } from '@ingle/device-kit/host/webSocketServer';
import { createSystemClock } from '@ingle/hub/clock/systemClock';
import { createServer } from '@ingle/protocol/server';
import { createCloudConnection } from './cloud/cloudConnection.js';
import { openHub } from './openHub.js';
import { createRegistration } from './registration.js';
import { lockDataDirectory } from './storage/dataDirectory.js';
import { createIdentity, readIdentity, writeIdentity } from './storage/identityFile.js';

async function startServices(options, addCleanup) {
    const { dataDirectory, host, port, features, connectFirebase, advertiser, logger, onStatusChange } = options;
    const { clock = createSystemClock(), getDeadlineClockMs } = options;

    addCleanup(lockDataDirectory(dataDirectory));
    const identity = readIdentity(dataDirectory) ?? writeIdentity(dataDirectory, createIdentity());
    const cloud = createCloudConnection({ connectFirebase, logger });
    const { hub, store } = openHub(dataDirectory, { hubId: identity.hubId, clock, logger, cloud, features });
    addCleanup(store.close);
    addCleanup(cloud.disconnect);
    addCleanup(() => advertiser?.stop());

    const registration = createRegistration({
        dataDirectory,
        identity,
        hub,
        cloud,
        logger,
        onTransport: (transport) => server.acceptTransport(transport),
        onStatusChange: publishStatus,
    });
    const server = createServer({
        keyPair: identity.keyPair,
        keyExchange: NATIVE_KEY_EXCHANGE,
        getRandomBytes: randomBytes,
        getMonotonicMs: getDeadlineClockMs,
        isKeyAdmitted: hub.isKeyAdmitted,
        openSession: hub.openSession,
        pairing: registration,
        logger,
    });

    await hub.start();
    addCleanup(hub.stop);
    const webSocketServer = await startWebSocketServer({ host, port, logger, onTransport: server.acceptTransport });
    addCleanup(webSocketServer.stop);
    addCleanup(() => server.close('HUB_STOPPED'));

    function publishStatus() {
        const status = { ...registration.getStatus(), port: webSocketServer.port };
        const isPaired = status.pairingCode === null;
        advertiser?.advertiseService({ role: 'gateway', id: status.hubId, port: status.port, isPaired });
        onStatusChange?.(status);
    }

    registration.connectCloud();
    logger.info({ port: webSocketServer.port, dataDirectory }, 'Gateway started');
    publishStatus();
}

/**
 * Starts a gateway and resolves to `{ stop }` once it serves the local network. It never waits for Firebase.
 *
 * - `dataDirectory`, `host`, `port`, `logger`, and the hub's `features` and optional `clock`.
 * - `connectFirebase()` resolves to `{ auth, firestore, functions, close }`. An unpaired gateway never calls it.
 * - `advertiser`, optional: `{ advertiseService(description), stop() }`.
 * - `getDeadlineClockMs()`, optional: the monotonic clock of request deadlines, which must run at real speed.
 * - `onStatusChange({ hubId, publicKey, port, pairingStatus, pairingCode, isSynchronized })`, optional.
 */
export async function startGateway(options) {
    const cleanups = [];

    async function stopGateway() {
        while (cleanups.length > 0) {
            await cleanups.pop()();
        }
    }

    try {
        await startServices(options, (cleanup) => cleanups.push(cleanup));
    } catch (error) {
        await stopGateway();
        throw error;
    }
    return { stop: stopGateway };
}
