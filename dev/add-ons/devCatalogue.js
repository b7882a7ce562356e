import { listBuiltInAddOns, publishAddOn } from '@ingle/functions/add-ons/catalogue';
import { EMULATOR_PROJECT_ID } from '../emulators/connectEmulators.js';
import { getEmulatorAdmin } from '../emulators/emulatorClients.js';
import { getDevPorts, LOOPBACK_HOST } from '../ports.js';

/** The emulator starts a function on its first request, which can take longer than a delivery's reply timeout. */
async function warmUpEndpoint({ endpointUrl }) {
    const response = await fetch(endpointUrl, { method: 'POST' });
    await response.body?.cancel();
}

/** Publishes the built-in add-ons, with their endpoints on the Functions emulator. */
export async function loadDevCatalogue() {
    const functionsUrl = `http://${LOOPBACK_HOST}:${getDevPorts().functions}/${EMULATOR_PROJECT_ID}/us-central1`;
    const { firestore } = getEmulatorAdmin();
    const addOns = listBuiltInAddOns(functionsUrl);
    await Promise.all(addOns.map((addOn) => publishAddOn(firestore, addOn)));
    await Promise.all(addOns.filter(({ runtime }) => runtime === 'cloud').map(warmUpEndpoint));
}

export function installAddOn({ owner, networkId }, addOnId, grantedScopes) {
    return owner.callFunction('installAddOn', { networkId, addOnId, grantedScopes });
}

/** Returns what the gateway of `home` keeps for an add-on, or undefined. */
export function getAddOnRecord(home, addOnId) {
    return home.client.getItems('addOnRecords').find((record) => record.addOnId === addOnId);
}
