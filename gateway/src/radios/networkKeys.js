import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createPrivateDirectory, writePrivateFile } from '@ingle/device-kit/host/privateFiles';
import { IngleError } from '@ingle/domain/errors';
import * as z from 'zod';

const KEY_BYTE_COUNT = 16;

export const keySchema = z.hex().length(2 * KEY_BYTE_COUNT);

export function generateKey() {
    return randomBytes(KEY_BYTE_COUNT).toString('hex');
}

/**
 * Returns the keys of one radio's network, and generates them on first use. New keys form a new network, which
 * loses every device, so this throws RADIO_KEYS_MISSING when the hub has devices and the file is gone or corrupt.
 */
export function loadNetworkKeys({ storageDirectory, hasDevices, schema, generateKeys }) {
    const keysPath = path.join(storageDirectory, 'keys.json');
    if (!existsSync(keysPath) && !hasDevices) {
        // The libraries write their own files, which also hold keys, with default permissions.
        createPrivateDirectory(storageDirectory);
        writePrivateFile(keysPath, JSON.stringify(generateKeys()));
    }
    try {
        return schema.parse(JSON.parse(readFileSync(keysPath, 'utf8')));
    } catch {
        // The parser's error quotes the file.
        throw new IngleError('RADIO_KEYS_MISSING', `${keysPath} is missing or corrupt. Restore a backup.`);
    }
}
