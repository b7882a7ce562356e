import { randomBytes } from 'node:crypto';
import { FunctionType } from '@zwave-js/serial';
import { MockPort } from '@zwave-js/serial/mock';
import { getDefaultSupportedFunctionTypes, MockController } from '@zwave-js/testing';
import { createDefaultMockControllerBehaviors } from 'zwave-js/Testing';
import { startAdapterServer } from '../adapterServer.js';
import { createNetworkBehaviors } from './networkBehaviors.js';

/** Serves the mock's port over TCP. zwave-js's own MockServer would advertise over mDNS on every interface. */
async function serveMockPort(mockPort) {
    const { sink, source } = await mockPort.factory()();
    const writer = new WritableStream(sink).getWriter();
    const server = await startAdapterServer((socket) => socket.on('data', (bytes) => writer.write(bytes)));
    new ReadableStream(source).pipeTo(new WritableStream({ write: server.writeBytes }));
    return server;
}

/**
 * Starts zwave-js's mock controller on a loopback port, for the unmodified driver to use.
 * Each inclusion adds the first of `pairingDevices`. Each exclusion removes the device that
 * `selectLeavingDevice(joinedDevices)` returns, if any; by default the one that joined last.
 */
export async function startMockController({ selectLeavingDevice = (joinedDevices) => joinedDevices.at(-1) } = {}) {
    const pairingDevices = [];
    const mockPort = new MockPort();
    // A mock node supports S2 only if its controller has keys. It learns the real ones during inclusion.
    const keyNames = ['S2_AccessControl', 'S2_Authenticated', 'S2_Unauthenticated'];
    const controller = await MockController.create({
        mockPort,
        securityKeys: Object.fromEntries(keyNames.map((name) => [name, randomBytes(16)])),
        capabilities: {
            supportedFunctionTypes: [...getDefaultSupportedFunctionTypes(), FunctionType.RemoveFailedNode],
        },
    });
    controller.defineBehavior(
        ...createNetworkBehaviors({ pairingDevices, selectLeavingDevice }),
        ...createDefaultMockControllerBehaviors(),
    );
    // The mock throws when a frame is not acknowledged, as happens while the gateway is stopped or busy.
    const expectHostACK = controller.expectHostACK.bind(controller);
    controller.expectHostACK = (timeoutMs) => expectHostACK(timeoutMs).catch(() => {});
    const { url, plugIn, unplug } = await serveMockPort(mockPort);

    return {
        url,
        plugIn,
        unplug,
        pairingDevices,
        stop() {
            unplug();
            controller.destroy();
        },
    };
}
