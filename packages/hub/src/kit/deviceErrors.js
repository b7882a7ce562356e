// A device chooses its own error codes, and the protocol's codes would tell the app that its own link has failed.
// Only the codes below reach the app.
import { IngleError } from '@ingle/domain/errors';
import { convertErrorToCommandResult } from '@ingle/protocol/commandResults';

const PAIRING_ERROR_CODES = new Map([
    ['ALREADY_PAIRED', 'ALREADY_PAIRED'],
    ['TOO_MANY_PAIRING_ATTEMPTS', 'TOO_MANY_PAIRING_ATTEMPTS'],
    ['WRONG_PAIRING_CODE', 'WRONG_PAIRING_CODE'],
    ['CONNECTION_LOST', 'KIT_DEVICE_UNREACHABLE'],
    ['HUB_UNREACHABLE', 'KIT_DEVICE_UNREACHABLE'],
    ['RESPONSE_TIMEOUT', 'KIT_DEVICE_UNREACHABLE'],
    ['TOO_MANY_CONNECTIONS', 'KIT_DEVICE_UNREACHABLE'],
    ['HANDSHAKE_FAILED', 'KIT_PAIRING_LOST'],
    ['UNKNOWN_KEY', 'KIT_PAIRING_LOST'],
]);

export function throwPairingError(error) {
    throw new IngleError(PAIRING_ERROR_CODES.get(error.code) ?? 'NOT_A_KIT_DEVICE', `pairing failed: ${error.message}`);
}

/** Throws an IngleError only if the command did not run, as a driver must. */
export function throwCommandError(error) {
    const message = `kit command ended with errorCode=${error.code}`;
    if (convertErrorToCommandResult(error).status === 'unconfirmed') {
        throw new Error(message);
    }
    throw new IngleError(error.code === 'HUB_UNREACHABLE' ? 'DEVICE_OFFLINE' : 'DEVICE_REFUSED', message);
}
