import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startDevice } from '@ingle/device-kit/startDevice';
import { LOOPBACK_HOST } from '../ports.js';

/** Returns the definition of a device whose one resource has the key 'main'. */
export function createDefinition(category, attributes) {
    return { manufacturer: 'Ingle', model: `Test ${category}`, resources: { main: { category, attributes } } };
}

export function createRelayDefinition(handleCommand = () => {}) {
    return createDefinition('switch', { 'onOff.on': { value: false, handleCommand } });
}

export function createSensorDefinition(celsius) {
    return createDefinition('sensor', { 'temperature.celsius': { value: celsius } });
}

export async function createDeviceDirectory(cleanupStack) {
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'ingle-device-'));
    cleanupStack.add(() => rm(dataDirectory, { recursive: true }));
    return dataDirectory;
}

/** Starts a kit device in this process: by default on a free loopback port, with a temporary data directory. */
export async function startLocalDevice(cleanupStack, definition, { host = LOOPBACK_HOST, ...options } = {}) {
    const dataDirectory = options.dataDirectory ?? (await createDeviceDirectory(cleanupStack));
    const device = await startDevice(definition, { host, port: 0, ...options, dataDirectory });
    cleanupStack.add(device.stop);
    const { port, pairingCode } = device.getStatus();
    return { ...device, dataDirectory, pairingCode, address: { host, port } };
}

/** Pairs and adds a device through the owner's `client`, as the app does. Resolves to `{ deviceId, resourceId }`. */
export async function addKitDevice(client, { address, pairingCode }, fields) {
    const { publicKey, model } = await client.sendRequest('pairKitDevice', { address, pairingCode });
    return client.sendRequest('addKitDevice', { address, publicKey, name: model, ...fields });
}

/** Starts a device in this process and adds it. Returns the device with its `deviceId` and first `resourceId`. */
export async function addLocalDevice(cleanupStack, client, definition, fields) {
    const device = await startLocalDevice(cleanupStack, definition);
    return { ...device, ...(await addKitDevice(client, device, fields)) };
}
