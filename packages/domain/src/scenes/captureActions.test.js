import assert from 'node:assert/strict';
import { test } from 'node:test';
import { captureActions } from './captureActions.js';

function captureValues(state) {
    const listAttributes = (values) => Object.fromEntries(Object.keys(values).map((attribute) => [attribute, {}]));
    const constraints = Object.fromEntries(
        Object.entries(state).map(([capability, values]) => [capability, listAttributes(values)]),
    );
    const actions = captureActions({ id: 'device', capabilities: Object.keys(state), constraints, state });
    return Object.fromEntries(actions.map(({ attribute, value }) => [attribute, value]));
}

test('a light that is on is captured with its level and colour', () => {
    const state = { onOff: { on: true }, level: { percent: 40 }, colour: { hex: '#ff0000', temperatureK: 2700 } };

    assert.deepEqual(captureValues(state), { on: true, percent: 40, hex: '#ff0000' });
});

test('a light that is off is captured without its level, which would turn it on', () => {
    assert.deepEqual(captureValues({ onOff: { on: false }, level: { percent: 40 } }), { on: false });
});

test('a thermostat is captured with only the setpoint of its mode', () => {
    const state = { thermostat: { mode: 'cool', heatSetpointC: 20, coolSetpointC: 24, operatingState: 'idle' } };

    assert.deepEqual(captureValues(state), { mode: 'cool', coolSetpointC: 24 });
});

test('an unlocked lock is never captured', () => {
    assert.deepEqual(captureValues({ lock: { locked: false } }), {});
});
