import { formatCode } from '@ingle/domain/codes';
import { spawnExampleDevice } from './spawnExampleDevice.js';

const EXAMPLE_NAMES = ['dimmer', 'thermostat'];

/** Runs the kit's examples, unpaired, where the app can discover them. */
export async function startDevKit({ host, cleanupStack, discoveryServer }) {
    const summaryRows = [];
    for (const exampleName of EXAMPLE_NAMES) {
        const { address, pairingCode, getService } = await spawnExampleDevice(cleanupStack, exampleName, { host });
        discoveryServer.addService(getService);
        summaryRows.push([`Kit ${exampleName}`, `port ${address.port}, pairing code ${formatCode(pairingCode)}`]);
    }
    return { summaryRows };
}
