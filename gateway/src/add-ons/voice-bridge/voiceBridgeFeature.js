import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { isLoopbackHost } from '@ingle/device-kit/host/loopback';
import { VOICE_BRIDGE_ID } from '@ingle/domain/add-ons/catalogue';
import { indexByAlias } from '@ingle/domain/add-ons/idMapping';
import { createPayload } from '@ingle/domain/add-ons/payload';
import { isCapabilityGranted } from '@ingle/domain/add-ons/scopes';
import { MINUTE_MS } from '@ingle/domain/durations';
import { listGrantedResources } from '@ingle/hub/add-ons/homeData';
import { executeAddOnCommand, getInstallation, watchInstallations } from '@ingle/hub/add-ons/installations';
import { createTaskQueue } from '../taskQueue.js';
import { startBridgeThread } from './bridgeThread.js';

const UPDATE_DELAY_MS = 250;
const RETRY_DELAY_MS = MINUTE_MS;

/** Deletes the Matter keys and pairings of every installation but `installationId`. */
async function eraseOtherInstallations(directory, installationId) {
    const names = existsSync(directory) ? await readdir(directory) : [];
    for (const name of names.filter((entryName) => entryName !== installationId)) {
        await rm(path.join(directory, name), { recursive: true, force: true });
    }
}

/** Voice bridge. The owner's collection `voiceBridges` holds its status under the hub's id. */
export function createVoiceBridgeFeature(context, { directory, host, mdnsInterface }) {
    const { hubId, clock, events, sessions, logger } = context;
    const queueUpdate = createTaskQueue(updateBridge, handleFailure);
    let bridge = null;
    let status = null;
    // The resources to deliver next; null stands for all of them.
    let changedIds = null;
    let resourcesByAlias = new Map();
    let deliveredScopes = [];
    let cancelTimer = null;
    let isStopped = false;

    const getCurrentInstallation = () => (isStopped ? undefined : getInstallation(context, VOICE_BRIDGE_ID));

    function setStatus(nextStatus) {
        if (!isDeepStrictEqual(nextStatus, status)) {
            status = nextStatus;
            sessions.markChanged('voiceBridges', hubId);
        }
    }

    /** Coalesces state changes, and keeps the bridge's work off the command path. */
    function scheduleUpdate() {
        if (status?.state === 'running' || status?.state === 'starting') {
            cancelTimer ??= clock.startTimer(UPDATE_DELAY_MS, queueUpdate);
        }
    }

    async function stopBridge() {
        await bridge?.stop();
        bridge = null;
        changedIds = null;
    }

    async function handleFailure(error) {
        logger.warn({ err: error }, 'Voice bridge failed');
        setStatus({ state: 'failed' });
        cancelTimer?.();
        cancelTimer = clock.startTimer(RETRY_DELAY_MS, queueUpdate);
        await stopBridge();
    }

    function markChanged(resources) {
        if (bridge && resources.length > 0) {
            resources.forEach(({ id }) => changedIds?.add(id));
            scheduleUpdate();
        }
    }

    function handleStateChange({ values, availability }) {
        if (bridge) {
            const changes = values.filter(
                ({ isChanged, capability }) => isChanged && isCapabilityGranted(capability, deliveredScopes),
            );
            markChanged([...changes.map(({ resource }) => resource), ...availability]);
        }
    }

    function markAllChanged() {
        changedIds = null;
        scheduleUpdate();
    }

    /** Afterwards the resource is delivered again, which undoes a refused change in the bridge. */
    async function executeCommand({ resourceId: alias, ...setting }) {
        const resource = resourcesByAlias.get(alias);
        if (resource) {
            await executeAddOnCommand(context, VOICE_BRIDGE_ID, { resourceId: resource.id, ...setting });
            markChanged([resource]);
        }
    }

    async function deliverPayload(installation) {
        const isComplete = changedIds === null;
        const resources = listGrantedResources(context, installation.grantedScopes).filter(
            ({ id }) => isComplete || changedIds.has(id),
        );
        changedIds = new Set();
        const payload = createPayload({ resources }, installation);
        if (isComplete) {
            resourcesByAlias = indexByAlias(installation.idKey, resources);
            deliveredScopes = installation.grantedScopes;
            events.emit('addOnPayloadDelivered', installation, { payload });
        } else if (resources.length > 0) {
            events.emit('addOnUpdateDelivered', installation, { payload });
        }
        const { pairingCodes, devices } = await bridge.applyPayload({ payload, isComplete });
        const resolveDevice = ({ alias, name }) => ({ resourceId: resourcesByAlias.get(alias).id, name });
        setStatus({ state: 'running', pairingCodes, devices: devices.map(resolveDevice) });
    }

    async function replaceBridge(installation) {
        await stopBridge();
        await eraseOtherInstallations(directory, getInstallation(context, VOICE_BRIDGE_ID)?.installationId);
        setStatus(installation ? { state: 'starting' } : null);
        if (installation) {
            bridge = startBridgeThread(
                { nodeId: installation.installationId, directory, mdnsInterface, isOnLan: !isLoopbackHost(host) },
                { logger, onCommand: executeCommand, onChange: scheduleUpdate },
            );
        }
    }

    async function updateBridge() {
        cancelTimer?.();
        cancelTimer = null;
        const installation = getCurrentInstallation();
        if (!bridge || bridge.nodeId !== installation?.installationId) {
            await replaceBridge(installation);
        }
        // If the installation changed meanwhile, another update is already queued.
        if (installation && isDeepStrictEqual(getCurrentInstallation(), installation)) {
            await deliverPayload(installation);
        }
    }

    watchInstallations(context, (addOnId) => {
        if (addOnId === VOICE_BRIDGE_ID) {
            changedIds = null;
            queueUpdate();
        }
    });
    events.on('stateChanged', handleStateChange);
    events.on('deviceSaved', markAllChanged);
    events.on('resourceRemoved', markAllChanged);

    return {
        collections: {
            voiceBridges: {
                listIds: () => [hubId],
                getItem: (id, viewer) => (viewer.isOwner && status ? { id, ...status } : null),
            },
        },
        start() {
            queueUpdate();
        },
        async stop() {
            isStopped = true;
            // Ending the thread first keeps an update that hangs from delaying the features that stop after this one.
            await stopBridge();
            await queueUpdate();
        },
    };
}
