const MAX_ATTEMPT_COUNT = 5;

/**
 * The emulator ends a transaction that times out on a lock with an error text that the Admin SDK does not retry, unlike
 * Firestore's own. This makes `firestore` retry it. Such a transaction has committed nothing.
 */
export function retryClosedTransactions(firestore) {
    const runTransaction = firestore.runTransaction.bind(firestore);
    firestore.runTransaction = async (...transactionArguments) => {
        for (let attemptCount = 1; ; attemptCount += 1) {
            try {
                return await runTransaction(...transactionArguments);
            } catch (error) {
                if (attemptCount === MAX_ATTEMPT_COUNT || !error.message.includes('Transaction is invalid or closed')) {
                    throw error;
                }
            }
        }
    };
}
