import { hex } from '@scure/base';

/** Returns 128 random bits as 32 hexadecimal digits. */
export function createRandomId(getRandomBytes) {
    return hex.encode(getRandomBytes(16));
}
