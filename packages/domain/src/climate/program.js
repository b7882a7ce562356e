import * as z from 'zod';
import { addLocalDays, getLocalTime, getWeekday, resolveLocalTime, timeOfDaySchema } from '../localTime.js';
import { presetNameSchema, setpointsSchema } from './setpoints.js';

const MAX_TRANSITIONS_PER_DAY = 12;

/** `day` is 0 for Sunday. A transition has either a preset or its own setpoints. */
const transitionSchema = z
    .object({
        day: z.int().min(0).max(6),
        time: timeOfDaySchema,
        preset: presetNameSchema.optional(),
        setpoints: setpointsSchema.optional(),
    })
    .refine(({ preset, setpoints }) => !preset !== !setpoints, 'Expected either preset or setpoints');

export function listDayTransitions(transitions, day) {
    return transitions.filter((transition) => transition.day === day);
}

export function sortTransitions(transitions) {
    return [...transitions].sort((first, second) => first.day - second.day || first.time.localeCompare(second.time));
}

export const transitionsSchema = z
    .array(transitionSchema)
    .max(7 * MAX_TRANSITIONS_PER_DAY, { abort: true })
    .overwrite(sortTransitions)
    .refine(
        (transitions) => new Set(transitions.map(({ day, time }) => `${day} ${time}`)).size === transitions.length,
        'There is already a change at this time.',
    )
    .refine(
        (transitions) =>
            transitions.every(({ day }) => listDayTransitions(transitions, day).length <= MAX_TRANSITIONS_PER_DAY),
        `A day can have up to ${MAX_TRANSITIONS_PER_DAY} changes.`,
    );

export const programChangesSchema = z
    .object({ isEnabled: z.boolean(), isPreheatEnabled: z.boolean(), transitions: transitionsSchema })
    .partial();

// Resolving local times is slow and a thermostat is evaluated on every report, so the result is cached.
const occurrencesByTransitions = new WeakMap();

/** Returns `{ at, transition }` for the eight days before and after `timeMs`, in order. */
function listOccurrences(transitions, timeMs, timeZone) {
    const today = getLocalTime(timeMs, timeZone).localDate;
    const dates = Array.from({ length: 17 }, (_, index) => addLocalDays(today, index - 8));
    return dates.flatMap((date) =>
        listDayTransitions(transitions, getWeekday(date)).map((transition) => ({
            at: resolveLocalTime(date, transition.time, timeZone),
            transition,
        })),
    );
}

/** Returns the transition in force at `timeMs` and the time of the next. `transitions` is sorted and not empty. */
export function getProgramPeriod(transitions, timeMs, timeZone) {
    let cached = occurrencesByTransitions.get(transitions);
    if (cached?.timeZone !== timeZone || timeMs < cached.occurrences[0].at || timeMs >= cached.occurrences.at(-1).at) {
        cached = { timeZone, occurrences: listOccurrences(transitions, timeMs, timeZone) };
        occurrencesByTransitions.set(transitions, cached);
    }
    const nextIndex = cached.occurrences.findIndex(({ at }) => at > timeMs);
    return { transition: cached.occurrences[nextIndex - 1].transition, endsAt: cached.occurrences[nextIndex].at };
}
