import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IngleError } from '@ingle/domain/errors';
import { startTestHub } from '../testing/testHub.js';
import { COMMAND_TIMEOUT_MS } from './pendingCommands.js';

const CONSTRAINTS = { level: {}, lock: { locked: {}, jammed: {} } };

/** Starts a hub with one online device whose driver is `sendCommand` and which reports only when told to. */
async function startWithDriver(sendCommand, deviceFields) {
    const { context, owner, clock } = await startTestHub({
        features: [() => ({ drivers: { zigbee: { sendCommand } } })],
    });
    const resources = [{ id: 'resource1', category: 'lock', constraints: CONSTRAINTS }];
    const device = await context.devices.addDevice({ kind: 'zigbee', name: 'Device', resources, ...deviceFields });
    context.registry.setDeviceOnline(device.id, true);
    return {
        owner,
        clock,
        executeCommand: (capability, value) => owner.executeCommand({ resourceId: 'resource1', capability, value }),
        reportValue: (report) => context.registry.applyReports([{ resourceId: 'resource1', ...report }]),
        setOffline: () => context.registry.setDeviceOnline(device.id, false),
    };
}

test('confirms a command when the device reports its value', async () => {
    const { executeCommand, reportValue } = await startWithDriver(() => {});

    const result = executeCommand('level', 40);
    reportValue({ capability: 'level', value: 40.2 });

    assert.deepEqual(await result, { status: 'confirmed' });
});

test('leaves a command unconfirmed when the device reports another value', async () => {
    const { executeCommand, reportValue, clock } = await startWithDriver(() => {});

    const result = executeCommand('level', 40);
    reportValue({ capability: 'level', value: 10 });
    await clock.advanceBy(COMMAND_TIMEOUT_MS);

    assert.equal((await result).status, 'unconfirmed');
});

test('ends a command after 10 s when the driver hangs', async () => {
    const { executeCommand, clock } = await startWithDriver(() => new Promise(() => {}));

    const result = executeCommand('level', 40);
    await clock.advanceBy(COMMAND_TIMEOUT_MS);

    assert.deepEqual(await result, { status: 'unconfirmed', errorCode: 'COMMAND_TIMEOUT' });
});

test('fails a command that the device refuses', async () => {
    const { executeCommand } = await startWithDriver(() =>
        Promise.reject(new IngleError('DEVICE_REFUSED', 'status=Fail')),
    );

    assert.deepEqual(await executeCommand('lock', true), { status: 'failed', errorCode: 'DEVICE_REFUSED' });
});

test('leaves a command unconfirmed when the driver throws unexpectedly', async () => {
    const { executeCommand } = await startWithDriver(() => {
        throw new TypeError('endpoint is undefined');
    });

    assert.deepEqual(await executeCommand('level', 40), { status: 'unconfirmed', errorCode: 'DRIVER_ERROR' });
});

test('does not send a command to an offline device', async (testContext) => {
    const sendCommand = testContext.mock.fn();
    const { executeCommand, setOffline } = await startWithDriver(sendCommand);
    setOffline();

    const result = await executeCommand('level', 40);

    assert.equal(result.errorCode, 'DEVICE_OFFLINE');
    assert.equal(sendCommand.mock.callCount(), 0);
});

test('fails a lock command when the lock reports a jam', async () => {
    const { executeCommand, reportValue } = await startWithDriver(() => {});

    const result = executeCommand('lock', true);
    reportValue({ capability: 'lock', attribute: 'jammed', value: true });

    assert.deepEqual(await result, { status: 'failed', errorCode: 'LOCK_JAMMED' });
});

test('ends an earlier command when a later one for the same attribute is confirmed', async () => {
    const { executeCommand, reportValue } = await startWithDriver(() => {});

    const results = Promise.all([executeCommand('level', 40), executeCommand('level', 80)]);
    reportValue({ capability: 'level', value: 80 });

    assert.deepEqual(await results, [
        { status: 'unconfirmed', errorCode: 'COMMAND_SUPERSEDED' },
        { status: 'confirmed' },
    ]);
});

test('never queues an unlock for a sleeping lock', async () => {
    const { executeCommand } = await startWithDriver(() => 'queued', { isSleepy: true });

    assert.deepEqual(await executeCommand('lock', false), { status: 'failed', errorCode: 'DEVICE_ASLEEP' });
});

test('attributes a queued command to its member when the device wakes', async () => {
    const { executeCommand, reportValue, clock, owner } = await startWithDriver(() => 'queued', { isSleepy: true });
    assert.deepEqual(await executeCommand('level', 40), { status: 'queued' });

    await clock.advanceBy(60 * COMMAND_TIMEOUT_MS);
    reportValue({ capability: 'level', value: 40 });

    const { entries } = await owner.sendRequest('getHistory', { resourceId: 'resource1' });
    assert.equal(entries[0].cause.type, 'member');
});
