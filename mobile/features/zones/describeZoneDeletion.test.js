import { describeZoneDeletion } from './describeZoneDeletion';

test.each([
    [null, 'Any devices in it move to Unassigned and keep working.'],
    [0, 'It has no devices.'],
    [3, 'Its 3 devices move to Unassigned and keep working.'],
])('describes the deletion of a zone with deviceCount %s', (deviceCount, expectedMessage) => {
    expect(describeZoneDeletion({ id: 'kitchen' }, deviceCount, [])).toBe(expectedMessage);
});
