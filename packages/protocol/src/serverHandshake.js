import { IngleError } from '@ingle/domain/errors';
import { FRAME_TYPES } from './frames.js';
import { createPairingHandshake, createSessionHandshake } from './handshakes.js';
import { serializeMessage } from './messages.js';
import { createRateLimiter } from './rateLimiter.js';

const HANDSHAKE_RATE = { burst: 40, perSecond: 5 };
const PAIRING_RATE = { burst: 5, perSecond: 1 / 12 };

/** Returns the responder of session and pairing handshakes. `options` are those of `createServer`, and `bootId`. */
export function createHandshakeResponder(options) {
    const { bootId, keyPair, keyExchange, getRandomBytes, getMonotonicMs } = options;
    const { isKeyAdmitted, openSession, pairing } = options;
    const handshakeLimiter = createRateLimiter(HANDSHAKE_RATE, getMonotonicMs);
    const pairingLimiter = createRateLimiter(PAIRING_RATE, getMonotonicMs);

    function acceptHandshake(transport, handshake) {
        const reply = { type: 'accept', bootId, monotonicMs: getMonotonicMs() };
        transport.sendFrame(handshake.writeFrame(serializeMessage(reply)));
        return handshake.createCiphers();
    }

    function answerSessionHandshake(transport, frame) {
        if (!handshakeLimiter.takeToken(transport.peerId)) {
            throw new IngleError('TOO_MANY_CONNECTIONS', `peerId=${transport.peerId} exceeds the handshake rate`);
        }
        const handshake = createSessionHandshake({ isInitiator: false, keyPair, keyExchange, getRandomBytes });
        handshake.readFrame(frame);
        const publicKey = handshake.getRemotePublicKey();
        if (!isKeyAdmitted(publicKey)) {
            // Sent inside the handshake, so that the client can tell this refusal from an impostor's.
            transport.sendFrame(handshake.writeFrame(serializeMessage({ type: 'close', errorCode: 'UNKNOWN_KEY' })));
            transport.close();
            throw new IngleError('UNKNOWN_KEY', 'client key is not admitted');
        }
        return {
            clientId: publicKey,
            ciphers: acceptHandshake(transport, handshake),
            openSession: (connection) => openSession({ ...connection, publicKey }),
        };
    }

    function requirePairingCode() {
        const pairingCode = pairing.getPairingCode();
        if (!pairingCode) {
            throw new IngleError('ALREADY_PAIRED', 'server accepts no pairing until it is reset');
        }
        return pairingCode;
    }

    function answerPairingHandshake(transport, frame) {
        const pairingCode = requirePairingCode();
        if (!pairingLimiter.takeToken(transport.peerId)) {
            throw new IngleError('TOO_MANY_PAIRING_ATTEMPTS', `peerId=${transport.peerId} exceeds the pairing rate`);
        }
        const handshake = createPairingHandshake({ isInitiator: false, pairingCode, keyExchange, getRandomBytes });
        handshake.readFrame(frame);

        function handleRequest(method, payload) {
            if (method !== 'pair') {
                throw new IngleError('UNKNOWN_METHOD', `method=${method} is not available while pairing`);
            }
            // Another client may have paired since this handshake.
            if (requirePairingCode() !== pairingCode) {
                throw new IngleError('WRONG_PAIRING_CODE', 'pairing code changed after the handshake');
            }
            return pairing.handlePairing(payload);
        }

        return {
            clientId: 'pairing',
            ciphers: acceptHandshake(transport, handshake),
            openSession: () => ({ handleRequest, close() {} }),
        };
    }

    return {
        answerHandshake(transport, frame) {
            const isPairing = frame[0] === FRAME_TYPES.pairingHandshake && !transport.isRemote;
            return isPairing ? answerPairingHandshake(transport, frame) : answerSessionHandshake(transport, frame);
        },
    };
}
