import { DEFAULT_DEVICE_PORT } from '@ingle/domain/kit/messages';
import { parseDefinition } from './definition.js';
import { createDeviceController } from './deviceController.js';
import { createDeviceServer } from './deviceServer.js';
import { createMdnsAdvertiser } from './host/mdnsAdvertiser.js';
import { startWebSocketServer } from './host/webSocketServer.js';

const CONSOLE_LOGGER = { debug() {}, error: (fields, message) => console.error(message, fields) };

/**
 * Starts a device and resolves when it listens. One process can run many, each with its own `dataDirectory` and
 * `port`. docs/device-kit.md describes `definition`, the options and the returned device.
 */
export async function startDevice(definition, options) {
    const {
        dataDirectory,
        host,
        port = DEFAULT_DEVICE_PORT,
        mdnsInterface,
        logger = CONSOLE_LOGGER,
        onStatusChange,
    } = options;
    const { description, attributes } = parseDefinition(definition);
    const controller = createDeviceController({
        attributes,
        logger,
        onReports: (reports) => server.sendReports(reports),
    });
    const server = createDeviceServer({
        dataDirectory,
        description,
        controller,
        logger,
        onPairingChange: publishStatus,
    });
    const advertiser = createMdnsAdvertiser({ host, interfaceName: mdnsInterface, logger });
    const webSocketServer = await startWebSocketServer({ host, port, logger, onTransport: server.acceptTransport });
    let shutdown;

    function getStatus() {
        return { ...server.getStatus(), port: webSocketServer.port };
    }

    function publishStatus() {
        const status = getStatus();
        advertiser?.advertiseService({ role: 'device', id: status.id, port: status.port, isPaired: status.isPaired });
        onStatusChange?.(status);
    }

    async function stopServices() {
        server.close('DEVICE_STOPPED');
        await Promise.all([controller.stop(), webSocketServer.stop(), advertiser?.stop()]);
    }

    publishStatus();
    return {
        getStatus,
        getValue: controller.getValue,
        reportValues: controller.reportValues,
        resetPairing: server.resetPairing,
        stop: () => (shutdown ??= stopServices()),
    };
}
