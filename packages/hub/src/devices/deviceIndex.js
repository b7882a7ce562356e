import { addThermostatAttributes } from '@ingle/domain/climate/constraints';

/** Returns the fields of a resource that follow from its device's configuration. */
function getResourceConfiguration(device, entry) {
    return {
        id: entry.id,
        key: entry.key,
        deviceId: device.id,
        kind: device.kind,
        isSleepy: device.isSleepy,
        name: entry.name ?? [device.name, entry.label].filter(Boolean).join(' '),
        zoneId: entry.zoneId === undefined ? device.zoneId : entry.zoneId,
        category: entry.category,
        capabilities: Object.keys(entry.constraints),
        constraints: addThermostatAttributes(entry.constraints),
    };
}

/**
 * Holds the stored devices and one live object per resource, which is updated in place.
 * After a start, resources keep their last values but are offline until their driver says otherwise.
 */
export function createDeviceIndex({ storage, events }) {
    const devicesById = new Map();
    const resourcesById = new Map();

    function indexDevice(device) {
        devicesById.set(device.id, device);
        for (const entry of device.resources) {
            const configuration = getResourceConfiguration(device, entry);
            if (resourcesById.has(entry.id)) {
                Object.assign(resourcesById.get(entry.id), configuration);
            } else {
                const emptyState = { online: false, lastSeen: null, state: {}, changedAt: {}, updatedAt: null };
                resourcesById.set(entry.id, Object.assign(configuration, emptyState));
            }
        }
    }

    function deleteResource({ id }) {
        const resource = resourcesById.get(id);
        resourcesById.delete(id);
        storage.deleteDocument('resourceStates', id);
        events.emit('resourceRemoved', resource);
    }

    storage.listDocuments('devices').forEach(indexDevice);
    storage.listDocuments('resourceStates').forEach((stored) => Object.assign(resourcesById.get(stored.id), stored));

    return {
        getDevice: (deviceId) => devicesById.get(deviceId),
        getResource: (resourceId) => resourcesById.get(resourceId),
        listDevices: () => [...devicesById.values()],
        listResources: () => [...resourcesById.values()],
        listDeviceResources: (deviceId) =>
            devicesById.get(deviceId)?.resources.map(({ id }) => resourcesById.get(id)) ?? [],

        /** Stores a new or changed device. Resources that it no longer lists are removed. */
        saveDevice(device) {
            const previousEntries = devicesById.get(device.id)?.resources ?? [];
            indexDevice(device);
            storage.putDocument('devices', device);
            previousEntries
                .filter(({ id }) => !device.resources.some((entry) => entry.id === id))
                .forEach(deleteResource);
            events.emit('deviceSaved', device);
        },

        deleteDevice(device) {
            devicesById.delete(device.id);
            storage.deleteDocument('devices', device.id);
            device.resources.forEach(deleteResource);
            events.emit('deviceRemoved', device);
        },

        saveResourceState({ id, lastSeen, state, changedAt, updatedAt }) {
            storage.putDeferredDocument('resourceStates', { id, lastSeen, state, changedAt, updatedAt });
        },
    };
}
