import { adoptInitialValue, applyChange, revertChange } from '@ingle/domain/climate/requestedState';
import { SETPOINT_ATTRIBUTES } from '@ingle/domain/climate/setpoints';
import { isVacationActive } from '@ingle/domain/climate/target';
import { IngleError } from '@ingle/domain/errors';
import { DEVICE_CAUSE } from '../devices/registry.js';

const MAX_OFF_SETPOINT_C = 8;

/** Runs a command from a member, scene, rule or add-on. A change that the device refuses is reverted. */
export async function executeThermostatCommand(thermostat, field, value, cause) {
    const { record, resource, equipment } = thermostat;
    const time = thermostat.getTime();
    const previousState = record.requestedState;
    if (cause.type === 'rule' && isVacationActive(previousState, time.nowMs)) {
        throw new IngleError('VACATION_ACTIVE', `Rules do not change resourceId=${record.id} during a vacation`);
    }
    if (!resource.online) {
        throw new IngleError('DEVICE_OFFLINE', `deviceId=${resource.deviceId} is offline`);
    }
    const fields = field === 'preset' ? SETPOINT_ATTRIBUTES : [field];
    // A device without mode off is turned off and on through its setpoints.
    const writtenFields =
        field === 'mode' && !thermostat.traits.modes.includes('off') ? [field, ...SETPOINT_ATTRIBUTES] : fields;
    const requestedState = applyChange(previousState, field, value, time);
    equipment.retryWrites?.(writtenFields);
    thermostat.setRequestedState(requestedState, cause);
    const result = await thermostat.waitForResult(writtenFields);
    if (result.status === 'failed') {
        thermostat.setRequestedState(revertChange(record.requestedState, previousState, requestedState), DEVICE_CAUSE);
    }
    return result;
}

function applyManualSetpoint(thermostat, field, valueC) {
    const { record, traits } = thermostat;
    const time = thermostat.getTime();
    // Many devices report their lowest setpoint, or their own frost setpoint, while they are off.
    if (record.device.reported.mode === 'off' && valueC <= Math.max(traits.ranges[field].min, MAX_OFF_SETPOINT_C)) {
        return;
    }
    let requestedState = applyChange(record.requestedState, field, valueC, time);
    if (requestedState.mode === 'off' && !traits.modes.includes('off')) {
        requestedState = applyChange(requestedState, 'mode', record.device.reported.mode ?? traits.modes[0], time);
    }
    // The dial keeps showing what the user chose until the room sensor's offset is next due.
    const regulation = { ...record.memory.regulation, offsetC: 0, offsetChangedAt: time.nowMs };
    record.memory = { ...record.memory, regulation };
    thermostat.setRequestedState(requestedState, DEVICE_CAUSE);
}

/** Handles a device's report of its mode, a setpoint or its fan mode. */
export function handleDeviceReport(thermostat, field, value) {
    const { record, equipment } = thermostat;
    const isManual = equipment.recordReport(field, value);
    const initializedState = adoptInitialValue(record.requestedState, field, value);
    if (initializedState) {
        thermostat.setRequestedState(initializedState, DEVICE_CAUSE);
    } else if (isManual && SETPOINT_ATTRIBUTES.includes(field)) {
        applyManualSetpoint(thermostat, field, value);
    } else if (isManual) {
        thermostat.setRequestedState(
            applyChange(record.requestedState, field, value, thermostat.getTime()),
            DEVICE_CAUSE,
        );
    }
    thermostat.requestEvaluation();
}
