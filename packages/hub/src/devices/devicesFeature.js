import { actionSchema } from '@ingle/domain/actions';
import { idSchema, nameSchema } from '@ingle/domain/fields';
import { RESOURCE_CATEGORIES } from '@ingle/domain/resources';
import * as z from 'zod';

const placementSchema = z.object({ name: nameSchema, zoneId: idSchema.nullable() }).partial();

/** Serves devices and resources to the app. */
export function createDevicesFeature({ registry, devices, commands, sessions, events }) {
    function markResourceChanged({ id }) {
        sessions.markChanged('resources', id);
    }

    function markDeviceChanged(device) {
        sessions.markChanged('devices', device.id);
        device.resources.forEach(markResourceChanged);
    }

    function getResourceItem(resourceId, viewer) {
        const resource = registry.getResource(resourceId);
        const access = viewer.getAccess(resource);
        return access === 'none' ? null : { canControl: access === 'control', ...resource };
    }

    function getDeviceItem(deviceId, viewer) {
        const device = registry.getDevice(deviceId);
        if (!device || !viewer.isOwner) {
            return null;
        }
        const { id, kind, name, zoneId, parentGatewayId, manufacturer, model } = device;
        const [{ online, lastSeen }] = registry.listDeviceResources(deviceId);
        const resourceIds = device.resources.map((entry) => entry.id);
        return { id, kind, name, zoneId, parentGatewayId, manufacturer, model, online, lastSeen, resourceIds };
    }

    function executeCommand(action, viewer) {
        const access = viewer.getAccess(registry.getResource(action.resourceId));
        if (access !== 'control') {
            return { status: 'failed', errorCode: access === 'view' ? 'PERMISSION_DENIED' : 'NOT_FOUND' };
        }
        return commands.executeCommand(action, viewer.cause);
    }

    events.on('deviceSaved', markDeviceChanged);
    events.on('deviceRemoved', markDeviceChanged);
    events.on('resourceRemoved', markResourceChanged);
    events.on('stateChanged', ({ values, availability }) => {
        values.forEach(({ resource, isChanged }) => isChanged && markResourceChanged(resource));
        for (const resource of availability) {
            markResourceChanged(resource);
            sessions.markChanged('devices', resource.deviceId);
        }
    });

    return {
        start: devices.releaseUnusedSlots,
        collections: {
            resources: { listIds: () => registry.listResources().map(({ id }) => id), getItem: getResourceItem },
            devices: { listIds: () => registry.listDevices().map(({ id }) => id), getItem: getDeviceItem },
        },
        requestHandlers: {
            executeCommand: {
                audience: 'member',
                isCommand: true,
                schema: actionSchema,
                handleRequest: executeCommand,
            },
            updateResource: {
                audience: 'owner',
                schema: placementSchema.extend({
                    resourceId: idSchema,
                    category: z.enum(RESOURCE_CATEGORIES).optional(),
                }),
                handleRequest: ({ resourceId, ...changes }, viewer) =>
                    devices.updateResource(viewer.requireResource(resourceId, 'control'), changes),
            },
            updateDevice: {
                audience: 'owner',
                schema: placementSchema.extend({ deviceId: idSchema }),
                handleRequest: ({ deviceId, ...changes }) => devices.updateDevice(deviceId, changes),
            },
            removeDevice: {
                audience: 'owner',
                schema: z.object({ deviceId: idSchema, isForced: z.boolean().default(false) }),
                handleRequest: ({ deviceId, isForced }) => devices.removeDevice(deviceId, { isForced }),
            },
        },
    };
}
