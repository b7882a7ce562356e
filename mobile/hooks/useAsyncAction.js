import { useState } from 'react';
import { playHaptic } from '../utils/haptics';

/** Tracks an asynchronous action. `run` resolves to whether it succeeded, and keeps a rejection in `error`. */
export function useAsyncAction(action) {
    const [status, setStatus] = useState({ isRunning: false, error: null });

    async function runAction(...args) {
        setStatus({ isRunning: true, error: null });
        try {
            await action(...args);
            setStatus({ isRunning: false, error: null });
            return true;
        } catch (error) {
            playHaptic('error');
            setStatus({ isRunning: false, error });
            return false;
        }
    }

    const clearError = () => setStatus((currentStatus) => ({ ...currentStatus, error: null }));

    return { ...status, run: runAction, clearError };
}
