import { publicKeySchema } from '@ingle/domain/fields';
import { createKeyPair } from '@ingle/protocol/keys';
import { createRandomId } from '@ingle/protocol/randomId';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

const storedKeysSchema = z.tuple([publicKeySchema, publicKeySchema]);

const getKeyPairKey = (userId) => `keyPair.${userId}`;
const getKitKeyPairKey = (userId) => `kitKeyPair.${userId}`;

/** An embedded hub's rows are the only copy of its devices, so they are outside the cache and survive a sign-out. */
export const getEmbeddedHubKeyPrefix = (userId) => `embeddedHubs/${userId}/`;

async function loadOrCreateKeyPair({ secureStore, getRandomBytes }, storageKey) {
    const storedText = await secureStore.getItem(storageKey);
    const { data: storedKeys } = storedKeysSchema.safeParse(storedText?.split('.'));
    if (storedKeys) {
        return { publicKey: storedKeys[0], privateKey: storedKeys[1] };
    }
    const keyPair = createKeyPair(getRandomBytes);
    await secureStore.setItem(storageKey, `${keyPair.publicKey}.${keyPair.privateKey}`);
    return keyPair;
}

/** Returns the key pair of `userId` on this phone, which is created on first use. */
export function loadKeyPair(services, userId) {
    return loadOrCreateKeyPair(services, getKeyPairKey(userId));
}

export function eraseKeyPair({ secureStore }, userId) {
    return secureStore.deleteItem(getKeyPairKey(userId));
}

/** Returns the key pair by which kit devices know the embedded hubs of `userId`. Like those, it survives a sign-out. */
export function loadKitKeyPair(services, userId) {
    return loadOrCreateKeyPair(services, getKitKeyPairKey(userId));
}

export function eraseKitKeyPair({ secureStore }, userId) {
    return secureStore.deleteItem(getKitKeyPairKey(userId));
}

/** Returns the hubId under which this phone registers an embedded hub in any network of `userId`. */
export async function loadEmbeddedHubId({ getRandomBytes }, userId) {
    const key = `${getEmbeddedHubKeyPrefix(userId)}hubId`;
    const storedHubId = await AsyncStorage.getItem(key);
    if (storedHubId) {
        return storedHubId;
    }
    const hubId = createRandomId(getRandomBytes);
    await AsyncStorage.setItem(key, hubId);
    return hubId;
}
