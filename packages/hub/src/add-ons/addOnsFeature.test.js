import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPayload } from '@ingle/domain/add-ons/payload';
import { SCOPES } from '@ingle/domain/add-ons/scopes';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { createSimulatedFeature } from '../simulated/simulatedFeature.js';
import { startTestHub } from '../testing/testHub.js';
import { createAddOnsFeature } from './addOnsFeature.js';
import { putInstallation, removeInstallations } from './testing/testInstallation.js';

const RESULT = { kind: 'notes', notes: [] };
const UNCONFIRMED = 'ADD_ON_DELIVERY_UNCONFIRMED';

/** Starts a hub whose cloud records each delivery in `calls` and answers with `createOutcome(addOnId)`. */
async function startHome(options) {
    async function callFunction(name, { addOnId, homeData }) {
        if (name !== 'deliverAddOnPayload') {
            return {};
        }
        const payload = createPayload(homeData, { grantedScopes: SCOPES, idKey: '1'.repeat(64) });
        home.calls.push({ homeData, payload });
        return { payload, ...(await home.createOutcome(addOnId)) };
    }

    const features = [createSimulatedFeature, createAddOnsFeature];
    const home = await startTestHub({ features, cloud: { callFunction }, ...options });
    return Object.assign(home, {
        calls: [],
        createOutcome: () => ({ result: RESULT, commands: [] }),
        getRecord: (addOnId = 'report') => home.owner.getItem('addOnRecords', `hub1_${addOnId}`),
        async installAddOn(fields) {
            const installation = putInstallation(home, fields);
            await home.clock.advanceBy(SECOND_MS);
            return installation;
        },
        async sendRequest(method, params) {
            const [result] = await Promise.all([
                home.owner.sendRequest(method, params),
                home.clock.advanceBy(SECOND_MS),
            ]);
            return result;
        },
    });
}

test('sends only the granted capabilities out of the home, without names', async () => {
    const home = await startHome();
    await home.addSimulatedDevice('socket', { name: 'Alex' });
    await home.addSimulatedDevice('lock');

    await home.installAddOn({ history: { dayCount: 1, changes: 'all' } });

    const [{ homeData }] = home.calls;
    assert.deepEqual(
        homeData.resources.map(({ capabilities }) => capabilities),
        [['meter']],
    );
    assert.doesNotMatch(JSON.stringify(homeData), /Alex|onOff/);
});

test('keeps the result and the exact payload across a restart', async () => {
    const home = await startHome();
    await home.addSimulatedDevice('socket');
    await home.installAddOn();

    await home.restart();

    const { result, deliveries } = home.getRecord();
    assert.deepEqual(result, RESULT);
    assert.deepEqual(
        await home.sendRequest('getAddOnPayload', { deliveryId: deliveries[0].id }),
        home.calls[0].payload,
    );
});

test('runs every 6 h, and a restart adds no run', async () => {
    const home = await startHome();
    await home.installAddOn({ intervalHours: 6 });

    await home.restart();
    await home.clock.advanceBy(13 * HOUR_MS);

    assert.equal(home.calls.length, 3);
});

test('keeps the last result after a failure, and retries after 5 min and then 10 min', async () => {
    const home = await startHome();
    await home.installAddOn();
    home.createOutcome = () => Promise.reject(new IngleError('CLOUD_UNREACHABLE', 'offline'));

    await home.sendRequest('runAddOn', { addOnId: 'report' });
    await home.clock.advanceBy(16 * MINUTE_MS);

    const { result, errorCode } = home.getRecord();
    assert.deepEqual([result, errorCode, home.calls.length], [RESULT, 'CLOUD_UNREACHABLE', 4]);
});

test('logs deliveries whose response was lost as one unconfirmed entry, with their data', async () => {
    const home = await startHome();
    await home.addSimulatedDevice('socket');
    home.createOutcome = () => Promise.reject(new IngleError('CLOUD_UNREACHABLE', 'connection reset'));

    await home.installAddOn();
    await home.clock.advanceBy(16 * MINUTE_MS);

    const [delivery, ...olderDeliveries] = home.getRecord().deliveries;
    const { resources } = await home.sendRequest('getAddOnPayload', { deliveryId: delivery.id });
    assert.deepEqual([delivery.errorCode, delivery.attemptCount, olderDeliveries], [UNCONFIRMED, 3, []]);
    assert.deepEqual(resources[0].state, home.calls[2].payload.resources[0].state);
});

test('logs a delivery that a power cut interrupted as unconfirmed', async () => {
    const home = await startHome();
    home.createOutcome = () => new Promise(() => home.crash());
    await home.installAddOn();

    await home.start();

    assert.equal(home.getRecord().deliveries[0].errorCode, UNCONFIRMED);
});

test('does not log a delivery that the function refused', async () => {
    const home = await startHome();
    home.createOutcome = () => Promise.reject(new IngleError('ADD_ON_RATE_LIMITED', 'refused'));

    await home.installAddOn();

    assert.deepEqual([home.getRecord().errorCode, home.getRecord().deliveries], ['ADD_ON_RATE_LIMITED', []]);
});

test('sends nothing while it cannot store the log', async (context) => {
    const home = await startHome();
    context.mock.method(home.store, 'commit', () => assert.fail('disk full'));

    await home.installAddOn();

    assert.deepEqual([home.getRecord().errorCode, home.calls], ['STORAGE_FAILED', []]);
});

test('an add-on that never answers delays neither a command nor another add-on', async () => {
    const home = await startHome();
    const lamp = await home.addSimulatedDevice('switch');
    home.createOutcome = (addOnId) => (addOnId === 'slow' ? new Promise(() => {}) : { result: RESULT, commands: [] });
    await home.installAddOn({ id: 'slow' });

    await home.installAddOn();
    const { status } = await home.sendRequest('executeCommand', {
        resourceId: lamp.id,
        capability: 'onOff',
        value: true,
    });

    assert.deepEqual([status, home.getRecord().result], ['confirmed', RESULT]);
});

test('joins a run that is in progress', async () => {
    const home = await startHome();
    await home.installAddOn();

    await Promise.all([1, 2].map(() => home.owner.sendRequest('runAddOn', { addOnId: 'report' })));

    assert.equal(home.calls.length, 2);
});

test('withdrawing every scope discards the result and stops the runs', async () => {
    const home = await startHome();
    const installation = await home.installAddOn();

    await home.installAddOn({ ...installation, grantedScopes: [] });
    await home.clock.advanceBy(DAY_MS);

    assert.deepEqual([home.getRecord().result, home.calls.length], [null, 1]);
});

test('uninstalling stops the runs and erases the result and the log', async () => {
    const home = await startHome();
    await home.installAddOn();
    const deliveryId = home.getRecord().deliveries[0].id;

    removeInstallations(home);
    await home.clock.advanceBy(DAY_MS);

    assert.deepEqual([home.getRecord(), home.calls.length], [undefined, 1]);
    await assert.rejects(home.sendRequest('getAddOnPayload', { deliveryId }), { code: 'NOT_FOUND' });
});

test('deletes the oldest payload when the log is full', async () => {
    const home = await startHome({ kind: 'embedded' });
    await home.installAddOn({ intervalHours: 1 });
    const deliveryId = home.getRecord().deliveries[0].id;

    await home.clock.advanceBy(3 * HOUR_MS);

    assert.equal(home.getRecord().deliveries.length, 3);
    await assert.rejects(home.sendRequest('getAddOnPayload', { deliveryId }), { code: 'NOT_FOUND' });
});

test('records a command in a reply with the add-on as its cause', async () => {
    const home = await startHome();
    const { id: resourceId } = await home.addSimulatedDevice('switch');
    home.createOutcome = () => ({ result: RESULT, commands: [{ resourceId, capability: 'onOff', value: true }] });

    await home.installAddOn({ grantedScopes: ['lighting', 'control'] });

    const [{ value, cause }] = (await home.sendRequest('getHistory', { resourceId })).entries;
    assert.deepEqual([value, cause], [true, { type: 'addOn', id: 'report', name: 'Report' }]);
});

for (const [title, model, capability, value, grantedScopes] of [
    ['without the control scope', 'switch', 'onOff', true, ['lighting']],
    ['outside the other granted scopes', 'socket', 'onOff', true, ['energy', 'control']],
    ['to a lock, with every scope granted', 'lock', 'lock', false, SCOPES],
    ['to a keypad, with every scope granted', 'keypad', 'keypad', 'armedAway', SCOPES],
]) {
    test(`refuses a command ${title}`, async () => {
        const home = await startHome();
        const { id: resourceId } = await home.addSimulatedDevice(model);
        await home.installAddOn({ runtime: 'phone', grantedScopes });

        const result = await home.sendRequest('executeAddOnCommand', {
            addOnId: 'report',
            action: { resourceId, capability, value },
        });

        assert.deepEqual(result, { status: 'failed', errorCode: 'ADD_ON_SCOPE_DENIED' });
    });
}

test('shows a member with full access no record and no preview', async () => {
    const home = await startHome();
    await home.installAddOn();

    const member = await home.connectMember({ accessMode: 'all', canControl: true });

    assert.deepEqual(member.listItems('addOnRecords'), []);
    await assert.rejects(member.sendRequest('previewAddOnPayload', {}), { code: 'PERMISSION_DENIED' });
});
