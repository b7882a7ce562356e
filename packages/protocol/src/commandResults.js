const UNKNOWN_OUTCOME_CODES = ['CONNECTION_LOST', 'INTERNAL_ERROR', 'OUTCOME_UNKNOWN', 'RESPONSE_TIMEOUT'];

/** Returns the command result for a rejected request: 'unconfirmed' if it may have run, otherwise 'failed'. */
export function convertErrorToCommandResult({ code, details }) {
    const status = UNKNOWN_OUTCOME_CODES.includes(code) ? 'unconfirmed' : 'failed';
    return details === undefined ? { status, errorCode: code } : { status, errorCode: code, details };
}
