import { SECOND_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { createStore } from 'zustand';
import { applyTimeout, createReferenceCounter, waitForState } from '../scheduling';
import { createGatewayPath } from './gatewayPath';
import { isConnected, isKeyRefusal } from './linkStatus';
import { sendWithFailover } from './sendWithFailover';

export const RELAY_DELAY_MS = SECOND_MS;
export const OFFLINE_TIMEOUT_MS = 6 * SECOND_MS;
// On slow mobile data, a relay handshake can succeed after the link has been shown as offline.
const PROBE_TIMEOUT_MS = 20 * SECOND_MS;
export const PATH_CHECK_TIMEOUT_MS = 2 * SECOND_MS;
export const MAX_LOCAL_RETRY_DELAY_MS = 3 * SECOND_MS;

const isSameAddress = (first, second) => first.host === second.host && first.port === second.port;

/**
 * Keeps the best path to one gateway open while the link is retained: its cached address and the one that mDNS
 * reports at once, the relay after RELAY_DELAY_MS, and a local path whenever one answers.
 * `store` holds `{ state, errorCode, address, lostAt }`; after the last release it keeps the last known state.
 */
export function createGatewayLink({ hubId, address, credentials, connectivity, transports, onEvent }) {
    const store = createStore(() => ({ state: 'connecting', errorCode: null, address, lostAt: null }));
    const relayPath = createPath({ openTransport: transports.openRelay });
    let localPaths = [];
    let enteredAddress = null;
    let client = null;
    let offlineTimer;
    let stopObserving = null;
    let isStopped = false;

    function createPath({ localAddress, ...options }) {
        const onConnected = (newClient) => adoptClient(newClient, localAddress);
        const handlers = { onConnected, onEvent, onClose: handleClose, onFailure: recordRefusal };
        return { ...createGatewayPath({ ...handlers, ...options, credentials }), localAddress };
    }

    function createLocalPath({ host, port }) {
        const localAddress = { host, port };
        const openTransport = () => transports.openLocal(localAddress);
        return createPath({
            localAddress,
            openTransport,
            maxDelayMs: MAX_LOCAL_RETRY_DELAY_MS,
            onFailure: handleLocalFailure,
        });
    }

    /** Anyone can advertise `hubId`, so the cached address stays a candidate until another completes a handshake. */
    function listLocalAddresses() {
        const { discoveredServices, isPermissionDenied } = connectivity.store.getState();
        const service = discoveredServices.find(({ id }) => id === hubId);
        const candidates = [store.getState().address, service, enteredAddress].filter(Boolean);
        const isFirstOccurrence = (candidate) =>
            candidates.find((other) => isSameAddress(other, candidate)) === candidate;
        return isPermissionDenied || isStopped ? [] : candidates.filter(isFirstOccurrence);
    }

    function startLocalPaths() {
        const findPath = (candidate) => localPaths.find((path) => isSameAddress(path.localAddress, candidate));
        const paths = listLocalAddresses().map((candidate) => findPath(candidate) ?? createLocalPath(candidate));
        localPaths.filter((path) => !paths.includes(path)).forEach((path) => path.stop());
        localPaths = paths;
        localPaths.forEach((path) => path.start());
    }

    function stopPaths() {
        [relayPath, ...localPaths].forEach((path) => path.stop());
    }

    function replaceClient(newClient) {
        clearTimeout(offlineTimer);
        client?.close();
        client = newClient;
    }

    function adoptClient(newClient, localAddress) {
        replaceClient(newClient);
        if (localAddress) {
            stopPaths();
            store.setState({ state: 'local', errorCode: null, address: localAddress });
        } else {
            relayPath.stop();
            store.setState({ state: 'remote', errorCode: null });
        }
    }

    function restartPaths() {
        replaceClient(null);
        offlineTimer = setTimeout(() => store.setState({ state: 'offline' }), OFFLINE_TIMEOUT_MS);
        startLocalPaths();
        relayPath.start(connectivity.store.getState().isPermissionDenied ? 0 : RELAY_DELAY_MS);
        store.setState({ state: 'connecting' });
    }

    function recordRefusal({ code }) {
        if (isKeyRefusal(code)) {
            store.setState({ errorCode: code });
        }
    }

    /** A gateway that refuses the key locally would also refuse it on the relay, where each attempt is billed. */
    function handleLocalFailure(error) {
        if (isKeyRefusal(error.code) && !client) {
            relayPath.stop();
            relayPath.start(MAX_LOCAL_RETRY_DELAY_MS + RELAY_DELAY_MS);
            recordRefusal(error);
        }
    }

    function handleClose(error) {
        restartPaths();
        store.setState({ lostAt: Date.now() });
        recordRefusal(error);
    }

    /** Heartbeats would take up to 10 s to notice that a change of network has cut the current path. */
    function checkClient(checkedClient) {
        applyTimeout(checkedClient.sendRequest('subscribe'), PATH_CHECK_TIMEOUT_MS, 'CONNECTION_LOST').catch(
            (error) => client === checkedClient && handleClose(error),
        );
    }

    function handleConnectivityChange({ hintCount, isPermissionDenied, networkType }, previous) {
        if (store.getState().state !== 'local') {
            startLocalPaths();
        } else if (isPermissionDenied) {
            restartPaths();
        } else if (networkType !== previous.networkType) {
            checkClient(client);
        }
        if (!client && hintCount !== previous.hintCount) {
            relayPath.start(RELAY_DELAY_MS);
        }
    }

    function setActive(isActive) {
        stopObserving?.();
        if (!isActive || isStopped) {
            stopPaths();
            replaceClient(null);
            return;
        }
        const cleanups = [connectivity.retainDiscovery(), connectivity.store.subscribe(handleConnectivityChange)];
        stopObserving = () => cleanups.forEach((cleanUp) => cleanUp());
        restartPaths();
    }

    async function waitForClient() {
        await waitForState(store, ({ state }) => state !== 'connecting', OFFLINE_TIMEOUT_MS);
        return client;
    }

    function setEnteredAddress(localAddress) {
        enteredAddress = localAddress;
        if (store.getState().state !== 'local') {
            startLocalPaths();
        }
    }

    async function connectToAddress({ host, port }) {
        setEnteredAddress({ host, port });
        const isLocal = await waitForState(store, ({ state }) => state === 'local', OFFLINE_TIMEOUT_MS);
        setEnteredAddress(null);
        if (!isLocal) {
            throw new IngleError('NO_GATEWAY_AT_ADDRESS', `hubId=${hubId} did not answer at host=${host} port=${port}`);
        }
    }

    const retain = createReferenceCounter(setActive);

    function runRetained(operation) {
        const release = retain();
        return operation().finally(release);
    }

    return {
        store,
        retain,
        hasSession: () => client !== null,
        /** Connects for just long enough to learn the link state and receive a snapshot. */
        probe: () => runRetained(() => waitForState(store, isConnected, PROBE_TIMEOUT_MS)),
        sendRequest: (method, params) => runRetained(() => sendWithFailover({ waitForClient, method, params })),
        /** Tries an address that the user entered. It replaces the cached one only after a handshake. */
        connectToAddress: (localAddress) => runRetained(() => connectToAddress(localAddress)),

        /** Shows an offline link as connecting while every path is tried again. */
        retry: () =>
            runRetained(() => {
                if (store.getState().state === 'offline' && !isStopped) {
                    restartPaths();
                }
                return waitForClient();
            }),
        stop() {
            isStopped = true;
            setActive(false);
            store.setState({ state: 'offline' });
        },
    };
}
