import { MINUTE_MS } from '@ingle/domain/durations';
import { parseInput } from '@ingle/domain/errors';
import { coordinatesSchema } from '@ingle/domain/fields';
import { timeZoneSchema } from '@ingle/domain/localTime';
import * as z from 'zod';

const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

export const settingsUpdateSchema = z
    .object({ timeZone: timeZoneSchema, coordinates: coordinatesSchema.nullable() })
    .partial();

/** The hub's time zone and coordinates, and whether its clock is known to be right. */
export function createSettings({ storage, clock, events }, defaultTimeZone) {
    const [settings = { id: 'hub', timeZone: defaultTimeZone, coordinates: null }] = storage.listDocuments('settings');
    // Offsets from monotonic time, so that a reference still judges the wall clock after a step.
    const referenceOffsetsMs = new Map();

    function isClockConfirmed() {
        const wallOffsetMs = clock.getWallTimeMs() - clock.getMonotonicMs();
        return [...referenceOffsetsMs.values()].some(
            (offsetMs) => Math.abs(offsetMs - wallOffsetMs) <= CLOCK_TOLERANCE_MS,
        );
    }

    return {
        getTimeZone: () => settings.timeZone,
        getCoordinates: () => settings.coordinates,
        isClockConfirmed,

        update(changes) {
            storage.putDocument('settings', Object.assign(settings, parseInput(settingsUpdateSchema, changes)));
            events.emit('settingsChanged');
        },

        /** Records the current time according to `source`: 'server' or 'owner'. */
        confirmClock(source, referenceTimeMs) {
            referenceOffsetsMs.set(source, referenceTimeMs - clock.getMonotonicMs());
            events.emit('clockReferenceChanged');
        },
    };
}
