import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { startTestHub } from '../testing/testHub.js';
import { createInclusionFeature } from './inclusionFeature.js';

const RELAY = { key: 'main', category: 'switch', constraints: { onOff: { on: {} } } };
const NODE = { address: 'node1', status: 'ready', isSleepy: false, resources: [RELAY] };
const NETWORK = { id: 'network1', name: 'Home', ownerId: 'owner', planTier: 'free', deviceLimit: 10 };

/** Starts a hub whose Zigbee adapter is a stub. The gateway's tests cover the real libraries. */
async function startRadio({ connectAdapter, ...hubOptions } = {}) {
    const radio = { isPermittingJoin: false, isAsleep: false, writes: [] };
    const connection = {
        startInclusion: async () => (radio.isPermittingJoin = true),
        stopInclusion: async () => (radio.isPermittingJoin = false),
        getNodeState: () => ({ online: true, values: [{ key: 'main', capability: 'onOff', value: false }] }),
        announceNodes() {},
        close: async () => {},
        async writeValue(address, { value }) {
            if (radio.isAsleep) {
                throw new IngleError('DEVICE_ASLEEP', `address=${address} is asleep`);
            }
            radio.writes.push(value);
        },
    };
    async function connectStub({ listener }) {
        await connectAdapter?.();
        radio.listener = listener;
        return connection;
    }
    const features = [(context) => createInclusionFeature(context, { zigbee: connectStub })];
    const testHub = await startTestHub({ features, ...hubOptions });
    await testHub.clock.advanceBy(0);

    return Object.assign(radio, {
        testHub,
        sendRequest: (method, params) => testHub.owner.sendRequest(method, { kind: 'zigbee', ...params }),
        async getItem() {
            await testHub.clock.advanceBy(0);
            return testHub.owner.getItem('radios', 'hub1-zigbee');
        },
        setUpNode(fields) {
            radio.listener.onNodeUpdated({ ...NODE, ...fields });
            return radio.sendRequest('setUpNode', { address: NODE.address, name: 'Lamp', zoneId: 'hall' });
        },
    });
}

test('starts without waiting for an adapter', async () => {
    const { testHub } = await startRadio({ connectAdapter: () => new Promise(() => {}) });

    assert.deepEqual(
        testHub.owner.listItems('radios').map(({ status }) => status),
        ['connecting', 'notConfigured'],
    );
});

test('retries a missing adapter until it appears', async () => {
    let isPluggedIn = false;
    const radio = await startRadio({ connectAdapter: () => isPluggedIn || Promise.reject(new Error('ENOENT')) });
    await radio.testHub.clock.advanceBy(10 * MINUTE_MS);
    await assert.rejects(radio.sendRequest('startInclusion'), { code: 'RADIO_UNAVAILABLE' });

    isPluggedIn = true;
    await radio.testHub.clock.advanceBy(30 * SECOND_MS);

    assert.equal((await radio.getItem()).status, 'ready');
});

test('ends inclusion after 60 s', async () => {
    const radio = await startRadio();
    await radio.sendRequest('startInclusion');

    await radio.testHub.clock.advanceBy(59 * SECOND_MS);
    assert.equal(radio.isPermittingJoin, true);
    await radio.testHub.clock.advanceBy(SECOND_MS);

    assert.equal(radio.isPermittingJoin, false);
    assert.equal((await radio.getItem()).isIncluding, false);
});

test('refuses to start inclusion at the device limit', async () => {
    const radio = await startRadio();
    radio.testHub.putReplicaDocument('network', { ...NETWORK, deviceCount: 10 });

    await assert.rejects(radio.sendRequest('startInclusion'), { code: 'DEVICE_LIMIT_REACHED' });

    assert.equal(radio.isPermittingJoin, false);
});

test('keeps a node pending when the server refuses its plan slot', async () => {
    const cloud = { callFunction: () => Promise.reject(new IngleError('DEVICE_LIMIT_REACHED', 'limit=10')) };
    const radio = await startRadio({ cloud });

    await assert.rejects(radio.setUpNode(), { code: 'DEVICE_LIMIT_REACHED' });

    assert.deepEqual(
        (await radio.getItem()).nodes.map(({ status }) => status),
        ['ready'],
    );
});

test('makes one device, with its name, zone and state, of concurrent set-up requests', async () => {
    const radio = await startRadio();

    await Promise.all([radio.setUpNode(), radio.setUpNode()]);

    assert.deepEqual(
        radio.testHub.owner.listItems('resources').map(({ name, zoneId, state }) => ({ name, zoneId, state })),
        [{ name: 'Lamp', zoneId: 'hall', state: { onOff: { on: false } } }],
    );
    assert.deepEqual((await radio.getItem()).nodes, []);
});

test('accepts a PIN typed with spaces, and keeps asking after a short one', async () => {
    const radio = await startRadio();
    const pin = radio.listener.onPinRequest('-11111-22222');

    await assert.rejects(radio.sendRequest('submitSecurityPin', { pin: '123' }), { code: 'INVALID_REQUEST' });
    await radio.sendRequest('submitSecurityPin', { pin: ' 01 234 ' });

    assert.equal(await pin, '01234');
});

test('hides radios from a member and refuses their requests', async () => {
    const { testHub } = await startRadio();
    const member = await testHub.connectMember({ accessMode: 'all', canControl: true });

    await assert.rejects(member.sendRequest('startInclusion', { kind: 'zigbee' }), { code: 'PERMISSION_DENIED' });

    assert.deepEqual(member.listItems('radios'), []);
});

test('removes a device without its adapter only when forced', async () => {
    const radio = await startRadio();
    const { deviceId } = await radio.setUpNode();
    radio.listener.onDisconnect(new Error('Port closed'));

    await assert.rejects(radio.sendRequest('removeDevice', { deviceId }), { code: 'RADIO_UNAVAILABLE' });
    await radio.sendRequest('removeDevice', { deviceId, isForced: true });

    assert.deepEqual(radio.testHub.owner.listItems('resources'), []);
});

test('keeps a resource that a later interview no longer lists', async () => {
    const radio = await startRadio();
    await radio.setUpNode({ resources: [RELAY, { ...RELAY, key: 'second' }] });

    radio.listener.onNodeUpdated(NODE);

    assert.equal(radio.testHub.context.registry.listResources().length, 2);
});

test('does not give an excluded node’s device to the next node with its address', async () => {
    const radio = await startRadio();
    const { resourceId } = await radio.setUpNode();

    radio.listener.onNodeRemoved(NODE.address, { isAddressReusable: true });
    radio.listener.onNodeUpdated(NODE);
    radio.listener.onAvailability(NODE.address, true);

    assert.equal((await radio.getItem()).nodes.length, 1);
    assert.equal(radio.testHub.owner.getItem('resources', resourceId).online, false);
});

test('discards queued writes when a sleeping device goes offline', async () => {
    const radio = await startRadio();
    const { resourceId } = await radio.setUpNode({ isSleepy: true });
    radio.isAsleep = true;
    const result = await radio.testHub.owner.executeCommand({ resourceId, capability: 'onOff', value: true });

    radio.listener.onAvailability(NODE.address, false);
    radio.isAsleep = false;
    await radio.listener.onAwake(NODE.address);

    assert.equal(result.status, 'queued');
    assert.deepEqual(radio.writes, []);
});
