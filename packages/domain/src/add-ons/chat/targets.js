import { hasCapability } from '../../resources.js';

const CATEGORIES_BY_KIND = {
    light: ['light', 'lamp'],
    socket: ['socket'],
    fan: ['fan'],
    heater: ['heater'],
    thermostat: ['thermostat', 'valve'],
    door: ['door', 'lock'],
    window: ['window'],
};

export function isOfKind(resource, kind) {
    return CATEGORIES_BY_KIND[kind].includes(resource.category);
}

function isMatch(resource, { ids = [], kind }) {
    return ids.includes(resource.id) || ids.includes(resource.zoneId) || (kind && isOfKind(resource, kind));
}

/**
 * Returns the resources that fit every name and kind among `tokens`. `isArea` is true when the tokens name only a zone
 * or the whole home, and `isPlural` when they mean every match.
 */
export function findTargets(tokens, resources) {
    const references = tokens.filter(({ ids, kind }) => ids || kind);
    // "The jacuzzi" names something that the add-on cannot see, not the whole home.
    const isUnknown = references.length === 0 && tokens.some(({ term }) => term === 'unknown');
    const matches = resources.filter((resource) => !isUnknown && references.every((token) => isMatch(resource, token)));
    const hasAll = tokens.some(({ term }) => term === 'all');
    const isZone = ({ ids = [], kind }) => !kind && resources.some(({ zoneId }) => ids.includes(zoneId));
    const isArea = references.every(isZone);
    const namedMatches = matches.filter(({ id }) => references.some(({ ids }) => ids?.includes(id)));
    return {
        resources: namedMatches.length > 0 && !hasAll && !isArea ? namedMatches : matches,
        isArea,
        isSpecified: references.length > 0 || hasAll,
        isPlural: hasAll || references.some((token) => token.isPlural),
    };
}

export function hasTargetWith(targets, capability) {
    return targets.resources.some((resource) => hasCapability(resource, capability));
}
