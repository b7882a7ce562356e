import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { IngleError } from '@ingle/domain/errors';
import { publicKeySchema } from '@ingle/domain/fields';
import * as z from 'zod';

export const PRIVATE_FILE_MODE = 0o600;

const PRIVATE_DIRECTORY_MODE = 0o700;

export const keyPairSchema = z.object({ publicKey: publicKeySchema, privateKey: z.base64url().length(43) });

export function createPrivateDirectory(directory) {
    mkdirSync(directory, { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
}

/** Replaces a file atomically and durably. Only its owner can read it. */
export function writePrivateFile(filePath, text) {
    writeFileSync(`${filePath}.tmp`, text, { mode: PRIVATE_FILE_MODE, flush: true });
    renameSync(`${filePath}.tmp`, filePath);
}

/** Returns the JSON file parsed by `schema`, or null if it is missing. IDENTITY_CORRUPT's message ends with `remedy`. */
export function readIdentityFile(filePath, schema, remedy) {
    if (!existsSync(filePath)) {
        return null;
    }
    const text = readFileSync(filePath, 'utf8');
    try {
        return schema.parse(JSON.parse(text));
    } catch {
        // The parser's error quotes the file, which holds the private key.
        throw new IngleError('IDENTITY_CORRUPT', `${filePath} is corrupt and was left unchanged. ${remedy}`);
    }
}
