import { useState } from 'react';
import { createReferenceCounter } from '../services/scheduling';

/** Returns `[isRetained, retain]`. `retain()` keeps its identity, and returns the function that releases it. */
export function useReferenceCounter() {
    const [isRetained, setIsRetained] = useState(false);
    const [retain] = useState(() => createReferenceCounter(setIsRetained));
    return [isRetained, retain];
}
