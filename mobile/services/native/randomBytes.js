import { getRandomValues } from 'expo-crypto';

/** expo-crypto's own `getRandomBytes` can fall back to `Math.random`; `getRandomValues` never does. */
export function getRandomBytes(byteCount) {
    return getRandomValues(new Uint8Array(byteCount));
}
