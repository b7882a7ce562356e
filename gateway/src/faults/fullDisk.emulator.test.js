import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@ingle/domain/durations';
import { createRule } from '@ingle/domain/rules/testing/ruleBuilders';
import { execa } from 'execa';
import which from 'which';
import { waitUntil } from '../../../dev/gateway/waitUntil.js';
import { startTestHome } from '../testing/testHome.js';

const skip = !(await which('prlimit', { nothrow: true })) && 'prlimit is not installed';
const home = await startTestHome({ startTimeMs: Date.now() });

const getDimmer = () => home.getResource(home.dimmer.id);

function findStorageAlert() {
    return home.client.getItems('alerts').find(({ reason, resolvedAt }) => reason === 'storageFailed' && !resolvedAt);
}

/** Changes only the soft limit, so that it can be raised again. */
function setFileSizeLimit(limit) {
    return execa('prlimit', [`--pid=${home.gateway.pid}`, `--fsize=${limit}:`]);
}

async function allowWrites() {
    await setFileSizeLimit('unlimited');
    await home.gateway.advanceClock(MINUTE_MS);
    await waitUntil(() => !findStorageAlert());
}

/** Makes every file write of the gateway process fail until the end of the test. */
async function denyWrites(testContext) {
    await setFileSizeLimit(0);
    testContext.after(allowWrites);
}

test('alerts the owner to a full disk and goes on confirming commands', { skip }, async (t) => {
    await denyWrites(t);
    await home.client.executeCommand(home.createLevelAction(10));
    await waitUntil(findStorageAlert);

    assert.deepEqual(await home.client.executeCommand(home.createLevelAction(20)), { status: 'confirmed' });
});

test('runs a rule while the disk is full', { skip }, async (t) => {
    const sensor = await home.addDevice('roomSensor');
    const conditions = [{ resourceId: sensor.id, capability: 'temperature', op: 'lt', value: 5 }];
    const ruleId = await home.writeDocument('rules', createRule({ conditions, actions: [home.createLevelAction(33)] }));
    await waitUntil(() => home.client.getItem('ruleStatuses', ruleId));
    await denyWrites(t);
    await home.setValue(sensor.id, 'temperature', 10);
    await waitUntil(findStorageAlert);

    await home.setValue(sensor.id, 'temperature', 2);

    assert.ok(await waitUntil(() => getDimmer().state.level.percent === 33));
});

test('does not acknowledge a change that it cannot store', { skip }, async (t) => {
    await denyWrites(t);

    const change = home.sendRequest('updateDevice', { deviceId: home.dimmer.deviceId, name: 'Renamed' });

    await assert.rejects(change, { code: 'STORAGE_FAILED' });
});

test('stores the readings from a period with a full disk once there is space', { skip }, async (t) => {
    await denyWrites(t);
    await home.client.executeCommand(home.createLevelAction(77));
    await waitUntil(findStorageAlert);

    await allowWrites();
    await home.gateway.kill();
    await home.startGateway();

    const { entries } = await home.sendRequest('getHistory', { resourceId: home.dimmer.id });
    assert.ok(entries.some(({ value, cause }) => value === 77 && cause.type === 'member'));
});
