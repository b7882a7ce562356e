import { getThermostatTraits } from '@ingle/domain/climate/constraints';
import { decideThermostat, resetTimings } from '@ingle/domain/climate/decideThermostat';
import { alignWithNextTransition, applyExpirations } from '@ingle/domain/climate/requestedState';
import { isHeatingMode } from '@ingle/domain/climate/setpoints';
import isEqual from 'fast-deep-equal';
import { createAlertTracker } from './alertTracker.js';
import { createChangeLog } from './changeLog.js';
import { createDeviceWriter } from './deviceWriter.js';
import { createOutputDriver } from './outputDriver.js';
import { publishDecision } from './publishDecision.js';
import { createReadingsCollector } from './readings.js';
import { recordOperatingState } from './runHistory.js';
import { createRecordWriter } from './thermostatStorage.js';

/**
 * Runs one thermostat: feeds `decideThermostat` and carries out its decision.
 * `record` is the stored `{ id, type, settings, requestedState, memory }`, to which each part adds its own state.
 */
export function createThermostat(context, record, { thermostatsById, onHeatDemandChange, onOutputReleased }) {
    const { clock, registry, sessions, settings } = context;
    const resource = registry.getResource(record.id);
    const { saveRecord, saveState, saveStateWhenDue } = createRecordWriter(context, record);
    const changeLog = createChangeLog(context, record);
    const updateAlerts = createAlertTracker(context, record.id);
    let isStarted = false;
    let isEvaluationQueued = false;
    let alertsEnabledAtMs;
    let changeCause = null;
    let resultWaiters = [];
    let cancelTimer;

    const getTime = () => ({ nowMs: clock.getWallTimeMs(), timeZone: settings.getTimeZone() });

    function readTraits() {
        const { constraints } = registry.getDevice(resource.deviceId).resources.find(({ id }) => id === record.id);
        return getThermostatTraits(constraints);
    }

    function takeCause({ nowMs }) {
        const isOffTimerDue = (record.requestedState.offAt ?? Infinity) <= nowMs;
        const cause = changeCause ?? (isOffTimerDue ? { type: 'thermostat', id: record.id } : { type: 'program' });
        changeCause = null;
        return cause;
    }

    function rememberDecision({ memory, operatingState }, nowMs) {
        if (operatingState !== record.operatingState) {
            recordOperatingState(context, record.id, operatingState, nowMs);
        }
        Object.assign(record, { memory, operatingState, evaluatedAt: nowMs });
    }

    function updateStatus({ target, reason, operatingState, roomTemperatureC }, { humidityPercent }) {
        const { requestedState } = record;
        const writeStatus = thermostat.equipment.getResult()?.status ?? 'pending';
        const status = {
            requestedState,
            target,
            reason,
            operatingState,
            roomTemperatureC,
            humidityPercent,
            writeStatus,
        };
        if (requestedState !== thermostat.status?.requestedState || !isEqual(target, thermostat.status.target)) {
            sessions.markChanged('thermostatConfigurations', record.id);
        }
        if (!isEqual(status, thermostat.status)) {
            thermostat.status = status;
            sessions.markChanged('thermostats', record.id);
        }
    }

    function updateHeatDemand({ effectiveState, operatingState, memory: { isFrostActive } }) {
        const needsHeat = operatingState === 'heating' && isHeatingMode(effectiveState.mode);
        if (!isEqual({ needsHeat, isFrostActive }, thermostat.heatDemand)) {
            thermostat.heatDemand = { needsHeat, isFrostActive };
            onHeatDemandChange(record.id);
        }
    }

    function resolveResultWaiters() {
        resultWaiters = resultWaiters.filter(({ fields, resolve }) => {
            const result = isStarted
                ? thermostat.equipment.getResult(fields)
                : { status: 'unconfirmed', errorCode: 'HUB_STOPPED' };
            if (result) {
                resolve(result);
            }
            return !result;
        });
    }

    function runEvaluation() {
        clock.detectClockStep();
        const time = getTime();
        const cause = takeCause(time);
        const requestedState = applyExpirations(record.requestedState, time);
        if (requestedState !== record.requestedState) {
            record.requestedState = requestedState;
            thermostat.saveRecord();
        }
        const { type, memory } = record;
        const readings = thermostat.readingsCollector.collectReadings(time.nowMs);
        const decision = decideThermostat({
            type,
            requestedState,
            settings: record.settings,
            traits: thermostat.traits,
            readings,
            memory,
            ...time,
        });

        const equipmentDelayMs = thermostat.equipment.applyState(decision.effectiveState, cause);
        const alertDelayMs = alertsEnabledAtMs - clock.getMonotonicMs();
        const delayMs = Math.min(
            decision.nextEvaluationAt - time.nowMs,
            equipmentDelayMs,
            alertDelayMs > 0 ? alertDelayMs : Infinity,
        );
        cancelTimer?.();
        cancelTimer = clock.startWallTimer(time.nowMs + delayMs, requestEvaluation);

        publishDecision(context, thermostat, decision, cause);
        changeLog.logDecision(decision, cause);
        rememberDecision(decision, time.nowMs);
        updateStatus(decision, readings);
        saveStateWhenDue(thermostat.status);
        updateHeatDemand(decision);
        if (alertDelayMs <= 0) {
            updateAlerts(decision, thermostat.equipment.getFault());
        }
    }

    /** Evaluates now, or after the update in progress, so that a decision never reads half of an update. */
    function requestEvaluation() {
        if (isEvaluationQueued) {
            return;
        }
        isEvaluationQueued = true;
        registry.batchUpdates(() => {
            isEvaluationQueued = false;
            if (isStarted) {
                runEvaluation();
            }
            resolveResultWaiters();
        });
    }

    const thermostat = {
        record,
        resource,
        traits: readTraits(),
        status: null,
        heatDemand: { needsHeat: false, isFrostActive: false },
        getTime,
        requestEvaluation,
        addLogEntry: changeLog.addEntry,
        saveRecord,
        saveState,

        /** Alerts wait for `alertDelayMs`. */
        start(alertDelayMs = 0) {
            if (record.evaluatedAt !== undefined) {
                // What the equipment did while the hub was down is unknown, so it does not count as runtime.
                rememberDecision({ memory: resetTimings(record.memory), operatingState: 'idle' }, record.evaluatedAt);
            }
            if (record.type !== 'device') {
                registry.setDeviceOnline(resource.deviceId, true, clock.getWallTimeMs());
            }
            isStarted = true;
            alertsEnabledAtMs = clock.getMonotonicMs() + alertDelayMs;
            requestEvaluation();
        },

        stop() {
            isStarted = false;
            cancelTimer?.();
            resolveResultWaiters();
        },

        reloadTraits() {
            thermostat.traits = readTraits();
            requestEvaluation();
        },

        /** Call after the wall clock or the time zone has changed. */
        handleTimeChange() {
            const time = getTime();
            record.memory = resetTimings(record.memory);
            const requestedState = alignWithNextTransition(applyExpirations(record.requestedState, time), time);
            thermostat.setRequestedState(requestedState, takeCause(time));
        },

        setRequestedState(requestedState, cause) {
            record.requestedState = requestedState;
            changeCause = cause;
            thermostat.saveRecord();
            requestEvaluation();
        },

        /** Resolves to the command result once the equipment has answered for `fields`. The latest waiter goes first. */
        waitForResult(fields) {
            return new Promise((resolve) => {
                resultWaiters.unshift({ fields, resolve });
                requestEvaluation();
            });
        },
    };
    thermostat.readingsCollector = createReadingsCollector(context, thermostat, thermostatsById);
    thermostat.equipment =
        record.type === 'device'
            ? createDeviceWriter(context, thermostat)
            : createOutputDriver(context, thermostat, onOutputReleased);
    return thermostat;
}
