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
import { createBatchingStore } from './batchingStore.js';
import { createDemoContext } from './demoContext.js';
import { createTimeline } from './timeline.js';

const HISTORY_DURATION_MS = 2 * WEEK_MS;

async function signInAsHub({ networkId, hubId, gateway: { publicKey } }) {
    const { auth, functions, close } = createEmulatorClient();
    const token = await getEmulatorAdmin().auth.createCustomToken(hubId, { networkId, hubId, publicKey });
    await signInWithCustomToken(auth, token);
    return { callFunction: (name, data) => callFunction(functions, name, { networkId, hubId, ...data }), close };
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
        const demo = createDemoContext({
            hub,
            timeline,
            ownerPublicKey: home.client.keyPair.publicKey,
            memberClientKey,
            writeCloudDocument: home.writeDocument,
        });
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
