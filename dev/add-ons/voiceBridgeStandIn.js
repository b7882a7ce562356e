import { VOICE_BRIDGE_ID } from '@ingle/domain/add-ons/catalogue';
import { createPayload } from '@ingle/domain/add-ons/payload';
import { getInstallation } from '@ingle/hub/add-ons/installations';
import * as z from 'zod';

/** Replaces the Voice bridge's status with whatever `setVoiceBridgeStatus` was last given. */
export function createVoiceBridgeStandInFeature(context) {
    const { hubId, sessions, registry, events } = context;
    let status = null;

    function setStatus(nextStatus) {
        status = nextStatus;
        sessions.markChanged('voiceBridges', hubId);
    }

    /** Logs the complete device list, then one update for each device. */
    function logDeliveries() {
        const installation = getInstallation(context, VOICE_BRIDGE_ID);
        const emitDelivery = (eventName, resources) =>
            events.emit(eventName, installation, { payload: createPayload({ resources }, installation) });
        emitDelivery('addOnPayloadDelivered', registry.listResources());
        registry.listResources().forEach((resource) => emitDelivery('addOnUpdateDelivered', [resource]));
    }

    return {
        collections: { voiceBridges: { listIds: () => [hubId], getItem: (id) => status && { id, ...status } } },
        requestHandlers: {
            setVoiceBridgeStatus: { audience: 'owner', schema: z.looseObject({}), handleRequest: setStatus },
            logVoiceBridgeDeliveries: { audience: 'owner', schema: z.object({}), handleRequest: logDeliveries },
        },
    };
}
