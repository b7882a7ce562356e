// The editor shows one level, 'none', 'view' or 'control', for each zone or resource of a grant.

function getIdsFieldName({ accessMode }) {
    return accessMode === 'zones' ? 'zoneIds' : 'resourceIds';
}

function setIncluded(ids, id, isIncluded) {
    const otherIds = ids.filter((otherId) => otherId !== id);
    return isIncluded ? [...otherIds, id] : otherIds;
}

/** `id` is a zone's id for accessMode=zones, and otherwise a resource's. */
export function getAccessLevel(grant, id) {
    if (grant.accessMode !== 'all' && !grant[getIdsFieldName(grant)].includes(id)) {
        return 'none';
    }
    return grant.canControl && !grant.viewOnlyIds.includes(id) ? 'control' : 'view';
}

/** Returns `grant` with `id` at `level` and every other id at the level that it had. */
export function setAccessLevel(grant, id, level) {
    if (grant.accessMode === 'all') {
        return { ...grant, viewOnlyIds: setIncluded(grant.viewOnlyIds, id, level === 'view') };
    }
    const fieldName = getIdsFieldName(grant);
    const grantedIds = setIncluded(grant[fieldName], id, level !== 'none');
    const viewOnlyIds = setIncluded(grant.canControl ? grant.viewOnlyIds : grant[fieldName], id, level === 'view');
    const canControl = grantedIds.some((grantedId) => !viewOnlyIds.includes(grantedId));
    return { ...grant, [fieldName]: grantedIds, canControl, viewOnlyIds: canControl ? viewOnlyIds : [] };
}

/** Returns the zones or the resources, whichever the grant's mode gives levels to. */
export function selectGrantItems({ accessMode }, { zones, resources }) {
    return accessMode === 'zones' ? zones : resources;
}

export function selectGrantedItems(grant, home) {
    return selectGrantItems(grant, home).filter(({ id }) => getAccessLevel(grant, id) !== 'none');
}
