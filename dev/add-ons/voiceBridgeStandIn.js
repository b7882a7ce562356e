import { z } from 'zod';

/** Replaces the Voice bridge's status with whatever `setVoiceBridgeStatus` was last given. */
export function createVoiceBridgeStandInFeature({ hubId, sessions }) {
    let status = null;

    function setStatus(nextStatus) {
        status = nextStatus;
        sessions.markChanged('voiceBridges', hubId);
    }

    return {
        collections: { voiceBridges: { listIds: () => [hubId], getItem: (id) => status && { id, ...status } } },
        requestHandlers: {
            setVoiceBridgeStatus: { audience: 'owner', schema: z.looseObject({}), handleRequest: setStatus },
        },
    };
}
