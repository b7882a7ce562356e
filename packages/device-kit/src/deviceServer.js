import { randomBytes } from 'node:crypto';
import { IngleError, parseInput } from '@ingle/domain/errors';
import { deviceCommandSchema, pairingRequestSchema } from '@ingle/domain/kit/messages';
import { createServer } from '@ingle/protocol/server';
import { loadDeviceIdentity, writeDeviceIdentity } from './deviceIdentity.js';
import { NATIVE_KEY_EXCHANGE } from './host/nativeKeyExchange.js';

// The only client is the paired hub, which has already applied its own limits to members and rules.
const REQUEST_RATE = { burst: 100_000, perSecond: 100_000 };

/** The device's side of the wire protocol: pairing, and the requests of the one hub that it is paired with. */
export function createDeviceServer({ dataDirectory, description, controller, logger, onPairingChange }) {
    const subscribers = new Set();
    let identity = loadDeviceIdentity(dataDirectory);

    const describeDevice = () => ({ id: identity.id, ...description });
    const isKeyAdmitted = (publicKey) => publicKey === identity.hubPublicKey;

    function updatePairing(changes) {
        const wasPaired = identity.isPaired;
        identity = writeDeviceIdentity(dataDirectory, { ...identity, ...changes });
        if (identity.isPaired !== wasPaired) {
            onPairingChange();
        }
    }

    function handlePairing(payload) {
        updatePairing({ hubPublicKey: parseInput(pairingRequestSchema, payload).publicKey });
        return { publicKey: identity.keyPair.publicKey, description: describeDevice() };
    }

    /** A hub subscribes only after it has stored the device, so this completes the pairing. */
    function addSubscriber(connection) {
        if (!identity.isPaired) {
            updatePairing({ isPaired: true });
        }
        subscribers.add(connection);
        connection.sendEvent({ type: 'reports', reports: controller.listCurrentReports() });
    }

    function resetPairing() {
        updatePairing({ hubPublicKey: null, isPaired: false });
        subscribers.forEach((connection) => connection.close('UNKNOWN_KEY'));
    }

    function openSession(connection) {
        const requestHandlers = {
            describe: describeDevice,
            subscribe: () => addSubscriber(connection),
            executeCommand: (params) => controller.executeCommand(parseInput(deviceCommandSchema, params)),
            unpair() {
                // This connection stays open for the response.
                subscribers.delete(connection);
                resetPairing();
            },
        };

        function handleRequest(method, params) {
            if (!isKeyAdmitted(connection.publicKey)) {
                throw new IngleError('UNKNOWN_KEY', `method=${method} was requested after the pairing ended`);
            }
            if (!Object.hasOwn(requestHandlers, method)) {
                throw new IngleError('UNKNOWN_METHOD', `method=${method} is not supported`);
            }
            return requestHandlers[method](params);
        }

        return { handleRequest, close: () => subscribers.delete(connection) };
    }

    const server = createServer({
        keyPair: identity.keyPair,
        keyExchange: NATIVE_KEY_EXCHANGE,
        getRandomBytes: randomBytes,
        requestRate: REQUEST_RATE,
        pairing: { getPairingCode: () => (identity.isPaired ? null : identity.pairingCode), handlePairing },
        isKeyAdmitted,
        openSession,
        logger,
    });

    return {
        ...server,
        resetPairing,
        getStatus: () => ({ id: identity.id, pairingCode: identity.pairingCode, isPaired: identity.isPaired }),
        sendReports: (reports) => subscribers.forEach(({ sendEvent }) => sendEvent({ type: 'reports', reports })),
    };
}
