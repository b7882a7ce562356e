import { networkInterfaces } from 'node:os';
import { isDeepStrictEqual } from 'node:util';
import { Endpoint, Environment, LogFormat, Logger, LogLevel, ServerNode, VendorId } from '@matter/main';
import { AggregatorEndpoint } from '@matter/main/endpoints/aggregator';
import { isLoopbackHost } from '../../network/mdnsAdvertiser.js';
import { addBridgedDevice } from './bridgedDevice.js';
import { findDeviceType } from './deviceTypes.js';

// The ids that Matter reserves for uncertified devices.
const PRODUCT = { vendorId: VendorId(0xfff1), productId: 0x8000, vendorName: 'Ingle', productName: 'Voice bridge' };
const LOOPBACK_ADDRESSES = { listeningAddressIpv4: '127.0.0.1', listeningAddressIpv6: '::1' };

function getLoopbackInterfaceName() {
    const [name] = Object.entries(networkInterfaces()).find(([, addresses]) => addresses[0].internal);
    return name;
}

function configureMatter({ directory, host, mdnsInterface, logger }) {
    Logger.level = LogLevel.WARN;
    Logger.format = LogFormat.PLAIN;
    Logger.destinations.default.write = (text) => logger.warn({ library: 'matter' }, text);

    const { vars } = Environment.default;
    vars.set('storage.path', directory);
    // The gateway handles its own signals, errors and exit code.
    ['signals', 'exitcode', 'unhandlederrors'].forEach((name) => vars.set(`runtime.${name}`, false));
    const interfaceName = isLoopbackHost(host) ? getLoopbackInterfaceName() : mdnsInterface;
    if (interfaceName) {
        vars.set('mdns.networkInterface', interfaceName);
    }
}

/**
 * Creates a Matter bridge that knows only the payloads that it is given, and keeps its pairings under
 * `directory/nodeId`. With a loopback `host` it listens and multicasts on the loopback interface alone.
 */
export async function createMatterBridge({ nodeId, onCommand, onPairingChange, ...options }) {
    configureMatter(options);
    const node = await ServerNode.create({
        id: nodeId,
        // Controllers find the port by mDNS, and Matter's default one may belong to another bridge on this machine.
        network: { port: 0, ...(isLoopbackHost(options.host) && LOOPBACK_ADDRESSES) },
        productDescription: { name: PRODUCT.productName, deviceType: AggregatorEndpoint.deviceType },
        basicInformation: { ...PRODUCT, hardwareVersion: 1, softwareVersion: 1 },
    });
    const aggregator = new Endpoint(AggregatorEndpoint, { id: 'devices' });
    await node.add(aggregator);
    node.events.commissioning.fabricsChanged.on(onPairingChange);
    const devices = new Map();

    async function applyResource(resource) {
        if (devices.has(resource.id)) {
            await devices.get(resource.id).updateState(resource);
        } else {
            devices.set(resource.id, await addBridgedDevice(aggregator, resource, onCommand));
        }
    }

    return {
        start: () => node.start(),
        stop: () => node.close(),
        listDevices: () => [...devices].map(([alias, { name }]) => ({ alias, name })),

        /** Returns null once paired, when the codes no longer work. */
        getPairingCodes() {
            const { commissioned, pairingCodes } = node.state.commissioning;
            return commissioned ? null : { qr: pairingCodes.qrPairingCode, manual: pairingCodes.manualPairingCode };
        },

        /** Adds, updates and removes devices. A device that Matter rejects does not affect the others. */
        async applyPayload(payload) {
            const resources = new Map(payload.resources.filter(findDeviceType).map((item) => [item.id, item]));
            for (const [alias, device] of devices) {
                if (!isDeepStrictEqual(resources.get(alias)?.constraints, device.constraints)) {
                    devices.delete(alias);
                    await device.removeDevice();
                }
            }
            for (const resource of resources.values()) {
                await applyResource(resource).catch((error) =>
                    options.logger.warn({ err: error, alias: resource.id }, 'Voice bridge skipped a device'),
                );
            }
        },
    };
}
