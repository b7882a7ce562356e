import { CAPABILITIES } from '@ingle/domain/capabilities';
import { MINUTE_MS } from '@ingle/domain/durations';
import { describeAlert } from './describeAlert';

const FALLBACK_TITLE = 'Something needs a look';

function describeFields(fields, temperatureUnit = 'C') {
    return describeAlert(
        { at: 0, resolvedAt: null, details: {}, ...fields },
        { resource: { name: 'Hall' }, temperatureUnit },
    );
}

test.each([
    ['alarm', 'siren', {}, 'Hall went off.'],
    ['alarm', 'tampered', {}, 'Hall was opened or moved.'],
    ['lowBattery', 'lowBattery', { percent: 12 }, 'Hall dropped to 12%.'],
    ['lowBattery', 'lowBattery', {}, 'Hall ran low.'],
    ['offline', 'offline', {}, 'Hall stopped answering.'],
    ['thermostat', 'sensorLost', {}, 'Hall lost its temperature sensor.'],
    ['thermostat', 'outputNotResponding', { outputName: 'Boiler' }, 'Boiler didn’t respond to Hall.'],
    ['thermostat', 'outputNotResponding', {}, 'Hall couldn’t apply a change.'],
    ['thermostat', 'frost', { temperatureC: 4 }, 'Hall fell to 4.0° and began heating.'],
    ['thermostat', 'tooCold', { temperatureC: 9 }, 'Hall fell to 9.0°.'],
    ['thermostat', 'tooHot', { temperatureC: 33 }, 'Hall rose to 33.0°.'],
    ['thermostat', 'notWarming', { temperatureC: 15, hourCount: 2 }, 'Hall heated for 2 hours but fell to 15.0°.'],
    ['thermostat', 'notCooling', { temperatureC: 28, hourCount: 1 }, 'Hall cooled for 1 hour but rose to 28.0°.'],
    ['rule', 'invalid', { ruleName: null }, 'The gateway couldn’t read one of your rules.'],
    ['rule', 'chainStopped', { ruleNames: ['On', 'Off'] }, 'On and Off kept running again and again.'],
    ['newPhone', 'newPhone', { displayName: 'Sam', phoneName: 'Pixel' }, 'Sam connected from Pixel.'],
    ['gateway', 'storageFailed', {}, 'Changes and history couldn’t be saved.'],
])('describes %s/%s with details %j', (type, reason, details, expectedSummary) => {
    expect(describeFields({ type, reason, details }).body).toContain(expectedSummary);
});

test('has a distinct title for every alarm type', () => {
    const reasons = CAPABILITIES.alarm.type.values;

    const titles = new Set(reasons.map((reason) => describeFields({ type: 'alarm', reason }).title));

    expect(titles.size).toBe(reasons.length);
    expect(titles).not.toContain(FALLBACK_TITLE);
});

test('uses the name of a rule that notifies as the title', () => {
    expect(describeFields({ type: 'rule', reason: 'fired', details: { ruleName: 'Post is here' } }).title).toBe(
        'Post is here',
    );
});

test('gives temperatures in the preferred unit', () => {
    const alert = { type: 'thermostat', reason: 'tooCold', details: { temperatureC: 5 } };

    expect(describeFields(alert, 'F').body).toMatch(/^Hall fell to 41(\.0)?°/);
});

test('replaces the advice with the duration once resolved', () => {
    const { body } = describeFields({ type: 'offline', reason: 'offline', resolvedAt: 12 * MINUTE_MS });

    expect(body).toBe('Hall stopped answering. Resolved after 12 min.');
});

test('has a general wording for an unknown reason', () => {
    expect(describeFields({ type: 'thermostat', reason: 'unknownReason' }).title).toBe(FALLBACK_TITLE);
});
