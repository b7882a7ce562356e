import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { PAIRING_CODE_LENGTH, generateCode, pairingCodeSchema } from '@ingle/domain/codes';
import { idSchema, publicKeySchema } from '@ingle/domain/fields';
import { createKeyPair } from '@ingle/protocol/keys';
import { createRandomId } from '@ingle/protocol/randomId';
import * as z from 'zod';
import { createPrivateDirectory, keyPairSchema, readIdentityFile, writePrivateFile } from './host/privateFiles.js';

/** A `hubPublicKey` without `isPaired` is a provisional pairing, which the next use of the code replaces. */
const identitySchema = z.object({
    id: idSchema,
    keyPair: keyPairSchema,
    pairingCode: pairingCodeSchema,
    hubPublicKey: publicKeySchema.nullable(),
    isPaired: z.boolean(),
});

const getIdentityPath = (dataDirectory) => path.join(dataDirectory, 'device.json');

function createIdentity() {
    return {
        id: createRandomId(randomBytes),
        keyPair: createKeyPair(randomBytes),
        pairingCode: generateCode(PAIRING_CODE_LENGTH, randomBytes),
        hubPublicKey: null,
        isPaired: false,
    };
}

/** Stores and returns `identity`. */
export function writeDeviceIdentity(dataDirectory, identity) {
    createPrivateDirectory(dataDirectory);
    writePrivateFile(getIdentityPath(dataDirectory), JSON.stringify(identity));
    return identity;
}

/** Returns the identity in `dataDirectory`, which the first call creates. */
export function loadDeviceIdentity(dataDirectory) {
    const remedy = 'Delete it, then pair the device again.';
    const identity = readIdentityFile(getIdentityPath(dataDirectory), identitySchema, remedy);
    return identity ?? writeDeviceIdentity(dataDirectory, createIdentity());
}
