import * as z from 'zod';

function throwFault() {
    throw new Error('injected driver fault');
}

const COMMAND_HANDLERS_BY_FAULT = {
    exception: throwFault,
    hang: () => new Promise(() => {}),
    unhandledRejection() {
        Promise.resolve().then(throwFault);
    },
    uncaughtException() {
        setImmediate(throwFault);
    },
};

/** A driver that throws when it starts and stops, and whose devices answer every command with their `fault`. */
export function createFaultyDriverFeature({ devices, registry }) {
    async function addFaultyDevice({ fault }) {
        const resources = [{ category: 'switch', constraints: { onOff: {} } }];
        const device = await devices.addDevice({ kind: 'faulty', name: fault, fault, resources });
        registry.setDeviceOnline(device.id, true);
        return { resourceId: device.resources[0].id };
    }

    return {
        start: throwFault,
        stop: throwFault,
        drivers: { faulty: { sendCommand: ({ device }) => COMMAND_HANDLERS_BY_FAULT[device.fault]() } },
        requestHandlers: {
            addFaultyDevice: {
                audience: 'owner',
                schema: z.object({ fault: z.enum(Object.keys(COMMAND_HANDLERS_BY_FAULT)) }),
                handleRequest: addFaultyDevice,
            },
        },
    };
}
