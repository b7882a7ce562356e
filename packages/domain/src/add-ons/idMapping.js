import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';

const ID_KEY_BYTES = 32;
const ALIAS_BYTES = 10;

export const idKeySchema = z.hex().length(2 * ID_KEY_BYTES);

/** Returns the random key of one installation. The key is the whole id mapping, so deleting it erases the mapping. */
export function createIdKey(getRandomBytes) {
    return bytesToHex(getRandomBytes(ID_KEY_BYTES));
}

/** Returns the id under which an add-on knows a resource or zone. The prefix keeps it text in a spreadsheet. */
export function getAlias(idKey, id) {
    return `id_${bytesToHex(hmac(sha256, hexToBytes(idKey), utf8ToBytes(id)).subarray(0, ALIAS_BYTES))}`;
}

/** Returns a Map from alias to item. */
export function indexByAlias(idKey, items) {
    return new Map(items.map((item) => [getAlias(idKey, item.id), item]));
}
