import { MINUTE_MS } from '../durations.js';
import { clampNumber } from '../numbers.js';
import { clampSetpoints, DIRECTIONS, listDirections, SETPOINT_ATTRIBUTES, TOLERANCE_C } from './setpoints.js';

const MAX_OFFSET_C = 4;
const MIN_OFFSET_CHANGE_C = 0.5;
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_RAMP_LEAD_C = 1;
const INFERRED_DEADBAND_C = 0.3;

export const INITIAL_DEVICE_MEMORY = { offsetC: 0, offsetChangedAt: null, operatingState: 'idle' };

/** A device that reads 2 °C above the room needs a setpoint 2 °C higher. Without a reading, the error is used. */
function getIdealOffsetC({ state, room, readings }) {
    const [direction] = listDirections(state.mode);
    if (!room.hasSensors || !direction || state.mode === 'deviceProgram') {
        return 0;
    }
    const deviceC = readings.deviceTemperatureC ?? state[DIRECTIONS[direction].attribute] ?? room.temperatureC;
    return clampNumber(deviceC - room.temperatureC, -MAX_OFFSET_C, MAX_OFFSET_C);
}

/** Each write moves a valve's motor and drains its battery, so small and frequent changes are skipped. */
function decideOffset(input) {
    const { offsetC, offsetChangedAt } = input.memory;
    const idealC = getIdealOffsetC(input);
    const isChangeNeeded = idealC === 0 ? offsetC !== 0 : Math.abs(idealC - offsetC) >= MIN_OFFSET_CHANGE_C;
    if (!isChangeNeeded || input.state.mode === 'off' || !input.readings.isOnline) {
        return { offsetC, offsetChangedAt, nextChangeAt: Infinity };
    }
    const changedAt = Math.min(offsetChangedAt ?? -Infinity, input.nowMs);
    return changedAt + OFFSET_INTERVAL_MS <= input.nowMs
        ? { offsetC: idealC, offsetChangedAt: input.nowMs, nextChangeAt: Infinity }
        : { offsetC, offsetChangedAt: changedAt, nextChangeAt: changedAt + OFFSET_INTERVAL_MS };
}

/** A heat pump's own thermostat starts auxiliary heat when the setpoint is far above the room. */
function rampSetpoint({ settings, traits, state, target, room, preheat }) {
    if (settings.equipmentType !== 'heatPump' || preheat?.direction !== 'heating') {
        return state.heatSetpointC;
    }
    const { step } = traits.ranges.heatSetpointC;
    const rampC = Math.floor((room.temperatureC + MAX_RAMP_LEAD_C + TOLERANCE_C) / step) * step;
    return clampNumber(rampC, target.heatSetpointC, state.heatSetpointC);
}

/** For a device that does not report what it is doing. */
function inferOperatingState({ state, room, memory }) {
    const isActive = (direction) => {
        const { sign, attribute } = DIRECTIONS[direction];
        const thresholdC = memory.operatingState === direction ? TOLERANCE_C : INFERRED_DEADBAND_C - TOLERANCE_C;
        return state[attribute] !== null && sign * (state[attribute] - room.temperatureC) >= thresholdC;
    };
    return room.temperatureC === null ? 'idle' : (listDirections(state.mode).find(isActive) ?? 'idle');
}

/** The last stage of `decideThermostat` for a device thermostat: ramps and offsets the setpoints to write. */
export function regulateDevice(input) {
    const { settings, traits, state, room, readings } = input;
    const { nextChangeAt, ...offset } = decideOffset(input);
    const adjustedState = { ...state, heatSetpointC: rampSetpoint(input) };
    for (const attribute of SETPOINT_ATTRIBUTES.filter((name) => state[name] !== null)) {
        adjustedState[attribute] += offset.offsetC;
    }
    const operatingState = readings.isOnline ? (readings.operatingState ?? inferOperatingState(input)) : 'idle';
    return {
        effectiveState: clampSetpoints(adjustedState, traits.ranges),
        operatingState,
        activity: operatingState,
        reason: null,
        isSensorLost: settings.temperatureSensorIds.length > 0 && !room.hasSensors,
        memory: { ...offset, operatingState },
        changeTimes: [nextChangeAt],
    };
}
