import { skipToken, useQuery } from '@tanstack/react-query';
import { useHubRequest } from './useHubRequest';

/** Runs a read-only hub request as a query. It is idle without `hubId`, and runs again when the link reconnects. */
export function useHubQuery(hubId, method, params, queryOptions) {
    const sendRequest = useHubRequest();
    return useQuery({
        queryKey: [hubId, method, params],
        queryFn: hubId ? () => sendRequest(hubId, method, params) : skipToken,
        ...queryOptions,
    });
}
