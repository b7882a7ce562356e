import { base32crockford } from '@scure/base';
import * as z from 'zod';

export const PAIRING_CODE_LENGTH = 16;
export const INVITE_CODE_LENGTH = 12;

/** Returns `length` random Crockford base32 characters. */
export function generateCode(length, getRandomBytes) {
    return base32crockford.encode(getRandomBytes(length)).slice(0, length);
}

/** Drops separators, and maps lower case and the look-alike letters O, I and L to the Crockford alphabet. */
export function normalizeCode(text) {
    return text
        .toUpperCase()
        .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
        .replace(/O/g, '0')
        .replace(/[IL]/g, '1');
}

/** Splits a code into groups of four for display. */
export function formatCode(code) {
    return code.replace(/(.{4})(?=.)/g, '$1 ');
}

function createCodeSchema(length) {
    return z
        .string()
        .overwrite(normalizeCode)
        .length(length, `The code has ${length} letters and digits.`)
        .regex(/^[0-9A-HJKMNP-TV-Z]*$/, 'That code has a character that doesn’t belong. Check it and try again.');
}

export const pairingCodeSchema = createCodeSchema(PAIRING_CODE_LENGTH);
export const inviteCodeSchema = createCodeSchema(INVITE_CODE_LENGTH);
