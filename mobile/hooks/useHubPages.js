import { skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useHubRequest } from './useHubRequest';

/** Like `useHubQuery`, for a request that answers `{ entries, nextCursor }`. Adds `entries` and `loadMore()`. */
export function useHubPages(hubId, method, params, queryOptions) {
    const sendRequest = useHubRequest();
    const fetchPage = ({ pageParam }) => sendRequest(hubId, method, { ...params, cursor: pageParam });
    const query = useInfiniteQuery({
        queryKey: [hubId, method, params, 'pages'],
        queryFn: hubId ? fetchPage : skipToken,
        initialPageParam: undefined,
        getNextPageParam: (page) => page.nextCursor,
        ...queryOptions,
    });
    const entries = useMemo(() => query.data?.pages.flatMap((page) => page.entries) ?? [], [query.data]);

    function loadMore() {
        if (query.hasNextPage && !query.isFetching) {
            query.fetchNextPage();
        }
    }

    return { ...query, entries, loadMore };
}
