import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validateAction } from './actions.js';

const THERMOSTAT = {
    capabilities: ['thermostat'],
    constraints: {
        thermostat: { heatSetpointC: { min: 5, max: 30 }, mode: { values: ['off', 'heat'] }, operatingState: {} },
    },
};

const CASES = [
    ['a mode that the device lacks', { attribute: 'mode', value: 'cool' }, 'INVALID_VALUE'],
    ['a number given as text', { value: '21' }, 'INVALID_VALUE'],
    ['a read-only attribute', { attribute: 'operatingState', value: 'idle' }, 'READ_ONLY_ATTRIBUTE'],
    ['an attribute that the device lacks', { attribute: 'coolSetpointC', value: 24 }, 'UNSUPPORTED_ATTRIBUTE'],
    ['an inherited property as the attribute', { attribute: 'constructor', value: 1 }, 'UNSUPPORTED_ATTRIBUTE'],
];

for (const [title, action, code] of CASES) {
    test(`rejects ${title}`, () => {
        assert.throws(() => validateAction({ capability: 'thermostat', ...action }, THERMOSTAT), { code });
    });
}

test("rejects a setpoint outside the device's range, and gives the range", () => {
    assert.throws(() => validateAction({ capability: 'thermostat', value: 31 }, THERMOSTAT), {
        code: 'VALUE_OUT_OF_RANGE',
        details: { min: 5, max: 30 },
    });
});
