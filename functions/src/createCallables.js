import { IngleError, parseInput } from '@ingle/domain/errors';
import { HttpsError, onCall } from 'firebase-functions/https';
import { getNetworkReference } from './documents.js';

const STATUS_BY_ERROR_CODE = {
    INVALID_REQUEST: 'invalid-argument',
    UNAUTHENTICATED: 'unauthenticated',
    PERMISSION_DENIED: 'permission-denied',
};

async function runOperation({ schema, authorize, handleRequest }, services, request) {
    const params = parseInput(schema, request.data ?? {});
    const context = {
        ...services,
        userId: request.auth?.uid,
        token: request.auth?.token,
        networkReference: params.networkId && getNetworkReference(services.firestore, params.networkId),
    };
    const caller = await authorize(context, params);
    return (await handleRequest(params, { ...context, ...caller })) ?? {};
}

function createCallable(operation, services) {
    return onCall(async (request) => {
        try {
            return await runOperation(operation, services, request);
        } catch (error) {
            if (!(error instanceof IngleError)) {
                throw error;
            }
            const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
            throw new HttpsError(status, error.message, { errorCode: error.code, details: error.details });
        }
    });
}

/**
 * Turns `{ name: operation }` into `{ name: callable }`. An operation is
 * `{ schema, authorize(context, params), handleRequest(params, context) }`. The context holds the services, `userId`,
 * `token`, `networkReference` where `params` has a `networkId`, and whatever `authorize` returned.
 */
export function createCallables(operations, services) {
    return Object.fromEntries(
        Object.entries(operations).map(([name, operation]) => [name, createCallable(operation, services)]),
    );
}
