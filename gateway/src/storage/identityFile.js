import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { PAIRING_CODE_LENGTH, generateCode, pairingCodeSchema } from '@ingle/domain/codes';
import { IngleError } from '@ingle/domain/errors';
import { idSchema, publicKeySchema } from '@ingle/domain/fields';
import { createKeyPair } from '@ingle/protocol/keys';
import { createRandomId } from '@ingle/protocol/randomId';
import { z } from 'zod';
import { getIdentityPath, writePrivateFile } from './dataDirectory.js';

const identitySchema = z.object({
    hubId: idSchema,
    keyPair: z.object({ publicKey: publicKeySchema, privateKey: z.base64url().length(43) }),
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
    const identityPath = getIdentityPath(dataDirectory);
    if (!existsSync(identityPath)) {
        return null;
    }
    const text = readFileSync(identityPath, 'utf8');
    try {
        return identitySchema.parse(JSON.parse(text));
    } catch {
        // The parser's error quotes the file, which holds the private key.
        throw new IngleError(
            'IDENTITY_CORRUPT',
            `${identityPath} is corrupt and was left unchanged. Restore a backup.`,
        );
    }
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
