import { IngleError } from '@ingle/domain/errors';
import { idSchema } from '@ingle/domain/fields';
import * as z from 'zod';

/** Shows the owner which access version the hub has for each member, and lets them block one with no internet. */
export function createMembersFeature({ admission, replica, sessions, events }) {
    function getMemberStatus(userId, viewer) {
        const membership = replica.getDocument('memberships', userId);
        if (!membership || !viewer.isOwner) {
            return null;
        }
        const { id, status, accessVersion } = membership;
        return { id, status, accessVersion, isBlocked: admission.isMemberBlocked(membership) };
    }

    function setMemberBlocked({ userId, isBlocked }) {
        const membership = replica.getDocument('memberships', userId);
        if (membership?.role !== 'member') {
            throw new IngleError('NOT_FOUND', `userId=${userId} has no membership with role=member`);
        }
        admission.setMemberBlocked(membership, isBlocked);
        sessions.refreshAccess();
        sessions.markChanged('memberStatuses', userId);
    }

    events.on('replicaChanged', ({ name, changedIds, removedIds }) => {
        if (name === 'memberships') {
            [...changedIds, ...removedIds].forEach((userId) => sessions.markChanged('memberStatuses', userId));
        }
    });

    return {
        collections: {
            memberStatuses: {
                listIds: () => replica.listDocuments('memberships').map(({ id }) => id),
                getItem: getMemberStatus,
            },
        },
        requestHandlers: {
            setMemberBlocked: {
                audience: 'owner',
                schema: z.object({ userId: idSchema, isBlocked: z.boolean() }),
                handleRequest: setMemberBlocked,
            },
        },
    };
}
