import { PLANS } from '@ingle/domain/plans';
import { getPlanUsage } from './getPlanUsage';

const network = { ...PLANS.free, deviceCount: 0, sites: [] };
const emptyHome = { network, memberships: [], invites: [], installations: [], nowMs: 1000 };

test('counts active members and unexpired invites against memberLimit', () => {
    const memberships = [{ status: 'active' }, { status: 'revoked' }];
    const invites = [
        { status: 'open', expiresAt: 1001 },
        { status: 'open', expiresAt: 1000 },
        { status: 'used', expiresAt: 1001 },
    ];

    const { members } = getPlanUsage({ ...emptyHome, memberships, invites });

    expect(members).toEqual({ usedCount: 2, limit: 3, isReached: false });
});

test.each([
    [9, false],
    [10, true],
    [25, true],
])('with deviceCount=%i of 10, isReached is %s', (deviceCount, expected) => {
    const { devices } = getPlanUsage({ ...emptyHome, network: { ...network, deviceCount } });

    expect(devices.isReached).toBe(expected);
});
