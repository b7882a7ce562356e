import { randomBytes } from 'node:crypto';
import { createSystemClock } from '@ingle/hub/clock/systemClock';
import { startTestHub } from '@ingle/hub/testing/testHub';
import { IngleError } from '@ingle/domain/errors';
import { createKeyPair } from '@ingle/protocol/keys';
import { createServer } from '@ingle/protocol/server';
import { createMemoryTransports } from '@ingle/protocol/testing/memoryTransports';
import { runInAct } from './testHome';

const KEY_PAIR = createKeyPair(randomBytes);

/**
 * Registers a gateway in a test `home`: a real hub behind the real protocol server, reached over an in-memory relay.
 * Returns its test hub (see `startTestHub`) with `hubId`, `getSessionCount()` and `setReachable(isReachable)`.
 */
export async function addTestGateway(home) {
    const testHub = await runInAct(() => startTestHub({ clock: createSystemClock() }));
    const { hubId } = testHub.context;
    const { isKeyAdmitted } = testHub.hub;
    const sessions = new Set();
    let isReachable = true;

    function openSession(options) {
        const session = testHub.hub.openSession(options);
        sessions.add(options);
        return { ...session, close: () => sessions.delete(options) && session.close() };
    }

    const pairing = { getPairingCode: () => null };
    const server = createServer({
        keyPair: KEY_PAIR,
        getRandomBytes: randomBytes,
        isKeyAdmitted,
        openSession,
        pairing,
    });
    home.cloud.openRelayTransport = async () => {
        if (!isReachable) {
            throw new IngleError('HUB_UNREACHABLE', 'the test gateway has isReachable=false');
        }
        const { clientTransport, serverTransport } = createMemoryTransports({ isRemote: true });
        server.acceptTransport(serverTransport);
        return clientTransport;
    };

    testHub.putMembership({ id: home.userId, role: 'owner', isDeveloper: true });
    testHub.putReplicaDocument('clientKeys', {
        id: home.getAccount().publicKey,
        userId: home.userId,
        phoneName: 'Phone',
    });
    const registration = { hubId, kind: 'gateway', publicKey: KEY_PAIR.publicKey, siteName: 'Cottage' };
    await runInAct(() => home.getSession().registerHub(registration));

    return Object.assign(testHub, {
        hubId,
        getSessionCount: () => sessions.size,
        setReachable(nextIsReachable) {
            isReachable = nextIsReachable;
            sessions.forEach((session) => session.close('CONNECTION_LOST'));
        },
    });
}
