import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as drainMicrotasks } from 'node:timers/promises';
import { SECOND_MS } from '@ingle/domain/durations';
import { createDefinition } from '../../../dev/kit/localDevices.js';
import { parseDefinition } from './definition.js';
import { createDeviceController } from './deviceController.js';

/** Returns a controller on mock timers, whose relay records each value in `relayValues` and then calls `switchRelay`. */
function createTestController(t, switchRelay = () => {}) {
    t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
    t.mock.method(performance, 'now', () => Date.now());
    const relayValues = [];
    const reports = [];

    function handleCommand(isOn) {
        relayValues.push(isOn);
        return switchRelay(isOn);
    }

    const definition = createDefinition('light', {
        'onOff.on': { value: false, handleCommand },
        'level.percent': { min: 10, handleCommand() {} },
        'button.event': {},
    });
    const { attributes } = parseDefinition(definition);
    const controller = createDeviceController({
        attributes,
        logger: { error() {} },
        onReports: (sent) => reports.push(...sent),
    });

    return {
        ...controller,
        relayValues,
        reports,
        setRelay: (value, timeoutSeconds) =>
            controller.executeCommand({ key: 'main', capability: 'onOff', attribute: 'on', value, timeoutSeconds }),
        async advanceSeconds(seconds) {
            await drainMicrotasks();
            t.mock.timers.tick(seconds * SECOND_MS);
            await drainMicrotasks();
        },
    };
}

const createSlowRelay = (seconds) => (isOn) =>
    isOn && new Promise((resolve) => setTimeout(resolve, seconds * SECOND_MS));

test('refuses a command outside the declared range', async (t) => {
    const command = { key: 'main', capability: 'level', attribute: 'percent', value: 5 };

    await assert.rejects(createTestController(t).executeCommand(command), { code: 'VALUE_OUT_OF_RANGE' });
});

test('reports none of several values when one is invalid', (t) => {
    const { reportValues, getValue, reports } = createTestController(t);

    assert.throws(() => reportValues('main', { 'onOff.on': true, 'level.percent': NaN }), { code: 'INVALID_VALUE' });
    assert.deepEqual([getValue('main', 'onOff.on'), reports], [false, []]);
});

test('omits button presses and unknown values from the current state', (t) => {
    const { reportValues, listCurrentReports } = createTestController(t);

    reportValues('main', { 'button.event': '1:press' });

    assert.deepEqual(listCurrentReports(), [{ key: 'main', capability: 'onOff', attribute: 'on', value: false }]);
});

test('ends off when "off" follows a slow "on"', async (t) => {
    const { setRelay, advanceSeconds, getValue } = createTestController(t, createSlowRelay(2));

    await Promise.all([setRelay(true), setRelay(false), advanceSeconds(2)]);

    assert.equal(getValue('main', 'onOff.on'), false);
});

test('drops a command that waited over 10 s for an earlier one', async (t) => {
    const { setRelay, advanceSeconds, relayValues } = createTestController(t, createSlowRelay(11));

    const [, { reason }] = await Promise.allSettled([setRelay(true), setRelay(true), advanceSeconds(11)]);

    assert.deepEqual([reason.code, relayValues], ['DEADLINE_EXCEEDED', [true]]);
});

test('turns a relay off and reports it when its 60 s timeout expires', async (t) => {
    const { setRelay, advanceSeconds, relayValues, reports } = createTestController(t);
    await setRelay(true, 60);

    await advanceSeconds(60);

    assert.deepEqual([relayValues, reports.at(-1).value], [[true, false], false]);
});

test('restarts the timeout when the command is renewed', async (t) => {
    const { setRelay, advanceSeconds, relayValues } = createTestController(t);
    await setRelay(true, 60);
    await advanceSeconds(59);

    await setRelay(true, 60);
    await advanceSeconds(59);

    assert.deepEqual(relayValues, [true, true]);
});

test('cancels the timeout on a command that has none', async (t) => {
    const { setRelay, advanceSeconds, relayValues } = createTestController(t);
    await setRelay(true, 60);

    await setRelay(true);
    await advanceSeconds(60);

    assert.deepEqual(relayValues, [true, true]);
});

test('cancels the timeout when the relay is switched off at the device', async (t) => {
    const { setRelay, advanceSeconds, reportValues, relayValues } = createTestController(t);
    await setRelay(true, 60);

    reportValues('main', { 'onOff.on': false });
    await advanceSeconds(60);

    assert.deepEqual(relayValues, [true]);
});

test('turns off a relay whose "on" handler never returns', async (t) => {
    const { setRelay, advanceSeconds, relayValues } = createTestController(t, (isOn) => isOn && new Promise(() => {}));

    setRelay(true, 60);
    await advanceSeconds(60);

    assert.deepEqual(relayValues, [true, false]);
});

test('retries after 5 s when a timed relay fails to turn off', async (t) => {
    const { setRelay, advanceSeconds, relayValues } = createTestController(
        t,
        (isOn) => isOn || Promise.reject(new Error('stuck')),
    );
    await setRelay(true, 60);

    await advanceSeconds(60);
    await advanceSeconds(5);

    assert.deepEqual(relayValues, [true, false, false]);
});

for (const [title, timeoutSeconds, expectedValues] of [
    ['turns a timed relay off', 60, [true, false]],
    ['leaves an untimed relay on', undefined, [true]],
]) {
    test(`${title} when the device stops`, async (t) => {
        const { setRelay, stop, relayValues } = createTestController(t);
        await setRelay(true, timeoutSeconds);

        await stop();

        assert.deepEqual(relayValues, expectedValues);
    });
}
