import { isUnlockAction } from '@ingle/domain/actions';
import { useState } from 'react';
import { useHubRequest } from '../../hooks/useHubRequest';
import { useHubSelector } from '../../hooks/useHubSelector';
import { useLink } from '../../hooks/useLink';
import { useSheet } from '../../hooks/useSheet';
import { useUnlockCheck } from '../../hooks/useUnlockCheck';
import { playHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';
import { isFailure, summarizeResults } from './actions/actionResults';
import { runSceneParts } from './sceneParts';

function selectResourceAccess(resources) {
    return Object.fromEntries(resources.map(({ id, hubId, canControl }) => [id, { hubId, canControl }]));
}

/** Runs scenes. A complete success is a toast; anything else opens the `SceneResultSheet` that is given this runner. */
export function useSceneRunner() {
    const sendRequest = useHubRequest();
    const confirmUnlock = useUnlockCheck();
    const link = useLink();
    const accessById = useHubSelector('resources', selectResourceAccess);
    const resultSheet = useSheet();
    const [runningIds, setRunningIds] = useState([]);

    const isRunning = (scene) => runningIds.includes(scene.id);

    /** Returns `{ label, message }` if the scene cannot run now. */
    function getDisabledReason({ actions }) {
        if (actions.length === 0) {
            return { label: 'No actions left', message: 'Its devices were removed, so it has nothing to do.' };
        }
        if (actions.some(({ resourceId }) => accessById[resourceId]?.canControl === false)) {
            return { label: 'View only', message: 'This scene uses a device that you can’t control.' };
        }
        if (link.isLoading && actions.some(({ resourceId }) => !accessById[resourceId])) {
            return { label: 'Connecting…', message: 'Some of its devices are still loading. Try again in a moment.' };
        }
        return link.state === 'offline'
            ? { label: 'Offline', message: 'Scenes come back when your home can be reached.' }
            : undefined;
    }

    async function runActions(scene, actions, keptResults) {
        if (actions.some(isUnlockAction) && !(await confirmUnlock(`Run ${scene.name}`))) {
            showToast(`${scene.name} didn’t run: Ingle couldn’t confirm that it’s you.`);
            return;
        }
        playHaptic('impact');
        setRunningIds((ids) => [...ids, scene.id]);
        const getHubId = (resourceId) => accessById[resourceId]?.hubId;
        const results = [
            ...keptResults,
            ...(await runSceneParts({ sceneId: scene.id, actions, getHubId, sendRequest })),
        ];
        setRunningIds((ids) => ids.filter((id) => id !== scene.id));
        playHaptic(results.some(isFailure) ? 'error' : 'success');
        if (results.every(({ status }) => status === 'confirmed')) {
            resultSheet.close();
            showToast(`${scene.name}: ${summarizeResults(results)}`, { tone: 'success' });
        } else {
            resultSheet.open({ scene, results, ranAtMs: Date.now() });
        }
    }

    function runScene(scene) {
        const disabledReason = getDisabledReason(scene);
        if (disabledReason) {
            showToast(disabledReason.message);
        } else if (!isRunning(scene)) {
            runActions(scene, scene.actions, []);
        }
    }

    function retryFailures() {
        const { scene, results } = resultSheet.value;
        const failedActions = results.filter(isFailure).map(({ status, errorCode, details, ...action }) => action);
        runActions(
            scene,
            failedActions,
            results.filter((result) => !isFailure(result)),
        );
    }

    return { runScene, retryFailures, isRunning, getDisabledReason, resultSheet };
}
