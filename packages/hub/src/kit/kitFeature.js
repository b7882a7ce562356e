import { pairingCodeSchema } from '@ingle/domain/codes';
import { IngleError } from '@ingle/domain/errors';
import { idSchema, nameSchema, publicKeySchema } from '@ingle/domain/fields';
import * as z from 'zod';
import { createDeviceConnector } from './deviceConnector.js';
import { throwCommandError, throwPairingError } from './deviceErrors.js';
import { createDeviceLink } from './deviceLink.js';
import { getDescribedFields } from './deviceSession.js';

const KIND = 'native';

const addressSchema = z.object({ host: z.union([z.ipv4(), z.ipv6(), z.hostname()]), port: z.int().min(1).max(65535) });
const pairingSchema = z.object({ address: addressSchema, pairingCode: pairingCodeSchema });
const newDeviceSchema = z.object({
    address: addressSchema,
    publicKey: publicKeySchema,
    name: nameSchema,
    zoneId: idSchema.nullable().default(null),
});

/**
 * The driver for kit devices, and the two requests with which the owner adds one. The host provides
 * `openTransport({ host, port })` and, optionally, the protocol's `keyExchange`, a `keyPair` that it stores itself, and
 * `discovery.watchService(id, onAddress)`, which returns a function that stops watching.
 */
export function createKitFeature(context, { discovery, ...connectorOptions }) {
    const { registry, devices, storage, clock } = context;
    const connector = createDeviceConnector(context, connectorOptions);
    const linksByDeviceId = new Map();
    const additionsByPublicKey = new Map();
    let isStopped = false;

    const listKitDevices = () => registry.listDevices().filter(({ kind }) => kind === KIND);
    const findDevice = (publicKey) => listKitDevices().find((device) => device.publicKey === publicKey);

    function stopLink(deviceId) {
        linksByDeviceId.get(deviceId)?.stop();
        linksByDeviceId.delete(deviceId);
    }

    async function startLink(deviceId) {
        stopLink(deviceId);
        if (!isStopped) {
            const link = createDeviceLink(context, { connector, discovery, deviceId });
            linksByDeviceId.set(deviceId, link);
            await link.connect();
        }
    }

    /** Started all at once, no link would work until the handshakes of all the others had been computed. */
    function startLinksInTurns([deviceId, ...remainingIds]) {
        if (registry.getDevice(deviceId)) {
            // Not awaited: a device can be switched off.
            startLink(deviceId);
        }
        if (remainingIds.length > 0) {
            clock.startTimer(0, () => startLinksInTurns(remainingIds));
        }
    }

    /** Checks the code and says what the device is. `knownDevice` is set for a device of this hub that was reset. */
    async function pairKitDevice({ address, pairingCode }) {
        const { publicKey, description } = await connector.exchangeKeys(address, pairingCode).catch(throwPairingError);
        const { manufacturer, model, resources } = description;
        const capabilities = [...new Set(resources.flatMap(({ constraints }) => Object.keys(constraints)))];
        const device = findDevice(publicKey);
        const knownDevice = device ? { name: device.name, zoneId: device.zoneId } : null;
        return { publicKey, manufacturer, model, category: resources[0].category, capabilities, knownDevice };
    }

    /** A known device keeps its ids, and with them its plan slot, history, scenes and rules. */
    async function storeDevice(fields) {
        const knownDevice = findDevice(fields.publicKey);
        if (knownDevice) {
            devices.updateDevice(knownDevice.id, fields);
        } else {
            await devices.addDevice({ kind: KIND, ...fields });
        }
        if (!storage.commit()) {
            throw new IngleError('STORAGE_FAILED', 'The kit device could not be committed');
        }
        await storage.waitUntilDurable();
        return findDevice(fields.publicKey);
    }

    /** The link's subscription ends the validity of the code, so it starts only after every step that can fail. */
    async function completePairing(fields) {
        const { client, description } = await connector.openSession(fields).catch(throwPairingError);
        client.close();
        const device = await storeDevice({ ...fields, ...getDescribedFields(description) });
        await startLink(device.id);
        return { deviceId: device.id, resourceId: device.resources[0].id };
    }

    /** Concurrent requests for one device share one addition. */
    function addKitDevice(fields) {
        const { publicKey } = fields;
        if (!additionsByPublicKey.has(publicKey)) {
            const addition = completePairing(fields).finally(() => additionsByPublicKey.delete(publicKey));
            additionsByPublicKey.set(publicKey, addition);
        }
        return additionsByPublicKey.get(publicKey);
    }

    async function sendCommand({ device, resource, capability, attribute, value, options }) {
        const command = { key: resource.key, capability, attribute, value, timeoutSeconds: options.timeoutSeconds };
        await linksByDeviceId.get(device.id).sendRequest('executeCommand', command).catch(throwCommandError);
    }

    async function removeDevice({ id }, { isForced }) {
        const link = linksByDeviceId.get(id);
        try {
            await link?.sendRequest('unpair');
        } catch (error) {
            if (!isForced && !link.isKeyRefused()) {
                throw new IngleError(
                    'REMOVAL_UNCONFIRMED',
                    `unpairing deviceId=${id} ended with errorCode=${error.code}`,
                );
            }
        }
        stopLink(id);
    }

    return {
        start: () => startLinksInTurns(listKitDevices().map(({ id }) => id)),
        stop() {
            isStopped = true;
            linksByDeviceId.forEach((link) => link.stop());
        },
        drivers: { [KIND]: { sendCommand, removeDevice } },
        requestHandlers: {
            pairKitDevice: { audience: 'owner', schema: pairingSchema, handleRequest: pairKitDevice },
            addKitDevice: { audience: 'owner', schema: newDeviceSchema, handleRequest: addKitDevice },
        },
    };
}
