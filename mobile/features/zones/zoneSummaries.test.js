import { createResource } from '../devices/testing/createResource';
import { describeHome } from './describeHome';
import { describeZoneDeletion } from './describeZoneDeletion';
import { listSummaryChips } from './resourceGroups';
import { describeProblems } from './zoneProblems';
import { summarizeZones } from './zoneSummaries';

const KITCHEN = { id: 'kitchen', name: 'Kitchen', order: 0 };

test('summarizes the health, temperature and activity of a zone', () => {
    const resources = [
        createResource('dimmer', { zoneId: KITCHEN.id, state: { onOff: { on: true } } }),
        createResource('roomSensor', { zoneId: KITCHEN.id }),
    ];

    expect(summarizeZones(resources, [KITCHEN], 'C')).toEqual([
        { zone: KITCHEN, health: 'good', temperature: '20.5°', status: '1 light on' },
    ]);
});

test('lists the resources of a deleted zone under Unassigned', () => {
    const summaries = summarizeZones([createResource('dimmer', { zoneId: 'deleted' })], [KITCHEN], 'C');

    expect(summaries.map(({ zone, status }) => `${zone.name}: ${status}`)).toEqual([
        'Kitchen: No devices yet',
        'Unassigned: Everything off',
    ]);
});

test('ignores the last temperature of an offline sensor', () => {
    const [summary] = summarizeZones([createResource('roomSensor', { online: false })], [], 'C');

    expect(summary).toMatchObject({ health: 'alert', temperature: null, status: 'Room sensor is offline' });
});

test('orders problems by severity', () => {
    const resources = [
        createResource('lock', { state: { battery: { percent: 12 } } }),
        createResource('fan', { online: false }),
        createResource('leakSensor', { name: 'Sink', state: { alarm: { active: true } } }),
    ];

    expect(describeProblems(resources)).toEqual(['Sink: leak detected', '1 device offline', '1 low battery']);
});

test('does not claim that the doors are locked while a lock is offline', () => {
    const resources = [createResource('lock'), createResource('lock', { online: false })];

    expect(listSummaryChips(resources)).toMatchObject([{ name: 'locks', label: 'Check lock' }]);
    expect(describeHome(resources, 'C')).toBe('2 devices');
});

test('names the members who lose access when a zone is deleted', () => {
    const member = { displayName: 'Guest', status: 'active', accessMode: 'zones', zoneIds: [KITCHEN.id] };

    expect(describeZoneDeletion(KITCHEN, 2, [member])).toContain('Guest will lose the access');
});
