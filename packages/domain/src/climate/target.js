import { getProgramPeriod } from './program.js';

export function isVacationActive({ vacation }, timeMs) {
    return vacation !== null && vacation.startsAt <= timeMs && timeMs < vacation.endsAt;
}

export function isHoldActive(hold, timeMs) {
    return hold !== null && timeMs < (hold.endsAt ?? Infinity);
}

/** In mode `deviceProgram` the device follows its own schedule instead of the hub's. */
export function isProgramRunning({ program, mode }) {
    return program.isEnabled && mode !== 'deviceProgram';
}

function selectEntry(requestedState, timeMs, timeZone) {
    const { vacation, hold, program, manual } = requestedState;
    if (isVacationActive(requestedState, timeMs)) {
        return isHoldActive(vacation.hold, timeMs)
            ? { source: 'hold', entry: vacation.hold, endsAt: Math.min(vacation.hold.endsAt, vacation.endsAt) }
            : { source: 'vacation', entry: vacation, endsAt: vacation.endsAt };
    }
    if (!isProgramRunning(requestedState)) {
        return { source: 'manual', entry: manual, endsAt: Infinity };
    }
    if (isHoldActive(hold, timeMs)) {
        return { source: 'hold', entry: hold, endsAt: hold.endsAt ?? Infinity };
    }
    const { transition, endsAt } = getProgramPeriod(program.transitions, timeMs, timeZone);
    return { source: 'program', entry: transition, endsAt };
}

/** Returns the setpoints of a transition, hold or vacation: those of its preset, or its own. */
export function getEntrySetpoints(entry, presets) {
    return entry.setpoints ?? presets[entry.preset];
}

/**
 * Returns the setpoints that the user asked for at `timeMs`, their `preset` (or null), their `source`
 * ('manual', 'program', 'hold' or 'vacation'), and `endsAt`, the time at which that can next change.
 */
export function resolveTarget(requestedState, timeMs, timeZone) {
    const { source, entry, endsAt } = selectEntry(requestedState, timeMs, timeZone);
    const { vacation, presets } = requestedState;
    const { heatSetpointC, coolSetpointC } = getEntrySetpoints(entry, presets);
    const vacationStartsAt = vacation?.startsAt > timeMs ? vacation.startsAt : Infinity;
    return {
        heatSetpointC,
        coolSetpointC,
        preset: entry.preset ?? null,
        source,
        endsAt: Math.min(endsAt, vacationStartsAt),
    };
}

function getChangeReason(previousTarget, target, { vacation }) {
    if (target.source === 'vacation' && previousTarget.endsAt === vacation.startsAt) {
        return 'vacationStart';
    }
    if (previousTarget.endsAt === vacation?.endsAt) {
        return 'vacationEnd';
    }
    return previousTarget.source === 'hold' ? 'holdEnd' : 'program';
}

/** Returns each target that begins after `fromMs` and by `toMs`, with its time `at` and the `reason` for it. */
export function listUpcomingTargets(requestedState, { fromMs, toMs, timeZone }) {
    const targets = [];
    let previousTarget = resolveTarget(requestedState, fromMs, timeZone);
    while (previousTarget.endsAt <= toMs) {
        const target = resolveTarget(requestedState, previousTarget.endsAt, timeZone);
        targets.push({
            ...target,
            at: previousTarget.endsAt,
            reason: getChangeReason(previousTarget, target, requestedState),
        });
        previousTarget = target;
    }
    return targets;
}
