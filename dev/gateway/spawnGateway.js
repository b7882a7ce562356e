import { randomInt } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { getDevPorts, LOOPBACK_HOST } from '../ports.js';
import { startGatewayProcess } from './gatewayProcess.js';

/** The port is below the ephemeral range, so the system does not assign it to another socket during a restart. */
function findFreePort(host) {
    return getPort({ host, port: randomInt(11_000, 32_000) });
}

/**
 * Spawns a gateway that uses the emulators, and resolves when it listens. Call `dispose()` when done.
 * By default it has a temporary data directory, a free loopback port, which it keeps across restarts, and no mDNS.
 * With `startTimeMs`, its hub's clock starts there and can be advanced, which runs timers, or stepped, which does not.
 * `environment` holds the settings of its features, such as INGLE_ZIGBEE_PORT. `hasFaultyDriver` adds faultyDriver.js.
 * `entryPointPath` selects a bundle of main.js in place of its source.
 */
export async function spawnGateway({ dataDirectory, host = LOOPBACK_HOST, port, startTimeMs, ...options } = {}) {
    const temporaryDirectory = dataDirectory ? null : await mkdtemp(path.join(tmpdir(), 'ingle-gateway-'));
    let clockOffsetMs = startTimeMs - Date.now();
    let gatewayProcess;
    let output = '';

    async function adjustClock(handlerName, durationMs) {
        if (startTimeMs === undefined) {
            throw new Error(`${handlerName} requires a gateway spawned with startTimeMs`);
        }
        clockOffsetMs += durationMs;
        await gatewayProcess.callControlHandler(handlerName, durationMs);
    }

    const gateway = {
        host,
        port: port ?? (await findFreePort(host)),
        dataDirectory: dataDirectory ?? temporaryDirectory,

        async start() {
            const processOptions = {
                ...options,
                emulatorPorts: options.emulatorPorts ?? getDevPorts(),
                logLevel: options.logLevel ?? 'info',
                dataDirectory: gateway.dataDirectory,
                host,
                port: gateway.port,
                startTimeMs: startTimeMs === undefined ? undefined : Date.now() + clockOffsetMs,
            };
            gatewayProcess = await startGatewayProcess(processOptions, (text) => (output += text));
            const { port: boundPort, pairingCode, hubId, publicKey } = gatewayProcess.getStatus();
            Object.assign(gateway, { port: boundPort, pairingCode, hubId, publicKey, pid: gatewayProcess.pid });
        },
        stop: () => gatewayProcess.terminate('SIGTERM'),
        kill: () => gatewayProcess.terminate('SIGKILL'),
        async restart() {
            await gateway.stop();
            await gateway.start();
        },
        async dispose() {
            await gatewayProcess?.terminate(temporaryDirectory ? 'SIGKILL' : 'SIGTERM');
            if (temporaryDirectory) {
                await rm(temporaryDirectory, { recursive: true, force: true });
            }
        },

        getStatus: () => gatewayProcess.getStatus(),
        getOutput: () => output,
        /** Returns what mDNS would advertise, or null while the gateway is stopped. */
        getService() {
            const { isRunning, hubId, pairingCode } = gateway.getStatus();
            return isRunning ? { host, port: gateway.port, role: 'gateway', id: hubId, isPaired: !pairingCode } : null;
        },
        waitUntilSynchronized: () => gatewayProcess.waitForStatus((status) => status.isSynchronized),

        advanceClock: (durationMs) => adjustClock('advanceClock', durationMs),
        stepClock: (stepMs) => adjustClock('stepClock', stepMs),
        async advanceClockTo(timeMs) {
            await gatewayProcess.callControlHandler('advanceClockTo', timeMs);
            gateway.setStartTime(timeMs);
        },
        /** Sets the time that the clock of a process started now would show. */
        setStartTime(timeMs) {
            clockOffsetMs = timeMs - Date.now();
        },
        /** Calls one of the `controlHandlers` of main.js. */
        callControlHandler: (name, argument) => gatewayProcess.callControlHandler(name, argument),
    };

    try {
        await gateway.start();
    } catch (error) {
        await gateway.dispose();
        throw error;
    }
    return gateway;
}
