import { listRuleResourceIds } from '@ingle/domain/rules/ruleSchema';
import { useHubItem } from '../../hooks/useHubItem';
import { useHubNow } from '../../hooks/useHubNow';
import { useHubs } from '../../hooks/useHubs';
import { useHubSelector } from '../../hooks/useHubSelector';
import { usePreferences } from '../../hooks/usePreferences';
import { getPhoneTimeZone } from '../../utils/formatTime';
import { useZoneNames } from '../zones/useZoneNames';

const REFRESH_INTERVAL_MS = 10_000;

/** Returns what is needed to word and check a rule: its live resources, the hub that runs it, and that hub's time. */
export function useRuleHome(rule, extraResourceIds = []) {
    const ruleResourceIds = listRuleResourceIds(rule);
    const resources = useHubSelector('resources', (items) =>
        items.filter(({ id }) => ruleResourceIds.includes(id) || extraResourceIds.includes(id)),
    );
    const { hubs, gateways } = useHubs();
    const resourceHubIds = [
        ...new Set(resources.filter(({ id }) => ruleResourceIds.includes(id)).map(({ hubId }) => hubId)),
    ];
    const hub =
        hubs.find(({ id }) => id === resourceHubIds[0]) ??
        gateways.find(({ id }) => id === rule.hubId) ??
        gateways[0] ??
        hubs[0];
    const hubStatus = useHubItem('hubStatus', hub?.id);

    return {
        getResource: (resourceId) => resources.find(({ id }) => id === resourceId),
        getZoneName: useZoneNames(),
        temperatureUnit: usePreferences().temperatureUnit,
        resourceHubIds,
        hubId: hub?.id,
        isOnGateway: hub?.kind === 'gateway',
        isOffline: hub !== undefined && (hub.link.state === 'offline' || !hub.link.hasSnapshot),
        nowMs: useHubNow(hub?.id, REFRESH_INTERVAL_MS),
        timeZone: hubStatus?.timeZone ?? getPhoneTimeZone(),
        coordinates: hubStatus?.coordinates ?? null,
    };
}
