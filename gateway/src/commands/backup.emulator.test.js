import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { spawnGateway } from '../../../dev/gateway/spawnGateway.js';
import { createTemporaryDirectory, runGatewayCommand } from '../testing/commandLine.js';
import { startTestHome } from '../testing/testHome.js';

const home = await startTestHome();

test('a backup of a running gateway, once restored, serves the same phone, devices and history', async (t) => {
    const directory = await createTemporaryDirectory(t);
    const [archivePath, dataDirectory] = ['backup.tar.gz', 'restored'].map((name) => path.join(directory, name));
    await home.client.executeCommand(home.createLevelAction(40));
    const historyQuery = { resourceId: home.dimmer.id };
    const { entries } = await home.sendRequest('getHistory', historyQuery);

    await runGatewayCommand(['backup', archivePath], { INGLE_DATA_DIRECTORY: home.gateway.dataDirectory });
    await home.gateway.kill();
    await runGatewayCommand(['restore', archivePath], { INGLE_DATA_DIRECTORY: dataDirectory });
    const gateway = await spawnGateway({ dataDirectory });
    home.cleanupStack.add(gateway.dispose);

    const client = await home.connectOwner(t, { gateway: { ...home.gateway, port: gateway.port } });
    const restoredHistory = await client.sendRequest('getHistory', historyQuery);
    assert.ok(entries.some((entry) => entry.value === 40));
    assert.deepEqual(restoredHistory.entries.slice(-entries.length), entries);
    assert.equal((await client.executeCommand(home.createLevelAction(70))).status, 'confirmed');
    await gateway.waitUntilSynchronized();
    await gateway.stop();
});
