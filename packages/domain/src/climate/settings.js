import * as z from 'zod';
import { idSchema } from '../fields.js';
import { getResourceAttribute, hasAttribute, hasCapability } from '../resources.js';
import { EQUIPMENT_TYPES } from './equipment.js';

const MAX_LINKED_RESOURCE_COUNT = 32;

/** The setting that holds each output's resource id. Outputs are switched in this order, the fan first. */
export const OUTPUT_SETTING_NAMES = {
    fan: 'fanId',
    heater: 'heaterId',
    auxiliaryHeater: 'auxiliaryHeaterId',
    cooler: 'coolerId',
};

const resourceIdsSchema = z
    .array(idSchema)
    .max(MAX_LINKED_RESOURCE_COUNT, `Choose ${MAX_LINKED_RESOURCE_COUNT} or fewer.`)
    .overwrite((ids) => [...new Set(ids)]);

export const settingsChangesSchema = z
    .strictObject({
        equipmentType: z.enum(EQUIPMENT_TYPES),
        isFrostProtectionEnabled: z.boolean(),
        temperatureSensorIds: resourceIdsSchema,
        windowContactIds: resourceIdsSchema,
        demandThermostatIds: resourceIdsSchema,
        heaterId: idSchema.nullable(),
        coolerId: idSchema.nullable(),
        auxiliaryHeaterId: idSchema.nullable(),
        fanId: idSchema.nullable(),
    })
    .partial();

export const DEFAULT_SETTINGS = {
    equipmentType: 'radiator',
    isFrostProtectionEnabled: true,
    temperatureSensorIds: [],
    windowContactIds: [],
    demandThermostatIds: [],
    heaterId: null,
    coolerId: null,
    auxiliaryHeaterId: null,
    fanId: null,
};

/** A sleeping relay could not be turned off in time. */
function isOutput(resource) {
    const isSwitchable = getResourceAttribute(resource, 'onOff')?.isWritable === true;
    return isSwitchable && !resource.isSleepy && !hasCapability(resource, 'thermostat');
}

/** For each setting that links resources, which resources it accepts. */
export const LINK_FILTERS = {
    temperatureSensorIds: (resource) => hasCapability(resource, 'temperature') && resource.kind !== 'virtual',
    windowContactIds: (resource) => hasAttribute(resource, 'zone', 'triggered'),
    demandThermostatIds: (resource) => hasAttribute(resource, 'thermostat', 'heatSetpointC'),
    heaterId: isOutput,
    coolerId: isOutput,
    auxiliaryHeaterId: isOutput,
    fanId: isOutput,
};

/** The links that each type of thermostat may have. 'room' and 'boiler' are the virtual types. */
export const LINK_NAMES_BY_TYPE = {
    device: ['temperatureSensorIds', 'windowContactIds'],
    room: ['temperatureSensorIds', 'windowContactIds', ...Object.values(OUTPUT_SETTING_NAMES)],
    boiler: ['demandThermostatIds', 'heaterId'],
};

export function listLinkedIds(settings, settingNames = Object.keys(LINK_FILTERS)) {
    return settingNames.flatMap((name) => settings[name] ?? []);
}

export function listOutputIds(settings) {
    return Object.values(OUTPUT_SETTING_NAMES)
        .map((name) => settings[name])
        .filter(Boolean);
}

/** Returns a message in the user's words for each setting that keeps a virtual thermostat from working. */
export function getSettingsErrors(type, settings) {
    const errors = {};
    const outputIds = listOutputIds(settings);
    if (type === 'room' && settings.temperatureSensorIds.length === 0) {
        errors.temperatureSensorIds = 'Choose at least one temperature sensor.';
    }
    if (type === 'boiler' && settings.demandThermostatIds.length === 0) {
        errors.demandThermostatIds = 'Choose at least one radiator valve.';
    }
    if (type !== 'device' && !settings.heaterId && !settings.coolerId) {
        errors.heaterId = `Choose the switch that runs your ${type === 'boiler' ? 'boiler' : 'heating or cooling'}.`;
    } else if (settings.auxiliaryHeaterId && !settings.heaterId) {
        errors.heaterId = 'Backup heat needs a main heater too.';
    } else if (new Set(outputIds).size < outputIds.length) {
        errors.heaterId = 'Use each switch for one job only.';
    }
    return errors;
}

/** Returns the errors that a change adds. A thermostat that lost devices to a removal can be repaired step by step. */
export function listNewSettingsErrors(type, previousSettings, settings) {
    const previousMessages = previousSettings ? Object.values(getSettingsErrors(type, previousSettings)) : [];
    return Object.values(getSettingsErrors(type, settings)).filter((message) => !previousMessages.includes(message));
}
