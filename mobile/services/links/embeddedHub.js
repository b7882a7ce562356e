import { createSystemClock } from '@ingle/hub/clock/systemClock';
import { createHub } from '@ingle/hub/createHub';
import { STANDARD_FEATURES } from '@ingle/hub/standardFeatures';
import { createMemoryStore } from '@ingle/hub/storage/memoryStore';
import { getPhoneTimeZone } from '../../utils/formatTime';
import { deleteByPrefix, readText, writeText } from '../storage/chunkedStorage';
import { getEmbeddedHubKeyPrefix, loadKitKeyPair } from '../storage/phoneIdentity';
import { createEmbeddedKitFeature } from './embeddedKit';

// Each commit serializes the whole store, so its history is short.
const MAX_ROW_COUNT = 1000;

const logger = { debug() {}, info() {}, warn: console.warn, error: console.error };

const getStorageKey = ({ userId, networkId }) => `${getEmbeddedHubKeyPrefix(userId)}${networkId}/store`;

/** Builds a network's embedded hub from its stored snapshot. Throws, and leaves it in place, if that is corrupt. */
export async function loadEmbeddedHub(context) {
    const { userId, networkId, embeddedHubId: hubId, cloud, connectivity, getRandomBytes } = context;
    const storageKey = getStorageKey(context);
    const kitKeyPair = await loadKitKeyPair(context, userId);
    return createHub({
        hubId,
        kind: 'embedded',
        clock: createSystemClock(),
        timeZone: getPhoneTimeZone(),
        store: createMemoryStore({
            snapshotJson: await readText(storageKey),
            saveSnapshot: (json) => writeText(storageKey, json),
            maxRowCount: MAX_ROW_COUNT,
        }),
        getRandomBytes,
        logger,
        cloud: { callFunction: (name, data) => cloud.callFunction(name, { ...data, networkId, hubId }) },
        features: [createEmbeddedKitFeature(connectivity, kitKeyPair), ...STANDARD_FEATURES],
    });
}

export function eraseEmbeddedHub(context) {
    return deleteByPrefix(getStorageKey(context));
}
