import { SETPOINT_ATTRIBUTES } from '@ingle/domain/climate/setpoints';
import { SECOND_MS } from '@ingle/domain/durations';
import isEqual from 'fast-deep-equal';

export const CHANGE_LOG_NAME = 'thermostatChanges';

const STEP_MERGE_INTERVAL_MS = 10 * SECOND_MS;
const AUTOMATIC_CAUSE = { type: 'thermostat' };

/** Writes one thermostat's log of what changed and why. `record.log` holds what the next entry depends on. */
export function createChangeLog({ clock, registry, storage }, record) {
    record.log ??= { state: null, pauseEntry: null };
    let lastEntry = null;

    const putEntry = (entry) => storage.putLogEntry(CHANGE_LOG_NAME, record.id, entry);

    /** The steps of one adjustment share an entry. */
    function addEntry(fields, { type, id } = AUTOMATIC_CAUSE) {
        const entry = { at: clock.getWallTimeMs(), ...fields, cause: { type, id } };
        const isNextStep =
            [entry, lastEntry].every((candidate) => candidate?.type === 'setpoints' && candidate.preset === null) &&
            isEqual(entry.cause, lastEntry.cause) &&
            entry.at - lastEntry.at < STEP_MERGE_INTERVAL_MS;
        lastEntry = putEntry(isNextStep ? { ...entry, at: lastEntry.at, sequence: lastEntry.sequence } : entry);
        return lastEntry;
    }

    function logTargetChanges(previous, state, cause) {
        // A device's first report of a value is no change.
        const hasChanged = (field) => previous[field] !== null && previous[field] !== state[field];
        for (const field of ['mode', 'fanMode'].filter(hasChanged)) {
            addEntry({ type: field, value: state[field] }, cause);
        }
        const hasLeftOverride = hasChanged('source') && ['hold', 'vacation'].includes(previous.source);
        if (SETPOINT_ATTRIBUTES.some(hasChanged) || hasLeftOverride) {
            addEntry({ type: 'setpoints', ...state, previousSource: previous.source }, cause);
        }
    }

    function logWindowPause({ code, resourceIds }, pause) {
        const { pauseEntry } = record.log;
        if (code === 'windowOpen' && !pauseEntry) {
            record.log.pauseEntry = addEntry({
                type: 'windowPause',
                contactName: registry.getResource(resourceIds[0]).name,
            });
        } else if (pauseEntry && !pause) {
            putEntry({ ...pauseEntry, durationMs: Math.max(clock.getWallTimeMs() - pauseEntry.at, 0) });
            record.log.pauseEntry = null;
        }
    }

    /** Logs how `decision` differs from the previous one, whose memory `record` still holds. */
    function logDecision({ target, reason, memory }, cause) {
        const { mode, fanMode } = record.requestedState;
        const { heatSetpointC, coolSetpointC, preset, source } = target;
        const state = { mode, fanMode, heatSetpointC, coolSetpointC, preset, source };
        logTargetChanges(record.log.state ?? state, state, cause);
        record.log.state = state;
        logWindowPause(reason, memory.pause);
        if (memory.preheat && memory.preheat.arrivalAt !== record.memory.preheat?.arrivalAt) {
            addEntry({ type: 'preheat', ...memory.preheat });
        }
        if (memory.isFrostActive && !record.memory.isFrostActive) {
            addEntry({ type: 'frost' });
        }
    }

    return { addEntry, logDecision };
}
