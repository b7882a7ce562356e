import { useEffect, useRef } from 'react';
import { useHubPages } from '../../../hooks/useHubPages';

/** Returns the pages of a rule's log, and loads them again whenever the hub's `status` announces a change. */
export function useRuleLog(ruleId, status) {
    const log = useHubPages(status?.hubId, 'getRuleLog', { ruleId }, { staleTime: 0 });
    const { refetch } = log;
    const revision = status?.logRevision;
    const loadedRevisionRef = useRef(revision);

    useEffect(() => {
        if (revision !== undefined && revision !== loadedRevisionRef.current) {
            refetch();
        }
        loadedRevisionRef.current = revision;
    }, [revision, refetch]);

    return log;
}
