import { createHash } from 'node:crypto';
import { parseInput } from '@ingle/domain/errors';
import { idSchema } from '@ingle/domain/fields';
import { timeZoneSchema } from '@ingle/domain/localTime';
import * as z from 'zod';
import { writeIdentity } from './storage/identityFile.js';

// Everything through which a former network could still control the devices.
const ACCESS_COLLECTIONS = ['memberships', 'clientKeys', 'rules', 'scenes', 'installations'];

const pairingRequestSchema = z.object({ networkId: idSchema, timeZone: timeZoneSchema });

/**
 * Manages the gateway's `pairingStatus`: 'unpaired', 'provisional' once a phone has used the code, 'paired' after the
 * first synchronization, and 'removed' after its tombstone. The code works in the first two.
 */
export function createRegistration(options) {
    const { dataDirectory, hub, cloud, logger, onTransport, onStatusChange } = options;
    let { identity } = options;
    let isSynchronized = false;

    function updateIdentity(changes) {
        identity = writeIdentity(dataDirectory, { ...identity, ...changes });
    }

    function clearAccess() {
        ACCESS_COLLECTIONS.forEach((name) => hub.replica.replaceCollection(name, []));
    }

    function handleSynchronizationChange(isCurrent) {
        isSynchronized = isCurrent;
        logger.info({ isSynchronized }, 'Cloud synchronization changed');
        if (isSynchronized && identity.pairingStatus === 'provisional') {
            hub.commit();
            updateIdentity({ pairingStatus: 'paired', pairingCode: null });
            // Devices kept across a reset count toward the plan of the new network.
            hub.reserveDeviceSlots();
        }
        onStatusChange();
    }

    function handleRemoval() {
        isSynchronized = false;
        clearAccess();
        cloud.disconnect();
        updateIdentity({ pairingStatus: 'removed', pairingCode: null, networkId: null });
        onStatusChange();
    }

    function connectCloud() {
        if (identity.networkId) {
            cloud.connect({
                identity,
                hub,
                onTransport,
                onSynchronizationChange: handleSynchronizationChange,
                onRemoved: handleRemoval,
            });
        }
    }

    function handlePairing(payload) {
        const { networkId, timeZone } = parseInput(pairingRequestSchema, payload);
        clearAccess();
        hub.settings.update({ timeZone });
        updateIdentity({ pairingStatus: 'provisional', networkId });
        connectCloud();
        onStatusChange();
        const { hubId, keyPair, secret } = identity;
        return { hubId, publicKey: keyPair.publicKey, secretHash: createHash('sha256').update(secret).digest('hex') };
    }

    function getStatus() {
        const { hubId, keyPair, pairingStatus, pairingCode } = identity;
        return { hubId, publicKey: keyPair.publicKey, pairingStatus, pairingCode, isSynchronized };
    }

    if (!identity.networkId) {
        clearAccess();
    }

    return { getPairingCode: () => identity.pairingCode, handlePairing, connectCloud, getStatus };
}
