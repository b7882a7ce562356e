import { MINUTE_MS } from '../durations.js';
import { COMPRESSOR_LIMITS, EQUIPMENT, START_WINDOW_MS } from './equipment.js';

const CHANGEOVER_MS = 10 * MINUTE_MS;
const HYDRONIC_TYPES = ['radiator', 'underfloor'];

const OPPOSITE_ROLES = {
    heater: ['cooler'],
    auxiliaryHeater: ['cooler'],
    cooler: ['heater', 'auxiliaryHeater'],
};

function getEarliestStartAt(output, oppositeOutputs, limits) {
    return Math.max(
        output.changedAt + limits.minOffMs,
        (output.startTimes.at(-limits.maxStartsPerHour) ?? -Infinity) + START_WINDOW_MS,
        ...oppositeOutputs.map(({ changedAt }) => changedAt + CHANGEOVER_MS),
    );
}

/**
 * Applies the interlock, the minimum on and off times and the start limit to `demands`.
 * `outputs[role]` is `{ isOn, isStopping, isOnline, changedAt, startTimes }`. An output that was told to turn off
 * is both on and stopping until it confirms: it may be in either state, so nothing may start.
 * `stoppedRoles` turn off at once. Returns the desired state of each output, and when each deferred switch is due.
 */
export function applyOutputLimits({
    demands,
    outputs,
    stoppedRoles,
    equipmentType,
    isFanRequested,
    isFrostActive,
    nowMs,
}) {
    const desired = {};
    const deferredUntil = {};
    for (const [role, oppositeRoles] of Object.entries(OPPOSITE_ROLES)) {
        const output = outputs[role];
        if (!output) {
            continue;
        }
        const oppositeOutputs = oppositeRoles
            .map((oppositeRole) => outputs[oppositeRole])
            .filter((opposite) => opposite && (opposite.isOnline || !isFrostActive));
        const limits = role === 'cooler' ? COMPRESSOR_LIMITS : EQUIPMENT[equipmentType].limits;
        // Without airflow a duct heater overheats and a cooling coil freezes. Hot water is safe, so frost overrides.
        const canRunWithoutFan = isFrostActive && role === 'heater' && HYDRONIC_TYPES.includes(equipmentType);
        const isFanMissing = outputs.fan?.isOnline === false && !canRunWithoutFan;
        if (
            output.isStopping ||
            stoppedRoles.includes(role) ||
            isFanMissing ||
            oppositeOutputs.some(({ isOn }) => isOn)
        ) {
            desired[role] = false;
        } else if (demands[role] === output.isOn) {
            desired[role] = output.isOn;
        } else {
            const switchAt = output.isOn
                ? output.changedAt + limits.minOnMs
                : getEarliestStartAt(output, oppositeOutputs, limits);
            desired[role] = switchAt <= nowMs ? demands[role] : output.isOn;
            deferredUntil[role] = switchAt;
        }
    }
    if (outputs.fan) {
        desired.fan = isFanRequested || Object.keys(desired).some((role) => desired[role] || outputs[role].isOn);
    }
    return { desired, deferredUntil };
}
