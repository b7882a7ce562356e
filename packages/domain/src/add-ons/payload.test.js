import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { CAPABILITIES } from '../capabilities.js';
import { createChatPayload } from './chat/chatPayload.js';
import { createIdKey } from './idMapping.js';
import { createPayload } from './payload.js';
import { CAPABILITIES_BY_SCOPE, SCOPES } from './scopes.js';

const TIME = '2027-01-11T09:00:00';
const PROPERTY_OPTIONS = { seed: 12, numRuns: 60 };

const createGrant = (grantedScopes = SCOPES) => ({ grantedScopes, idKey: createIdKey(randomBytes) });
const mapValues = (object, mapValue) =>
    Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));

/** Returns a resource with every capability, and with `text` in each field and key that can hold a string. */
function createResourceWithText(text) {
    const createTable = (entry) => ({
        ...mapValues(CAPABILITIES, (attributes) => ({ ...mapValues(attributes, () => entry), [text]: entry })),
        [text]: { [text]: entry },
    });
    const changes = Object.entries(createTable(text)).flatMap(([capability, attributes]) =>
        Object.keys(attributes).flatMap((attribute) =>
            [text, `${text}:press`, 1, true].map((value) => ({
                at: TIME,
                capability,
                attribute,
                value,
                cause: text,
                by: text,
            })),
        ),
    );
    return {
        ...Object.fromEntries(
            ['id', 'deviceId', 'hubId', 'zoneId', 'kind', 'name', 'category', text].map((key) => [key, text]),
        ),
        online: true,
        capabilities: [...Object.keys(CAPABILITIES), text],
        constraints: createTable({ values: [text], label: text }),
        state: { ...createTable(text), button: { event: `1:${text}` } },
        hourly: { powerW: [1], temperatureC: [2] },
        changes,
    };
}

// The infix keeps a generated name from being a word that every payload holds.
const nameArbitrary = fc.stringMatching(/^[A-Z][a-z]{0,8}qz[a-z]{1,8}$/);
const personalTextArbitrary = fc.oneof(
    nameArbitrary,
    fc.tuple(nameArbitrary, fc.string({ unit: 'grapheme', maxLength: 12 })).map((parts) => parts.join(' ')),
    fc.tuple(nameArbitrary, fc.emailAddress()).map((parts) => parts.join('.')),
);

test('no name or e-mail address in any text field reaches a payload', () => {
    const property = fc.property(personalTextArbitrary, fc.subarray(SCOPES), (text, scopes) => {
        const homeData = { resources: [createResourceWithText(text)], owner: { email: text }, timeZone: text };

        assert.doesNotMatch(JSON.stringify(createPayload(homeData, createGrant(scopes))), /qz|@/i);
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

test('no name or e-mail address in a chat message reaches its payload', () => {
    const property = fc.property(personalTextArbitrary, personalTextArbitrary, (name, otherText) => {
        const home = { resources: [createResourceWithText(name)], zones: [{ id: name, name }] };
        const message = { text: `turn on ${name} for ${otherText}`, temperatureUnit: 'C' };

        assert.doesNotMatch(JSON.stringify(createChatPayload({ ...home, ...message }, createGrant())), /qz|@/i);
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

for (const [scope, capabilities] of Object.entries(CAPABILITIES_BY_SCOPE)) {
    test(`scope ${scope} reveals only ${capabilities.join(', ')}`, () => {
        const { resources } = createPayload({ resources: [createResourceWithText('Alex')] }, createGrant([scope]));

        const [{ state, constraints, changes }] = resources;
        const revealed = [
            ...Object.keys(state),
            ...Object.keys(constraints),
            ...changes.map(({ capability }) => capability),
        ];
        assert.deepEqual(new Set(revealed), new Set(capabilities));
    });
}

const socket = {
    id: 'socket',
    zoneId: 'kitchen',
    category: 'socket',
    online: true,
    constraints: { onOff: { on: {} }, meter: { powerW: {} } },
    state: { onOff: { on: true }, meter: { powerW: 42 } },
    hourly: { powerW: [null, 40], temperatureC: [20] },
};

test('keeps the granted state and hourly series', () => {
    const [{ state, hourly }] = createPayload({ resources: [socket] }, createGrant(['energy'])).resources;

    assert.deepEqual({ state, hourly }, { state: { meter: { powerW: 42 } }, hourly: { powerW: [null, 40] } });
});

test('leaves out a resource that has no granted capability', () => {
    assert.deepEqual(createPayload({ resources: [socket] }, createGrant(['climate', 'control'])).resources, []);
});

test('refuses a time that has a UTC offset', () => {
    for (const hour of [`${TIME}+01:00`, `${TIME}Z`]) {
        assert.throws(() => createPayload({ resources: [], hours: [hour] }, createGrant()));
    }
});

test('gives one installation the same ids each time', () => {
    const grant = createGrant();

    assert.deepEqual(createPayload({ resources: [socket] }, grant), createPayload({ resources: [socket] }, grant));
});

test('gives two installations no id in common', () => {
    const resources = [createGrant(), createGrant()].flatMap(
        (grant) => createPayload({ resources: [socket] }, grant).resources,
    );

    assert.equal(new Set([socket, ...resources].flatMap(({ id, zoneId }) => [id, zoneId])).size, 6);
});
