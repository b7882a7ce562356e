import { installationSchema } from '@ingle/domain/add-ons/documents';
import { isCommandGranted } from '@ingle/domain/add-ons/scopes';

/** Returns the installation in the replica, or undefined if there is none or it is invalid. */
export function getInstallation({ replica }, addOnId) {
    const document = replica.getDocument('installations', addOnId);
    return document && installationSchema.safeParse(document).data;
}

/** Calls `listener(addOnId)` when an add-on is installed, uninstalled or given other scopes. */
export function watchInstallations({ events }, listener) {
    events.on('replicaChanged', ({ name, changedIds, removedIds }) => {
        if (name === 'installations') {
            [...changedIds, ...removedIds].forEach((addOnId) => listener(addOnId));
        }
    });
}

/** Runs an add-on's command if its current grant covers it. Resolves to a command result, and never rejects. */
export async function executeAddOnCommand(context, addOnId, action) {
    const grantedScopes = getInstallation(context, addOnId)?.grantedScopes ?? [];
    const resource = context.registry.getResource(action.resourceId);
    if (!resource || !isCommandGranted(resource, action.capability, grantedScopes)) {
        return { status: 'failed', errorCode: 'ADD_ON_SCOPE_DENIED' };
    }
    return context.commands.executeCommand(action, { type: 'addOn', id: addOnId });
}
