import { getResourceAccess } from '@ingle/domain/access';
import { grantSchema } from '@ingle/domain/documents';
import fc from 'fast-check';
import { getAccessLevel, setAccessLevel } from './accessLevels';

const IDS = ['a', 'b', 'c'];
const editsArbitrary = fc.array(fc.tuple(fc.constantFrom(...IDS), fc.constantFrom('none', 'view', 'control')));

test.each([
    ['resources', (id) => ({ id, zoneId: null })],
    ['zones', (id) => ({ id: `resource-${id}`, zoneId: id })],
])('the editor shows and the hub enforces the last level chosen, for accessMode=%s', (accessMode, createResource) => {
    const property = fc.property(editsArbitrary, (edits) => {
        const grant = edits.reduce(
            (current, edit) => setAccessLevel(current, ...edit),
            grantSchema.parse({ accessMode }),
        );
        const membership = { ...grant, role: 'member', status: 'active' };

        const expectedLevels = IDS.map((id) => Object.fromEntries(edits)[id] ?? 'none');
        expect(IDS.map((id) => getAccessLevel(grant, id))).toEqual(expectedLevels);
        expect(IDS.map((id) => getResourceAccess(membership, createResource(id)))).toEqual(expectedLevels);
    });

    fc.assert(property, { seed: 1 });
});

test('makes one resource view-only within control of the whole network', () => {
    const grant = setAccessLevel(grantSchema.parse({ accessMode: 'all', canControl: true }), 'lock', 'view');

    expect([getAccessLevel(grant, 'lock'), getAccessLevel(grant, 'lamp')]).toEqual(['view', 'control']);
});

test('keeps a view-only resource inside a zone when another zone is added', () => {
    const grant = grantSchema.parse({
        accessMode: 'zones',
        zoneIds: ['hall'],
        canControl: true,
        viewOnlyIds: ['lock'],
    });

    expect(setAccessLevel(grant, 'kitchen', 'control').viewOnlyIds).toEqual(['lock']);
});
