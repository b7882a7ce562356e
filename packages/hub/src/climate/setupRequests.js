import { createRequestedState } from '@ingle/domain/climate/requestedState';
import {
    DEFAULT_SETTINGS,
    LINK_FILTERS,
    LINK_NAMES_BY_TYPE,
    listLinkedIds,
    listNewSettingsErrors,
    listOutputIds,
    settingsChangesSchema,
} from '@ingle/domain/climate/settings';
import { IngleError } from '@ingle/domain/errors';
import { idSchema, nameSchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { requireThermostat } from './requireThermostat.js';
import { createVirtualResources } from './thermostatIndex.js';

const newThermostatSchema = z.object({
    type: z.enum(['room', 'boiler']).default('room'),
    name: nameSchema,
    zoneId: idSchema.nullable().default(null),
    settings: settingsChangesSchema,
});

export function createOutputInUseError(outputId, thermostatName) {
    return new IngleError('OUTPUT_IN_USE', `resourceId=${outputId} is an output of a thermostat`, { thermostatName });
}

/** The owner's requests: making a virtual thermostat, and choosing equipment, sensors and frost protection. */
export function createSetupRequests({ createId, devices, hubKind, registry }, index) {
    function assertValidLink({ id, type }, settingName, linkedId) {
        const resource = registry.getResource(linkedId);
        if (!resource) {
            throw new IngleError('NOT_FOUND', `${settingName}=${linkedId} does not exist on this hub`);
        }
        if (
            linkedId === id ||
            !LINK_NAMES_BY_TYPE[type].includes(settingName) ||
            !LINK_FILTERS[settingName](resource)
        ) {
            throw new IngleError('INVALID_THERMOSTAT_SETTINGS', `${settingName}=${linkedId} does not fit type=${type}`);
        }
    }

    function assertValidSettings(record, settings) {
        for (const settingName of Object.keys(LINK_FILTERS)) {
            listLinkedIds(settings, [settingName]).forEach((linkedId) =>
                assertValidLink(record, settingName, linkedId),
            );
        }
        for (const outputId of listOutputIds(settings)) {
            const owner = index.getOutputOwner(outputId);
            if (owner && owner.record.id !== record.id) {
                throw createOutputInUseError(outputId, owner.resource.name);
            }
        }
        const [message] = listNewSettingsErrors(record.type, record.settings, settings);
        if (message) {
            throw new IngleError('INVALID_THERMOSTAT_SETTINGS', `settings do not fit type=${record.type}: ${message}`);
        }
    }

    async function createVirtualThermostat({ type, name, zoneId, settings: changes }) {
        if (hubKind !== 'gateway') {
            throw new IngleError('GATEWAY_REQUIRED', `A virtual thermostat cannot run on kind=${hubKind}`);
        }
        const settings = { ...DEFAULT_SETTINGS, ...changes };
        assertValidSettings({ type }, settings);
        const [deviceId, resourceId] = [createId(), createId()];
        const resources = createVirtualResources(type, settings).map((descriptor) => ({
            ...descriptor,
            id: resourceId,
        }));
        const mode = type === 'boiler' ? 'heat' : 'off';
        const requestedState = createRequestedState({ mode, fanMode: 'auto', manual: { preset: 'home' } });
        // A virtual device is saved synchronously. Claiming its outputs before awaiting keeps a second request out.
        const addition = devices.addDevice({ id: deviceId, kind: 'virtual', name, zoneId, resources });
        index.addThermostat({ id: resourceId, type, settings, requestedState }).start();
        await addition;
        return { deviceId, resourceId };
    }

    function updateThermostatSettings({ resourceId, settings: changes }, viewer) {
        const thermostat = requireThermostat(index, viewer, resourceId, 'control');
        const { record } = thermostat;
        const settings = { ...record.settings, ...changes };
        assertValidSettings(record, settings);
        thermostat.addLogEntry({ type: 'settings' }, viewer.cause);
        index.updateSettings(thermostat, settings);
    }

    return {
        createVirtualThermostat: {
            audience: 'owner',
            schema: newThermostatSchema,
            handleRequest: createVirtualThermostat,
        },
        updateThermostatSettings: {
            audience: 'owner',
            schema: z.object({ resourceId: idSchema, settings: settingsChangesSchema }),
            handleRequest: updateThermostatSettings,
        },
    };
}
