import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import { createSwitchAction, createSwitchCondition } from '@ingle/domain/rules/testing/ruleBuilders';
import { COMMAND_TIMEOUT_MS } from '../devices/pendingCommands.js';
import { startRulesHome } from './testing/rulesHome.js';

const REPORT_COUNT = 30;

function createToggleRule(id, isOn, fields) {
    return {
        id,
        name: id,
        conditions: [createSwitchCondition('light', isOn)],
        actions: [createSwitchAction('light', !isOn)],
        ...fields,
    };
}

function createLevelRule(level) {
    const reference = { resourceId: 'light', capability: 'level' };
    return {
        id: `rule${level}`,
        conditions: [{ ...reference, op: 'eq', value: level }],
        actions: [{ ...reference, value: level + 1 }],
    };
}

function createPowerRule(op, isOn) {
    return {
        id: op,
        conditions: [{ resourceId: 'heater', capability: 'meter', op, value: 100 }],
        actions: [createSwitchAction('heater', isOn)],
    };
}

/** Passes each command to `handleCommand(command, confirmCommand)` instead of confirming it at once. */
function wrapDriver(home, handleCommand) {
    const { drivers } = home.testHub.context;
    const { sendCommand } = drivers.get('scenario');
    drivers.set('scenario', { sendCommand: (command) => handleCommand(command, () => sendCommand(command)) });
}

async function sendAlternatingReports(home, intervalMs, getReportArguments) {
    for (let index = 0; index < REPORT_COUNT; index += 1) {
        await home.testHub.clock.advanceBy(intervalMs);
        home.sendReport(...getReportArguments(index % 2 === 0));
    }
}

test('a loop stops after 10 firings, and an alert names its rules', async () => {
    const home = await startRulesHome(createToggleRule('off', true), createToggleRule('on', false));

    assert.equal(home.listFiringTimes().length, 10);
    assert.deepEqual(
        home.listRuleAlerts().map(({ reason, details }) => [reason, details.ruleNames]),
        [['chainStopped', ['on', 'off']]],
    );
});

for (const delayMs of [200, COMMAND_TIMEOUT_MS + 5000]) {
    test(`a loop through a device that confirms after ${delayMs} ms stops too`, async () => {
        const home = await startRulesHome();
        wrapDriver(home, (command, confirmCommand) => home.testHub.clock.startTimer(delayMs, confirmCommand));

        [createToggleRule('off', true), createToggleRule('on', false)].forEach(home.saveRule);
        await home.advanceTo('09:10');

        assert.equal(home.listFiringTimes().length, 10);
    });
}

test('a loop through the power reading that follows each command stops', async () => {
    const home = await startRulesHome();
    wrapDriver(home, ({ value }, confirmCommand) => {
        confirmCommand();
        home.testHub.clock.startTimer(3000, () => home.sendReport('heater', 'meter', value ? 2000 : 0));
    });

    [createPowerRule('gt', false), createPowerRule('lt', true)].forEach(home.saveRule);
    await home.advanceTo('09:10');

    assert.equal(home.listFiringTimes().length, 10);
});

test('power readings a minute after each command are not a chain', async () => {
    const home = await startRulesHome(createPowerRule('gt', false), createPowerRule('lt', true));

    await sendAlternatingReports(home, MINUTE_MS, (isEven) => ['heater', 'meter', isEven ? 2000 : 0]);

    assert.equal(home.listFiringTimes().length, 1 + REPORT_COUNT);
});

test('switching a device by hand in quick succession is not a chain', async () => {
    const home = await startRulesHome(
        ...[true, false].map((isOn) =>
            createToggleRule(String(isOn), isOn, { actions: [createSwitchAction('light', isOn)] }),
        ),
    );

    await sendAlternatingReports(home, SECOND_MS, (isEven) => ['light', 'onOff', isEven]);

    assert.equal(home.listFiringTimes().length, 1 + REPORT_COUNT);
});

test('one rule that dims a light each time it is switched on is not a chain', async () => {
    const actions = [{ resourceId: 'light', capability: 'level', value: 50 }];
    const home = await startRulesHome({ conditions: [createSwitchCondition('light', true)], actions });

    await sendAlternatingReports(home, SECOND_MS, (isEven) => ['light', 'onOff', isEven]);

    assert.equal(home.listFiringTimes().length, REPORT_COUNT / 2);
});

test('a chain of exactly 10 firings completes without an alert', async () => {
    const home = await startRulesHome(...[1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map(createLevelRule));

    home.sendReport('light', 'level', 1);

    assert.equal(home.getState('light').level.percent, 11);
    assert.deepEqual(home.listRuleAlerts(), []);
});

test('a wait starts a new chain', async () => {
    const home = await startRulesHome(createToggleRule('off', true, { delayMin: 1 }), createToggleRule('on', false));

    await home.advanceTo('09:10');

    assert.equal(home.listFiringTimes().length, 21);
});

test('a loop that branches at every firing is bounded', async () => {
    const actions = [true, false, true, false, true, false].map((isOn) => createSwitchAction('light', isOn));

    const home = await startRulesHome(createToggleRule('flicker', false, { actions }));

    assert.equal(home.listFiringTimes().length, 500);
});
