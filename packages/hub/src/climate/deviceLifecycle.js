import { getThermostatTraits } from '@ingle/domain/climate/constraints';
import { createRequestedState } from '@ingle/domain/climate/requestedState';
import { DEFAULT_SETTINGS, LINK_FILTERS, listLinkedIds, listOutputIds } from '@ingle/domain/climate/settings';
import { MINUTE_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';

// Long enough for a radio's exclusion. If the removal fails, regulation resumes afterwards.
const REMOVAL_SUSPENSION_MS = 2 * MINUTE_MS;

/** Returns the record of a new device thermostat, which takes its mode and setpoints from the device's reports. */
export function createDeviceRecord({ id, constraints }) {
    const { hasMode, hasFanMode, modes } = getThermostatTraits(constraints);
    return {
        id,
        type: 'device',
        settings: { ...DEFAULT_SETTINGS, equipmentType: hasFanMode ? 'forcedAir' : 'radiator' },
        requestedState: createRequestedState({ mode: hasMode ? null : modes[0] }),
    };
}

function isStoppedByRemoval({ id, type, settings }, removedIds) {
    const isRemoved = (resourceId) => removedIds.includes(resourceId);
    const sourceIds = listLinkedIds(settings, ['temperatureSensorIds', 'demandThermostatIds']);
    const losesLastSource = sourceIds.length > 0 && sourceIds.every(isRemoved);
    return type !== 'device' && (losesLastSource || [id, ...listOutputIds(settings)].some(isRemoved));
}

/** Nothing would turn an output off once it or its thermostat is gone. */
function assertOutputsOff({ record, equipment }, removedIds) {
    const output = equipment
        .listRunningOutputs()
        .find(({ id }) => removedIds.includes(id) || removedIds.includes(record.id));
    if (output) {
        throw new IngleError('OUTPUT_STILL_ON', `resourceId=${output.id} has not confirmed off`, {
            outputName: output.name,
        });
    }
}

/** Turns off the outputs of each virtual thermostat that loses itself, an output or its last sensor with `device`. */
export async function prepareDeviceRemoval(index, device, { isForced }) {
    const removedIds = device.resources.map(({ id }) => id);
    const thermostats = index.listThermostats().filter(({ record }) => isStoppedByRemoval(record, removedIds));
    await Promise.all(thermostats.map(({ equipment }) => equipment.suspendOutputs(REMOVAL_SUSPENSION_MS)));
    if (!isForced) {
        thermostats.forEach((thermostat) => assertOutputsOff(thermostat, removedIds));
    }
}

function unlinkResource(settings, removedId) {
    const unlink = (value) => {
        if (Array.isArray(value)) {
            return value.filter((id) => id !== removedId);
        }
        return value === removedId ? null : value;
    };
    return {
        ...settings,
        ...Object.fromEntries(Object.keys(LINK_FILTERS).map((name) => [name, unlink(settings[name])])),
    };
}

export function handleResourceRemoved(index, { id }) {
    if (index.getThermostat(id)) {
        index.deleteThermostat(id);
    }
    for (const thermostat of index.listWatchers(id)) {
        index.updateSettings(thermostat, unlinkResource(thermostat.record.settings, id));
    }
}
