import { getResourceAccess } from '@ingle/domain/access';
import { IngleError } from '@ingle/domain/errors';
import { idSchema } from '@ingle/domain/fields';
import { actionListSchema, sceneSchema } from '@ingle/domain/scenes/sceneSchema';
import isEqual from 'fast-deep-equal';
import * as z from 'zod';
import { runActions } from './runActions.js';

/** Runs this hub's part of a scene, and lists scenes for members whose partial grant hides them in Firestore. */
export function createScenesFeature({ replica, registry, commands, sessions, events }) {
    const isLocalAction = ({ resourceId }) => registry.getResource(resourceId) !== undefined;
    const listSceneIds = () => replica.listDocuments('scenes').map(({ id }) => id);
    const markScenesChanged = (sceneIds) => sceneIds.forEach((id) => sessions.markChanged('scenes', id));

    function canRunAction({ resourceZones = [] }, action, viewer) {
        if (isLocalAction(action)) {
            return viewer.getAccess(registry.getResource(action.resourceId)) === 'control';
        }
        const { resourceId } = action;
        const resource = resourceZones.find(({ id }) => id === resourceId) ?? { id: resourceId, zoneId: null };
        return getResourceAccess(viewer.membership, resource) === 'control';
    }

    /** Returns the scene if it is valid, has a part on this hub, and `viewer` may run it in full. */
    function findRunnableScene(sceneId, viewer) {
        const scene = sceneSchema.safeParse(replica.getDocument('scenes', sceneId)).data;
        const isRunnable =
            scene?.actions.some(isLocalAction) && scene.actions.every((action) => canRunAction(scene, action, viewer));
        return isRunnable ? scene : null;
    }

    function getScenePart(id, viewer) {
        const scene = viewer.hasFullAccess ? null : findRunnableScene(id, viewer);
        if (!scene) {
            return null;
        }
        const { name, icon, actions } = scene;
        return { id, name, icon, actions: actions.filter(isLocalAction), actionCount: actions.length };
    }

    /** The owner's app may hold a newer version than the replica. Anyone else runs only actions of the stored scene. */
    function runScene({ sceneId, actions }, viewer) {
        if (!viewer.isOwner) {
            const storedActions = findRunnableScene(sceneId, viewer)?.actions ?? [];
            if (!actions.every((action) => storedActions.some((storedAction) => isEqual(storedAction, action)))) {
                throw new IngleError('PERMISSION_DENIED', `userId=${viewer.userId} cannot run sceneId=${sceneId}`);
            }
        }
        return runActions(commands, actions, { type: 'scene', id: sceneId });
    }

    events.on('replicaChanged', ({ name, changedIds, removedIds }) => {
        if (name === 'scenes') {
            markScenesChanged([...changedIds, ...removedIds]);
        }
    });
    events.on('deviceSaved', () => markScenesChanged(listSceneIds()));
    events.on('deviceRemoved', () => markScenesChanged(listSceneIds()));

    return {
        collections: { scenes: { listIds: listSceneIds, getItem: getScenePart } },
        requestHandlers: {
            runScene: {
                audience: 'member',
                schema: z.object({ sceneId: idSchema, actions: actionListSchema }),
                handleRequest: runScene,
                isCommand: true,
            },
        },
    };
}
