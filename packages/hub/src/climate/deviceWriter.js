import { getDeviceValues } from '@ingle/domain/climate/deviceValues';
import { SETPOINT_ATTRIBUTES, TOLERANCE_C } from '@ingle/domain/climate/setpoints';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import { getFieldReference } from './fields.js';

const COLLAPSE_INTERVAL_MS = SECOND_MS;
const RESEND_DELAYS_MS = {
    confirmed: COLLAPSE_INTERVAL_MS,
    unconfirmed: 5 * MINUTE_MS,
    failed: 5 * MINUTE_MS,
    queued: HOUR_MS,
};
const LATE_CONFIRMATION_TIMEOUT_MS = 25 * HOUR_MS;
const REORDERING_TIMEOUT_MS = MINUTE_MS;
const SETPOINT_RESTORE_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_SENT_VALUE_COUNT = 32;
const FAULT_ATTEMPT_COUNT = 2;

const isUnsuccessful = (write) => ['failed', 'unconfirmed'].includes(write?.result?.status);

/**
 * Brings a device thermostat to its effective state, and tells manual changes from the answers to its own writes.
 * `record.device` holds the values that the device `reported`, those `expected` of it, and those `sent` unanswered.
 */
export function createDeviceWriter({ clock, commands }, thermostat) {
    const { record, resource } = thermostat;
    record.device ??= { reported: {}, expected: {}, sent: [] };
    const { device } = record;
    const writesByField = new Map();
    // The fields that were unsettled at the last evaluation.
    let pendingFields = [];
    let modeConfirmedAtMs = -Infinity;
    let wasOnline = false;

    function isSameValue(field, first, second) {
        const range = thermostat.traits.ranges[field];
        return range ? Math.abs(first - second) <= range.step / 2 + TOLERANCE_C : first === second;
    }

    /** A field is also unsettled while a write of another value may still reach the device. */
    function isUnsettled(field) {
        const expectedValue = device.expected[field];
        const write = writesByField.get(field);
        const isOutdated =
            write && write.value !== expectedValue && !['confirmed', 'failed'].includes(write.result?.status);
        return (
            expectedValue !== undefined && (isOutdated || !isSameValue(field, device.reported[field], expectedValue))
        );
    }

    /** Mode first. Then the setpoint that moves away from the other, so that the device has no gap to enforce. */
    function listUnsettledFields() {
        const isRising = device.expected.coolSetpointC > device.reported.coolSetpointC;
        const setpointFields = isRising ? [...SETPOINT_ATTRIBUTES].reverse() : SETPOINT_ATTRIBUTES;
        return ['mode', ...setpointFields, 'fanMode'].filter(isUnsettled);
    }

    async function sendWrite(field, cause) {
        const value = device.expected[field];
        const previousWrite = writesByField.get(field);
        const attemptCount = isUnsuccessful(previousWrite) ? previousWrite.attemptCount + 1 : 1;
        const write = { value, attemptCount, sentAtMs: clock.getMonotonicMs(), result: null };
        writesByField.set(field, write);
        const sentValue = { field, value, expiresAt: clock.getWallTimeMs() + LATE_CONFIRMATION_TIMEOUT_MS };
        device.sent = [...device.sent, sentValue].slice(-MAX_SENT_VALUE_COUNT);
        const result = await commands.sendToDevice(
            { resourceId: resource.id, ...getFieldReference(field), value },
            cause,
        );
        write.result ??= result;
        thermostat.requestEvaluation();
    }

    function getSendDelayMs(field) {
        const write = writesByField.get(field);
        if (!write) {
            return 0;
        }
        const isRepeat = write.value === device.expected[field];
        const intervalMs = isRepeat ? (RESEND_DELAYS_MS[write.result?.status] ?? Infinity) : COLLAPSE_INTERVAL_MS;
        return write.sentAtMs + intervalMs - clock.getMonotonicMs();
    }

    /** Returns the result of the write that an unsettled field needs, or null while it has none. */
    function getFieldResult(field) {
        const write = writesByField.get(field);
        if (!resource.online) {
            return { status: 'unconfirmed', errorCode: 'DEVICE_OFFLINE' };
        }
        return write?.value === device.expected[field] && write.result?.status !== 'confirmed' ? write.result : null;
    }

    /** Sends what is due, and returns the delay until it should be called again. */
    function applyState(effectiveState, cause) {
        device.expected = getDeviceValues(effectiveState, thermostat.traits);
        if (resource.online !== wasOnline) {
            wasOnline = resource.online;
            writesByField.clear();
        }
        pendingFields = listUnsettledFields();
        if (!resource.online) {
            return Infinity;
        }
        const dueFields = pendingFields.includes('mode') && !getFieldResult('mode') ? ['mode'] : pendingFields;
        dueFields.filter((field) => getSendDelayMs(field) <= 0).forEach((field) => sendWrite(field, cause));
        return Math.min(...dueFields.map(getSendDelayMs));
    }

    /** Returns whether a report answers a write, however late. */
    function consumeSentValue(field, value) {
        const nowMs = clock.getWallTimeMs();
        const write = writesByField.get(field);
        const liveValues = device.sent.filter(({ expiresAt }) => expiresAt > nowMs);
        device.sent = liveValues.filter((sent) => sent.field !== field || !isSameValue(field, sent.value, value));
        if (write && isSameValue(field, write.value, value)) {
            write.result = { status: 'confirmed' };
            for (const sent of device.sent.filter((other) => other.field === field)) {
                sent.expiresAt = Math.min(sent.expiresAt, nowMs + REORDERING_TIMEOUT_MS);
            }
        }
        return device.sent.length < liveValues.length;
    }

    /** Returns whether a report of `field` is overwritten now instead of taken as a manual change. */
    function isEnforced(field) {
        const wasMissedOffline = !wasOnline && pendingFields.includes(field);
        // A device may restore a setpoint of its own just before or after it confirms a mode.
        const isModeChanging =
            pendingFields.includes('mode') || clock.getMonotonicMs() - modeConfirmedAtMs < SETPOINT_RESTORE_TIMEOUT_MS;
        return wasMissedOffline || (isModeChanging && SETPOINT_ATTRIBUTES.includes(field));
    }

    return {
        applyState,

        /** Stores a reported value and returns whether it is a manual change. */
        recordReport(field, value) {
            const isChanged = !isSameValue(field, device.reported[field], value);
            const isShared = thermostat.traits.hasSharedSetpoint && SETPOINT_ATTRIBUTES.includes(field);
            const fields = isShared ? SETPOINT_ATTRIBUTES : [field];
            const isAnswer = fields.map((name) => consumeSentValue(name, value)).includes(true);
            fields.forEach((name) => (device.reported[name] = value));
            if (field === 'mode' && isAnswer && value !== 'deviceProgram') {
                modeConfirmedAtMs = clock.getMonotonicMs();
            }
            const isExpected = isSameValue(field, device.expected[field], value);
            return isChanged && !isAnswer && !isExpected && !isEnforced(field);
        },

        /** Returns the command result for `fields`, or null while one of them awaits an answer. */
        getResult(fields = Object.keys(device.expected)) {
            const results = fields.filter(isUnsettled).map(getFieldResult);
            return results.includes(null) ? null : (results[0] ?? { status: 'confirmed' });
        },

        retryWrites(fields) {
            fields
                .filter((field) => isUnsuccessful(writesByField.get(field)))
                .forEach((field) => writesByField.delete(field));
        },

        getFault() {
            const isFailing = (write) => write?.attemptCount > FAULT_ATTEMPT_COUNT;
            return listUnsettledFields().some((field) => isFailing(writesByField.get(field))) ? {} : null;
        },
    };
}
