import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as drainMicrotasks } from 'node:timers/promises';
import { IngleError } from '@ingle/domain/errors';
import { MAX_REPORTS_PER_EVENT } from '@ingle/domain/kit/messages';
import { createTestServer } from '@ingle/protocol/testing/testServer';
import fc from 'fast-check';
import { addKitDevice } from '../../../../dev/kit/localDevices.js';
import { RATE_LIMIT_RETRY_DELAY_MS, REPORT_RATES } from './reportLimiter.js';
import { startKitTestHub } from './testing/kitTestHub.js';

const PAIRING = { address: { host: 'localhost', port: 7421 }, pairingCode: '0'.repeat(16) };
const DIMMER = { key: 'main', category: 'light', constraints: { onOff: {}, level: {} } };
const LEVEL_REPORT = { key: 'main', capability: 'level', attribute: 'percent', value: 40 };

/** Starts a hub and an in-memory device that is not built on the kit, and so can send anything. */
async function startScriptedDevice(t, { resource = DIMMER, executeCommand } = {}) {
    const description = { id: 'scripted', manufacturer: 'Acme', model: 'Dimmer', resources: [resource] };
    const requestHandlers = { describe: () => description, subscribe() {}, executeCommand };
    const server = createTestServer(t, {
        isKeyAdmitted: () => true,
        pairing: { getPairingCode: () => PAIRING.pairingCode, handlePairing: () => ({ publicKey, description }) },
        handleRequest: (method, _params, session) => requestHandlers[method](session),
    });
    const { serverPublicKey: publicKey } = server.openConnection();
    const hub = await startKitTestHub(t, { openTransport: () => server.openConnection().transport });

    async function sendEvent(event) {
        server.sessions.forEach((session) => session.sendEvent(event));
        await drainMicrotasks();
    }

    /** Sends `reportCount` level reports, in events of 1,000. */
    async function sendReports(reportCount, value = LEVEL_REPORT.value) {
        for (let sentCount = 0; sentCount < reportCount; sentCount += 1000) {
            const reports = Array(Math.min(1000, reportCount - sentCount)).fill({ ...LEVEL_REPORT, value });
            await sendEvent({ type: 'reports', reports });
        }
    }

    return { hub, server, sendEvent, sendReports, addDevice: () => addKitDevice(hub.owner, PAIRING) };
}

for (const [title, constraints] of [
    ['an unknown capability', { teleport: {} }],
    ['a range wider than the capability table', { level: { percent: { max: 255 } } }],
    ['a minimum above its maximum', { level: { percent: { min: 60, max: 40 } } }],
    ['an unknown mode', { fan: { mode: { values: ['turbo'] } } }],
    ['no modes', { fan: { mode: { values: [] } } }],
    ['a preset', { thermostat: { preset: {} } }],
]) {
    test(`refuses a device that declares ${title}`, async (t) => {
        const { addDevice } = await startScriptedDevice(t, { resource: { ...DIMMER, constraints } });

        await assert.rejects(addDevice(), { code: 'NOT_A_KIT_DEVICE', message: /description\.resources/ });
    });
}

test('ignores a resource id that a device chooses', async (t) => {
    const { addDevice } = await startScriptedDevice(t, { resource: { ...DIMMER, id: 'frontDoor' } });

    assert.notEqual((await addDevice()).resourceId, 'frontDoor');
});

for (const [title, reports] of [
    ['a value out of range', [{ ...LEVEL_REPORT, value: 101 }]],
    ['a value of the wrong type', [{ ...LEVEL_REPORT, value: '70' }]],
    ['an undeclared capability', [{ ...LEVEL_REPORT, capability: 'humidity' }]],
    ['an unknown resource key', [{ ...LEVEL_REPORT, key: 'other', value: 70 }]],
    ['too many values', Array(MAX_REPORTS_PER_EVENT + 1).fill({ ...LEVEL_REPORT, value: 70 })],
]) {
    test(`ignores a report of ${title}`, async (t) => {
        const { hub, addDevice, sendEvent } = await startScriptedDevice(t);
        const device = await addDevice();
        await sendEvent({ type: 'reports', reports: [LEVEL_REPORT] });

        await sendEvent({ type: 'reports', reports });

        assert.deepEqual(hub.getResource(device).state, { level: { percent: 40 } });
    });
}

test("ignores a report that names another device's resource", async (t) => {
    const { hub, addDevice, sendEvent } = await startScriptedDevice(t);
    await addDevice();
    const { id: resourceId, state } = await hub.addSimulatedDevice('dimmer');

    await sendEvent({ type: 'reports', reports: [{ ...LEVEL_REPORT, resourceId, value: 3 }] });

    assert.deepEqual(hub.getResource({ resourceId }).state, state);
});

test('applies a valid report after 300 malformed events', async (t) => {
    const { hub, addDevice, sendEvent } = await startScriptedDevice(t);
    const device = await addDevice();
    const reportsEvent = fc.array(fc.jsonValue()).map((reports) => ({ type: 'reports', reports }));

    for (const event of fc.sample(fc.oneof(fc.jsonValue(), reportsEvent), { seed: 1, numRuns: 300 })) {
        await sendEvent(event);
    }
    await sendEvent({ type: 'reports', reports: [LEVEL_REPORT] });

    assert.deepEqual(hub.getResource(device).state, { level: { percent: 40 } });
});

test("keeps a device's own error code from the app", async (t) => {
    const executeCommand = () => Promise.reject(new IngleError('ACCESS_REVOKED', 'chosen by the device'));
    const { hub, addDevice } = await startScriptedDevice(t, { executeCommand });

    assert.deepEqual(await hub.switchOn(await addDevice()), { status: 'failed', errorCode: 'DEVICE_REFUSED' });
});

test('leaves a command unconfirmed when the connection closes before the response', async (t) => {
    const { hub, addDevice } = await startScriptedDevice(t, { executeCommand: (session) => session.close() });

    assert.equal((await hub.switchOn(await addDevice())).status, 'unconfirmed');
});

test('a device that floods reports', async (t) => {
    const { hub, server, addDevice, sendReports } = await startScriptedDevice(t);
    const device = await addDevice();
    const getStatus = () => ({ online: hub.getResource(device).online, ...hub.getResource(device).state.level });

    await t.test('has a whole burst applied', async () => {
        await sendReports(REPORT_RATES.gateway.burst - 1);
        await sendReports(1, 50);

        assert.deepEqual(getStatus(), { online: true, percent: 50 });
    });

    await t.test('is disconnected at the next report, which is not applied', async () => {
        await sendReports(1, 60);

        assert.deepEqual(getStatus(), { online: false, percent: 50 });
    });

    await t.test('is connected again after 4 minutes and no sooner', async () => {
        const connections = t.mock.method(server, 'openConnection').mock;
        await hub.clock.advanceBy(RATE_LIMIT_RETRY_DELAY_MS - 1);
        assert.equal(connections.callCount(), 0);

        await hub.waitUntilOnline(device);
        await sendReports(MAX_REPORTS_PER_EVENT, 70);

        assert.deepEqual(getStatus(), { online: true, percent: 70 });
    });

    await t.test('gets no new burst from the new connection', async () => {
        await sendReports(REPORT_RATES.gateway.burst / 2);

        assert.equal(getStatus().online, false);
    });
});
