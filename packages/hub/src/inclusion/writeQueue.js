import { MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';

export const DELIVERY_TIMEOUT_MS = 3 * SECOND_MS;
export const WRITE_RETRY_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Holds the writes for one sleeping node, in order, and only the last one for each attribute.
 * `sendWrite(write)` rejects with DEVICE_ASLEEP when the node did not receive it.
 */
export function createWriteQueue({ sendWrite, clock }) {
    const entriesByAttribute = new Map();
    let isFlushing = false;
    let cancelRetry = null;

    /** Returns false if the node is asleep. Any other outcome is final. */
    async function deliverEntry({ write, resolve, reject }) {
        try {
            resolve(await sendWrite(write));
        } catch (error) {
            if (error.code === 'DEVICE_ASLEEP') {
                return false;
            }
            reject(error);
        }
        return true;
    }

    async function flushWrites() {
        if (isFlushing) {
            return;
        }
        isFlushing = true;
        cancelRetry?.();
        for (const [attributeKey, entry] of entriesByAttribute) {
            if (!(await deliverEntry(entry))) {
                entriesByAttribute.forEach(({ resolve }) => resolve('queued'));
                cancelRetry = clock.startTimer(WRITE_RETRY_INTERVAL_MS, flushWrites);
                break;
            }
            if (entriesByAttribute.get(attributeKey) === entry) {
                entriesByAttribute.delete(attributeKey);
            }
        }
        isFlushing = false;
    }

    return {
        flushWrites,
        clearWrites: () => entriesByAttribute.clear(),

        /** Resolves to 'queued' unless the node takes or refuses the write within DELIVERY_TIMEOUT_MS. */
        enqueueWrite(write) {
            return new Promise((resolve, reject) => {
                const attributeKey = `${write.key}/${write.capability}/${write.attribute}`;
                // Deleting first moves it to the end, so that a setpoint still follows the mode written before it.
                entriesByAttribute.delete(attributeKey);
                entriesByAttribute.set(attributeKey, { write, resolve, reject });
                clock.startTimer(DELIVERY_TIMEOUT_MS, () => resolve('queued'));
                flushWrites();
            });
        },
    };
}
