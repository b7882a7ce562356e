import { useNetworkSession } from './useNetworkSession';

/** Returns `sendRequest(hubId, method, params)`. It waits for a link that is still connecting. */
export function useHubRequest() {
    return useNetworkSession().sendRequest;
}
