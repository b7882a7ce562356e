const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns a text that differs between two parsed rules exactly when changing one into the other is an activation. */
export function getTriggerKey({ conditions, conditionJoin, schedule, activeWindow, delayMin, hysteresisMin }) {
    return JSON.stringify([conditions, conditionJoin, schedule, activeWindow, delayMin, hysteresisMin]);
}

/** Returns an FNV-1a hash of a parsed rule's behaviour, by which the app sees whether the hub has this version. */
export function getRuleFingerprint(rule) {
    const text = getTriggerKey(rule) + JSON.stringify([rule.enabled, rule.actions, rule.shouldNotifyOwner]);
    let hash = FNV_OFFSET_BASIS;
    for (let index = 0; index < text.length; index += 1) {
        hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
    }
    return hash;
}
