import { SECOND_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { INCLUSION_DURATION_SECONDS } from '@ingle/domain/radios/inclusion';

const WINDOW_DURATION_MS = INCLUSION_DURATION_SECONDS * SECOND_MS;

/** The periods in which one radio lets nodes join or leave, and the PIN request of a joining node. */
export function createInclusionWindow({ clock, logger }, { getConnection, requireConnection, onChange }) {
    const exclusionControllers = new Set();
    let cancelTimeout = null;
    let pinRequest = null;

    /** Records that inclusion is over, without telling the radio. */
    function endInclusion() {
        cancelTimeout?.();
        cancelTimeout = null;
        onChange();
    }

    async function stopInclusion() {
        if (!cancelTimeout) {
            return;
        }
        endInclusion();
        try {
            await getConnection()?.stopInclusion();
        } catch (error) {
            logger.warn({ err: error }, 'Radio failed to stop inclusion');
        }
    }

    function resolvePinRequest(pin) {
        pinRequest?.resolve(pin);
        pinRequest = null;
        onChange();
    }

    return {
        endInclusion,
        stopInclusion,
        cancelPinRequest: () => resolvePinRequest(null),
        stopExclusions: () => exclusionControllers.forEach((controller) => controller.abort()),
        getState: () => ({ isIncluding: cancelTimeout !== null, pinRequest: pinRequest && { dsk: pinRequest.dsk } }),

        async startInclusion() {
            await requireConnection().startInclusion(INCLUSION_DURATION_SECONDS);
            cancelTimeout?.();
            cancelTimeout = clock.startTimer(WINDOW_DURATION_MS, stopInclusion);
            onChange();
        },

        async excludeNode(address) {
            const controller = new AbortController();
            const cancelAbort = clock.startTimer(WINDOW_DURATION_MS, () => controller.abort());
            exclusionControllers.add(controller);
            try {
                await requireConnection().excludeNode(address, controller.signal);
            } finally {
                cancelAbort();
                exclusionControllers.delete(controller);
            }
        },

        /** Resolves to the PIN that the owner enters, or to null if the request is declined or cancelled. */
        requestPin(dsk) {
            return new Promise((resolve) => {
                pinRequest = { dsk, resolve };
                onChange();
            });
        },

        submitPin(pin) {
            if (!pinRequest) {
                throw new IngleError('PIN_NOT_REQUESTED', 'No joining node is waiting for a PIN');
            }
            resolvePinRequest(pin);
        },
    };
}
