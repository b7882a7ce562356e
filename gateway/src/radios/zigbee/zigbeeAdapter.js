import { randomBytes, randomInt } from 'node:crypto';
import path from 'node:path';
import { IngleError } from '@ingle/domain/errors';
import { Controller } from 'zigbee-herdsman';
import * as z from 'zod';
import { generateKey, keySchema, loadNetworkKeys } from '../networkKeys.js';
import { forwardLibraryLogs, redactKeys } from './zigbeeLogging.js';
import { watchZigbeeNodes } from './zigbeeNodes.js';

const MAX_PAN_ID = 0xfff7;

const keysSchema = z.object({
    networkKey: keySchema,
    extendedPanId: z.hex().length(16),
    panId: z.int().min(1).max(MAX_PAN_ID),
    channel: z.int(),
});

function createController({ config, storageDirectory, hasDevices }) {
    const generateKeys = () => ({
        networkKey: generateKey(),
        extendedPanId: randomBytes(8).toString('hex'),
        panId: randomInt(1, MAX_PAN_ID),
        channel: config.channel,
    });
    const keys = loadNetworkKeys({ storageDirectory, hasDevices, schema: keysSchema, generateKeys });
    return new Controller({
        network: {
            networkKey: [...Buffer.from(keys.networkKey, 'hex')],
            extendedPanID: [...Buffer.from(keys.extendedPanId, 'hex')],
            panID: keys.panId,
            channelList: [keys.channel],
        },
        serialPort: { path: config.port, adapter: config.adapterType },
        adapter: { disableLED: false },
        databasePath: path.join(storageDirectory, 'devices.db'),
        databaseBackupPath: path.join(storageDirectory, 'devices.db.backup'),
        backupPath: path.join(storageDirectory, 'coordinator.json'),
    });
}

async function startController(controller) {
    try {
        await controller.start();
    } catch (error) {
        // The port is still open, and its lock would fail every retry. No public call closes it: `controller.stop()`
        // skips an adapter that has not started, and the package exports no adapter class. `adapter` is private in
        // the typings, so the version is pinned and a test covers this line.
        await controller.adapter?.stop();
        throw new IngleError('RADIO_UNAVAILABLE', redactKeys(error.message));
    }
}

/** Starts zigbee-herdsman on the configured coordinator, and resolves to the connection that the hub uses. */
export async function connectAdapter({ listener, clock, logger, ...options }) {
    forwardLibraryLogs(logger);
    const controller = createController(options);
    await startController(controller);
    controller.on('adapterDisconnected', () => listener.onDisconnect(new Error(`${options.config.port} disconnected`)));
    const nodes = watchZigbeeNodes({ controller, listener, clock, logger });

    return {
        announceNodes: nodes.announceNodes,
        startInclusion: (durationSeconds) => controller.permitJoin(durationSeconds),
        stopInclusion: () => controller.permitJoin(0),
        getNodeState: (address) => nodes.requireNode(address).getState(),
        writeValue: (address, write) => nodes.requireNode(address).writeValue(write),

        async excludeNode(address) {
            try {
                await controller.getDeviceByIeeeAddr(address).removeFromNetwork();
            } catch (error) {
                // Some devices leave without answering the request.
                if (controller.getDeviceByIeeeAddr(address)) {
                    throw new IngleError('REMOVAL_UNCONFIRMED', `${address} did not leave: ${error.message}`);
                }
            }
            await nodes.removeNode(address);
        },

        async forgetNode(address) {
            controller.getDeviceByIeeeAddr(address).removeFromDatabase();
            await nodes.removeNode(address);
        },

        async close() {
            controller.removeAllListeners();
            await nodes.stop();
            await controller.stop();
        },
    };
}
