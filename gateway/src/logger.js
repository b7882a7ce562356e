import pino from 'pino';

const SECRET_FIELDS = ['secret', 'token', 'privateKey', 'keyPair', 'pairingCode', 'networkKey', 'securityKeys', 'pin'];

/** Returns a logger that writes JSON lines to `destination`, by default stdout, with secret fields redacted. */
export function createLogger(level, destination) {
    const redact = SECRET_FIELDS.flatMap((field) => [field, `*.${field}`]);
    return pino({ level, base: null, redact }, destination);
}
