import { MINUTE_MS } from '@ingle/domain/durations';
import { describeStatus } from './describeStatus';
import { createResource, NOW_MS } from './testing/createResource';

const OPTIONS = { temperatureUnit: 'C', nowMs: NOW_MS + 6 * MINUTE_MS };
const ON = { onOff: { on: true } };

test.each([
    ['dimmer', { ...ON, level: { percent: 40 } }, 'On · 40%'],
    ['dimmer', {}, 'Off'],
    ['socket', { ...ON, meter: { powerW: 118 } }, 'On · 118 W'],
    ['fan', ON, 'On · Medium'],
    ['energyMeter', {}, '240 W'],
    ['lock', {}, 'Locked'],
    ['lock', { lock: { jammed: true } }, 'Jammed'],
    ['motionSensor', {}, 'Clear for 6 min'],
    ['roomSensor', {}, '20.5° · 45% humidity'],
    ['lightSensor', {}, '320 lux'],
    ['windowContact', { zone: { triggered: true } }, 'Open for 6 min'],
    ['doorContact', { zone: { tampered: true } }, 'Tampered with'],
    ['smokeAlarm', {}, 'No smoke'],
    ['siren', { siren: { active: true } }, 'Sounding'],
    ['keypad', { keypad: { armMode: 'armedNight' } }, 'Armed for night'],
    ['remote', {}, 'Not pressed yet'],
    ['remote', { button: { event: '2:double' } }, 'Button 2 pressed twice'],
])('describes a %s with the state %j as "%s"', (model, state, expected) => {
    expect(describeStatus(createResource(model, { state }), OPTIONS)).toBe(expected);
});

test('gives the last contact of an offline resource in place of its state', () => {
    expect(describeStatus(createResource('lock', { online: false, lastSeen: NOW_MS }), OPTIONS)).toBe(
        'Last seen 18:42',
    );
});

test.each(['dimmer', 'lock', 'roomSensor', 'smokeAlarm'])('claims no state for a %s that has not reported', (model) => {
    expect(describeStatus({ ...createResource(model), state: {}, changedAt: {} }, OPTIONS)).toBe('No reading yet');
});

test('describes a sensor by its readings when it also has a tamper contact and a button', () => {
    const sensor = createResource('roomSensor');
    const constraints = { ...sensor.constraints, zone: { tampered: {} }, button: { event: {} } };

    expect(describeStatus({ ...sensor, constraints, capabilities: Object.keys(constraints) }, OPTIONS)).toBe(
        '20.5° · 45% humidity',
    );
});
