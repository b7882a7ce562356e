import { timestampSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { settingsUpdateSchema } from './settings.js';

/** Serves the hub's own settings and clock, and tells a member why a timed grant does not apply now. */
export function createStatusFeature({ hubId, hubKind, settings, sessions, clock, events }) {
    function getHubStatus(id, { isOwner, grantState }) {
        const { isActive, reason = null, nextChangeAt } = grantState;
        return {
            id,
            kind: hubKind,
            timeZone: settings.getTimeZone(),
            coordinates: isOwner ? settings.getCoordinates() : null,
            wallTimeMs: clock.getWallTimeMs(),
            isClockConfirmed: settings.isClockConfirmed(),
            grant: { isActive, reason, nextChangeAt: Number.isFinite(nextChangeAt) ? nextChangeAt : null },
        };
    }

    for (const eventName of ['settingsChanged', 'clockStepped', 'clockReferenceChanged']) {
        events.on(eventName, () => sessions.markChanged('hubStatus', hubId));
    }

    return {
        collections: { hubStatus: { listIds: () => [hubId], getItem: getHubStatus } },
        requestHandlers: {
            updateHubSettings: { audience: 'owner', schema: settingsUpdateSchema, handleRequest: settings.update },
            confirmClock: {
                audience: 'owner',
                schema: z.object({ wallTimeMs: timestampSchema }),
                handleRequest: ({ wallTimeMs }) => settings.confirmClock('owner', wallTimeMs),
            },
        },
    };
}
