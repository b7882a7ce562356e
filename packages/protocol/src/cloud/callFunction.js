import { SECOND_MS } from '@ingle/domain/durations';
import { httpsCallable } from 'firebase/functions';
import { convertFirebaseError } from './firebaseErrors.js';

const CALL_TIMEOUT_MS = 20 * SECOND_MS;

/** Calls a Cloud Function and returns its result. Throws an IngleError: the function's own, or CLOUD_UNREACHABLE. */
export async function callFunction(functions, name, data) {
    try {
        const response = await httpsCallable(functions, name, { timeout: CALL_TIMEOUT_MS })(data);
        return response.data;
    } catch (error) {
        throw convertFirebaseError(error);
    }
}
