import { randomBytes } from 'node:crypto';
import { WEEK_MS } from '@ingle/domain/durations';
import { getDatabasePath } from '@ingle/gateway/storage/dataDirectory';
import { createSqliteStore } from '@ingle/gateway/storage/sqliteStore';
import { createHub } from '@ingle/hub/createHub';
import { STANDARD_FEATURES } from '@ingle/hub/standardFeatures';
import { STRICT_LOGGER } from '@ingle/hub/testing/testHub';
import { callFunction } from '@ingle/protocol/cloud/callFunction';
import { signInWithCustomToken } from 'firebase/auth';
import { createEmulatorClient, getEmulatorAdmin } from '../emulators/emulatorClients.js';
import { createSimulatorControls } from '../startHome.js';
import { createBatchingStore } from './batchingStore.js';
import { createTimeline } from './timeline.js';

const HISTORY_DURATION_MS = 2 * WEEK_MS;

async function signInAsHub({ networkId, hubId }) {
    const { auth, functions, close } = createEmulatorClient();
    await signInWithCustomToken(auth, await getEmulatorAdmin().auth.createCustomToken(hubId, { networkId, hubId }));
    return { callFunction: (name, data) => callFunction(functions, name, { networkId, hubId, ...data }), close };
}

function addReplicaDocument({ replica }, collectionName, document) {
    replica.replaceCollection(collectionName, [...replica.listDocuments(collectionName), document]);
}

function openControls(hub, publicKey) {
    const session = hub.openSession({ publicKey, isRemote: false, sendEvent() {}, close() {} });
    return createSimulatorControls((method, params = {}) => session.handleRequest(method, params));
}

/** Returns the argument of each demo module's `setUp`. Its requests are the owner's; `member` has the member's. */
function createDemoContext({ home, hub, timeline, memberClientKey }) {
    const ownerControls = openControls(hub, home.client.keyPair.publicKey);
    addReplicaDocument(hub, 'clientKeys', memberClientKey);
    return {
        ...timeline,
        ...ownerControls,
        networkId: home.networkId,
        hubId: home.hubId,
        member: openControls(hub, memberClientKey.id),

        /** Adds a simulated device. `id` becomes the id of both the device and its resource. */
        addDevice: ({ id, ...fields }) =>
            ownerControls.sendRequest('importSimulatedDevice', { ...fields, deviceId: id, resourceId: id }),

        /** Writes a scene or rule to Firestore and to the hub's replica. */
        async writeDocument(collectionName, document) {
            await home.writeDocument(collectionName, document);
            addReplicaDocument(hub, collectionName, document);
        },
    };
}

/** Runs the real hub on the database of `home`'s stopped gateway, on a virtual clock, for two weeks up to now. */
export async function simulateHistory({ home, memberClientKey, timeZone, modules }) {
    const endMs = Date.now();
    const timeline = createTimeline({ startMs: endMs - HISTORY_DURATION_MS, endMs, timeZone });
    const store = createBatchingStore(createSqliteStore(getDatabasePath(home.gateway.dataDirectory)));
    const cloud = await signInAsHub(home);
    const hub = createHub({
        hubId: home.hubId,
        kind: 'gateway',
        clock: timeline.clock,
        timeZone,
        store,
        cloud,
        getRandomBytes: randomBytes,
        logger: STRICT_LOGGER,
        features: STANDARD_FEATURES,
    });

    try {
        await hub.start();
        hub.confirmClock(timeline.startMs);
        const demo = createDemoContext({ home, hub, timeline, memberClientKey });
        for (const module of modules) {
            await module.setUp?.(demo);
        }
        await timeline.runToEnd();
        await hub.stop();
    } finally {
        store.close();
        await cloud.close();
    }
}
