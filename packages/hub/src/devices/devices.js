import { IngleError, parseInput } from '@ingle/domain/errors';
import { resourceDescriptorsSchema } from '@ingle/domain/resources';
import { createDeviceSlots } from './deviceSlots.js';

// A virtual thermostat is a resource of the hub and does not count toward the plan.
const isCountedByPlan = (device) => device.kind !== 'virtual';

/** Adds, changes and removes devices. */
export function createDevices(context) {
    const { hubId, registry, drivers, events, createId } = context;
    const slots = createDeviceSlots(context);
    const removalHooks = [];

    function requireDevice(deviceId) {
        const device = registry.getDevice(deviceId);
        if (!device) {
            throw new IngleError('NOT_FOUND', `deviceId=${deviceId} does not exist`);
        }
        return device;
    }

    /** An entry with a known key keeps its id, name and zone. A descriptor's name is appended to the device's. */
    function createResourceEntries(descriptors, previousEntries = []) {
        return parseInput(resourceDescriptorsSchema, descriptors).map(
            ({ key, name, category, constraints }, index) => ({
                id: descriptors[index].id ?? createId(),
                category,
                ...previousEntries.find((entry) => entry.key === key),
                key,
                label: name,
                constraints,
            }),
        );
    }

    /** Fields besides the listed ones, such as `address`, are the driver's and never leave the hub. */
    async function addDevice({ id = createId(), zoneId = null, isSleepy = false, resources, ...fields }) {
        const entries = createResourceEntries(resources);
        const device = { ...fields, id, zoneId, isSleepy, parentGatewayId: hubId, resources: entries };
        if (isCountedByPlan(device)) {
            await slots.reserveSlot(id, () => registry.saveDevice(device));
        } else {
            registry.saveDevice(device);
        }
        return device;
    }

    /** Changes device fields. `resources`, if given, are its new descriptors. */
    function updateDevice(deviceId, { resources, ...changes }) {
        const device = requireDevice(deviceId);
        const entries = resources ? createResourceEntries(resources, device.resources) : device.resources;
        registry.saveDevice({ ...device, ...changes, resources: entries });
    }

    /** Sets `name`, `zoneId` or `category`. A device's only resource shares the device's name and zone. */
    function updateResource({ id, deviceId }, { category, ...placement }) {
        const device = requireDevice(deviceId);
        const isOnlyResource = device.resources.length === 1 && !device.resources[0].label;
        const entryChanges = { ...(category && { category }), ...(!isOnlyResource && placement) };
        const entries = device.resources.map((entry) => (entry.id === id ? { ...entry, ...entryChanges } : entry));
        registry.saveDevice({ ...device, ...(isOnlyResource && placement), resources: entries });
    }

    async function removeDevice(deviceId, { isForced = false } = {}) {
        const device = requireDevice(deviceId);
        await Promise.all(removalHooks.map((prepareRemoval) => prepareRemoval(device, { isForced })));
        await drivers.get(device.kind)?.removeDevice?.(device, { isForced });
        registry.deleteDevice(requireDevice(deviceId));
        if (isCountedByPlan(device)) {
            slots.releaseSlot(deviceId);
        }
    }

    function unassignZones(zoneIds) {
        const clearZone = (item) => (zoneIds.includes(item.zoneId) ? { ...item, zoneId: null } : item);
        for (const device of registry.listDevices()) {
            if ([device, ...device.resources].some(({ zoneId }) => zoneIds.includes(zoneId))) {
                registry.saveDevice({ ...clearZone(device), resources: device.resources.map(clearZone) });
            }
        }
    }

    events.on('replicaChanged', ({ name, removedIds }) => name === 'zones' && unassignZones(removedIds));

    return {
        addDevice,
        updateDevice,
        updateResource,
        removeDevice,
        requireDevice,
        releaseUnusedSlots: slots.releaseUnusedSlots,
        reserveDeviceSlots() {
            const countedDevices = registry.listDevices().filter(isCountedByPlan);
            return slots.reserveExistingSlots(countedDevices.map(({ id }) => id));
        },
        /** `prepareRemoval(device, { isForced })` runs while the device can still be commanded, and may refuse. */
        addRemovalHook: (prepareRemoval) => removalHooks.push(prepareRemoval),
    };
}
