import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseReply } from '@ingle/domain/add-ons/reply';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ingle/domain/durations';
import { findAnomalies } from './anomalyWatch.js';
import { createEnergyReport } from './energyReport.js';
import { findRoutines } from './routineFinder.js';

const MONDAY_MS = Date.parse('2027-01-04T00:00:00Z');
const HOUR_COUNT = 14 * 24;

const formatTime = (offsetMs) => new Date(MONDAY_MS + offsetMs).toISOString().slice(0, 19);
const createSeries = (getValue) =>
    Array.from({ length: HOUR_COUNT }, (_, index) => getValue(Math.floor(index / 24), index % 24));
const hours = createSeries((day, hour) => formatTime(day * DAY_MS + hour * HOUR_MS));

/** Returns the result for one resource, validated as `deliverAddOnPayload` does. */
function getResult(computeResult, fields) {
    const resource = { id: 'a', zoneId: null, hourly: {}, changes: [], ...fields };
    return parseReply({ result: computeResult({ hours, resources: [resource] }) }, new Map([['a', resource]])).result;
}

function listAnomalies(getPowerW) {
    return getResult(findAnomalies, { hourly: { powerW: createSeries(getPowerW) } }).anomalies;
}

/** `getMinuteOfDay(day)` gives the time at which a light is switched on, or null for a day on which it is not. */
function listRoutines(getMinuteOfDay) {
    const changes = Array.from({ length: 14 }, (_, day) => day)
        .filter((day) => getMinuteOfDay(day) !== null)
        .map((day) => ({
            at: formatTime(day * DAY_MS + getMinuteOfDay(day) * MINUTE_MS),
            capability: 'onOff',
            attribute: 'on',
            value: true,
        }));
    return getResult(findRoutines, { changes }).routines.map(({ time, days }) => `${time} ${days.join('')}`);
}

for (const computeResult of [createEnergyReport, findAnomalies, findRoutines]) {
    test(`${computeResult.name} reports a home without devices`, () => {
        assert.deepEqual(computeResult({ hours, resources: [] }), { kind: 'noDevices' });
    });
}

test('Energy report totals each week and finds the standby load under daily use', () => {
    const hourly = {
        consumedKwh: createSeries((day) => (day < 7 ? 0.1 : 0.125)),
        powerW: createSeries((day, hour) => (hour < 6 ? 14 : 118)),
    };

    const { weekKwh, previousWeekKwh, standbyW } = getResult(createEnergyReport, { hourly });

    assert.deepEqual([weekKwh, previousWeekKwh, standbyW], [21, 16.8, 14]);
});

test('Energy report does not compare with a week that was measured only in part', () => {
    const hourly = { consumedKwh: createSeries((day) => (day < 3 ? null : 0.1)) };

    assert.equal(getResult(createEnergyReport, { hourly }).previousWeekKwh, null);
});

test('Anomaly watch reports three hours of high power as one anomaly', () => {
    const [{ points, ...anomaly }] = listAnomalies((day, hour) => (day === 13 && hour >= 9 && hour < 12 ? 165 : 42));

    assert.deepEqual(anomaly, {
        resourceId: 'a',
        series: 'powerW',
        startsAt: '2027-01-17T09:00:00',
        hourCount: 3,
        value: 165,
        usualValue: 42,
    });
});

test('Anomaly watch is not misled by one outlier in the baseline', () => {
    assert.equal(listAnomalies((day, hour) => (hour === 9 && { 4: 5000, 13: 165 }[day]) || 42).length, 1);
});

test('Anomaly watch accepts a weekend habit', () => {
    assert.deepEqual(
        listAnomalies((day, hour) => (day % 7 >= 5 && hour === 16 ? 118 : 14)),
        [],
    );
});

test('Anomaly watch reports a usual load at an unusual hour', () => {
    const [{ startsAt }] = listAnomalies((day, hour) => (hour === 20 || (day === 13 && hour === 3) ? 118 : 14));

    assert.equal(startsAt, '2027-01-17T03:00:00');
});

test('Routine finder keeps a weekday routine to weekdays', () => {
    assert.deepEqual(
        listRoutines((day) => (day % 7 < 5 ? 409 + (day % 3) : null)),
        ['06:50 12345'],
    );
});

test('Routine finder finds a daily routine on both sides of midnight', () => {
    assert.deepEqual(
        listRoutines((day) => (day % 2 === 0 ? 1 : 1439)),
        ['00:00 0123456'],
    );
});

test('Routine finder suggests nothing for actions at scattered times', () => {
    assert.deepEqual(
        listRoutines((day) => day * 97),
        [],
    );
});
