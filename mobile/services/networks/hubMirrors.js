import { IngleError } from '@ingle/domain/errors';
import { eraseEmbeddedHub } from '../links/embeddedHub';
import { createTaskQueue } from '../scheduling';
import { loadHubMirror } from './hubMirror';

/** Keeps one mirror for each of a network's `hubs` documents. */
export function createHubMirrors(context) {
    const { networkStore, items, embeddedHubId, getHubCache } = context;
    const mirrorsByHubId = new Map();
    const releasesByHubId = new Map();
    const enqueueTask = createTaskQueue();
    let isActive = false;

    function setActive(nextIsActive) {
        isActive = nextIsActive;
        for (const [hubId, { link }] of mirrorsByHubId) {
            if (!isActive) {
                releasesByHubId.get(hubId)?.();
                releasesByHubId.delete(hubId);
            } else if (!releasesByHubId.has(hubId)) {
                releasesByHubId.set(hubId, link.retain());
            }
        }
    }

    async function stopMirror(hubId) {
        await mirrorsByHubId.get(hubId)?.stop();
        mirrorsByHubId.delete(hubId);
        releasesByHubId.delete(hubId);
    }

    /** A gateway that is reset and paired again keeps its id, but has a new key. */
    async function updateMirror(hub) {
        if (mirrorsByHubId.get(hub.id)?.publicKey !== hub.publicKey) {
            await stopMirror(hub.id);
            mirrorsByHubId.set(hub.id, await loadHubMirror(context, hub));
        }
    }

    async function eraseMirror(hubId) {
        await stopMirror(hubId);
        items.replaceSnapshot(hubId, []);
        networkStore.setState(({ links: { [hubId]: removedLink, ...links } }) => ({ links }));
        await getHubCache(hubId).erase();
        if (hubId === embeddedHubId) {
            await eraseEmbeddedHub(context);
        }
    }

    async function reconcileMirrors() {
        const { hubs = [] } = networkStore.getState().documents;
        const removedHubIds = [...mirrorsByHubId.keys()].filter((hubId) => !hubs.some(({ id }) => id === hubId));
        await Promise.all([...removedHubIds.map(eraseMirror), ...hubs.map(updateMirror)]);
        setActive(isActive);
    }

    /** Calls `operation(mirror)` for each mirror, once pending additions and removals are done. */
    async function runForEach(operation) {
        const mirrors = await enqueueTask(() => [...mirrorsByHubId.values()]);
        await Promise.all(mirrors.map(operation));
    }

    async function getLink(hubId) {
        const mirror = await enqueueTask(() => mirrorsByHubId.get(hubId));
        if (!mirror) {
            throw new IngleError('HUB_REMOVED', `hubId=${hubId} is not an active hub of the network`);
        }
        return mirror.link;
    }

    const unsubscribe = networkStore.subscribe(({ documents }, previous) => {
        if (documents.hubs !== previous.documents.hubs) {
            enqueueTask(reconcileMirrors);
        }
    });

    return {
        setActive,
        runForEach,
        load: () => enqueueTask(reconcileMirrors),
        hasSession: (hubId) => mirrorsByHubId.get(hubId)?.link.hasSession() ?? false,

        sendRequest: async (hubId, method, params) => (await getLink(hubId)).sendRequest(method, params),
        connectToAddress: async (hubId, address) => (await getLink(hubId)).connectToAddress(address),

        stop() {
            unsubscribe();
            return runForEach((mirror) => mirror.stop());
        },
    };
}
