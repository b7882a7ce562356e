import { getResourceAttribute, hasCapability } from '@ingle/domain/resources';
import { BridgedDeviceBasicInformationServer } from '@matter/main/behaviors/bridged-device-basic-information';
import { ThermostatServer } from '@matter/main/behaviors/thermostat';
import { Thermostat } from '@matter/main/clusters/thermostat';
import { DimmableLightDevice } from '@matter/main/devices/dimmable-light';
import { OnOffLightDevice } from '@matter/main/devices/on-off-light';
import { OnOffPlugInUnitDevice } from '@matter/main/devices/on-off-plug-in-unit';
import { ThermostatDevice } from '@matter/main/devices/thermostat';
import { encodeTemperature, listThermostatFeatures } from './bindings.js';

const LIGHT_CATEGORIES = ['light', 'lamp'];
const SWITCH_CATEGORIES = ['socket', 'switch', 'heater', 'fan'];

const bridgedTypesByKey = new Map();

/** `direction` is 'Heat' or 'Cool', as in Matter's attribute names. */
function getSetpointLimits(resource, attribute, direction) {
    const range = getResourceAttribute(resource, 'thermostat', attribute);
    return (
        range && {
            [`absMin${direction}SetpointLimit`]: encodeTemperature(range.min),
            [`min${direction}SetpointLimit`]: encodeTemperature(range.min),
            [`max${direction}SetpointLimit`]: encodeTemperature(range.max),
            [`absMax${direction}SetpointLimit`]: encodeTemperature(range.max),
        }
    );
}

function getThermostatDefaults(resource, features) {
    const { CoolingAndHeating, CoolingOnly, HeatingOnly } = Thermostat.ControlSequenceOfOperation;
    const coolingSequence = features.includes('Heating') ? CoolingAndHeating : CoolingOnly;
    return {
        controlSequenceOfOperation: features.includes('Cooling') ? coolingSequence : HeatingOnly,
        systemMode: features.includes('Heating') ? Thermostat.SystemMode.Heat : Thermostat.SystemMode.Cool,
        // The hub keeps the two setpoints apart.
        ...(features.includes('AutoMode') && { minSetpointDeadBand: 0 }),
        ...getSetpointLimits(resource, 'heatSetpointC', 'Heat'),
        ...getSetpointLimits(resource, 'coolSetpointC', 'Cool'),
    };
}

/** matter.js generates classes for each distinct type, which is slow, so equal devices share one. */
function getBridgedType(key, createType) {
    if (!bridgedTypesByKey.has(key)) {
        bridgedTypesByKey.set(key, createType().with(BridgedDeviceBasicInformationServer));
    }
    return bridgedTypesByKey.get(key);
}

/** Returns `{ label, clusters, type, defaults? }` for a light, switch or thermostat, and undefined for anything else. */
export function findDeviceType(resource) {
    const features = listThermostatFeatures(resource);
    if (features.length > 0) {
        const type = getBridgedType(features.join(), () => ThermostatDevice.with(ThermostatServer.with(...features)));
        const defaults = { thermostat: getThermostatDefaults(resource, features) };
        return { label: 'Thermostat', clusters: ['thermostat'], type, defaults };
    }
    if (!hasCapability(resource, 'onOff')) {
        return undefined;
    }
    if (LIGHT_CATEGORIES.includes(resource.category)) {
        const type = hasCapability(resource, 'level')
            ? getBridgedType('dimmableLight', () => DimmableLightDevice)
            : getBridgedType('light', () => OnOffLightDevice);
        return { label: 'Light', clusters: ['onOff', 'levelControl'], type };
    }
    return SWITCH_CATEGORIES.includes(resource.category)
        ? { label: 'Switch', clusters: ['onOff'], type: getBridgedType('switch', () => OnOffPlugInUnitDevice) }
        : undefined;
}
