import { IngleError } from '@ingle/domain/errors';
import { getInviteState } from '@ingle/domain/sharing/invites';
import { getInviteReference } from '../documents.js';

// An invite code is a credential, so no error message names it.

const ERROR_CODE_BY_STATE = { used: 'INVITE_USED', expired: 'INVITE_EXPIRED', revoked: 'INVITE_REVOKED' };

/** Returns the invite with its times in epoch milliseconds. */
export async function requireInvite(transaction, inviteReference) {
    const data = (await transaction.get(inviteReference)).data();
    if (!data) {
        throw new IngleError('INVITE_UNKNOWN', 'No invite has this code');
    }
    return {
        ...data,
        expiresAt: data.expiresAt.toMillis(),
        accessExpiresAt: data.accessExpiresAt?.toMillis() ?? null,
    };
}

export function assertInviteOpen(invite) {
    const state = getInviteState(invite, Date.now());
    if (state !== 'open') {
        throw new IngleError(ERROR_CODE_BY_STATE[state], `The invite has state=${state}`);
    }
    return invite;
}

/** Applies `changes` to an open invite of the network. */
export function updateOpenInvite({ firestore, id: networkId }, code, changes) {
    const inviteReference = getInviteReference(firestore, code);
    return firestore.runTransaction(async (transaction) => {
        const invite = await requireInvite(transaction, inviteReference);
        if (invite.networkId !== networkId) {
            throw new IngleError('INVITE_UNKNOWN', `networkId=${networkId} has no invite with this code`);
        }
        assertInviteOpen(invite);
        transaction.update(inviteReference, changes);
    });
}
