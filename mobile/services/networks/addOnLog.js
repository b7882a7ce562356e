import { createRandomId } from '@ingle/protocol/randomId';
import * as z from 'zod';
import { createStore } from 'zustand';

const ENTRY_NAME = 'addOnLog';
const MAX_DELIVERY_COUNT = 50;
const MAX_LOG_BYTES = 256 * 1024;

const deliveriesSchema = z.array(z.looseObject({ installationId: z.string(), byteCount: z.int() }));

/** Returns the first of `deliveries`, and those after it that are within both limits. */
function applyLimits(deliveries) {
    let totalByteCount = 0;
    return deliveries.slice(0, MAX_DELIVERY_COUNT).filter(({ byteCount }, index) => {
        totalByteCount += byteCount;
        return index === 0 || totalByteCount <= MAX_LOG_BYTES;
    });
}

/**
 * Logs what the add-ons that run on this phone were sent. `store` holds `{ deliveries }`, newest first, each like an
 * entry of a hub's log plus its `payload`. The log is in the network's `cache`, so signing out erases it.
 */
export function createAddOnLog({ cache, getRandomBytes }) {
    const store = createStore(() => ({ deliveries: [] }));

    function saveDeliveries(deliveries) {
        store.setState({ deliveries });
        if (deliveries.length > 0) {
            cache.writeEntry(ENTRY_NAME, deliveries);
        } else {
            cache.deleteEntry(ENTRY_NAME).catch(console.warn);
        }
    }

    return {
        store,

        async loadCache() {
            store.setState({ deliveries: (await cache.readEntry(ENTRY_NAME, deliveriesSchema)) ?? [] });
        },

        logDelivery({ installationId }, payload) {
            const delivery = {
                id: createRandomId(getRandomBytes),
                at: Date.now(),
                scopes: payload.scopes,
                resourceCount: payload.resources.length,
                byteCount: JSON.stringify(payload).length,
                installationId,
                payload,
            };
            saveDeliveries(applyLimits([delivery, ...store.getState().deliveries]));
        },

        /** Erases the deliveries to every installation that is not one of `installations`. */
        retainInstallations(installations) {
            const { deliveries } = store.getState();
            const installationIds = installations.map(({ installationId }) => installationId);
            const retained = deliveries.filter(({ installationId }) => installationIds.includes(installationId));
            if (retained.length < deliveries.length) {
                saveDeliveries(retained);
            }
        },
    };
}
