import { randomBytes, randomUUID } from 'node:crypto';
import { createIdKey } from '@ingle/domain/add-ons/idMapping';

/** Puts an installation into a test hub's replica, as `installAddOn` would write it, and returns it. */
export function putInstallation(testHub, fields) {
    const installation = {
        id: 'report',
        name: 'Report',
        runtime: 'cloud',
        grantedScopes: ['energy'],
        installationId: randomUUID(),
        idKey: createIdKey(randomBytes),
        ...fields,
    };
    testHub.putReplicaDocument('installations', installation);
    return installation;
}

export function removeInstallations(testHub) {
    testHub.hub.replica.replaceCollection('installations', []);
}
