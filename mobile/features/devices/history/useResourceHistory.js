import { useEffect } from 'react';
import { useHubPages } from '../../../hooks/useHubPages';
import { removeRedundantEntries } from './historyEntries';

/** Pages through a resource's history, and fetches it again when the resource changes. */
export function useResourceHistory(resource, pageSize) {
    const history = useHubPages(resource.hubId, 'getHistory', { resourceId: resource.id, limit: pageSize });
    const { refetch } = history;
    // A meter can report every second, which is too often to follow.
    const { meter, ...changeTimes } = resource.changedAt;
    const lastChangedAt = Math.max(0, ...Object.values(changeTimes));

    useEffect(() => {
        refetch();
    }, [refetch, lastChangedAt, resource.online]);

    return { ...history, entries: removeRedundantEntries(history.entries) };
}
