import { CAPABILITIES } from '@ingle/domain/capabilities';
import { RESOURCE_CATEGORIES } from '@ingle/domain/resources';
import { describeAction, describeAttribute, describeChange, describeValue } from './describeValue';
import { describeHistoryEntry } from './history/historyEntries';
import { getCategoryAppearance } from './resourceAppearance';
import { createResource } from './testing/createResource';

const RAW_VALUE_PATTERN = /^$|undefined|true|false|NaN|#|[a-z][A-Z]{1}[a-z]{2}/;
const SAMPLE_STRINGS = { hex: '#12ab34', event: 'top_left:longPress' };

function listSampleValues(attribute, { type, values, min, max }) {
    return { boolean: [true, false], enum: values, number: [min, max], string: [SAMPLE_STRINGS[attribute]] }[type];
}

test.each(Object.keys(CAPABILITIES))('has words for every value of %s', (capability) => {
    const texts = Object.entries(CAPABILITIES[capability]).flatMap(([attribute, definition]) =>
        listSampleValues(attribute, definition).flatMap((value) =>
            [describeAttribute, describeValue, describeAction, describeChange].map((describeReference) =>
                describeReference({ capability, attribute, value }),
            ),
        ),
    );

    expect(texts.filter((text) => RAW_VALUE_PATTERN.test(text))).toEqual([]);
});

test('has a label for every category', () => {
    expect(RESOURCE_CATEGORIES.filter((category) => !getCategoryAppearance(category)?.label)).toEqual([]);
});

test.each([
    ['doorContact', 'zone', 'Open'],
    ['intrusionSensor', 'zone', 'Intrusion detected'],
    ['leakSensor', 'alarm', 'Leak detected'],
])('describes an active %s by its kind', (model, capability, expected) => {
    expect(describeValue({ capability, value: true }, { resource: createResource(model) })).toBe(expected);
});

test('describes a setpoint in the preferred unit', () => {
    expect(describeAction({ capability: 'thermostat', value: 20 }, { temperatureUnit: 'F' })).toBe('Heat to 68°');
});

test.each([
    [{ type: 'member', id: 'alex', name: 'Alex' }, 'By you'],
    [{ type: 'member', id: 'sam', name: 'Dog walker' }, 'By Dog walker'],
    [{ type: 'rule', id: 'rule1', name: 'Lock up' }, 'By the rule Lock up'],
    [{ type: 'scene', id: 'deletedScene' }, 'By a scene'],
    [{ type: 'device' }, 'At the door'],
])('describes the cause %j of a history entry as %s', (cause, expected) => {
    const entry = { capability: 'lock', attribute: 'locked', value: false, cause };

    expect(describeHistoryEntry(entry, { resource: createResource('lock'), userId: 'alex' })).toMatchObject({
        title: 'Unlocked',
        subtitle: expected,
    });
});
