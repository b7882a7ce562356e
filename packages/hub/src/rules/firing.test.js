import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { EVERY_DAY } from '@ingle/domain/rules/schedule';
import { HAS_MOTION, IS_COLD, IS_EMPTY_FOR_10_MIN, IS_PRESSED } from '@ingle/domain/rules/testing/ruleBuilders';
import { startRulesHome } from './testing/rulesHome.js';

describe('arming', () => {
    const activeWindow = { startTime: '08:00', endTime: '11:00', days: EVERY_DAY };

    test('a rule that is already true fires on save', async () => {
        const home = await startRulesHome({ conditions: [HAS_MOTION] });

        assert.equal(home.getState('heater').onOff.on, true);
    });

    test('a restart does not fire it again', async () => {
        const home = await startRulesHome({ conditions: [HAS_MOTION], activeWindow });

        await home.stopHub();
        await home.startHubAt('10:00');

        assert.deepEqual(home.listFiringTimes(), ['09:00']);
    });

    test('a window that closed while the hub was down rearms it', async () => {
        const home = await startRulesHome({ conditions: [HAS_MOTION], activeWindow });

        await home.stopHub();
        await home.startHubAt('2027-01-12T10:00');

        assert.deepEqual(home.listFiringTimes(), ['09:00', '2027-01-12T10:00']);
    });
});

describe('delays', () => {
    /** The deadline is 09:10. */
    async function startDelay(fields) {
        const home = await startRulesHome({ conditions: [IS_COLD], delayMin: 10, ...fields });
        home.sendReport('room', 'temperature', 17);
        return home;
    }

    test('a false result at the deadline cancels and rearms', async () => {
        const home = await startDelay();

        home.sendReport('room', 'temperature', 19);
        await home.advanceTo('09:20');
        home.sendReport('room', 'temperature', 17);
        await home.advanceTo('10:00');

        assert.deepEqual(await home.summarizeLog(), ['09:10 cancelled conditions', '09:30 fired delay']);
    });

    test('an undetermined result defers the decision until the value returns', async () => {
        const home = await startDelay();

        home.setOffline('room');
        await home.advanceTo('12:00');
        home.sendReport('room', 'temperature', 17);

        assert.deepEqual(home.listFiringTimes(), ['12:00']);
    });

    test('a deadline that passed during downtime is cancelled if the result is then false', async () => {
        const home = await startDelay();

        await home.stopHub();
        home.sendReport('room', 'temperature', 19);
        await home.startHubAt('09:30');

        assert.deepEqual(await home.summarizeLog(), ['09:30 cancelled conditions']);
    });

    test('a deadline outside the window is cancelled', async () => {
        const home = await startDelay({ activeWindow: { startTime: '08:00', endTime: '09:10', days: EVERY_DAY } });

        await home.advanceTo('10:00');

        assert.deepEqual(await home.summarizeLog(), ['09:10 cancelled outsideWindow']);
    });
});

describe('buttons', () => {
    /** The deadline is 09:10. */
    async function startDelayedPress() {
        const home = await startRulesHome({ conditions: [IS_PRESSED, HAS_MOTION], delayMin: 10 });
        home.sendReport('remote', 'button', '1:press');
        return home;
    }

    test('each matching press fires, and no other', async () => {
        const home = await startRulesHome({ conditions: [IS_PRESSED] });

        ['1:press', '1:press', '2:press'].forEach((event) => home.sendReport('remote', 'button', event));

        assert.equal(home.listFiringTimes().length, 2);
    });

    test('an earlier press does not count when another condition becomes true', async () => {
        const home = await startRulesHome({ conditions: [IS_PRESSED, IS_COLD] });

        home.sendReport('remote', 'button', '1:press');
        home.sendReport('room', 'temperature', 17);

        assert.deepEqual(home.listFiringTimes(), []);
    });

    test('a press counts at the instant at which another condition reaches its duration', async () => {
        const home = await startRulesHome({ conditions: [IS_PRESSED, IS_EMPTY_FOR_10_MIN] });
        home.sendReport('motion', 'occupancy', false);
        await home.advanceBeforeTimers('09:10');

        home.sendReport('remote', 'button', '1:press');

        assert.deepEqual(home.listFiringTimes(), ['09:10']);
    });

    test('a press rearms a rule that another condition holds true', async () => {
        const home = await startRulesHome({ conditions: [IS_PRESSED, HAS_MOTION], conditionJoin: 'any' });
        await home.advanceTo('09:05');

        home.sendReport('remote', 'button', '1:press');

        assert.deepEqual(home.listFiringTimes(), ['09:00', '09:05']);
    });

    test('a second press does not restart the delay', async () => {
        const home = await startDelayedPress();
        await home.advanceTo('09:05');

        home.sendReport('remote', 'button', '1:press');
        await home.advanceTo('10:00');

        assert.deepEqual(home.listFiringTimes(), ['09:10']);
    });

    test('a delayed press still counts 5 min after its deadline', async () => {
        const home = await startDelayedPress();

        await home.stopHub();
        await home.startHubAt('09:15');

        assert.deepEqual(home.listFiringTimes(), ['09:15']);
    });

    test('a delayed press expires after that', async () => {
        const home = await startDelayedPress();

        home.setOffline('motion');
        await home.advanceTo('09:16');
        home.sendReport('motion', 'occupancy', true);

        assert.deepEqual(
            (await home.getLog()).map(({ reason }) => reason),
            ['pressExpired'],
        );
    });

    test('a press after an expired one gets its own delay', async () => {
        const home = await startDelayedPress();
        await home.stopHub();
        home.setOffline('remote');
        await home.startHubAt('10:00');

        home.sendReport('remote', 'button', '1:press');
        await home.advanceTo('11:00');

        assert.deepEqual(home.listFiringTimes(), ['10:10']);
    });
});
