import { isUnlockAction } from '@ingle/domain/actions';
import { resolveAttribute } from '@ingle/domain/capabilities';
import { convertErrorToCommandResult } from '@ingle/protocol/commandResults';
import { useState } from 'react';
import { getErrorMessage } from '../utils/errorMessages';
import { playHaptic } from '../utils/haptics';
import { showToast } from '../utils/toast';
import { useHubRequest } from './useHubRequest';
import { useLink } from './useLink';
import { useResource } from './useResource';
import { useUnlockCheck } from './useUnlockCheck';

const IMPACT_CAPABILITIES = ['onOff', 'lock', 'siren'];

function getDisabledReason(resource, link) {
    if (!resource) {
        return getErrorMessage({ code: 'NOT_FOUND' });
    }
    if (!resource.canControl) {
        return 'You can see this device but not control it.';
    }
    if (link.state === 'offline') {
        return 'Controls come back when your home can be reached.';
    }
    return resource.online ? undefined : getErrorMessage({ code: 'DEVICE_OFFLINE' });
}

function describeFailure({ name }, result) {
    const thermostatName = result.details?.thermostatName;
    return thermostatName
        ? `${name} is controlled by ${thermostatName}. Change that thermostat instead.`
        : `${name}: ${getErrorMessage(result)}`;
}

function reportResult(resource, action, result) {
    if (result.status === 'queued') {
        showToast(`${resource.name} is asleep. It will change when it next wakes.`);
    } else if (result.status === 'confirmed' && action.capability === 'lock') {
        playHaptic('success');
    } else if (result.status !== 'confirmed' && result.errorCode !== 'COMMAND_SUPERSEDED') {
        playHaptic('error');
        showToast(describeFailure(resource, result), { tone: 'error' });
    }
}

/** `sendCommand` resolves to the command result and never rejects. It has already told the user of a failure. */
export function useCommand(resourceId) {
    const resource = useResource(resourceId);
    const link = useLink(resource?.hubId);
    const sendRequest = useHubRequest();
    const confirmUnlock = useUnlockCheck();
    const [pendingActions, setPendingActions] = useState([]);

    async function sendCommand({ capability, attribute, value }) {
        const action = { resourceId, capability, attribute: resolveAttribute({ capability, attribute }), value };
        if (!resource) {
            return { status: 'failed', errorCode: 'NOT_FOUND' };
        }
        if (isUnlockAction(action) && !(await confirmUnlock(`Unlock ${resource.name}`))) {
            showToast(`${resource.name} stays locked: Ingle couldn’t confirm that it’s you.`);
            return { status: 'failed', errorCode: 'UNLOCK_NOT_CONFIRMED' };
        }
        if (IMPACT_CAPABILITIES.includes(capability)) {
            playHaptic('impact');
        }
        setPendingActions((actions) => [action, ...actions]);
        const result = await sendRequest(resource.hubId, 'executeCommand', action).catch(convertErrorToCommandResult);
        setPendingActions((actions) => actions.filter((pendingAction) => pendingAction !== action));
        reportResult(resource, action, result);
        return result;
    }

    /** Returns the value of the newest unanswered command for the attribute, or undefined. */
    function getPendingValue(capability, attribute = resolveAttribute({ capability })) {
        return pendingActions.find((action) => action.capability === capability && action.attribute === attribute)
            ?.value;
    }

    return {
        sendCommand,
        getPendingValue,
        isPending: pendingActions.length > 0,
        disabledReason: getDisabledReason(resource, link),
    };
}
