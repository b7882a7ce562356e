import { useHubItem } from './useHubItem';
import { useNow } from './useNow';

/** Like `useNow`, but on the clock of hub `hubId`, which stamps its deadlines and logs and can differ from the phone's. */
export function useHubNow(hubId, intervalMs) {
    return useNow(intervalMs) + (useHubItem('hubStatus', hubId)?.clockOffsetMs ?? 0);
}
