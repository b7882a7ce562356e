import { createContext, use } from 'react';

export const NetworkSessionContext = createContext(null);

/** Returns the session (services/networks/networkSession.js) on which the other network hooks are built. */
export function useNetworkSession() {
    return use(NetworkSessionContext);
}
