import { Driver } from 'zwave-js';
import * as z from 'zod';
import { generateKey, keySchema, loadNetworkKeys } from '../networkKeys.js';

const KEY_NAMES = ['S2_AccessControl', 'S2_Authenticated', 'S2_Unauthenticated', 'S0_Legacy'];
const LONG_RANGE_KEY_NAMES = ['S2_AccessControl', 'S2_Authenticated'];

const keysSchema = z.object({
    classic: z.record(z.enum(KEY_NAMES), keySchema),
    longRange: z.record(z.enum(LONG_RANGE_KEY_NAMES), keySchema),
});

function generateKeys() {
    const generateKeySet = (names) => Object.fromEntries(names.map((name) => [name, generateKey()]));
    return { classic: generateKeySet(KEY_NAMES), longRange: generateKeySet(LONG_RANGE_KEY_NAMES) };
}

function decodeKeySet(keysByName) {
    return Object.fromEntries(Object.entries(keysByName).map(([name, key]) => [name, Buffer.from(key, 'hex')]));
}

/** Resolves to a zwave-js driver whose controller is ready. Its nodes may still be in their interviews. */
export async function startZwaveDriver({ config, storageDirectory, hasDevices }) {
    const keys = loadNetworkKeys({ storageDirectory, hasDevices, schema: keysSchema, generateKeys });
    const driver = new Driver(config.port, {
        securityKeys: decodeKeySet(keys.classic),
        securityKeysLongRange: decodeKeySet(keys.longRange),
        storage: { cacheDir: storageDirectory },
        disableOptimisticValueUpdate: true,
        // Its log holds whole frames, keypad PINs included.
        logConfig: { enabled: false },
    });
    try {
        await new Promise((resolve, reject) => {
            driver.once('driver ready', resolve);
            driver.on('error', reject);
            driver.start().catch(reject);
        });
    } catch (error) {
        await driver.destroy();
        throw error;
    }
    return driver;
}
