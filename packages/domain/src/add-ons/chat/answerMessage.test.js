import assert from 'node:assert/strict';
import { test } from 'node:test';
import { indexByAlias } from '../idMapping.js';
import { SCOPES } from '../scopes.js';
import { answerMessage } from './answerMessage.js';
import { createChatPayload } from './chatPayload.js';

const idKey = '1'.repeat(64);

function createResource(id, name, zoneId, category, state) {
    const constraints = Object.fromEntries(
        Object.entries(state).map(([capability, values]) => [
            capability,
            Object.fromEntries(Object.keys(values).map((attribute) => [attribute, {}])),
        ]),
    );
    return { id, name, zoneId, category, state, constraints, capabilities: Object.keys(state), online: true };
}

const dimmer = { onOff: { on: true }, level: { percent: 60 } };
const thermostat = { thermostat: { heatSetpointC: 20, mode: 'heat' }, temperature: { celsius: 19.5 } };
const zones = Object.entries({ bed: 'Bedroom', bed2: 'Bedroom 2', kitchen: 'Kitchen', living: 'Living room' }).map(
    ([id, name]) => ({ id, name }),
);
const resources = [
    createResource('valve', 'Radiator', 'bed', 'valve', thermostat),
    createResource('valve2', 'Guest radiator', 'bed2', 'valve', thermostat),
    createResource('main', 'Thermostat', 'living', 'thermostat', thermostat),
    createResource('bedside', 'Zoë’s lamp', 'bed', 'lamp', dimmer),
    createResource('reading', 'Reading lamp', 'living', 'lamp', { ...dimmer, colour: { hex: '#ffffff' } }),
    createResource('spots', 'Spotlights', 'kitchen', 'light', dimmer),
    createResource('counter', 'Counter light', 'kitchen', 'light', { onOff: { on: false } }),
    createResource('fridge', 'Fridge', 'kitchen', 'socket', { onOff: { on: true }, meter: { powerW: 42 } }),
    createResource('fan', 'Floor fan', 'living', 'fan', { onOff: { on: true }, fan: { mode: 'low' } }),
    createResource('lock', 'Front door', null, 'lock', { lock: { locked: true }, onOff: { on: true } }),
];

/** Returns the answer as `type: id.attribute=value ...`, or a refusal's reason. */
function getAnswer(text, { grantedScopes = SCOPES, temperatureUnit = 'C' } = {}) {
    const payload = createChatPayload({ text, temperatureUnit, resources, zones }, { grantedScopes, idKey });
    const { type, reason, items } = answerMessage(payload);
    const describeItem = ({ resourceId, attribute, value }) =>
        `${indexByAlias(idKey, resources).get(resourceId).id}.${attribute}=${value}`;
    return reason ?? `${type}: ${items.map(describeItem).sort().join(' ')}`;
}

const MESSAGES_BY_EXPECTED_ANSWER = {
    'commands: valve.heatSetpointC=21': [
        'set the bedroom to 21',
        '  SET THE BEDROOM TO 21°C!! ',
        'bedroom 21',
        'could you set bedrom to twenty-one degrees please?',
        'set the bedroom at 21',
        'make the bedroom warmer',
        'bedroom heating up to ２１',
        'bedroom to 70F',
    ],
    'commands: valve.heatSetpointC=21.5': [
        'bedroom to 21,5',
        'set bedroom to 21.5.',
        'turn the bedroom up by 1.5 degrees',
    ],
    'commands: valve2.heatSetpointC=18': ['set bedroom 2 to 18', 'bedroom 2 down 2 degrees'],
    'commands: main.heatSetpointC=22': ['thermostat 22', 'livingroom to 22', 'living room temp 22'],
    'commands: counter.on=false spots.on=false': [
        'kitchen lights off',
        'turn off the kitchen',
        'swtich off the kitchen ligths',
        'turn of the kitchen lights',
    ],
    'commands: bedside.on=false counter.on=false reading.on=false spots.on=false': [
        'lights out',
        'turn everything off',
    ],
    'commands: bedside.on=true': ['turn on zoes lamp', "Zoë's lamp on", 'bedroom light on'],
    'commands: bedside.percent=50': ['bedroom 50%', 'set the bedroom to 50', 'dim the bedroom lamp to half'],
    'commands: reading.percent=40': ['dim the reading lamp', 'reading light 40'],
    'commands: reading.hex=#ff0000': ['make the reading lamp red'],
    'commands: fan.mode=high': ['fan to high'],
    'commands: main.mode=off valve.mode=off valve2.mode=off': ['turn the heating off'],
    'choice: counter.on=true spots.on=true': ['turn on the kitchen light'],
    'choice: main.heatSetpointC=21 valve.heatSetpointC=21 valve2.heatSetpointC=21': ['set the temperature to 21'],
    'choice: fan.on=false': ['turn off the garage fan'],
    'readings: lock.locked=true': [
        'is the front door locked?',
        'front door locked',
        'did i lock the door',
        'Is the door open',
    ],
    'readings: valve.celsius=19.5': [
        'how warm is the bedroom?',
        'what’s the temperature in the bedroom',
        'bedroom temp',
    ],
    'readings: valve.heatSetpointC=20': ['what is the radiator set to?'],
    'readings: fridge.powerW=42': ['how much power is the fridge using'],
    'readings: fridge.on=true': ['is the fridge off', 'fridge off?'],
    security: [
        'unlock the front door',
        'can you unlock the front door?',
        'open the door',
        'unlokc front door',
        'lock up',
    ],
    unsupported: ['turn off the front door', 'fridge 50%'],
    later: ['turn off the fridge in 10 minutes', 'spotlights on at 7', 'kitchen lights on 19:30'],
    severalRequests: ['spotlights on and fridge off'],
    notUnderstood: ['don’t turn off the fridge', 'all lights off except the kitchen', 'sing a song', '🙂', ''],
    help: ['help'],
};

for (const [expectedAnswer, messages] of Object.entries(MESSAGES_BY_EXPECTED_ANSWER)) {
    test(`answers "${messages[0]}" and its variants with ${expectedAnswer}`, () => {
        assert.deepEqual(
            messages.map((text) => [text, getAnswer(text)]),
            messages.map((text) => [text, expectedAnswer]),
        );
    });
}

test('reads a bare number in the unit that the user prefers', () => {
    assert.equal(getAnswer('set the bedroom to 68', { temperatureUnit: 'F' }), 'commands: valve.heatSetpointC=20');
});

test('plans no command without the control scope', () => {
    assert.equal(getAnswer('kitchen lights off', { grantedScopes: ['lighting'] }), 'noControl');
});

test('does not know a device outside its scopes', () => {
    assert.equal(getAnswer('is the front door locked?', { grantedScopes: ['lighting'] }), 'noDevice');
});

test('offers no device for a name that it does not know', () => {
    assert.deepEqual(
        ['turn off the jacuzzi', 'is the jacuzzi on?'].map((text) => getAnswer(text)),
        ['noDevice', 'noDevice'],
    );
});
