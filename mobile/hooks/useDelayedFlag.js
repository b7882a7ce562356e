import { useEffect, useState } from 'react';

const DEFAULT_DELAY_MS = 200;

/** Becomes true once `flag` has been true for `delayMs`, so that a quick operation flashes no spinner. */
export function useDelayedFlag(flag, delayMs = DEFAULT_DELAY_MS) {
    const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

    useEffect(() => {
        if (!flag) {
            return undefined;
        }
        const timeout = setTimeout(() => setHasDelayElapsed(true), delayMs);
        return () => {
            clearTimeout(timeout);
            setHasDelayElapsed(false);
        };
    }, [flag, delayMs]);

    return Boolean(flag) && hasDelayElapsed;
}
