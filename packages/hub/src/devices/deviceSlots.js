import { MINUTE_MS } from '@ingle/domain/durations';

const RELEASE_RETRY_DELAY_MS = MINUTE_MS;

/** Keeps the server's device count equal to the hub's, across outages and crashes. A slot's id is its device's. */
export function createDeviceSlots({ storage, cloud, clock, logger }) {
    const retryCancellersBySlotId = new Map();

    async function releaseSlot(slotId) {
        storage.putDocument('unusedSlots', { id: slotId });
        retryCancellersBySlotId.delete(slotId);
        try {
            await cloud.callFunction('releaseDeviceSlot', { slotId });
            storage.deleteDocument('unusedSlots', slotId);
        } catch (error) {
            logger.debug({ slotId, code: error.code }, 'releaseDeviceSlot failed and will be retried');
            const cancelRetry = clock.startTimer(RELEASE_RETRY_DELAY_MS, () => releaseSlot(slotId));
            retryCancellersBySlotId.set(slotId, cancelRetry);
        }
    }

    return {
        releaseSlot,

        /** Reserves a slot, then calls `saveDevice`. Until then the slot is recorded as unused, so none leaks. */
        async reserveSlot(slotId, saveDevice) {
            retryCancellersBySlotId.get(slotId)?.();
            storage.putDocument('unusedSlots', { id: slotId });
            storage.commit();
            try {
                await cloud.callFunction('reserveDeviceSlot', { slotId });
            } catch (error) {
                // The server may have reserved it and lost the response.
                releaseSlot(slotId);
                throw error;
            }
            saveDevice();
            storage.deleteDocument('unusedSlots', slotId);
        },

        /** Reserves slots for devices that exist already. One that gets no slot is kept, as after a downgrade. */
        async reserveExistingSlots(slotIds) {
            for (const slotId of slotIds) {
                await cloud
                    .callFunction('reserveDeviceSlot', { slotId })
                    .catch((error) => logger.warn({ slotId, code: error.code }, 'reserveDeviceSlot failed'));
            }
        },

        releaseUnusedSlots() {
            storage.listDocuments('unusedSlots').forEach(({ id }) => releaseSlot(id));
        },
    };
}
