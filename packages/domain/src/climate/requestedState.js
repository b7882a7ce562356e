import * as z from 'zod';
import { HOUR_MS, MINUTE_MS } from '../durations.js';
import { IngleError } from '../errors.js';
import { timestampSchema } from '../fields.js';
import { getProgramPeriod } from './program.js';
import { DEFAULT_PRESETS, moveSetpoint, presetNameSchema } from './setpoints.js';
import { isHoldActive, isProgramRunning, isVacationActive, resolveTarget } from './target.js';

// The functions here return a changed copy of `requestedState`. `time` is `{ nowMs, timeZone }`.

export const MAX_TIMER_MINUTES = 24 * 60;
const VACATION_HOLD_MS = 2 * HOUR_MS;
const FALLBACK_MODES = { heatCool: ['heat', 'cool'], emergencyHeat: ['heat'] };

export const timerMinutesSchema = z.int().min(1).max(MAX_TIMER_MINUTES);

export const holdEndSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal(['nextTransition', 'indefinite']) }),
    z.object({ type: z.literal('duration'), minutes: timerMinutesSchema }),
    z.object({ type: z.literal('date'), endsAt: timestampSchema }),
]);

export const vacationSchema = z
    .object({ startsAt: timestampSchema, endsAt: timestampSchema, preset: presetNameSchema })
    .refine(({ startsAt, endsAt }) => startsAt < endsAt, 'Choose a return that is after you leave.');

/** A null value is unknown: it is never written, and the device's first report supplies it. */
export function createRequestedState(fields) {
    return {
        mode: null,
        fanMode: null,
        manual: { setpoints: { heatSetpointC: null, coolSetpointC: null } },
        presets: DEFAULT_PRESETS,
        program: { isEnabled: false, isPreheatEnabled: true, transitions: [] },
        hold: null,
        vacation: null,
        offAt: null,
        resumption: null,
        ...fields,
    };
}

function getNextTransitionAt({ program }, { nowMs, timeZone }) {
    return getProgramPeriod(program.transitions, nowMs, timeZone).endsAt;
}

function assertFutureTime(endsAt, { nowMs }) {
    if (endsAt <= nowMs) {
        throw new IngleError('TIME_IN_PAST', `endsAt=${endsAt} is not after nowMs=${nowMs}`);
    }
}

/** Returns the target that would apply without a vacation, as `{ preset }` or `{ setpoints }`. */
function getCurrentEntry(requestedState, { nowMs, timeZone }) {
    const { preset, heatSetpointC, coolSetpointC } = resolveTarget(
        { ...requestedState, vacation: null },
        nowMs,
        timeZone,
    );
    return preset ? { preset } : { setpoints: { heatSetpointC, coolSetpointC } };
}

/** A change during a hold keeps that hold's end. */
function applyEntry(requestedState, entry, time) {
    const { vacation, hold } = requestedState;
    if (isVacationActive(requestedState, time.nowMs)) {
        const vacationHold = { ...entry, type: 'duration', endsAt: time.nowMs + VACATION_HOLD_MS };
        return { ...requestedState, vacation: { ...vacation, hold: vacationHold } };
    }
    if (!isProgramRunning(requestedState)) {
        return { ...requestedState, manual: entry };
    }
    const { type, endsAt } = isHoldActive(hold, time.nowMs)
        ? hold
        : { type: 'nextTransition', endsAt: getNextTransitionAt(requestedState, time) };
    return { ...requestedState, hold: { ...entry, type, endsAt } };
}

function endHold(requestedState, { nowMs }) {
    return isVacationActive(requestedState, nowMs)
        ? { ...requestedState, vacation: { ...requestedState.vacation, hold: null } }
        : { ...requestedState, hold: null };
}

/** Applies a command or a manual change. `field` is 'mode', 'fanMode', 'preset' or a setpoint attribute. */
export function applyChange(requestedState, field, value, time) {
    if (field === 'mode') {
        const isChanged = value !== requestedState.mode;
        return { ...requestedState, mode: value, resumption: null, ...(isChanged && { offAt: null }) };
    }
    if (field === 'fanMode') {
        return { ...requestedState, fanMode: value };
    }
    if (field === 'preset') {
        return value === 'program'
            ? endHold(requestedState, time)
            : applyEntry(requestedState, { preset: value }, time);
    }
    const target = resolveTarget(requestedState, time.nowMs, time.timeZone);
    return applyEntry(requestedState, { setpoints: moveSetpoint(target, field, value) }, time);
}

/** Undoes the change from `previousState` to `changedState`, unless a later change has replaced it. */
export function revertChange(requestedState, previousState, changedState) {
    const changedKeys = Object.keys(changedState).filter((key) => changedState[key] !== previousState[key]);
    if (changedKeys.some((key) => requestedState[key] !== changedState[key])) {
        return requestedState;
    }
    return { ...requestedState, ...Object.fromEntries(changedKeys.map((key) => [key, previousState[key]])) };
}

/** Replaces the mode, and the one to resume after an off timer, with the closest of `modes`. */
export function restrictModes(requestedState, modes) {
    const { mode, offAt, resumption } = requestedState;
    const findClosestMode = (name) =>
        [name, ...(FALLBACK_MODES[name] ?? []), 'off'].find((candidate) => modes.includes(candidate));
    return {
        ...requestedState,
        mode: findClosestMode(mode),
        offAt: findClosestMode(mode) === 'off' ? null : offAt,
        resumption: resumption && { ...resumption, mode: findClosestMode(resumption.mode) },
    };
}

/** Returns the state with a device's reported value in place of an unknown one, or null if it is already known. */
export function adoptInitialValue(requestedState, field, value) {
    const { setpoints } = requestedState.manual;
    if (requestedState[field] === null) {
        return { ...requestedState, [field]: value };
    }
    return setpoints?.[field] === null
        ? { ...requestedState, manual: { setpoints: { ...setpoints, [field]: value } } }
        : null;
}

function getHoldEndsAt(requestedState, end, time) {
    if (end.type === 'nextTransition') {
        return getNextTransitionAt(requestedState, time);
    }
    return end.type === 'duration' ? time.nowMs + end.minutes * MINUTE_MS : (end.endsAt ?? null);
}

/** Holds the current setpoints until `end`, which matches `holdEndSchema`. */
export function setHold(requestedState, end, time) {
    // One error for both, so that a member with a partial grant does not learn of a vacation.
    if (isVacationActive(requestedState, time.nowMs) || !isProgramRunning(requestedState)) {
        throw new IngleError('PROGRAM_NOT_RUNNING', `A hold of type=${end.type} requires a running program`);
    }
    const endsAt = getHoldEndsAt(requestedState, end, time);
    assertFutureTime(endsAt ?? Infinity, time);
    return { ...requestedState, hold: { ...getCurrentEntry(requestedState, time), type: end.type, endsAt } };
}

/** Moves the end of whatever lasts until the next transition, after the program, the clock or the time zone changed. */
export function alignWithNextTransition(requestedState, time) {
    const { program, hold, resumption } = requestedState;
    if (!program.isEnabled) {
        return requestedState;
    }
    const nextTransitionAt = getNextTransitionAt(requestedState, time);
    return {
        ...requestedState,
        hold: hold?.type === 'nextTransition' ? { ...hold, endsAt: nextTransitionAt } : hold,
        resumption: resumption && { ...resumption, at: nextTransitionAt },
    };
}

/** A program without transitions is off. Turning it off keeps the current setpoints. */
export function updateProgram(requestedState, changes, time) {
    const program = { ...requestedState.program, ...changes };
    program.isEnabled &&= program.transitions.length > 0;
    if (!program.isEnabled) {
        return {
            ...requestedState,
            program,
            manual: getCurrentEntry(requestedState, time),
            hold: null,
            resumption: null,
        };
    }
    return alignWithNextTransition({ ...requestedState, program }, time);
}

/** `vacation` matches `vacationSchema`; null cancels it. */
export function setVacation(requestedState, vacation, time) {
    assertFutureTime(vacation?.endsAt ?? Infinity, time);
    return { ...requestedState, vacation: vacation && { ...vacation, hold: null } };
}

/** `minutes` of null cancels the timer. */
export function setOffTimer(requestedState, minutes, { nowMs }) {
    if (minutes !== null && requestedState.mode === 'off') {
        throw new IngleError('THERMOSTAT_OFF', 'An off timer cannot be set while mode=off');
    }
    return { ...requestedState, offAt: minutes === null ? null : nowMs + minutes * MINUTE_MS };
}

/** Applies whatever has expired by `time.nowMs`, however long ago: the off timer, its resumption, hold and vacation. */
export function applyExpirations(requestedState, time) {
    const { nowMs } = time;
    let state = requestedState;
    if (state.offAt !== null && state.offAt <= nowMs) {
        const resumption = isProgramRunning(state)
            ? { mode: state.mode, at: getNextTransitionAt(state, { ...time, nowMs: state.offAt }) }
            : null;
        state = { ...state, mode: 'off', offAt: null, resumption };
    }
    if (state.resumption?.at <= nowMs) {
        state = { ...state, mode: state.resumption.mode, resumption: null };
    }
    if (state.hold && !isHoldActive(state.hold, nowMs)) {
        state = { ...state, hold: null };
    }
    return state.vacation?.endsAt <= nowMs ? { ...state, vacation: null } : state;
}
