import { listResourceZoneUpdates } from './resourceZones';

const LAMP = { id: 'lamp', zoneId: 'hall' };
const SIGN = { id: 'sign', zoneId: 'window' };
const SCENE = { id: 'evening', actions: ['lamp', 'lamp', 'sign'].map((resourceId) => ({ resourceId })) };
const RECORDED_SCENE = { ...SCENE, resourceZones: [LAMP, SIGN] };
const HOME_LAMP = { ...LAMP, hubId: 'home', name: 'Lamp' };
const SHOP_SIGN = { ...SIGN, hubId: 'shop', name: 'Sign' };

test('records only the id and zone of each resource of a scene that spans sites', () => {
    const updates = listResourceZoneUpdates([SCENE], [HOME_LAMP, SHOP_SIGN]);

    expect(updates).toEqual([{ id: 'evening', resourceZones: [LAMP, SIGN] }]);
});

test('records the new zone of a moved resource', () => {
    const [{ resourceZones }] = listResourceZoneUpdates([RECORDED_SCENE], [HOME_LAMP, { ...SHOP_SIGN, zoneId: null }]);

    expect(resourceZones).toEqual([LAMP, { id: 'sign', zoneId: null }]);
});

test.each([
    ['whose zones are current', RECORDED_SCENE, [HOME_LAMP, SHOP_SIGN]],
    ['with a resource at an unreachable site', RECORDED_SCENE, [HOME_LAMP]],
    ['within one site', SCENE, [HOME_LAMP, { ...SHOP_SIGN, hubId: 'home' }]],
])('does not update a scene %s', (_title, scene, resources) => {
    expect(listResourceZoneUpdates([scene], resources)).toEqual([]);
});
