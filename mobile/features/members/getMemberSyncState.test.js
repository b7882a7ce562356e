import { getMemberSyncState } from './getMemberSyncState';

const membership = { id: 'sam', accessVersion: 2 };

test('lists only the gateways with an older accessVersion of that member', () => {
    const memberStatuses = [
        { id: 'sam', hubId: 'house', accessVersion: 2 },
        { id: 'kim', hubId: 'house', accessVersion: 1 },
        { id: 'sam', hubId: 'shop', accessVersion: 1 },
    ];

    expect(getMemberSyncState(membership, memberStatuses)).toEqual({ blockingHubIds: [], outdatedHubIds: ['shop'] });
});

test('a gateway that blocks the member applies no outdated grant', () => {
    const memberStatuses = [{ id: 'sam', hubId: 'shop', accessVersion: 1, isBlocked: true }];

    expect(getMemberSyncState(membership, memberStatuses)).toEqual({ blockingHubIds: ['shop'], outdatedHubIds: [] });
});
