import { FieldValue } from 'firebase-admin/firestore';
import { deleteMatchingDocuments, getUserReference } from '../documents.js';
import { createHubTombstone } from '../hubs/hubs.js';

/**
 * Deletes a network with all its subcollections and invites, and leaves only a tombstone for each hub.
 * The memberships go last, so the owner can repeat a call that failed midway.
 */
export async function eraseNetwork(networkReference, ownerId) {
    const { firestore, id: networkId } = networkReference;
    await deleteMatchingDocuments(firestore.collection('invites').where('networkId', '==', networkId));

    const hubs = await networkReference.collection('hubs').get();
    await Promise.all(hubs.docs.map((hub) => hub.ref.set(createHubTombstone(hub.data()))));

    const collections = await networkReference.listCollections();
    const dataCollections = collections.filter(({ id }) => id !== 'hubs' && id !== 'memberships');
    await Promise.all(dataCollections.map((collection) => firestore.recursiveDelete(collection)));

    const batch = firestore.batch();
    (await networkReference.collection('memberships').get()).forEach((membership) => batch.delete(membership.ref));
    batch.delete(networkReference);
    batch.update(getUserReference(firestore, ownerId), { ownedNetworkIds: FieldValue.arrayRemove(networkId) });
    await batch.commit();
}
