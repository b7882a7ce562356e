/** Decides, from the replica alone, which member a public key belongs to. */
export function createAdmission({ replica, storage }) {
    const blocksByUserId = new Map(storage.listDocuments('memberBlocks').map((block) => [block.id, block]));

    /** A block stands in for an access change that has not arrived yet, so it ends when a newer one does. */
    function isMemberBlocked(membership) {
        return blocksByUserId.get(membership.id)?.accessVersion >= membership.accessVersion;
    }

    return {
        isMemberBlocked,

        /** Returns the active, unblocked membership of a key, or undefined. */
        findMembership(publicKey) {
            const clientKey = replica.getDocument('clientKeys', publicKey);
            const membership = clientKey && replica.getDocument('memberships', clientKey.userId);
            return membership?.status === 'active' && !isMemberBlocked(membership) ? membership : undefined;
        },

        setMemberBlocked({ id, accessVersion }, isBlocked) {
            if (isBlocked) {
                blocksByUserId.set(id, { id, accessVersion });
                storage.putDocument('memberBlocks', { id, accessVersion });
            } else {
                blocksByUserId.delete(id);
                storage.deleteDocument('memberBlocks', id);
            }
        },
    };
}
