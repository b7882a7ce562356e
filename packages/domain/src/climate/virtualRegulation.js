import { decideDemand } from './demand.js';
import { INITIAL_CONTROLLER } from './dutyController.js';
import { applyOutputLimits } from './outputLimits.js';

const HEATING_ROLES = ['heater', 'auxiliaryHeater'];
const ROLES = [...HEATING_ROLES, 'cooler'];
const NEAR_SETPOINT_C = 0.3;

export const INITIAL_VIRTUAL_MEMORY = {
    demands: { heater: false, auxiliaryHeater: false, cooler: false },
    controller: INITIAL_CONTROLLER,
    fallbackDuty: null,
    lastRise: null,
    heatSetpointC: null,
};

/** Only mode off, which includes a window pause, and faults cut the minimum on time short. */
function listStoppedRoles(state, { fault, isRegulating }) {
    if (state.mode === 'off' || (fault === 'sensorLost' && !isRegulating)) {
        return ROLES;
    }
    if (fault === 'sensorLost') {
        return ['cooler', state.mode === 'emergencyHeat' ? 'heater' : 'auxiliaryHeater'];
    }
    return fault === 'overheated' ? HEATING_ROLES : [];
}

function getOperatingState(outputs) {
    if (HEATING_ROLES.some((role) => outputs[role]?.isRunning)) {
        return 'heating';
    }
    if (outputs.cooler?.isRunning) {
        return 'cooling';
    }
    return outputs.fan?.isRunning ? 'fanOnly' : 'idle';
}

/** Returns a reason that overrides the usual one, or null. */
function getReason({ type, settings, state, room, readings: { outputs }, nowMs }, demand, { desired, deferredUntil }) {
    const { demands, fault, callingIds, isRegulating } = demand;
    const faultyOutput = Object.values(outputs).find(({ isFaulty }) => isFaulty);
    if (faultyOutput) {
        return { code: 'outputNotResponding', resourceIds: [faultyOutput.id] };
    }
    if (ROLES.every((role) => !outputs[role])) {
        return { code: 'outputMissing' };
    }
    if (fault === 'sensorLost') {
        return { code: isRegulating ? 'sensorLostHeating' : 'sensorLost' };
    }
    if (state.mode === 'off') {
        return null;
    }
    if (fault === 'overheated' && !demands.cooler) {
        return { code: fault };
    }
    const isNearSetpoint =
        type === 'room' && isRegulating && state.heatSetpointC - room.temperatureC <= NEAR_SETPOINT_C;
    const deferredRole = ['heater', 'cooler'].find((role) => deferredUntil[role] > nowMs);
    if (deferredRole && !isNearSetpoint) {
        const isCompressor = deferredRole === 'cooler' || settings.equipmentType === 'heatPump';
        return {
            code: desired[deferredRole] ? 'stopDeferred' : 'startDeferred',
            at: deferredUntil[deferredRole],
            isCompressor,
        };
    }
    if (type === 'boiler') {
        return { code: callingIds.length > 0 ? 'boilerDemand' : 'boilerIdle', resourceIds: callingIds };
    }
    return null;
}

/** Between the pulses of a cycle the heater is off, but the thermostat is still working toward its setpoint. */
function getActivity({ state, room, readings }, { isRegulating }, operatingState) {
    if (readings.outputs.auxiliaryHeater?.isRunning) {
        return 'auxiliaryHeating';
    }
    if (!isRegulating) {
        return operatingState;
    }
    return state.heatSetpointC - room.temperatureC > NEAR_SETPOINT_C ? 'heating' : 'maintaining';
}

/** The last stage of `decideThermostat` for a virtual thermostat: adds `outputs` to the effective state. */
export function regulateVirtual(input) {
    const { settings, state, readings, isFrostActive, nowMs } = input;
    const demand = decideDemand(input);
    const limited = applyOutputLimits({
        demands: demand.demands,
        outputs: readings.outputs,
        stoppedRoles: listStoppedRoles(state, demand),
        equipmentType: settings.equipmentType,
        isFanRequested: state.fanMode === 'on' || state.mode === 'fanOnly',
        isFrostActive,
        nowMs,
    });
    const operatingState = getOperatingState(readings.outputs);
    return {
        effectiveState: { ...state, outputs: limited.desired },
        operatingState,
        activity: getActivity(input, demand, operatingState),
        reason: getReason(input, demand, limited),
        isSensorLost: demand.fault === 'sensorLost',
        memory: demand.memory,
        changeTimes: [...demand.changeTimes, ...Object.values(limited.deferredUntil)],
    };
}
