import { IngleError } from '@ingle/domain/errors';

const ERROR_CODES_BY_STATUS = {
    'permission-denied': 'PERMISSION_DENIED',
    unauthenticated: 'UNAUTHENTICATED',
    'invalid-argument': 'INVALID_REQUEST',
};

/** Returns the IngleError for an error of the Firestore or Functions SDK. */
export function convertFirebaseError(error) {
    const { errorCode, details } = error.details ?? {};
    if (errorCode) {
        return new IngleError(errorCode, error.message, details);
    }
    // The Functions SDK reports a failed connection as 'internal', so every other status counts as unreachable.
    const status = String(error.code).replace('functions/', '');
    return new IngleError(ERROR_CODES_BY_STATUS[status] ?? 'CLOUD_UNREACHABLE', `status=${status}: ${error.message}`);
}
