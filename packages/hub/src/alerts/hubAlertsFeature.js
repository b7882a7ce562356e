const STORAGE_ALERT_KEY = 'storageFailed';

/** Tells the owner when a new phone connects, and when the hub cannot write to its store. */
export function createHubAlertsFeature({ alerts, replica, storage, events }) {
    const knownKeys = new Set(storage.listDocuments('knownClientKeys').map(({ id }) => id));

    function checkPhone({ publicKey, membership, isOwner }) {
        if (knownKeys.has(publicKey)) {
            return;
        }
        const isPairingPhone = isOwner && knownKeys.size === 0;
        knownKeys.add(publicKey);
        storage.putDocument('knownClientKeys', { id: publicKey });
        if (!isPairingPhone) {
            const { phoneName } = replica.getDocument('clientKeys', publicKey);
            const details = { publicKey, phoneName, userId: membership.id, displayName: membership.displayName };
            alerts.raiseAlert({ type: 'newPhone', reason: 'newPhone', details });
        }
    }

    events.on('sessionOpened', checkPhone);
    events.on('storageFailed', () =>
        alerts.raiseAlert({ type: 'gateway', reason: 'storageFailed', key: STORAGE_ALERT_KEY }),
    );
    events.on('storageRecovered', () => alerts.resolveAlert(STORAGE_ALERT_KEY));

    return { start: () => alerts.resolveAlert(STORAGE_ALERT_KEY) };
}
