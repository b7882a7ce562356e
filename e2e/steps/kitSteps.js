import { spawnExampleDevice } from '../../dev/kit/spawnExampleDevice.js';
import { fillField, pressButton } from './networkSteps.js';

/** Runs one of the kit's examples where the test's pages can discover it. */
export async function startDiscoverableDevice({ cleanupStack, localNetwork }, exampleName, options) {
    const device = await spawnExampleDevice(cleanupStack, exampleName, options);
    localNetwork.addService(device.getService);
    return device;
}

export function selectKitDevice(page, { address }) {
    return pressButton(page, new RegExp(`^New kit device.*:${address.port}`));
}

export async function submitKitCode(page, pairingCode) {
    await fillField(page, 'Pairing code', pairingCode);
    await pressButton(page, 'Pair device');
}

/** Goes from the list of discovered devices to the name and zone form. */
export async function pairKitDevice(page, device) {
    await selectKitDevice(page, device);
    await submitKitCode(page, device.pairingCode);
}
