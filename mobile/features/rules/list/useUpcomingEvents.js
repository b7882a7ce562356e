import { MINUTE_MS } from '@ingle/domain/durations';
import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useHubRequest } from '../../../hooks/useHubRequest';
import { useHubs } from '../../../hooks/useHubs';
import { useHubSelector } from '../../../hooks/useHubSelector';

const METHODS = ['getUpcomingRuns', 'getUpcomingThermostatChanges'];

const selectFingerprints = (statuses) => statuses.map(({ fingerprint }) => fingerprint);

/** Returns the next 7 days of scheduled runs (with `ruleId`) and thermostat changes of every site, earliest first. */
export function useUpcomingEvents() {
    const { hubs } = useHubs();
    const sendRequest = useHubRequest();
    const fingerprints = useHubSelector('ruleStatuses', selectFingerprints);
    const isFocused = useIsFocused();

    const results = useQueries({
        queries: hubs.flatMap(({ id: hubId }) =>
            METHODS.map((method) => ({
                queryKey: [hubId, method, fingerprints],
                queryFn: async () => (await sendRequest(hubId, method, {})).map((event) => ({ ...event, hubId })),
                refetchInterval: MINUTE_MS,
                staleTime: 0,
                enabled: isFocused,
            })),
        ),
    });

    return {
        events: results.flatMap(({ data = [] }) => data).sort((first, second) => first.at - second.at),
        isLoading: results.some(({ isPending }) => isPending),
        error: results.find(({ error }) => error)?.error,
        refetch: () => results.forEach(({ refetch }) => refetch()),
    };
}
