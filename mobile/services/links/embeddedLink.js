import { IngleError } from '@ingle/domain/errors';
import { createStore } from 'zustand';
import { cloneJson } from '../cloneJson';
import { loadEmbeddedHub } from './embeddedHub';

const REPLICATED_COLLECTIONS = ['network', 'hubs', 'zones', 'scenes', 'rules', 'installations'];

/**
 * Returns a link, with a gateway link's interface, to an embedded hub. If the hub is this phone's, it runs from now
 * until `stop()`, retained or not, because its rules must run. If it is another phone's, the link stays offline.
 */
export function createEmbeddedLink(context, { hubId, onEvent }) {
    const { userId, phoneName, keyPair, embeddedHubId, networkStore } = context;
    const store = createStore(() => ({ state: 'connecting', errorCode: null }));
    const setOffline = (errorCode) => store.setState({ state: 'offline', errorCode });
    let hub;
    let session;
    let stopReplicating;

    function replicateDocuments({ membership, documents }, previous) {
        hub.replica.replaceCollection('memberships', [membership]);
        for (const name of REPLICATED_COLLECTIONS) {
            if (documents[name] && documents[name] !== previous?.documents[name]) {
                hub.replica.replaceCollection(name, documents[name]);
            }
        }
    }

    async function startHub() {
        if (hubId !== embeddedHubId) {
            setOffline('HUB_ON_OTHER_PHONE');
            return;
        }
        hub = await loadEmbeddedHub(context);
        hub.replica.replaceCollection('clientKeys', [{ id: keyPair.publicKey, userId, phoneName }]);
        replicateDocuments(networkStore.getState());
        stopReplicating = networkStore.subscribe(replicateDocuments);
        await hub.start();
        // The hub hands out live objects, which it goes on mutating.
        session = hub.openSession({
            publicKey: keyPair.publicKey,
            sendEvent: (event) => onEvent(cloneJson(event)),
            close: setOffline,
        });
        await session.handleRequest('subscribe');
        store.setState({ state: 'local' });
    }

    const startup = startHub().catch((error) => {
        console.warn(`Cannot start embedded hub hubId=${hubId}`, error);
        setOffline('EMBEDDED_HUB_CORRUPT');
    });

    return {
        store,
        retain: () => () => {},
        hasSession: () => session !== undefined,
        probe: () => startup,
        retry: () => startup,

        async sendRequest(method, params) {
            await startup;
            if (!session) {
                throw new IngleError(store.getState().errorCode, `method=${method} was not sent to hubId=${hubId}`);
            }
            return cloneJson(await session.handleRequest(method, cloneJson(params)));
        },

        async stop() {
            await startup;
            stopReplicating?.();
            await hub?.stop().catch(console.warn);
        },
    };
}
