import { grantSchema } from '@ingle/domain/documents';
import { describeGrantRights, describeGrantScope, describeGrantTimes, summarizeGrant } from './describeGrant';

const home = {
    zones: [
        { id: 'hall', name: 'Hallway' },
        { id: 'guest', name: 'Guest room' },
    ],
    resources: [
        { id: 'door', name: 'Front door' },
        { id: 'light', name: 'Hall light' },
        { id: 'thermostat', name: 'Thermostat' },
        { id: 'socket', name: 'TV socket' },
    ],
    timeZone: 'Europe/London',
    nowMs: Date.parse('2027-01-11T12:00:00Z'),
};

test.each([
    ['Nothing shared', {}],
    ['Everything', { accessMode: 'all' }],
    ['Front door', { resourceIds: ['door', 'deletedResource'] }],
    ['2 devices', { resourceIds: ['door', 'light'] }],
    ['2 zones', { accessMode: 'zones', zoneIds: ['hall', 'guest'] }],
])('describes a scope as "%s"', (expected, grant) => {
    expect(describeGrantScope(grantSchema.parse(grant), home)).toBe(expected);
});

test("counts granted resources before the gateway's snapshot has arrived", () => {
    const grant = grantSchema.parse({ resourceIds: ['door'] });

    expect(describeGrantScope(grant, { ...home, resources: [] })).toBe('1 device');
    expect(summarizeGrant(grant, { ...home, resources: [] })).toBe('Can view 1 device.');
});

test.each([
    ['View only', { canControl: false }],
    ['Can control', { canControl: true }],
    ['Can control some', { canControl: true, viewOnlyIds: ['door'] }],
])('describes rights as "%s"', (expected, grant) => {
    expect(describeGrantRights(grantSchema.parse(grant))).toBe(expected);
});

test.each([
    ['Can’t see anything yet.', {}],
    ['Can view everything and control nothing.', { accessMode: 'all' }],
    ['Can control everything.', { accessMode: 'all', canControl: true }],
    ['Can control everything except Front door.', { accessMode: 'all', canControl: true, viewOnlyIds: ['door'] }],
    ['Can view Guest room.', { accessMode: 'zones', zoneIds: ['guest'] }],
    ['Can view 4 devices.', { resourceIds: ['door', 'light', 'thermostat', 'socket'] }],
    [
        'Can control Front door and view Thermostat.',
        { resourceIds: ['door', 'thermostat'], canControl: true, viewOnlyIds: ['thermostat'] },
    ],
])('summarizes a grant as "%s"', (expected, grant) => {
    expect(summarizeGrant(grantSchema.parse(grant), home)).toBe(expected);
});

test.each([
    [/^$/, {}],
    [/^Weekdays 12:00–14:00$/, { accessWindow: { startTime: '12:00', endTime: '14:00', days: [1, 2, 3, 4, 5] } }],
    [/^Until .*15 Jan/, { accessExpiresAt: Date.parse('2027-01-16T00:00:00Z') }],
    [/^Ended .*10 Jan/, { accessExpiresAt: Date.parse('2027-01-11T00:00:00Z') }],
])('describes time limits as %s', (expected, grant) => {
    expect(describeGrantTimes(grantSchema.parse(grant), home)).toMatch(expected);
});
