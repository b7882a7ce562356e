import { MAX_WAIT_MINUTES } from '@ingle/domain/rules/ruleSchema';

// A condition waits for the longer of its `absentFor` minutes and the hysteresis. Editing one of the two therefore
// moves the other, which would otherwise mask the edit. `field` is 'delayMin', 'hysteresisMin' or null for no wait.

const DEFAULT_WAIT_MINUTES = 5;

const isAbsence = ({ op }) => op === 'absentFor';

/** Returns the changes to a draft that make it wait `minutes` in `field`. */
export function getWaitChanges({ conditions, hysteresisMin }, field, minutes) {
    const waitFields = { delayMin: 0, hysteresisMin: 0, ...(field && { [field]: minutes }) };
    if (field !== 'hysteresisMin') {
        return waitFields;
    }
    const followsHysteresis = (condition) =>
        isAbsence(condition) && condition.value <= Math.max(hysteresisMin, minutes);
    return {
        ...waitFields,
        conditions: conditions.map((condition) =>
            followsHysteresis(condition) ? { ...condition, value: minutes } : condition,
        ),
    };
}

/** Returns the longest hysteresis that masks no `absentFor`, given that other conditions wait `otherMinutes`. */
function getCommonMinutes(conditions, otherMinutes) {
    const durations = conditions.map((condition) => (isAbsence(condition) ? Math.ceil(condition.value) : otherMinutes));
    return Math.min(...durations, MAX_WAIT_MINUTES);
}

/** Returns the minutes with which a newly selected kind of wait starts. */
export function getInitialWaitMinutes({ conditions, delayMin, hysteresisMin }, field) {
    const absences = field === 'hysteresisMin' ? conditions.filter(isAbsence) : [];
    return (absences.length > 0 && getCommonMinutes(absences)) || delayMin || hysteresisMin || DEFAULT_WAIT_MINUTES;
}

/** Returns the changes to a draft that replace its conditions. */
export function getConditionChanges({ hysteresisMin }, conditions) {
    if (hysteresisMin === 0 || conditions.length === 0) {
        return { conditions };
    }
    return { conditions, hysteresisMin: getCommonMinutes(conditions, hysteresisMin) };
}
