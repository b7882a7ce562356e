import { getZoneHealth } from '@ingle/domain/zoneHealth';
import { formatTemperature } from '../../utils/formatNumber';
import { describeActivity, describeDeviceCount } from './describeHome';
import { getResourceTotals } from './resourceTotals';
import { groupByZone } from './zoneMembership';
import { describeProblems } from './zoneProblems';

/** Returns what each zone's card shows. Unassigned is included only while it has resources. */
export function summarizeZones(allResources, zones, temperatureUnit) {
    return groupByZone(allResources, zones)
        .filter(({ zone, resources }) => !zone.isUnassigned || resources.length > 0)
        .map(({ zone, resources }) => {
            const totals = getResourceTotals(resources);
            return {
                zone,
                health: resources.length > 0 ? getZoneHealth(resources) : null,
                temperature:
                    totals.temperatureC === null ? null : formatTemperature(totals.temperatureC, temperatureUnit),
                status:
                    describeProblems(resources)[0] ?? describeActivity(totals) ?? describeDeviceCount(resources.length),
            };
        });
}
