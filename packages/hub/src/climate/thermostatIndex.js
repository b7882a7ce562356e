import { createVirtualConstraints } from '@ingle/domain/climate/constraints';
import { createMemory } from '@ingle/domain/climate/decideThermostat';
import { restrictModes } from '@ingle/domain/climate/requestedState';
import { listLinkedIds } from '@ingle/domain/climate/settings';
import { DEVICE_CAUSE } from '../devices/registry.js';
import { createThermostat } from './thermostat.js';
import { deleteRecord, loadRecords } from './thermostatStorage.js';

const NO_WATCHERS = [];

export function createVirtualResources(type, settings) {
    return [{ category: 'thermostat', constraints: createVirtualConstraints(type, settings) }];
}

/** Holds the running thermostats, and finds in one lookup those that a resource's report concerns. */
export function createThermostatIndex(context) {
    const { devices, registry, sessions, storage } = context;
    const thermostatsById = new Map();
    const watchersByResourceId = new Map();
    const ownersByOutputId = new Map();

    const listWatchers = (resourceId) => watchersByResourceId.get(resourceId) ?? NO_WATCHERS;

    function notifyWatchers(resourceId) {
        for (const thermostat of listWatchers(resourceId)) {
            thermostat.requestEvaluation();
        }
    }

    function rebuildLookups() {
        watchersByResourceId.clear();
        ownersByOutputId.clear();
        for (const thermostat of thermostatsById.values()) {
            const { id, type, settings } = thermostat.record;
            const outputIds = thermostat.equipment.listOwnedIds?.() ?? [];
            for (const resourceId of new Set([...listLinkedIds(settings), ...(type === 'device' ? [id] : outputIds)])) {
                watchersByResourceId.set(resourceId, [...listWatchers(resourceId), thermostat]);
            }
            outputIds.forEach((outputId) => ownersByOutputId.set(outputId, thermostat));
        }
    }

    function loadThermostat(record) {
        const options = { thermostatsById, onHeatDemandChange: notifyWatchers, onOutputReleased: rebuildLookups };
        thermostatsById.set(record.id, createThermostat(context, record, options));
        return thermostatsById.get(record.id);
    }

    /** A virtual thermostat's modes follow from its outputs. */
    function updateVirtualDevice(thermostat) {
        const { record, resource } = thermostat;
        devices.updateDevice(resource.deviceId, { resources: createVirtualResources(record.type, record.settings) });
        const modes = resource.constraints.thermostat.mode.values;
        thermostat.setRequestedState(restrictModes(record.requestedState, modes), DEVICE_CAUSE);
    }

    loadRecords(storage).forEach(loadThermostat);
    rebuildLookups();

    return {
        listWatchers,
        notifyWatchers,
        getThermostat: (resourceId) => thermostatsById.get(resourceId),
        getOutputOwner: (resourceId) => ownersByOutputId.get(resourceId),
        listThermostats: () => [...thermostatsById.values()],

        addThermostat({ id, type, settings, requestedState }) {
            const thermostat = loadThermostat({ id, type, settings, requestedState, memory: createMemory(type) });
            thermostat.saveRecord();
            rebuildLookups();
            return thermostat;
        },

        updateSettings(thermostat, settings) {
            thermostat.record.settings = settings;
            thermostat.saveRecord();
            rebuildLookups();
            registry.batchUpdates(() => {
                if (thermostat.record.type !== 'device') {
                    updateVirtualDevice(thermostat);
                }
                thermostat.requestEvaluation();
            });
            sessions.markChanged('thermostatConfigurations', thermostat.record.id);
        },

        deleteThermostat(resourceId) {
            thermostatsById.get(resourceId).stop();
            thermostatsById.delete(resourceId);
            deleteRecord(storage, resourceId);
            sessions.markChanged('thermostats', resourceId);
            sessions.markChanged('thermostatConfigurations', resourceId);
            rebuildLookups();
        },
    };
}
