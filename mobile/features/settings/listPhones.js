/** Merges the keys that a phone has in several networks. The current phone comes first, then the newest. */
export function listPhones(clientKeys, currentPublicKey) {
    const phonesByKey = new Map();
    for (const { publicKey, phoneName, createdAt } of clientKeys) {
        const addedAt = Math.min(createdAt, phonesByKey.get(publicKey)?.addedAt ?? Infinity);
        phonesByKey.set(publicKey, { publicKey, phoneName, addedAt, isCurrent: publicKey === currentPublicKey });
    }
    return [...phonesByKey.values()].sort(
        (first, second) => Number(second.isCurrent) - Number(first.isCurrent) || second.addedAt - first.addedAt,
    );
}
