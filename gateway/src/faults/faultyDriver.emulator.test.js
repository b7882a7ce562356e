import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COMMAND_TIMEOUT_MS } from '@ingle/hub/devices/pendingCommands';
import { startTestHome } from '../testing/testHome.js';

// The driver also throws in start(), so every test here shows that the features after it have started.
const home = await startTestHome({ hasFaultyDriver: true, startTimeMs: Date.now() });

async function assertDimmerConfirms() {
    assert.deepEqual(await home.client.executeCommand(home.createLevelAction(40)), { status: 'confirmed' });
}

test('a driver that throws leaves its command unconfirmed and other devices working', async () => {
    const { resourceId } = await home.sendRequest('addFaultyDevice', { fault: 'exception' });

    const result = await home.sendCommand(resourceId, 'onOff', true);

    assert.deepEqual(result, { status: 'unconfirmed', errorCode: 'DRIVER_ERROR' });
    await assertDimmerConfirms();
});

for (const [fault, description] of [
    ['hang', 'hangs'],
    ['unhandledRejection', 'leaves a rejection unhandled'],
]) {
    test(`a driver that ${description} blocks no other command, and its own times out after 10 s`, async () => {
        const { resourceId } = await home.sendRequest('addFaultyDevice', { fault });

        const pendingResult = home.sendCommand(resourceId, 'onOff', true);
        await assertDimmerConfirms();
        await home.gateway.advanceClock(COMMAND_TIMEOUT_MS);

        assert.deepEqual(await pendingResult, { status: 'unconfirmed', errorCode: 'COMMAND_TIMEOUT' });
    });
}
