import { actionSchema } from '@ingle/domain/actions';
import { historyRequestSchema } from '@ingle/domain/add-ons/documents';
import { scopesSchema } from '@ingle/domain/add-ons/scopes';
import { MINUTE_MS } from '@ingle/domain/durations';
import { idSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { createAddOnRecords } from './addOnRecords.js';
import { createCloudRuns } from './cloudRuns.js';
import { collectHomeData, createPreviewPayload } from './homeData.js';
import { executeAddOnCommand, getInstallation, watchInstallations } from './installations.js';

// An overdue run waits until the devices and the cloud have reconnected.
const STARTUP_DELAY_MS = MINUTE_MS;

/** Runs the cloud add-ons, keeps every add-on's log, and checks the commands of the one that runs on the phone. */
export function createAddOnsFeature(context) {
    const records = createAddOnRecords(context);
    const cloudRuns = createCloudRuns(context, records);

    function applyInstallation(addOnId, minDelayMs) {
        records.applyInstallation(addOnId, getInstallation(context, addOnId));
        cloudRuns.scheduleRun(addOnId, minDelayMs);
    }

    async function previewPayload(request) {
        return createPreviewPayload(context, await collectHomeData(context, request), request.grantedScopes);
    }

    watchInstallations(context, applyInstallation);
    context.events.on('addOnPayloadDelivered', records.logDelivery);
    context.events.on('addOnUpdateDelivered', records.logUpdate);

    return {
        collections: records.collections,
        requestHandlers: {
            previewAddOnPayload: {
                audience: 'owner',
                schema: z.object({ grantedScopes: scopesSchema, history: historyRequestSchema }),
                handleRequest: previewPayload,
            },
            getAddOnPayload: {
                audience: 'owner',
                schema: z.object({ deliveryId: idSchema }),
                handleRequest: ({ deliveryId }) => records.getPayload(deliveryId),
            },
            runAddOn: {
                audience: 'owner',
                schema: z.object({ addOnId: idSchema }),
                handleRequest: ({ addOnId }) => cloudRuns.runAddOn(addOnId),
            },
            executeAddOnCommand: {
                audience: 'owner',
                isCommand: true,
                schema: z.object({ addOnId: idSchema, action: actionSchema }),
                handleRequest: ({ addOnId, action }) => executeAddOnCommand(context, addOnId, action),
            },
        },
        start() {
            const installedIds = context.replica.listDocuments('installations').map(({ id }) => id);
            for (const addOnId of new Set([...installedIds, ...records.listAddOnIds()])) {
                records.endPendingDelivery(addOnId, { isUnconfirmed: true });
                applyInstallation(addOnId, STARTUP_DELAY_MS);
            }
        },
        stop: cloudRuns.stop,
    };
}
