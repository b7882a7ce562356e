import { listDayTransitions, sortTransitions } from './program.js';

const WEEKDAYS = [1, 2, 3, 4, 5];
const WEEKEND = [0, 6];

function createTransitions(days, presetsByTime) {
    return days.flatMap((day) => Object.entries(presetsByTime).map(([time, preset]) => ({ day, time, preset })));
}

export const PROGRAM_TEMPLATES = {
    outOnWeekdays: sortTransitions([
        ...createTransitions(WEEKDAYS, { '06:30': 'home', '09:00': 'away', '17:00': 'home', '22:30': 'sleep' }),
        ...createTransitions(WEEKEND, { '08:00': 'home', '23:00': 'sleep' }),
    ]),
    homeAllDay: sortTransitions(createTransitions([...WEEKDAYS, ...WEEKEND], { '07:00': 'home', '22:30': 'sleep' })),
    workplace: createTransitions(WEEKDAYS, { '08:00': 'home', '18:00': 'away' }),
};

export function removeTransitions(transitions, days, time) {
    return transitions.filter((transition) => !days.includes(transition.day) || transition.time !== time);
}

/** Replaces the transitions of each of `targetDays` with those of `sourceDay`. */
export function copyDay(transitions, sourceDay, targetDays) {
    const sourceTransitions = listDayTransitions(transitions, sourceDay);
    return sortTransitions([
        ...transitions.filter(({ day }) => !targetDays.includes(day)),
        ...targetDays.flatMap((day) => sourceTransitions.map((transition) => ({ ...transition, day }))),
    ]);
}
