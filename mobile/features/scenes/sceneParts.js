import { convertErrorToCommandResult } from '@ingle/protocol/commandResults';
import { compareNames } from '../../utils/compareNames';

/** Joins the parts that hubs list for a partial grant, and keeps the scenes of which the member has every part. */
export function mergeSceneParts(parts) {
    const scenesById = new Map();
    for (const part of parts) {
        scenesById.set(part.id, { ...part, actions: [...(scenesById.get(part.id)?.actions ?? []), ...part.actions] });
    }
    return [...scenesById.values()]
        .filter(({ actions, actionCount }) => actions.length === actionCount)
        .sort((first, second) => compareNames(first.name, second.name));
}

/** Sends each site its part of a scene, in parallel. Resolves to every action with its result, and never rejects. */
export async function runSceneParts({ sceneId, actions, getHubId, sendRequest }) {
    function runPart(hubId) {
        const partActions = actions.filter(({ resourceId }) => getHubId(resourceId) === hubId);
        const applyResult = (result) => partActions.map((action) => ({ ...action, ...result }));
        if (hubId === undefined) {
            return applyResult({ status: 'failed', errorCode: 'NOT_FOUND' });
        }
        return sendRequest(hubId, 'runScene', { sceneId, actions: partActions }).catch((error) =>
            applyResult(convertErrorToCommandResult(error)),
        );
    }

    const hubIds = new Set(actions.map(({ resourceId }) => getHubId(resourceId)));
    return (await Promise.all([...hubIds].map(runPart))).flat();
}
