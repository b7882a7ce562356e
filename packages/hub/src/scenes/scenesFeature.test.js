import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND_MS } from '@ingle/domain/durations';
import { createSwitchAction } from '@ingle/domain/rules/testing/ruleBuilders';
import { startRulesHome } from '../rules/testing/rulesHome.js';

const ACTIONS = [createSwitchAction('heater', true), createSwitchAction('light', true)];

async function startHomeWithScene(actions = ACTIONS) {
    const home = await startRulesHome();
    home.testHub.putReplicaDocument('scenes', { id: 'evening', name: 'Evening', actions });
    return home;
}

function runScene(client, actions = ACTIONS) {
    return client.sendRequest('runScene', { sceneId: 'evening', actions });
}

test('lists the failure of one resource and keeps the success of the other', async () => {
    const home = await startHomeWithScene();
    home.setOffline('heater');

    const results = await runScene(home.testHub.owner);

    assert.deepEqual(results, [
        { ...ACTIONS[0], status: 'failed', errorCode: 'DEVICE_OFFLINE' },
        { ...ACTIONS[1], status: 'confirmed' },
    ]);
});

test('a device that does not answer delays no other', async () => {
    const home = await startHomeWithScene();
    const { drivers } = home.testHub.context;
    const { sendCommand } = drivers.get('scenario');
    drivers.set('scenario', { sendCommand: (command) => command.resource.id !== 'heater' && sendCommand(command) });

    runScene(home.testHub.owner);

    assert.equal(home.getState('light').onOff.on, true);
});

test('records the scene as the cause of its changes', async () => {
    const home = await startHomeWithScene();

    await runScene(home.testHub.owner);

    const { entries } = await home.testHub.owner.sendRequest('getHistory', { resourceId: 'light' });
    assert.deepEqual(entries[0].cause, { type: 'scene', id: 'evening', name: 'Evening' });
});

test('a member who controls every resource of a scene receives it and can run it', async () => {
    const home = await startHomeWithScene();
    const member = await home.testHub.connectMember({ resourceIds: ['heater', 'light'], canControl: true });

    const results = await runScene(member, member.getItem('scenes', 'evening').actions);

    assert.deepEqual(
        results.map(({ status }) => status),
        ['confirmed', 'confirmed'],
    );
});

test('a member who controls part of a scene neither receives nor runs it', async () => {
    const home = await startHomeWithScene();
    const member = await home.testHub.connectMember({
        resourceIds: ['heater', 'light'],
        canControl: true,
        viewOnlyIds: ['heater'],
    });

    assert.deepEqual(member.listItems('scenes'), []);
    await assert.rejects(runScene(member, [ACTIONS[1]]), { code: 'PERMISSION_DENIED' });
});

test('a member cannot attribute another action to a scene', async () => {
    const home = await startHomeWithScene();
    const member = await home.testHub.connectMember({ accessMode: 'all', canControl: true });

    await assert.rejects(runScene(member, [createSwitchAction('light', false)]), { code: 'PERMISSION_DENIED' });
});

test('a scene that spans sites is listed with the part of this hub and the count of all actions', async () => {
    const home = await startHomeWithScene([ACTIONS[0], createSwitchAction('officeLamp', true)]);
    const member = await home.testHub.connectMember({ resourceIds: ['heater', 'officeLamp'], canControl: true });

    const { actions, actionCount } = member.getItem('scenes', 'evening');

    assert.deepEqual({ actions, actionCount }, { actions: [ACTIONS[0]], actionCount: 2 });
});

/** The member controls the zones `hall` and `office`, and views `shop`. `officeLamp` is at another site. */
async function startSiteWithZonesMember() {
    const { testHub } = await startRulesHome();
    testHub.putReplicaDocument('zones', { id: 'hall', name: 'Hall', order: 0 });
    await testHub.owner.sendRequest('updateResource', { resourceId: 'heater', zoneId: 'hall' });
    const member = await testHub.connectMember({
        accessMode: 'zones',
        zoneIds: ['hall', 'office', 'shop'],
        viewOnlyIds: ['shop'],
        canControl: true,
    });

    async function putScene(resourceZones) {
        const actions = [ACTIONS[0], createSwitchAction('officeLamp', true)];
        testHub.putReplicaDocument('scenes', { id: 'evening', name: 'Evening', actions, resourceZones });
        await testHub.clock.advanceBy(SECOND_MS);
    }

    await putScene([{ id: 'officeLamp', zoneId: 'office' }]);
    return { member, putScene };
}

test('a zones member who controls the resources at every site receives a scene and can run it', async () => {
    const { member } = await startSiteWithZonesMember();

    const results = await runScene(member, member.getItem('scenes', 'evening').actions);

    assert.deepEqual(results, [{ ...ACTIONS[0], status: 'confirmed' }]);
});

for (const [title, resourceZones] of [
    ['is outside the grant', [{ id: 'officeLamp', zoneId: 'garage' }]],
    ['is view-only', [{ id: 'officeLamp', zoneId: 'shop' }]],
    ['has no recorded zone', []],
]) {
    test(`a zones member neither receives nor runs a scene whose resource at another site ${title}`, async () => {
        const { member, putScene } = await startSiteWithZonesMember();

        await putScene(resourceZones);

        assert.deepEqual(member.listItems('scenes'), []);
        await assert.rejects(runScene(member, [ACTIONS[0]]), { code: 'PERMISSION_DENIED' });
    });
}
