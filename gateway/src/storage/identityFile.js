import { randomBytes } from 'node:crypto';
import { keyPairSchema, readIdentityFile, writePrivateFile } from '@ingle/device-kit/host/privateFiles';
import { PAIRING_CODE_LENGTH, generateCode, pairingCodeSchema } from '@ingle/domain/codes';
import { IngleError } from '@ingle/domain/errors';
import { idSchema } from '@ingle/domain/fields';
import { createKeyPair } from '@ingle/protocol/keys';
import { createRandomId } from '@ingle/protocol/randomId';
import * as z from 'zod';
import { getIdentityPath } from './dataDirectory.js';

const identitySchema = z.object({
    hubId: idSchema,
    keyPair: keyPairSchema,
    secret: z.string().min(1),
    pairingStatus: z.enum(['unpaired', 'provisional', 'paired', 'removed']),
    pairingCode: pairingCodeSchema.nullable(),
    networkId: idSchema.nullable(),
});

/** Returns the identity of an unpaired gateway, with a new key pair, secret and pairing code. */
export function createIdentity(hubId = createRandomId(randomBytes)) {
    return {
        hubId,
        keyPair: createKeyPair(randomBytes),
        secret: randomBytes(32).toString('base64url'),
        pairingStatus: 'unpaired',
        pairingCode: generateCode(PAIRING_CODE_LENGTH, randomBytes),
        networkId: null,
    };
}

/** Returns null if `dataDirectory` has no identity yet. */
export function readIdentity(dataDirectory) {
    return readIdentityFile(getIdentityPath(dataDirectory), identitySchema, 'Restore a backup.');
}

export function requireIdentity(dataDirectory) {
    const identity = readIdentity(dataDirectory);
    if (!identity) {
        throw new IngleError('NOT_FOUND', `${dataDirectory} holds no gateway data. Check INGLE_DATA_DIRECTORY.`);
    }
    return identity;
}

/** Stores and returns `identity`. */
export function writeIdentity(dataDirectory, identity) {
    writePrivateFile(getIdentityPath(dataDirectory), JSON.stringify(identity));
    return identity;
}
