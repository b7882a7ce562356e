import { generateCode } from '@ingle/domain/codes';
import { SECOND_MS } from '@ingle/domain/durations';
import EventEmitter from 'eventemitter3';
import { createAlerts } from './alerts/alerts.js';
import { createAlertsFeature } from './alerts/alertsFeature.js';
import { createDeviceAlertsFeature } from './alerts/deviceAlertsFeature.js';
import { createHubAlertsFeature } from './alerts/hubAlertsFeature.js';
import { createHubClock } from './clock/hubClock.js';
import { createCommands } from './devices/commands.js';
import { createDevices } from './devices/devices.js';
import { createDevicesFeature } from './devices/devicesFeature.js';
import { COMMAND_TIMEOUT_MS, createPendingCommands } from './devices/pendingCommands.js';
import { createRegistry } from './devices/registry.js';
import { createHistory } from './history/history.js';
import { createHistoryFeature } from './history/historyFeature.js';
import { createRecorderFeature } from './history/recorderFeature.js';
import { createReplica } from './replica.js';
import { createAdmission } from './sessions/admission.js';
import { createMembersFeature } from './sessions/membersFeature.js';
import { createSessions } from './sessions/sessions.js';
import { createSettings } from './settings.js';
import { createStatusFeature } from './statusFeature.js';
import { createStorage } from './storage/storage.js';

const ID_LENGTH = 16;
const STOP_TIMEOUT_MS = COMMAND_TIMEOUT_MS + SECOND_MS;

const CORE_FEATURES = [
    createStatusFeature,
    createMembersFeature,
    createDevicesFeature,
    createRecorderFeature,
    createHistoryFeature,
    createAlertsFeature,
    createDeviceAlertsFeature,
    createHubAlertsFeature,
];

/** Builds the services that features share. Each receives the ones built before it. */
function createContext({ hubId, kind, clock, timeZone, store, getRandomBytes, logger, cloud }) {
    const events = new EventEmitter();
    const context = {
        hubId,
        hubKind: kind,
        logger,
        cloud,
        events,
        getRandomBytes,
        createId: () => generateCode(ID_LENGTH, getRandomBytes),
        clock: createHubClock({ clock, events, logger }),
        drivers: new Map(),
        collections: new Map(),
        requestHandlers: new Map(),
    };
    context.storage = createStorage({ ...context, store });
    context.settings = createSettings(context, timeZone);
    context.replica = createReplica(context);
    context.pendingCommands = createPendingCommands(context);
    context.registry = createRegistry(context);
    context.commands = createCommands(context);
    context.devices = createDevices(context);
    context.history = createHistory(context);
    context.admission = createAdmission(context);
    context.sessions = createSessions(context);
    context.alerts = createAlerts(context);
    return context;
}

/**
 * Builds a hub. Each of `features` is a function `(context) => ({ requestHandlers, collections, drivers, start, stop })`,
 * with every part optional. Features start in the order given, so list those with drivers first. They also stop last,
 * and so can carry the commands that the other features send while starting and stopping.
 */
export function createHub({ features: featureFactories, ...options }) {
    const context = createContext(options);
    const features = [...CORE_FEATURES, ...featureFactories].map((createFeature) => createFeature(context));
    for (const feature of features) {
        for (const part of ['drivers', 'collections', 'requestHandlers']) {
            Object.entries(feature[part] ?? {}).forEach(([name, value]) => context[part].set(name, value));
        }
    }

    /** A feature that fails to start or stop does not keep the others from doing so. */
    async function runLifecycleStep(feature, stepName) {
        try {
            await feature[stepName]?.();
        } catch (error) {
            context.logger.error({ err: error }, `Feature failed in ${stepName}()`);
        }
    }

    /** Stops them concurrently, so that a feature that hangs cannot keep a thermostat from turning its heater off. */
    async function stopFeatures(stoppingFeatures) {
        const completion = Promise.all(stoppingFeatures.map((feature) => runLifecycleStep(feature, 'stop')));
        await Promise.race([completion, new Promise((resolve) => context.clock.startTimer(STOP_TIMEOUT_MS, resolve))]);
    }

    return {
        replica: context.replica,
        settings: context.settings,
        openSession: context.sessions.openSession,
        isKeyAdmitted: (publicKey) => context.admission.findMembership(publicKey) !== undefined,
        confirmClock: (serverTimeMs) => context.settings.confirmClock('server', serverTimeMs),
        commit: context.storage.commit,
        /** Counts the devices of a hub that was reset and paired again toward its new network's plan. */
        reserveDeviceSlots: context.devices.reserveDeviceSlots,

        async start() {
            context.clock.start();
            for (const feature of features) {
                await runLifecycleStep(feature, 'start');
            }
        },

        async stop() {
            context.sessions.endAllSessions('HUB_STOPPED');
            await stopFeatures(features.filter((feature) => !feature.drivers));
            await stopFeatures(features.filter((feature) => feature.drivers));
            context.pendingCommands.settleAllCommands({ status: 'unconfirmed', errorCode: 'HUB_STOPPED' });
            context.clock.stop();
            context.storage.commit();
            await context.storage.waitUntilDurable();
        },
    };
}
