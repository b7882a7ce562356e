import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getZoneHealth } from './zoneHealth.js';

const CASES = [
    ['no resources', [], 'good'],
    ['a battery at 15%', [{ state: { battery: { percent: 15 } } }], 'good'],
    ['a battery at 14%', [{ state: { battery: { percent: 14 } } }], 'warning'],
    ['a battery that reports only isLow', [{ state: { battery: { isLow: true } } }], 'warning'],
    ['an offline resource and a low battery', [{ online: false }, { state: { battery: { percent: 5 } } }], 'alert'],
    ['an active alarm', [{ state: { alarm: { active: true } } }], 'alert'],
    ['an open door', [{ category: 'door', state: { zone: { triggered: true } } }], 'good'],
    ['a triggered intrusion sensor', [{ category: 'intrusion', state: { zone: { triggered: true } } }], 'alert'],
];

for (const [title, resources, expected] of CASES) {
    test(`a zone with ${title} has health "${expected}"`, () => {
        assert.equal(getZoneHealth(resources.map((fields) => ({ online: true, state: {}, ...fields }))), expected);
    });
}
