/** Holds the resources that are in no zone. It is not a document. */
export const UNASSIGNED_ZONE = { id: 'unassigned', name: 'Unassigned', isUnassigned: true };

/** A resource counts as unassigned as soon as its zone is deleted, before its hub has received the deletion. */
export function findZone(zones, zoneId) {
    return zones.find(({ id }) => id === zoneId) ?? UNASSIGNED_ZONE;
}

/** Returns `[{ zone, resources }]` for each of `zones`, and last for Unassigned. */
export function groupByZone(resources, zones) {
    const groupsById = new Map([...zones, UNASSIGNED_ZONE].map((zone) => [zone.id, { zone, resources: [] }]));
    for (const resource of resources) {
        (groupsById.get(resource.zoneId) ?? groupsById.get(UNASSIGNED_ZONE.id)).resources.push(resource);
    }
    return [...groupsById.values()];
}
