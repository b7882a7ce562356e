import AsyncStorage from '@react-native-async-storage/async-storage';

// Android cannot read a row of more than 2 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 500_000;
const MAX_BMP_CODE_POINT = 0xffff;

const getChunkKey = (key, index) => `${key}#${index}`;

function splitText(text) {
    const chunks = [];
    let startIndex = 0;
    while (startIndex < text.length) {
        const maxEndIndex = startIndex + MAX_CHUNK_LENGTH;
        const splitsSurrogatePair = text.codePointAt(maxEndIndex - 1) > MAX_BMP_CODE_POINT;
        const endIndex = splitsSurrogatePair ? maxEndIndex - 1 : maxEndIndex;
        chunks.push(text.slice(startIndex, endIndex));
        startIndex = endIndex;
    }
    return chunks;
}

/** Stores `text` of any length. The row at `key` holds the number of chunks. */
export async function writeText(key, text) {
    const chunkRows = splitText(text).map((chunk, index) => [getChunkKey(key, index), chunk]);
    await AsyncStorage.multiSet([...chunkRows, [key, String(chunkRows.length)]]);
}

/** Returns the text stored at `key`, or null if there is none. Throws if its rows are incomplete. */
export async function readText(key) {
    const chunkCount = await AsyncStorage.getItem(key);
    if (chunkCount === null) {
        return null;
    }
    if (!/^\d{1,3}$/.test(chunkCount)) {
        throw new Error(`key=${key} does not hold a chunk count`);
    }
    const chunkKeys = Array.from({ length: Number(chunkCount) }, (_, index) => getChunkKey(key, index));
    const chunks = (await AsyncStorage.multiGet(chunkKeys)).map(([, chunk]) => chunk);
    if (chunks.includes(null)) {
        throw new Error(`key=${key} lacks one of chunkCount=${chunkCount} rows`);
    }
    return chunks.join('');
}

export async function deleteByPrefix(keyPrefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    if (keys.length > 0) {
        await AsyncStorage.multiRemove(keys);
    }
}
