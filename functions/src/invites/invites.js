import { IngleError } from '@ingle/domain/errors';
import { getInviteState } from '@ingle/domain/sharing/invites';
import { getInviteReference } from '../documents.js';

// An invite code is a credential, so no error message names it.

const ERROR_CODE_BY_STATE = { used: 'INVITE_USED', expired: 'INVITE_EXPIRED', revoked: 'INVITE_REVOKED' };

/** Returns the invite with its times in epoch milliseconds, or throws the reason why it cannot be redeemed. */
export async function requireOpenInvite(transaction, inviteReference) {
    const data = (await transaction.get(inviteReference)).data();
    if (!data) {
        throw new IngleError('INVITE_UNKNOWN', 'No invite has this code');
    }
    const invite = {
        ...data,
        expiresAt: data.expiresAt.toMillis(),
        accessExpiresAt: data.accessExpiresAt?.toMillis() ?? null,
    };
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
        const invite = await requireOpenInvite(transaction, inviteReference);
        if (invite.networkId !== networkId) {
            throw new IngleError('INVITE_UNKNOWN', 'No invite has this code');
        }
        transaction.update(inviteReference, changes);
    });
}
