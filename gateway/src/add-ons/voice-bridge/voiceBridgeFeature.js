import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { VOICE_BRIDGE_ID } from '@ingle/domain/add-ons/catalogue';
import { indexByAlias } from '@ingle/domain/add-ons/idMapping';
import { createPayload } from '@ingle/domain/add-ons/payload';
import { MINUTE_MS } from '@ingle/domain/durations';
import { listGrantedResources } from '@ingle/hub/add-ons/homeData';
import { executeAddOnCommand, getInstallation, watchInstallations } from '@ingle/hub/add-ons/installations';
import { waitForReconnections } from '../../startup.js';
import { createTaskQueue } from '../taskQueue.js';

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
export function createVoiceBridgeFeature(context, bridgeOptions) {
    const { hubId, clock, events, sessions, logger } = context;
    const queueUpdate = createTaskQueue(updateBridge, handleFailure);
    let bridge = null;
    let status = null;
    let loggedContent;
    let resourcesByAlias = new Map();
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
        const stoppingBridge = bridge;
        bridge = null;
        await stoppingBridge?.stop().catch((error) => logger.warn({ err: error }, 'Voice bridge failed to stop'));
    }

    async function handleFailure(error) {
        logger.warn({ err: error }, 'Voice bridge failed');
        setStatus({ state: 'failed' });
        cancelTimer?.();
        cancelTimer = clock.startTimer(RETRY_DELAY_MS, queueUpdate);
        await stopBridge();
    }

    async function executeCommand({ resourceId: alias, ...setting }) {
        await executeAddOnCommand(context, VOICE_BRIDGE_ID, {
            resourceId: resourcesByAlias.get(alias)?.id,
            ...setting,
        });
        scheduleUpdate();
    }

    /** State changes flow continuously, so the log gets a payload only when its scopes or resources differ. */
    async function deliverPayload(installation) {
        const resources = listGrantedResources(context, installation.grantedScopes);
        const payload = createPayload({ resources }, installation);
        const content = [payload.scopes, payload.resources.map(({ id }) => id)];
        if (!isDeepStrictEqual(content, loggedContent)) {
            loggedContent = content;
            resourcesByAlias = indexByAlias(installation.idKey, resources);
            events.emit('addOnPayloadDelivered', installation, { payload });
        }
        await bridge.applyPayload(payload);
    }

    async function startBridge(installation) {
        setStatus({ state: 'starting' });
        await waitForReconnections();
        const { createMatterBridge } = await import('./matterBridge.js');
        const nodeId = installation.installationId;
        const listeners = { onCommand: executeCommand, onPairingChange: scheduleUpdate };
        bridge = { nodeId, ...(await createMatterBridge({ ...bridgeOptions, ...listeners, nodeId, logger })) };
        // A controller that finds the bridge empty forgets its devices, so they are added before it goes online.
        await deliverPayload(installation);
        await bridge.start();
    }

    async function updateBridge() {
        cancelTimer?.();
        cancelTimer = null;
        const installation = getCurrentInstallation();
        if (bridge && bridge.nodeId === installation?.installationId) {
            await deliverPayload(installation);
        } else {
            await stopBridge();
            const installedId = getInstallation(context, VOICE_BRIDGE_ID)?.installationId;
            await eraseOtherInstallations(bridgeOptions.directory, installedId);
            if (!installation) {
                setStatus(null);
                return;
            }
            await startBridge(installation);
        }
        const devices = bridge
            .listDevices()
            .map(({ alias, name }) => ({ resourceId: resourcesByAlias.get(alias).id, name }));
        setStatus({ state: 'running', pairingCodes: bridge.getPairingCodes(), devices });
    }

    watchInstallations(context, (addOnId) => addOnId === VOICE_BRIDGE_ID && queueUpdate());
    ['stateChanged', 'deviceSaved', 'resourceRemoved'].forEach((eventName) => events.on(eventName, scheduleUpdate));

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
        stop() {
            isStopped = true;
            return queueUpdate();
        },
    };
}
