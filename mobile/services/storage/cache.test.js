import { Buffer } from 'node:buffer';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { createCache } from './cache';
import { writeText } from './chunkedStorage';

const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;
const cache = createCache('cache/user1');

async function listRowValues() {
    return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value);
}

beforeEach(() => AsyncStorage.clear());

test('stores a large entry in rows that Android can read', async () => {
    const value = '温'.repeat(1_200_000);

    await cache.writeEntry('snapshot', value);

    expect((await cache.readEntry('snapshot', z.string())) === value).toBe(true);
    const rowByteCounts = (await listRowValues()).map((row) => Buffer.byteLength(row));
    expect(Math.max(...rowByteCounts)).toBeLessThan(ANDROID_MAX_ROW_BYTES);
});

test.each(['', 'x'])('never splits a surrogate pair between rows, after the prefix "%s"', async (prefix) => {
    await cache.writeEntry('snapshot', prefix + '🔥'.repeat(300_000));

    expect((await listRowValues()).every((row) => row.isWellFormed())).toBe(true);
});

test.each([
    ['truncated JSON', () => writeText('cache/user1/zones', '{"formatVersion":1,"val')],
    ['another format version', () => writeText('cache/user1/zones', '{"formatVersion":2,"value":"Hall"}')],
    ['a value that fails its schema', () => cache.writeEntry('zones', 7)],
    ['a missing chunk', () => AsyncStorage.removeItem('cache/user1/zones#0')],
    ['a corrupt chunk count', () => AsyncStorage.setItem('cache/user1/zones', '99999999999')],
])('treats an entry with %s as absent, and keeps the others', async (description, corruptEntry) => {
    await cache.writeEntry('zones', 'Hall');
    await cache.writeEntry('scenes', 'Movie time');

    await corruptEntry();

    expect(await cache.readEntry('zones', z.string())).toBeUndefined();
    expect(await cache.readEntry('scenes', z.string())).toBe('Movie time');
});

test('erases nested scopes, but not a user whose id has the same prefix', async () => {
    await cache.createScope('networks/home').writeEntry('zones', 'Hall');
    await createCache('cache/user10').writeEntry('profile', 'Sam');

    await cache.erase();

    expect((await AsyncStorage.getAllKeys()).sort()).toEqual(['cache/user10/profile', 'cache/user10/profile#0']);
});
