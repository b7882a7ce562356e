import { MINUTE_MS } from '../durations.js';
import { advanceController, getDuty, modulateDuty } from './dutyController.js';
import { EQUIPMENT } from './equipment.js';
import { getFirstTimeoutAt, listUsableSources } from './room.js';
import { isHeatingMode, listDirections, TOLERANCE_C } from './setpoints.js';

const DEADBAND_C = 0.4;
const MAX_OVERSHOOT_C = 0.8;
const MAX_SENSOR_TEMPERATURE_C = 35;
const MAX_FALLBACK_DUTY = 0.3;
const AUXILIARY_START_DISTANCE_C = 2;
const AUXILIARY_STOP_DISTANCE_C = 0.4;
const STALL_DURATION_MS = 30 * MINUTE_MS;

function isOutsideDeadband(distanceC, wasDemanded) {
    return wasDemanded ? distanceC > TOLERANCE_C - DEADBAND_C : distanceC >= DEADBAND_C - TOLERANCE_C;
}

/** An electric heater may stand near something that burns, so it never runs without a sensor. */
function getFallbackDuty({ settings, readings, memory }) {
    const sourceCount = settings.temperatureSensorIds.length + settings.demandThermostatIds.length;
    if (settings.equipmentType === 'electric' || sourceCount === 0) {
        return 0;
    }
    return memory.fallbackDuty ?? Math.min(readings.recentDuty, MAX_FALLBACK_DUTY);
}

function getRoomDuty({ settings, state, room, isFrostActive }, controller) {
    const { tuning } = EQUIPMENT[settings.equipmentType];
    const { temperatureC } = room;
    if (isFrostActive) {
        return 1;
    }
    if (!tuning) {
        return Number(isOutsideDeadband(state.heatSetpointC - temperatureC, controller.duty === 1));
    }
    return getDuty(controller, tuning, { setpointC: state.heatSetpointC, temperatureC });
}

/** A new setpoint starts or ends the current pulse, so that the user sees the heater respond. */
function restartCycle(controller, { state, room, memory }) {
    const changeC = state.heatSetpointC - (memory.heatSetpointC ?? -Infinity);
    const errorC = state.heatSetpointC - room.temperatureC;
    const isNewDistance = Math.abs(errorC) >= DEADBAND_C && Math.sign(changeC) === Math.sign(errorC);
    return room.hasSensors && isNewDistance ? { ...controller, balanceMs: Math.sign(errorC) * Infinity } : controller;
}

/** Returns the temperature at the start of the heater's cycle, or at its latest rise, and when that was. */
function trackRise(lastRise, heater, temperatureC, nowMs) {
    if (!heater?.isOn || temperatureC === null) {
        return null;
    }
    return lastRise && temperatureC <= lastRise.temperatureC ? lastRise : { temperatureC, at: nowMs };
}

/** The distance is measured from the user's setpoint, not the effective one, so that preheat never counts. */
function isAuxiliaryNeeded({ target, state, room, preheat, memory, nowMs }, lastRise) {
    const distanceC = (preheat ? target : state).heatSetpointC - room.temperatureC;
    const isStalled = lastRise !== null && nowMs >= lastRise.at + STALL_DURATION_MS;
    return (
        distanceC >= AUXILIARY_START_DISTANCE_C - TOLERANCE_C ||
        (isStalled && distanceC > 0) ||
        (memory.demands.auxiliaryHeater && distanceC > AUXILIARY_STOP_DISTANCE_C)
    );
}

function getFault({ type, room }, demandSources) {
    if (type === 'boiler' ? demandSources.length === 0 : !room.hasSensors) {
        return 'sensorLost';
    }
    return room.maxTemperatureC > MAX_SENSOR_TEMPERATURE_C ? 'overheated' : null;
}

/** Decides which outputs of a virtual thermostat should run, before the equipment's limits are applied. */
export function decideDemand(input) {
    const { type, settings, state, room, readings, memory, nowMs } = input;
    const { tuning, limits } = EQUIPMENT[settings.equipmentType];
    const demandSources = listUsableSources(readings.demandSources, nowMs);
    const fault = getFault(input, demandSources);
    const fallbackDuty = fault === 'sensorLost' ? getFallbackDuty(input) : null;
    const isCooling =
        room.hasSensors &&
        listDirections(state.mode).includes('cooling') &&
        isOutsideDeadband(room.temperatureC - state.coolSetpointC, memory.demands.cooler);

    const isEmergency = state.mode === 'emergencyHeat';
    const heater = readings.outputs[isEmergency ? 'auxiliaryHeater' : 'heater'];
    const measurement = { isOn: heater?.isOn ?? false, temperatureC: room.temperatureC, nowMs };
    const controller = restartCycle(advanceController(memory.controller, tuning, measurement), input);
    const canHeat = isHeatingMode(state.mode) && !isCooling && fault !== 'overheated';
    const callingIds = demandSources.filter(({ needsHeat }) => needsHeat).map(({ id }) => id);
    const getRegulatedDuty = () => (type === 'boiler' ? Number(callingIds.length > 0) : getRoomDuty(input, controller));
    const modulation = modulateDuty(controller, canHeat ? (fallbackDuty ?? getRegulatedDuty()) : 0, limits, nowMs);

    // This stops the heater but leaves the duty, because a duty of 0 would empty the integral and cause an undershoot.
    const isOvershooting = room.hasSensors && room.temperatureC > state.heatSetpointC + MAX_OVERSHOOT_C;
    const isHeating = modulation.isDemanded && !isOvershooting;
    const lastRise = trackRise(memory.lastRise, heater, room.temperatureC, nowMs);
    const demands = {
        heater: isHeating && !isEmergency,
        auxiliaryHeater: isHeating && (isEmergency || (room.hasSensors && isAuxiliaryNeeded(input, lastRise))),
        cooler: isCooling,
    };
    const heatSetpointC = canHeat ? state.heatSetpointC : null;
    return {
        demands,
        isRegulating: modulation.controller.duty > 0 && !isOvershooting,
        fault,
        callingIds,
        memory: { demands, controller: modulation.controller, fallbackDuty, lastRise, heatSetpointC },
        changeTimes: [
            modulation.nextChangeAt,
            getFirstTimeoutAt(demandSources),
            (lastRise?.at ?? Infinity) + STALL_DURATION_MS,
        ],
    };
}
