import { networkInterfaces } from 'node:os';
import { isDeepStrictEqual } from 'node:util';
import { Endpoint, Environment, LogFormat, Logger, LogLevel, ServerNode, VendorId } from '@matter/main';
import { AggregatorEndpoint } from '@matter/main/endpoints/aggregator';
import { addBridgedDevice } from './bridgedDevice.js';
import { findDeviceType } from './deviceTypes.js';

// The ids that Matter reserves for uncertified devices.
const PRODUCT = { vendorId: VendorId(0xfff1), productId: 0x8000, vendorName: 'Ingle', productName: 'Voice bridge' };
const LOOPBACK_ADDRESSES = { listeningAddressIpv4: '127.0.0.1', listeningAddressIpv6: '::1' };

function getLoopbackInterfaceName() {
    const [name] = Object.entries(networkInterfaces()).find(([, addresses]) => addresses[0].internal);
    return name;
}

function configureMatter({ directory, isOnLan, mdnsInterface, emitEvent }) {
    Logger.level = LogLevel.WARN;
    Logger.format = LogFormat.PLAIN;
    Logger.destinations.default.write = (text) => emitEvent('warning', text);

    const { vars } = Environment.default;
    vars.set('storage.path', directory);
    // An uncaught error must end the thread, so that the gateway starts a new one.
    vars.set('runtime.unhandlederrors', false);
    const interfaceName = isOnLan ? mdnsInterface : getLoopbackInterfaceName();
    if (interfaceName) {
        vars.set('mdns.networkInterface', interfaceName);
    }
}

/**
 * Creates a Matter bridge that knows only the payloads that it is given, and keeps its pairings under
 * `directory/nodeId`. Without `isOnLan` it listens and multicasts on the loopback interface alone.
 * It calls `emitEvent` with `command`, `pairingChanged` and `warning`.
 */
export async function createMatterBridge(options) {
    const { nodeId, isOnLan, emitEvent } = options;
    configureMatter(options);
    const node = await ServerNode.create({
        id: nodeId,
        // Controllers find the port by mDNS, and Matter's default one may belong to another bridge on this machine.
        network: { port: 0, ...(!isOnLan && LOOPBACK_ADDRESSES) },
        productDescription: { name: PRODUCT.productName, deviceType: AggregatorEndpoint.deviceType },
        basicInformation: { ...PRODUCT, hardwareVersion: 1, softwareVersion: 1 },
    });
    const aggregator = new Endpoint(AggregatorEndpoint, { id: 'devices' });
    await node.add(aggregator);
    node.events.commissioning.fabricsChanged.on(() => emitEvent('pairingChanged'));
    const devices = new Map();

    async function applyResource(resource) {
        if (devices.has(resource.id)) {
            await devices.get(resource.id).updateState(resource);
        } else {
            const onCommand = (action) => emitEvent('command', action);
            devices.set(resource.id, await addBridgedDevice(aggregator, resource, onCommand));
        }
    }

    function getStatus() {
        const { commissioned, pairingCodes } = node.state.commissioning;
        const { qrPairingCode: qr, manualPairingCode: manual } = pairingCodes;
        return {
            pairingCodes: commissioned ? null : { qr, manual },
            devices: [...devices]
                .map(([alias, { name }]) => ({ alias, name }))
                .sort((first, second) => first.name.localeCompare(second.name, 'en', { numeric: true })),
        };
    }

    return {
        stop: () => node.close(),

        /** Adds and updates devices, and returns the status. With `isComplete` it removes those that `payload` lacks. */
        async applyPayload({ payload, isComplete }) {
            const resources = new Map(payload.resources.filter(findDeviceType).map((item) => [item.id, item]));
            for (const [alias, device] of devices) {
                if (isComplete && !isDeepStrictEqual(resources.get(alias)?.constraints, device.constraints)) {
                    devices.delete(alias);
                    await device.removeDevice();
                }
            }
            for (const [alias, resource] of resources) {
                await applyResource(resource).catch((error) =>
                    emitEvent('warning', `Skipped alias=${alias}: ${error}`),
                );
            }
            // A controller that finds the bridge empty forgets its devices, so it goes online only now.
            if (!node.lifecycle.isOnline) {
                await node.start();
            }
            return getStatus();
        },
    };
}
