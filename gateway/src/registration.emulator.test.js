import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doc, getDoc } from 'firebase/firestore';
import { createNetwork } from '../../dev/emulators/networks.js';
import { pairGateway, submitPairingCode } from '../../dev/gateway/pairGateway.js';
import { spawnGateway } from '../../dev/gateway/spawnGateway.js';
import { waitUntil } from '../../dev/gateway/waitUntil.js';
import { resetPairing } from './commands/reset.js';
import { startTestHome } from './testing/testHome.js';

const home = await startTestHome({ timeZone: 'Europe/Oslo' });
const { gateway, owner, networkId, hubId } = home;

function removeHub() {
    return owner.callFunction('removeHub', { networkId, hubId });
}

test('takes its time zone from the phone that pairs it', () => {
    assert.equal(home.client.getItem('hubStatus', hubId).timeZone, 'Europe/Oslo');
});

test('refuses its pairing code after the first synchronization', async () => {
    await assert.rejects(submitPairingCode({ gateway, networkId }), { code: 'ALREADY_PAIRED' });
});

test('a gateway that has not synchronized', async (t) => {
    const newGateway = await spawnGateway();
    t.after(newGateway.dispose);

    await t.test('refuses a wrong pairing code', async () => {
        const pairing = submitPairingCode({ gateway: newGateway, networkId, pairingCode: gateway.pairingCode });

        await assert.rejects(pairing, { code: 'WRONG_PAIRING_CODE' });
    });

    await t.test('refuses an invalid pairing payload', async () => {
        await assert.rejects(submitPairingCode({ gateway: newGateway, networkId: 'a/b' }), { code: 'INVALID_REQUEST' });
    });

    await t.test('accepts its code again when the app never registered it', async () => {
        await submitPairingCode({ gateway: newGateway, networkId });

        await pairGateway({ gateway: newGateway, owner, networkId: await createNetwork(owner) });

        assert.equal(newGateway.getStatus().pairingStatus, 'paired');
    });
});

test('a removed gateway', async (t) => {
    await t.test('drops its members', async () => {
        await removeHub();

        assert.equal((await home.client.closed).code, 'ACCESS_REVOKED');
    });

    await t.test('pairs again after a reset, with a new key and the same devices', async (subtest) => {
        await gateway.stop();
        resetPairing(gateway.dataDirectory);
        await gateway.start();

        const { publicKey } = await pairGateway({ gateway, owner, networkId });

        assert.notEqual(publicKey, home.keys.serverPublicKey);
        assert.equal((await home.connectOwner(subtest)).getItems('resources').length, 2);
    });

    await t.test('counts the devices that it kept toward the plan', async () => {
        const getDeviceCount = async () =>
            (await getDoc(doc(owner.firestore, 'networks', networkId))).get('deviceCount');

        await waitUntil(async () => (await getDeviceCount()) >= 2);

        assert.equal(await getDeviceCount(), 2);
    });

    await t.test('learns at startup of a removal that happened while it was off', async () => {
        await gateway.stop();
        await removeHub();

        await gateway.start();

        await waitUntil(() => gateway.getStatus().pairingStatus !== 'paired');
        assert.equal(gateway.getStatus().pairingStatus, 'removed');
    });
});
