import { IngleError } from '@ingle/domain/errors';
import { REQUEST_DEADLINE_MS } from '@ingle/protocol/limits';
import { createTestServer } from '@ingle/protocol/testing/testServer';
import { createDiscoveryFake } from '../../testing/discoveryFake';
import { advanceTime, emitNetworkState, installFakeTimers, RELAY_CONNECT_MS } from '../../testing/testPhone';
import { createConnectivity } from './connectivity';
import { createGatewayLink, MAX_LOCAL_RETRY_DELAY_MS, OFFLINE_TIMEOUT_MS, PATH_CHECK_TIMEOUT_MS } from './gatewayLink';

const CACHED_ADDRESS = { host: 'cached', port: 7420 };
const DISCOVERED_SERVICE = { id: 'hub1', role: 'gateway', isPaired: true, host: 'discovered', port: 7420 };

let connectivity;
afterEach(() => connectivity.stop());

/** Retains a link to a real protocol server. A path is 'relay' or a host; only those in `openPaths` connect. */
async function startLink(initialPaths, serverOptions) {
    installFakeTimers();
    const server = createTestServer({ after() {} }, serverOptions);
    const { keyPair, serverPublicKey, getRandomBytes } = server.openConnection();
    const discovery = createDiscoveryFake();
    const openPaths = new Set(initialPaths);
    const attemptedPaths = [];
    const serverTransportsByPath = new Map();

    async function openPath(path) {
        attemptedPaths.push(path);
        if (!openPaths.has(path)) {
            throw new IngleError('HUB_UNREACHABLE', `path=${path} is closed`);
        }
        const { transport, serverTransport } = server.openConnection({ isRemote: path === 'relay' });
        serverTransportsByPath.set(path, serverTransport);
        return transport;
    }

    connectivity = createConnectivity(discovery);
    const link = createGatewayLink({
        hubId: 'hub1',
        address: CACHED_ADDRESS,
        credentials: { keyPair, serverPublicKey, getRandomBytes },
        connectivity,
        transports: { openLocal: ({ host }) => openPath(host), openRelay: () => openPath('relay') },
        onEvent() {},
    });
    const release = link.retain();
    await advanceTime(1);

    return {
        link,
        release,
        server,
        discovery,
        openPaths,
        attemptedPaths,
        getState: () => link.store.getState().state,
        closePath(path) {
            openPaths.delete(path);
            serverTransportsByPath.get(path).close();
        },
        /** Drops the gateway's frames without closing the connection. */
        stallPath(path) {
            openPaths.delete(path);
            serverTransportsByPath.get(path).sendFrame = () => {};
        },
    };
}

test('never uses the relay when the cached address answers', async () => {
    const { getState, attemptedPaths } = await startLink(['cached', 'relay']);

    await advanceTime(OFFLINE_TIMEOUT_MS);

    expect(getState()).toBe('local');
    expect(attemptedPaths).toEqual(['cached']);
});

test('uses the relay when no local path has answered within 1 s', async () => {
    const { getState } = await startLink(['relay']);
    expect(getState()).toBe('connecting');

    await advanceTime(RELAY_CONNECT_MS);

    expect(getState()).toBe('remote');
});

test('caches a discovered address once it completes a handshake', async () => {
    const { link, discovery } = await startLink(['discovered']);

    discovery.addService(DISCOVERED_SERVICE);
    await advanceTime(1);

    expect(link.store.getState()).toMatchObject({ state: 'local', address: { host: 'discovered' } });
});

test('keeps trying the cached address when mDNS advertises a wrong one', async () => {
    const { link, discovery, openPaths } = await startLink([]);
    discovery.addService(DISCOVERED_SERVICE);

    openPaths.add('cached');
    await advanceTime(MAX_LOCAL_RETRY_DELAY_MS);

    expect(link.store.getState()).toMatchObject({ state: 'local', address: CACHED_ADDRESS });
});

test('moves from the relay to an entered address, and caches it', async () => {
    const { link } = await startLink(['entered', 'relay']);
    await advanceTime(RELAY_CONNECT_MS);

    await Promise.all([link.connectToAddress({ host: 'entered', port: 7420 }), advanceTime(1)]);

    expect(link.store.getState()).toMatchObject({ state: 'local', address: { host: 'entered' } });
});

test('keeps the cached address when nothing answers at an entered one', async () => {
    const { link } = await startLink(['relay']);
    const errorCode = link.connectToAddress({ host: 'mistyped', port: 7420 }).catch(({ code }) => code);

    await advanceTime(OFFLINE_TIMEOUT_MS);

    expect(await errorCode).toBe('NO_GATEWAY_AT_ADDRESS');
    expect(link.store.getState()).toMatchObject({ state: 'remote', address: CACHED_ADDRESS });
});

test('closes the relay session when a local path returns', async () => {
    const { getState, openPaths, server } = await startLink(['relay']);
    await advanceTime(RELAY_CONNECT_MS);

    openPaths.add('cached');
    await advanceTime(MAX_LOCAL_RETRY_DELAY_MS);

    expect(getState()).toBe('local');
    expect([...server.sessions].map(({ isRemote }) => isRemote)).toEqual([false]);
});

test('retries a refused key locally, without the relay, until it is admitted', async () => {
    const isKeyAdmitted = jest.fn(() => false);
    const { link, attemptedPaths } = await startLink(['cached', 'relay'], { isKeyAdmitted });
    await advanceTime(OFFLINE_TIMEOUT_MS);
    expect(link.store.getState()).toMatchObject({ state: 'offline', errorCode: 'UNKNOWN_KEY' });

    isKeyAdmitted.mockReturnValue(true);
    await advanceTime(MAX_LOCAL_RETRY_DELAY_MS);

    expect(link.store.getState()).toMatchObject({ state: 'local', errorCode: null });
    expect(attemptedPaths).not.toContain('relay');
});

test('refuses a request at once while offline', async () => {
    const { link, getState } = await startLink([]);

    await advanceTime(OFFLINE_TIMEOUT_MS);

    expect(getState()).toBe('offline');
    await expect(link.sendRequest('executeCommand')).rejects.toMatchObject({ code: 'HUB_UNREACHABLE' });
});

test('notices a silent local path within 10 s', async () => {
    const { getState, stallPath } = await startLink(['cached', 'relay']);

    stallPath('cached');
    await advanceTime(10_000 + RELAY_CONNECT_MS);

    expect(getState()).toBe('remote');
});

test('checks the local path when the phone changes network', async () => {
    const { getState, stallPath } = await startLink(['cached', 'relay']);

    stallPath('cached');
    emitNetworkState({ type: 'CELLULAR' });
    await advanceTime(PATH_CHECK_TIMEOUT_MS + RELAY_CONNECT_MS);

    expect(getState()).toBe('remote');
});

test('keeps a local path that survives a change of the default network', async () => {
    const { attemptedPaths } = await startLink(['cached']);

    emitNetworkState({ type: 'CELLULAR' });
    await advanceTime(OFFLINE_TIMEOUT_MS);

    expect(attemptedPaths).toEqual(['cached']);
});

test('skips the backoff when the phone changes network', async () => {
    const { getState, openPaths } = await startLink([]);
    await advanceTime(40_000);

    openPaths.add('relay');
    emitNetworkState({ type: 'CELLULAR' });
    await advanceTime(RELAY_CONNECT_MS);

    expect(getState()).toBe('remote');
});

test('uses only the relay while local-network permission is denied', async () => {
    const { getState, discovery, attemptedPaths } = await startLink(['cached', 'relay']);

    discovery.setPermissionDenied(true);
    await advanceTime(OFFLINE_TIMEOUT_MS);

    expect(getState()).toBe('remote');
    expect(attemptedPaths).toEqual(['cached', 'relay']);
});

test('closes its session and keeps the last known state when released', async () => {
    const { getState, release, server, attemptedPaths } = await startLink(['cached']);

    release();
    await advanceTime(OFFLINE_TIMEOUT_MS);

    expect([getState(), server.sessions.size, attemptedPaths]).toEqual(['local', 0, ['cached']]);
});

test('a probe still connects after the link has been shown as offline', async () => {
    const { link, release, getState, openPaths, server } = await startLink([]);
    release();
    link.probe();
    await advanceTime(OFFLINE_TIMEOUT_MS);

    openPaths.add('cached');
    await advanceTime(MAX_LOCAL_RETRY_DELAY_MS);

    expect([getState(), server.sessions.size]).toEqual(['local', 0]);
});

test('runs a request once when its path is cut before the response', async () => {
    const { link, server, stallPath, closePath } = await startLink(['cached', 'relay']);
    stallPath('cached');
    const response = link.sendRequest('executeCommand', { value: 40 });
    await advanceTime();

    closePath('cached');
    await advanceTime(RELAY_CONNECT_MS);

    await expect(response).resolves.toEqual({ value: 40 });
    expect(server.requests.filter(({ method }) => method === 'executeCommand')).toHaveLength(1);
});

test('reports an unknown outcome when no path returns for a sent request', async () => {
    const { link, stallPath, closePath } = await startLink(['cached']);
    stallPath('cached');
    const errorCode = link.sendRequest('executeCommand').catch(({ code }) => code);
    await advanceTime();

    closePath('cached');
    await advanceTime(OFFLINE_TIMEOUT_MS);

    expect(await errorCode).toBe('CONNECTION_LOST');
});

test('never runs a request that waited for a connection while the phone was suspended', async () => {
    const { link } = await startLink(['relay']);
    const errorCode = link.sendRequest('executeCommand').catch(({ code }) => code);

    jest.setSystemTime(Date.now() + REQUEST_DEADLINE_MS);
    await advanceTime(RELAY_CONNECT_MS);

    expect(await errorCode).toBe('DEADLINE_EXCEEDED');
});
