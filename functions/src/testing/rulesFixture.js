import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { getDevPorts, LOOPBACK_HOST } from '../../../dev/ports.js';

const MIN_AUTH_TIME_SECONDS = 1000;
const USER_CLAIMS = { auth_time: MIN_AUTH_TIME_SECONDS };

/** Each caller's uid and token claims. The stranger owns the network `shop`; the other users belong to `home`. */
const SIGNED_IN_CALLERS = {
    owner: ['owner', USER_CLAIMS],
    fullMember: ['fullMember', USER_CLAIMS],
    zoneMember: ['zoneMember', USER_CLAIMS],
    resourceMember: ['resourceMember', USER_CLAIMS],
    expiredMember: ['expiredMember', USER_CLAIMS],
    revokedMember: ['revokedMember', USER_CLAIMS],
    stranger: ['stranger', USER_CLAIMS],
    removedPhone: ['owner', { auth_time: MIN_AUTH_TIME_SECONDS - 1 }],
    hub: ['hub:1', { networkId: 'home', hubId: 'hub', publicKey: 'key' }],
    hubBeforeReset: ['hub:1', { networkId: 'home', hubId: 'hub', publicKey: 'earlierKey' }],
    removedHub: ['hub:2', { networkId: 'home', hubId: 'removedHub', publicKey: 'key' }],
    otherNetworkHub: ['hub:3', { networkId: 'shop', hubId: 'hub', publicKey: 'key' }],
};

function createMemberDocuments(networkId, userId, membership) {
    return {
        [`users/${userId}`]: {
            displayName: 'Alex',
            isDeveloper: false,
            preferences: {},
            minAuthTimeSeconds: MIN_AUTH_TIME_SECONDS,
        },
        [`networks/${networkId}/memberships/${userId}`]: {
            userId,
            role: 'member',
            status: 'active',
            accessMode: 'all',
            zoneIds: ['hallway'],
            accessExpiresAt: null,
            ...membership,
        },
    };
}

const BASE_DOCUMENTS = {
    'networks/home': { name: 'Home', ownerId: 'owner', planTier: 'free' },
    'networks/home/hubs/hub': { status: 'active', publicKey: 'key' },
    'networks/home/hubs/removedHub': { status: 'removed', publicKey: 'key' },
    'networks/shop/hubs/hub': { status: 'active', publicKey: 'key' },
    ...createMemberDocuments('home', 'owner', { role: 'owner' }),
    ...createMemberDocuments('home', 'fullMember', { accessExpiresAt: new Date('2199-01-01') }),
    ...createMemberDocuments('home', 'zoneMember', { accessMode: 'zones' }),
    ...createMemberDocuments('home', 'resourceMember', { accessMode: 'resources' }),
    ...createMemberDocuments('home', 'expiredMember', { accessExpiresAt: new Date('2020-01-01') }),
    ...createMemberDocuments('home', 'revokedMember', { status: 'revoked' }),
    ...createMemberDocuments('shop', 'stranger', { role: 'owner' }),
};

/** Resolves to whether the rules allowed `request`. Any other failure rejects. */
export function isAllowed(request) {
    return request.then(
        () => true,
        (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
    );
}

/** Loads firestore.rules into a new emulator project that holds two networks and `documentsByPath`. */
export async function createRulesFixture(documentsByPath = {}) {
    setLogLevel('silent');
    const rules = await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8');
    const environment = await initializeTestEnvironment({
        projectId: `demo-rules-${randomUUID()}`,
        firestore: { host: LOOPBACK_HOST, port: getDevPorts().firestore, rules },
    });
    const clients = { signedOut: environment.unauthenticatedContext().firestore() };
    for (const [name, [uid, claims]] of Object.entries(SIGNED_IN_CALLERS)) {
        clients[name] = environment.authenticatedContext(uid, claims).firestore();
    }

    await environment.withSecurityRulesDisabled((context) => {
        const firestore = context.firestore();
        const batch = writeBatch(firestore);
        for (const [path, data] of [...Object.entries(BASE_DOCUMENTS), ...Object.entries(documentsByPath)]) {
            batch.set(doc(firestore, path), data, { merge: true });
        }
        return batch.commit();
    });

    /** Runs `sendRequest(firestore, callerName)` as every caller, and returns the names of those allowed. */
    async function listAllowedCallers(sendRequest) {
        const names = Object.keys(clients);
        const results = await Promise.all(names.map((name) => isAllowed(sendRequest(clients[name], name))));
        return names.filter((_, index) => results[index]);
    }

    return { clients, listAllowedCallers, close: () => environment.cleanup() };
}
