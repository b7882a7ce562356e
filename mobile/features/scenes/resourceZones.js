import { replaceEqualDeep } from '@tanstack/react-query';

/** Returns the scene's `resourceZones` as they should be stored. They stay while one of its resources is unknown. */
function getResourceZones({ actions, resourceZones = [] }, resourcesById) {
    const resources = [...new Set(actions.map(({ resourceId }) => resourcesById.get(resourceId)))];
    if (resources.includes(undefined)) {
        return resourceZones;
    }
    const spansSites = resources.some(({ hubId }) => hubId !== resources[0].hubId);
    return spansSites ? resources.map(({ id, zoneId }) => ({ id, zoneId })) : [];
}

/** Returns `{ id, resourceZones }` for each of `scenes` whose stored zones differ from those of `resources`. */
export function listResourceZoneUpdates(scenes, resources) {
    const resourcesById = new Map(resources.map((resource) => [resource.id, resource]));
    return scenes.flatMap((scene) => {
        const storedZones = scene.resourceZones ?? [];
        const resourceZones = replaceEqualDeep(storedZones, getResourceZones(scene, resourcesById));
        return resourceZones === storedZones ? [] : [{ id: scene.id, resourceZones }];
    });
}
