import { SECOND_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { Zcl } from 'zigbee-herdsman';
import { createReports } from '../bindings.js';
import { SIREN_DURATION_SECONDS } from './zigbeeBindings.js';

const LOCK_RESPONSE_TYPES = ['commandLockDoorRsp', 'commandUnlockDoorRsp'];

// zigbee-herdsman prefixes the error of a request that it sent. Any other error is the converter's.
const SENT_REQUEST_PATTERN = /^(ZCL command|CommandResponse) /;

function classifyWriteError(error) {
    const isUndelivered = SENT_REQUEST_PATTERN.test(error.message) && !(error instanceof Zcl.StatusError);
    return isUndelivered ? error : new IngleError('DEVICE_REFUSED', error.message);
}

/** Writes values to one device. A write rejects with DEVICE_REFUSED, or with the library's error if undelivered. */
export function createZigbeeWriter({ device, session, clock, reportValues }) {
    let cancelSirenTimer = null;

    /** `convertSet` resolves even when a lock refuses, so this watches for the lock's response. */
    async function setProperty(binding, rawValue, otherProperties) {
        let status = Zcl.Status.SUCCESS;
        function recordLockStatus({ type, data }) {
            if (binding.capability === 'lock' && LOCK_RESPONSE_TYPES.includes(type)) {
                status = data.status;
            }
        }

        // zigbee-herdsman would hold an undelivered command, even an unlock, until the device next checks in.
        device.pendingRequestTimeout = 0;
        device.on('message', recordLockStatus);
        try {
            await session.setProperty(binding, rawValue, otherProperties);
        } catch (error) {
            throw classifyWriteError(error);
        } finally {
            device.off('message', recordLockStatus);
        }
        if (status !== Zcl.Status.SUCCESS) {
            throw new IngleError(
                'DEVICE_REFUSED',
                `${device.ieeeAddr} refused ${binding.property} with status=${status}`,
            );
        }
    }

    /** A siren or keypad has no state to read, so its acknowledgement is the report. A siren stops by itself. */
    function reportAcknowledgedValue(binding, attribute, value) {
        reportValues(createReports(binding, { [attribute]: value }));
        if (binding.capability === 'siren') {
            const reportSilence = () => reportValues(createReports(binding, { active: false }));
            cancelSirenTimer?.();
            cancelSirenTimer = value ? clock.startTimer(SIREN_DURATION_SECONDS * SECOND_MS, reportSilence) : null;
        }
    }

    return {
        stop: () => cancelSirenTimer?.(),

        async writeValue(binding, { attribute, value, options: { timeoutSeconds } }) {
            const isTimed = value === true && timeoutSeconds !== undefined && binding.attributes.on?.supportsTimeout;
            await setProperty(binding, binding.encodeValue(value), isTimed ? { on_time: timeoutSeconds } : {});
            if (!binding.isReported) {
                reportAcknowledgedValue(binding, attribute, value);
            }
        },
    };
}
