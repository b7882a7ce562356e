import { deleteByPrefix, readText, writeText } from './chunkedStorage';

const FORMAT_VERSION = 1;

/** Returns a cache of independent JSON entries. The cloud or a hub can supply each again, so no failure is fatal. */
export function createCache(keyPrefix) {
    const getKey = (name) => `${keyPrefix}/${name}`;

    return {
        /** Returns the entry, or undefined if it is absent, corrupt, of another format version or fails `schema`. */
        async readEntry(name, schema) {
            try {
                const { formatVersion, value } = JSON.parse(await readText(getKey(name)));
                return formatVersion === FORMAT_VERSION ? schema.parse(value) : undefined;
            } catch {
                return undefined;
            }
        },

        async writeEntry(name, value) {
            try {
                await writeText(getKey(name), JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
            } catch (error) {
                console.warn(`Cannot write cache entry key=${getKey(name)}`, error);
            }
        },

        deleteEntry: (name) => deleteByPrefix(getKey(name)),
        createScope: (name) => createCache(getKey(name)),
        /** Deletes every entry, with those of nested scopes. */
        erase: () => deleteByPrefix(`${keyPrefix}/`),
    };
}
