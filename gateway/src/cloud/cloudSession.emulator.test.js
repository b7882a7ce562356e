import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { FAULTS, startFirebaseProxy } from '../../../dev/emulators/faultProxy.js';
import { registerPhone } from '../../../dev/emulators/networks.js';
import { waitUntil } from '../../../dev/gateway/waitUntil.js';
import { startTestHome } from '../testing/testHome.js';

const proxy = await startFirebaseProxy();
const home = await startTestHome({ emulatorPorts: proxy.ports });
after(proxy.stop);

async function assertLocalControl(percent) {
    assert.equal((await home.client.executeCommand(home.createLevelAction(percent))).status, 'confirmed');
}

function isClockConfirmed() {
    return home.client.getItem('hubStatus', home.hubId).isClockConfirmed;
}

for (const [index, fault] of FAULTS.entries()) {
    test(`starts and serves locally during a Firebase fault (${fault}), and synchronizes after it`, async () => {
        await home.gateway.kill();
        proxy.setFault(fault);

        await home.startGateway();
        await assertLocalControl(index + 1);
        assert.equal(isClockConfirmed(), false);

        proxy.setFault(null);
        await home.gateway.waitUntilSynchronized();
        await waitUntil(isClockConfirmed);
    });
}

test('keeps its members when Firebase fails mid-run, and catches up afterwards', async (t) => {
    proxy.setFault('refuse');
    await waitUntil(() => !home.gateway.getStatus().isSynchronized);

    await assertLocalControl(40);
    await assert.rejects(home.addDevice('switch'), { code: 'CLOUD_UNREACHABLE' });
    const keyPair = await registerPhone(home.owner, home.networkId);
    proxy.setFault(null);

    await home.gateway.waitUntilSynchronized();
    const client = await home.connectOwner(t, { keyPair, isRemote: true });
    assert.equal(client.getItem('resources', home.dimmer.id).state.level.percent, 40);
});

test('tells its phones and exits with 0 on SIGTERM while Firebase stalls', async (t) => {
    await home.connectOwner(t, { isRemote: true });
    proxy.setFault('stall');

    assert.equal(await home.gateway.stop(), 0);
    assert.equal((await home.client.closed).code, 'HUB_STOPPED');
});
