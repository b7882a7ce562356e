// The dev entry point of a gateway process. spawnGateway.js starts it, passes its options as JSON and controls it over IPC.
import 'zod/compile';
import { createMdnsAdvertiser } from '@ingle/device-kit/host/mdnsAdvertiser';
import { exitWithError } from '@ingle/device-kit/host/runProcess';
import { createGatewayFeatures } from '@ingle/gateway/features';
import { createLogger } from '@ingle/gateway/logger';
import { runGateway } from '@ingle/gateway/runGateway';
import { createVoiceBridgeStandInFeature } from '../add-ons/voiceBridgeStandIn.js';
import { createAdjustableClock, createClockConfirmationFeature } from './adjustableClock.js';
import { createFaultyDriverFeature } from './faultyDriver.js';

const {
    dataDirectory,
    host,
    port,
    emulatorPorts,
    startTimeMs,
    advertisesOnLan,
    hasFaultyDriver,
    hasVoiceBridgeStandIn,
    logLevel,
    environment = {},
} = JSON.parse(process.argv[2]);
const logger = createLogger(logLevel);
const clock = startTimeMs === undefined ? undefined : createAdjustableClock(startTimeMs);
let deadlineClockOffsetMs = 0;

const controlHandlers = {
    advanceClock: (durationMs) => clock.advanceClock(durationMs),
    advanceClockTo: (timeMs) => clock.advanceClockTo(timeMs),
    stepClock: (stepMs) => clock.stepClock(stepMs),
    advanceDeadlineClock: (durationMs) => (deadlineClockOffsetMs += durationMs),
    measureMemory() {
        globalThis.gc();
        return process.memoryUsage();
    },
};

async function connectToEmulators() {
    const { connectFirebase } = await import('@ingle/gateway/cloud/connectFirebase');
    const { connectNodeClients, EMULATOR_FIREBASE_CONFIG } = await import('../emulators/connectEmulators.js');
    const firebase = connectFirebase(EMULATOR_FIREBASE_CONFIG);
    connectNodeClients(firebase, emulatorPorts);
    return firebase;
}

process.on('message', async ({ callId, name, argument }) => {
    try {
        process.send({ callId, result: await controlHandlers[name](argument) });
    } catch (error) {
        process.send({ callId, errorText: error.stack });
    }
});
process.on('disconnect', () => process.kill(process.pid, 'SIGTERM'));

await runGateway({
    dataDirectory,
    host,
    port,
    logger,
    clock,
    features: [
        ...(clock ? [createClockConfirmationFeature] : []),
        ...(hasFaultyDriver ? [createFaultyDriverFeature] : []),
        ...createGatewayFeatures({ environment, dataDirectory, host }),
        ...(hasVoiceBridgeStandIn ? [createVoiceBridgeStandInFeature] : []),
    ],
    advertiser: advertisesOnLan ? createMdnsAdvertiser({ host, logger }) : null,
    connectFirebase: connectToEmulators,
    getDeadlineClockMs: () => performance.now() + deadlineClockOffsetMs,
    onStatusChange: (status) => process.send({ status }),
}).catch(exitWithError);
