import { IngleError, parseInput } from '@ingle/domain/errors';

const AUDIENCE_CHECKS = {
    owner: (viewer) => viewer.isOwner,
    fullAccess: (viewer) => viewer.hasFullAccess,
    member: () => true,
};

/**
 * Returns the function that authorizes, validates and answers a request. The answer waits for the commit of
 * whatever the handler stored. A handler with `isCommand` succeeds even when that commit fails.
 */
export function createRequestRouter({ requestHandlers, storage, logger }) {
    async function commitDurably() {
        try {
            const isCommitted = storage.commit();
            await storage.waitUntilDurable();
            return isCommitted;
        } catch (error) {
            logger.warn({ err: error }, 'waitUntilDurable failed');
            return false;
        }
    }

    return async function routeRequest(method, params, viewer) {
        const handler = requestHandlers.get(method);
        if (!handler) {
            throw new IngleError('UNKNOWN_METHOD', `method=${method} is not supported`);
        }
        if (!AUDIENCE_CHECKS[handler.audience](viewer)) {
            throw new IngleError('PERMISSION_DENIED', `method=${method} requires audience=${handler.audience}`);
        }
        const previousWriteCount = storage.getWriteCount();
        const result = await handler.handleRequest(parseInput(handler.schema, params ?? {}), viewer);
        const isStored = storage.getWriteCount() === previousWriteCount || (await commitDurably());
        if (!isStored && !handler.isCommand) {
            throw new IngleError('STORAGE_FAILED', `The changes of method=${method} could not be committed`);
        }
        return result ?? null;
    };
}
