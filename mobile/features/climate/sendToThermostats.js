import { formatList } from '../../utils/formatText';
import { showToast } from '../../utils/toast';

/** Sends one request to each hub that has some of `targets`. If only some hubs fail, it names their thermostats. */
export async function sendToThermostats(sendHubRequest, targets, method, params) {
    const hubIds = [...new Set(targets.map(({ hubId }) => hubId))];
    const getResourceIds = (hubId) => targets.filter((target) => target.hubId === hubId).map(({ id }) => id);
    const results = await Promise.allSettled(
        hubIds.map((hubId) => sendHubRequest(hubId, method, { resourceIds: getResourceIds(hubId), ...params })),
    );
    const getError = ({ hubId }) => results[hubIds.indexOf(hubId)].reason;
    const failedTargets = targets.filter(getError);
    if (failedTargets.length === 0) {
        return;
    }
    if (failedTargets.length < targets.length) {
        showToast(`Saved, except for ${formatList(failedTargets.map(({ name }) => name))}.`, { tone: 'error' });
    }
    throw getError(failedTargets[0]);
}
