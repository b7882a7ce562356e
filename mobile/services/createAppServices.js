import { createCloud } from './cloud/createCloud';
import { createSessionManager } from './session/sessionManager';

/** Adds `cloud` and `sessionManager`, the root of the data layer, to an entry point's services. */
export function createAppServices(services, cloud = createCloud(services)) {
    return { ...services, cloud, sessionManager: createSessionManager({ ...services, cloud }) };
}
