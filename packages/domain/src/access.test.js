import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getGrantState, getResourceAccess } from './access.js';
import { grantSchema } from './documents.js';

const LOCK = { id: 'lock', zoneId: 'hall' };
const CLOCK_STATE = { timeMs: Date.parse('2027-01-11T12:00Z'), timeZone: 'UTC', isClockConfirmed: true };

function createMembership({ status = 'active', role = 'member', ...grant }) {
    return { status, role, ...grantSchema.parse(grant) };
}

const ACCESS_CASES = [
    ['the owner', { role: 'owner' }, 'control'],
    ['the default grant', {}, 'none'],
    ['the whole network without control', { accessMode: 'all' }, 'view'],
    ['a revoked member', { accessMode: 'all', canControl: true, status: 'revoked' }, 'none'],
    ['its zone', { accessMode: 'zones', zoneIds: ['hall'], canControl: true }, 'control'],
    ['another zone', { accessMode: 'zones', zoneIds: ['attic'], resourceIds: ['lock'], canControl: true }, 'none'],
    ['the resource', { resourceIds: ['lock'], canControl: true }, 'control'],
    ['a view-only zone', { accessMode: 'all', canControl: true, viewOnlyIds: ['hall'] }, 'view'],
    ['a view-only resource', { resourceIds: ['lock'], canControl: true, viewOnlyIds: ['lock'] }, 'view'],
];

for (const [title, fields, expected] of ACCESS_CASES) {
    test(`access to a lock is "${expected}" for ${title}`, () => {
        assert.equal(getResourceAccess(createMembership(fields), LOCK), expected);
    });
}

test('a grant ends at the instant of its end date', () => {
    const membership = createMembership({ accessExpiresAt: CLOCK_STATE.timeMs });

    assert.equal(getGrantState(membership, CLOCK_STATE).reason, 'expired');
});

test('a timed grant does not apply on an unconfirmed clock', () => {
    const membership = createMembership({ accessExpiresAt: CLOCK_STATE.timeMs + 1 });

    assert.equal(getGrantState(membership, { ...CLOCK_STATE, isClockConfirmed: false }).reason, 'clockUnconfirmed');
});

test('an untimed grant applies on an unconfirmed clock', () => {
    assert.equal(getGrantState(createMembership({}), { ...CLOCK_STATE, isClockConfirmed: false }).isActive, true);
});
