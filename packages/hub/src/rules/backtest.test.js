import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@ingle/domain/durations';
import {
    createRule,
    createSchedule,
    HAS_MOTION,
    IS_COLD,
    IS_EMPTY_FOR_10_MIN,
    IS_PRESSED,
} from '@ingle/domain/rules/testing/ruleBuilders';
import fc from 'fast-check';
import { formatTestTime, startRulesHome } from './testing/rulesHome.js';

async function listReplayedTimes(home, fields) {
    const { firingTimes } = await home.testHub.owner.sendRequest('backtestRule', { rule: createRule(fields) });
    return firingTimes.map(formatTestTime);
}

const ruleArbitrary = fc.record({
    conditions: fc.subarray([{ ...IS_COLD, deadband: 1 }, IS_EMPTY_FOR_10_MIN, IS_PRESSED], { minLength: 1 }),
    conditionJoin: fc.constantFrom('all', 'any'),
    delayMin: fc.constantFrom(0, 5),
});

const eventArbitrary = fc.record({
    gapMinutes: fc.integer({ min: 1, max: 12 }),
    applyEvent: fc.constantFrom(
        ...[17, 18.5, 20].map((celsius) => (home) => home.sendReport('room', 'temperature', celsius)),
        ...[true, false].map((isOccupied) => (home) => home.sendReport('motion', 'occupancy', isOccupied)),
        (home) => home.sendReport('remote', 'button', '1:press'),
        (home) => home.setOffline('motion'),
    ),
});

test('a backtest finds the firings that the live rule had', async () => {
    const property = fc.asyncProperty(
        ruleArbitrary,
        fc.array(eventArbitrary, { minLength: 15, maxLength: 25 }),
        async (fields, events) => {
            const home = await startRulesHome(fields);
            for (const { gapMinutes, applyEvent } of events) {
                await home.advanceBeforeTimers(
                    formatTestTime(home.testHub.clock.getWallTimeMs() + gapMinutes * MINUTE_MS),
                );
                applyEvent(home);
            }
            await home.advanceTo('15:00');

            assert.deepEqual(await listReplayedTimes(home, fields), home.listFiringTimes());
        },
    );

    await fc.assert(property, { seed: 4, numRuns: 40 });
});

test('a backtest sends no command and raises no alert', async () => {
    const home = await startRulesHome();

    const replayedTimes = await listReplayedTimes(home, { conditions: [HAS_MOTION], shouldNotifyOwner: true });

    assert.deepEqual(replayedTimes, ['09:00']);
    assert.equal(home.getState('heater').onOff.on, false);
    assert.deepEqual(home.listRuleAlerts(), []);
});

test('a backtest covers the last 7 local days', async () => {
    const home = await startRulesHome();

    const replayedTimes = await listReplayedTimes(home, { schedule: createSchedule('06:30', { days: [1, 2] }) });

    assert.deepEqual(replayedTimes, ['2027-01-05T06:30', '06:30']);
});

test('a condition that was true all week is not a firing at the start of the backtest', async () => {
    const home = await startRulesHome();

    home.stepClockTo('2027-01-25T09:00');

    assert.deepEqual(await listReplayedTimes(home, { conditions: [HAS_MOTION] }), []);
});
