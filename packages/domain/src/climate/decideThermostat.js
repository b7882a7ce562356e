import { decideTemperatureAlerts } from './alertConditions.js';
import { INITIAL_DEVICE_MEMORY, regulateDevice } from './deviceRegulation.js';
import { decidePreheat } from './preheat.js';
import { learnRecoveryRate } from './recoveryRate.js';
import { listUsableSources, measureRoom } from './room.js';
import { clampSetpoints, DIRECTIONS, isHeatingMode, moveSetpoint } from './setpoints.js';
import { resolveTarget } from './target.js';
import { INITIAL_VIRTUAL_MEMORY, regulateVirtual } from './virtualRegulation.js';
import { decideWindowPause } from './windowPause.js';

export const FROST_START_C = 5;
export const FROST_SETPOINT_C = 7;

// Modes that are their own reason, because the hub's setpoints do not say what the device does in them.
const SELF_DESCRIBING_MODES = ['off', 'fanOnly', 'dry', 'deviceProgram'];

/** What `decideThermostat` carries from one evaluation to the next. */
export function createMemory(type) {
    return {
        pause: null,
        preheat: null,
        isFrostActive: false,
        learning: { recovery: null, samples: [] },
        alerts: { reasons: [], progress: null },
        regulation: type === 'device' ? INITIAL_DEVICE_MEMORY : INITIAL_VIRTUAL_MEMORY,
    };
}

/** Discards the durations that are being measured, which a clock step or downtime would distort. */
export function resetTimings(memory) {
    const { learning, alerts, regulation } = memory;
    const { controller } = regulation;
    return {
        ...memory,
        learning: { ...learning, recovery: null },
        alerts: { ...alerts, progress: null },
        regulation: controller
            ? { ...regulation, lastRise: null, controller: { ...controller, smoothedC: null, updatedAt: null } }
            : regulation,
    };
}

function isFrostProtectionActive({ settings, traits, readings, memory, nowMs }, temperatureC) {
    if (!settings.isFrostProtectionEnabled || !traits.modes.some(isHeatingMode)) {
        return false;
    }
    const demandSources = listUsableSources(readings.demandSources, nowMs);
    if (demandSources.length > 0) {
        return demandSources.some((source) => source.isFrostActive);
    }
    // Losing the reading does not show that the frost has ended.
    if (temperatureC === null) {
        return memory.isFrostActive && readings.sensors.length + readings.demandSources.length > 0;
    }
    return temperatureC < (memory.isFrostActive ? FROST_SETPOINT_C : FROST_START_C);
}

/** Applies frost protection, else the window pause, else preheat, to what the user asked for. */
function applyOverrides({ requestedState, traits }, { target, isFrostActive, pause, preheat }) {
    const { mode, fanMode } = requestedState;
    const state = { mode, fanMode, heatSetpointC: target.heatSetpointC, coolSetpointC: target.coolSetpointC };
    if (isFrostActive) {
        const isAlreadyHeating = isHeatingMode(mode) && mode !== 'deviceProgram' && !pause;
        const heatSetpointC = Math.max(isAlreadyHeating ? target.heatSetpointC : 0, FROST_SETPOINT_C);
        const heatingMode = DIRECTIONS.heating.modes.find((candidate) => traits.modes.includes(candidate));
        return {
            ...state,
            ...moveSetpoint(state, 'heatSetpointC', heatSetpointC),
            mode: isAlreadyHeating ? mode : heatingMode,
        };
    }
    if (pause) {
        return { ...state, mode: 'off' };
    }
    if (preheat) {
        return { ...state, ...moveSetpoint(state, DIRECTIONS[preheat.direction].attribute, preheat.setpointC) };
    }
    // The ends of the device's ranges can have closed the gap.
    const needsGap = mode === 'heatCool' && state.coolSetpointC !== null;
    return needsGap ? { ...state, ...moveSetpoint(state, 'coolSetpointC', state.coolSetpointC) } : state;
}

function getReason({ mode }, { isFrostActive, pause, preheat }, regulation) {
    if (regulation.reason) {
        return regulation.reason;
    }
    if (isFrostActive) {
        return { code: 'frost' };
    }
    if (pause && mode !== 'off') {
        return { code: pause.closedAt === null ? 'windowOpen' : 'windowClosed', resourceIds: [pause.contactId] };
    }
    if (preheat) {
        return { code: 'preheat', ...preheat };
    }
    return { code: SELF_DESCRIBING_MODES.includes(mode) ? mode : regulation.activity };
}

/**
 * Decides what a thermostat does now. It is pure, so a decision can be replayed from its input:
 *   type            'device', 'room' or 'boiler'
 *   requestedState  what the user asked for, with expirations applied
 *   settings        see `DEFAULT_SETTINGS`
 *   traits          from `getThermostatTraits`
 *   readings        sensors, open contacts, demand sources, outputs and the device's own values
 *   memory          from the previous decision, or `createMemory`
 *   nowMs, timeZone
 */
export function decideThermostat(input) {
    const { type, requestedState, settings, traits, readings, memory, nowMs, timeZone } = input;
    const target = clampSetpoints(resolveTarget(requestedState, nowMs, timeZone), traits.ranges);
    const room = measureRoom(readings, nowMs);
    const { temperatureC } = room;
    const isFrostActive = isFrostProtectionActive(input, temperatureC);
    const { pause, nextChangeAt: pauseChangeAt } = decideWindowPause(memory.pause, readings.openContacts, nowMs);
    const preheatInput = { requestedState, target, settings, traits, memory, temperatureC, nowMs, timeZone };
    const { preheat, nextChangeAt: preheatChangeAt } = decidePreheat(preheatInput);
    const overrides = { target, isFrostActive, pause, preheat: isFrostActive || pause ? null : preheat };
    const state = applyOverrides(input, overrides);

    const regulate = type === 'device' ? regulateDevice : regulateVirtual;
    const regulation = regulate({
        type,
        settings,
        traits,
        readings,
        nowMs,
        state,
        room,
        memory: memory.regulation,
        ...overrides,
    });
    const { operatingState } = regulation;
    const { reasons, progress, hourCount, wrongWayAt } = decideTemperatureAlerts({
        previous: memory.alerts,
        equipmentType: settings.equipmentType,
        operatingState,
        temperatureC,
        isFrostActive,
        nowMs,
    });

    const changeTimes = [
        target.endsAt,
        requestedState.offAt ?? Infinity,
        requestedState.resumption?.at ?? Infinity,
        room.nextChangeAt,
        pauseChangeAt,
        preheatChangeAt,
        wrongWayAt,
        ...regulation.changeTimes,
    ];
    return {
        effectiveState: regulation.effectiveState,
        reason: getReason(requestedState, overrides, regulation),
        nextEvaluationAt: Math.min(...changeTimes.filter((timeMs) => timeMs > nowMs)),
        target,
        operatingState,
        roomTemperatureC: temperatureC,
        alerts: { reasons: regulation.isSensorLost ? ['sensorLost', ...reasons] : reasons, hourCount },
        memory: {
            pause,
            preheat,
            isFrostActive,
            learning: learnRecoveryRate(memory.learning, state, temperatureC, nowMs),
            alerts: { reasons, progress },
            regulation: regulation.memory,
        },
    };
}
