import { IngleError } from '@ingle/domain/errors';

/** Returns the network's active hubs, each with its `id`. */
export async function getActiveHubs(transaction, networkReference) {
    const hubs = await transaction.get(networkReference.collection('hubs').where('status', '==', 'active'));
    return hubs.docs.map((hub) => ({ ...hub.data(), id: hub.id }));
}

/** Each gateway is one site. An embedded hub is none. */
export function getSiteNames(hubs) {
    return hubs.filter((hub) => hub.kind === 'gateway').map((hub) => hub.siteName);
}

/** Returns what remains of a removed hub: a valid hub document with nothing that the owner typed. */
export function createHubTombstone({ kind, publicKey }) {
    return { kind, publicKey, siteName: 'Removed', status: 'removed' };
}

export function assertHubActive(hubSnapshot) {
    if (!hubSnapshot.exists) {
        throw new IngleError('HUB_NOT_REGISTERED', `${hubSnapshot.ref.path} does not exist`);
    }
    if (hubSnapshot.get('status') !== 'active') {
        throw new IngleError('HUB_REMOVED', `${hubSnapshot.ref.path} was removed`);
    }
}
