import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ingle/domain/durations';
import { createTestClock, TEST_START_MS } from '../testing/testClock.js';
import { startTestHub } from '../testing/testHub.js';

const POWER_SERIES = { resourceId: 'meter1', capability: 'meter', attribute: 'powerW' };

/** Starts a hub with a meter that has only `attribute`. */
async function startWithMeter(attribute, options) {
    const testHub = await startTestHub(options);
    const { context, clock, owner } = testHub;
    const resources = [{ id: 'meter1', category: 'meter', constraints: { meter: { [attribute]: {} } } }];
    await context.devices.addDevice({ kind: 'zigbee', name: 'Meter', resources });
    return {
        ...testHub,
        getEnergy: (period) => owner.sendRequest('getEnergy', { resourceIds: ['meter1'], period }),
        async reportValues(values, intervalMs) {
            for (const value of values) {
                context.registry.applyReports([{ ...POWER_SERIES, attribute, value }]);
                await clock.advanceBy(intervalMs);
            }
        },
    };
}

for (const [title, totalsKwh, expectedKwh] of [
    ['a glitch', [55, 0, 55.2], 0.2],
    ['a repeated glitch', [55, 0, 0, 55.2], 0.2],
    ['a reset', [55, 0, 0.1, 0.3], 0.3],
    ['an upward glitch', [55, 6553.5, 55.2], 0.2],
]) {
    test(`meter totals of ${totalsKwh.join(', ')} are ${expectedKwh} kWh (${title})`, async () => {
        const { reportValues, getEnergy } = await startWithMeter('energyKwh');

        await reportValues(totalsKwh, 40 * MINUTE_MS);

        assert.equal((await getEnergy('day')).totalKwh, expectedKwh);
    });
}

test('derives energy from a meter that reports only power', async () => {
    const { reportValues, getEnergy } = await startWithMeter('powerW');

    await reportValues([1000, 0], 30 * MINUTE_MS);

    assert.equal((await getEnergy('day')).totalKwh, 0.5);
});

test('splits energy at local midnight in a time zone with a half-hour offset', async () => {
    const clock = createTestClock(Date.parse('2027-01-11T23:30:00+05:30'));
    const { reportValues, getEnergy } = await startWithMeter('energyKwh', { clock, timeZone: 'Asia/Kolkata' });

    await reportValues([10, 11, 13], 20 * MINUTE_MS);
    await clock.advanceBy(2 * HOUR_MS);

    assert.deepEqual(
        (await getEnergy('week')).buckets.map(({ kwh }) => kwh),
        [0, 0, 0, 0, 0, 1, 2],
    );
});

test('the day that DST ends has 25 hourly buckets', async () => {
    const clock = createTestClock(Date.parse('2027-10-31T12:00Z'));
    const { getEnergy } = await startWithMeter('energyKwh', { clock, timeZone: 'Europe/London' });

    assert.equal((await getEnergy('day')).buckets.length, 25);
});

test("weights an hour's mean by how long each value held", async () => {
    const { reportValues, clock, owner } = await startWithMeter('powerW');
    await reportValues([2000, 0], 6 * MINUTE_MS);
    await clock.advanceBy(HOUR_MS);

    const { points } = await owner.sendRequest('getSeries', { ...POWER_SERIES, period: 'week' });

    assert.deepEqual(
        points.map(({ value }) => value),
        [200, 0],
    );
});

test('keeps the hourly aggregate of readings that expired after 30 days', async () => {
    const { reportValues, clock, context } = await startWithMeter('powerW');
    await reportValues([100], 0);

    clock.runTimersUntil(TEST_START_MS + 31 * DAY_MS);

    const range = [TEST_START_MS, TEST_START_MS + HOUR_MS];
    assert.deepEqual(context.history.getReadings(POWER_SERIES, ...range), []);
    assert.equal(context.history.getHourlyAggregates(POWER_SERIES, ...range)[0].mean, 100);
});

test('a clock that is 10 years ahead for an hour expires no reading', async () => {
    const { reportValues, clock, context } = await startWithMeter('powerW');
    await reportValues([100], HOUR_MS);

    clock.stepWallTime(3650 * DAY_MS);
    await clock.advanceBy(HOUR_MS);

    assert.equal(context.history.getReadings(POWER_SERIES, 0, TEST_START_MS + 1).length, 1);
});

test('pages the history newest first, with no entry twice', async () => {
    const { owner, reportValues } = await startWithMeter('powerW');
    await reportValues([1, 2, 3], 0);

    const firstPage = await owner.sendRequest('getHistory', { resourceId: 'meter1', limit: 2 });
    const secondPage = await owner.sendRequest('getHistory', { resourceId: 'meter1', cursor: firstPage.nextCursor });

    assert.deepEqual(
        [...firstPage.entries, ...secondPage.entries].map(({ value }) => value),
        [3, 2, 1],
    );
    assert.equal(secondPage.nextCursor, null);
});

async function startWithUnlockByGuest() {
    const { owner, addSimulatedDevice, connectMember } = await startTestHub();
    const { id: resourceId } = await addSimulatedDevice('lock');
    const guest = await connectMember({ displayName: 'Dog walker', resourceIds: [resourceId], canControl: true });
    await guest.executeCommand({ resourceId, capability: 'lock', value: false });
    await owner.executeCommand({ resourceId, capability: 'lock', value: true });
    return { owner, guest, resourceId };
}

test('names the member who caused a change', async () => {
    const { owner, resourceId } = await startWithUnlockByGuest();

    const { entries } = await owner.sendRequest('getHistory', { resourceId });

    assert.deepEqual(entries[1].cause, { type: 'member', id: 'member', name: 'Dog walker' });
});

test("a partial grant shows only the member's own actions", async () => {
    const { guest, resourceId } = await startWithUnlockByGuest();

    const { entries } = await guest.sendRequest('getHistory', { resourceId });

    assert.deepEqual(
        entries.map(({ value }) => value),
        [false],
    );
});

test('a partial grant shows no chart', async () => {
    const { guest, resourceId } = await startWithUnlockByGuest();

    const request = guest.sendRequest('getSeries', { resourceId, capability: 'battery', period: 'day' });

    await assert.rejects(request, { code: 'PERMISSION_DENIED' });
});
