import { randomBytes } from 'node:crypto';
import { createHub } from '../createHub.js';
import { createSimulatedFeature } from '../simulated/simulatedFeature.js';
import { createMemoryStore } from '../storage/memoryStore.js';
import { connectTestClient } from './testClient.js';
import { createTestClock } from './testClock.js';

export const OWNER_ID = 'owner';

/** Rethrows what the hub would log as an error, so that a test cannot pass over it. */
export const STRICT_LOGGER = {
    debug() {},
    info() {},
    warn() {},
    error({ err }) {
        throw err;
    },
};

export function getTestPublicKey(userId) {
    return userId.padEnd(43, '_');
}

/**
 * Starts a real hub on a virtual clock and a memory store, with its owner connected.
 * `hub`, `context` and `owner` are replaced when it starts again, so read them from the returned object.
 */
export async function startTestHub({
    features = [createSimulatedFeature],
    clock = createTestClock(),
    store = createMemoryStore(),
    cloud = { callFunction: async () => ({}) },
    logger = STRICT_LOGGER,
    timeZone = 'UTC',
    kind = 'gateway',
} = {}) {
    function exposeContext(context) {
        testHub.context = context;
        return {};
    }

    const testHub = {
        clock,
        store,

        async start() {
            const options = { hubId: 'hub1', kind, clock, timeZone, store, getRandomBytes: randomBytes, logger, cloud };
            testHub.hub = createHub({ ...options, features: [exposeContext, ...features] });
            await testHub.hub.start();
            testHub.owner = await testHub.connectMember({ id: OWNER_ID, role: 'owner', isDeveloper: true });
        },

        stop: () => testHub.hub.stop(),

        /** Ends the hub as a power cut does: no feature stops, and uncommitted writes are lost. */
        crash: () => testHub.context.clock.stop(),

        async restart() {
            await testHub.stop();
            await testHub.start();
        },

        /** Creates or replaces one document of the replica, as a Firestore snapshot would. */
        putReplicaDocument(name, document) {
            const otherDocuments = testHub.hub.replica.listDocuments(name).filter(({ id }) => id !== document.id);
            testHub.hub.replica.replaceCollection(name, [...otherDocuments, document]);
        },

        putMembership({ id = 'member', ...fields }) {
            testHub.putReplicaDocument('memberships', {
                id,
                displayName: id,
                role: 'member',
                status: 'active',
                ...fields,
            });
        },

        /** Adds an active membership with the given fields and connects its phone. */
        connectMember({ id = 'member', isRemote, ...fields } = {}) {
            const publicKey = getTestPublicKey(id);
            testHub.putMembership({ id, ...fields });
            testHub.putReplicaDocument('clientKeys', { id: publicKey, userId: id, phoneName: `Phone of ${id}` });
            return connectTestClient(testHub.hub, { publicKey, isRemote });
        },

        /** Adds a device from the simulated catalogue and returns its resource. */
        async addSimulatedDevice(model, fields = {}) {
            const { resourceId } = await testHub.owner.sendRequest('addSimulatedDevice', {
                model,
                name: model,
                ...fields,
            });
            return testHub.owner.getItem('resources', resourceId);
        },

        /** Changes a simulated device from outside the hub. `path` is `capability` or `capability.attribute`. */
        setSimulatedValue({ id }, path, value) {
            const [capability, attribute] = path.split('.');
            return testHub.owner.sendRequest('setSimulatedValue', { resourceId: id, capability, attribute, value });
        },

        setSimulatedOnline: ({ deviceId }, online) =>
            testHub.owner.sendRequest('setSimulatedOnline', { deviceId, online }),
    };
    await testHub.start();
    return testHub;
}
