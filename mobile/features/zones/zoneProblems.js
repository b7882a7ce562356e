import { getZoneHealth, hasActiveAlarm, hasLowBattery } from '@ingle/domain/zoneHealth';
import { BatteryLow, Check, CircleAlert } from '../../components/icons';
import { colors } from '../../constants/theme';
import { formatCount } from '../../utils/formatText';
import { describeFault, describeLowBatteryLevel } from '../devices/describeStatus';

export const HEALTH_APPEARANCES = {
    good: { label: 'Good', icon: Check, color: colors.statusGood },
    warning: { label: 'Warning', icon: BatteryLow, color: colors.statusWarning },
    alert: { label: 'Alert', icon: CircleAlert, color: colors.statusAlert },
};

// Most serious first.
const PROBLEM_TYPES = [
    {
        isPresent: hasActiveAlarm,
        describeResource: (resource) => `${resource.name}: ${describeFault(resource).toLowerCase()}`,
        describeCount: (count) => formatCount(count, 'alarm'),
    },
    {
        isPresent: (resource) => !resource.online,
        describeResource: (resource) => `${resource.name} is offline`,
        describeCount: (count) => `${formatCount(count, 'device')} offline`,
    },
    {
        isPresent: hasLowBattery,
        describeResource: (resource) => `${resource.name} battery ${describeLowBatteryLevel(resource)}`,
        describeCount: (count) => formatCount(count, 'low battery', 'low batteries'),
    },
];

export function hasProblem(resource) {
    return getZoneHealth([resource]) !== 'good';
}

/** Returns one text per type of problem, most serious first. The first names its resource, if there is only one. */
export function describeProblems(resources) {
    return PROBLEM_TYPES.map((type) => ({ type, affected: resources.filter(type.isPresent) }))
        .filter(({ affected }) => affected.length > 0)
        .map(({ type, affected }, index) =>
            index === 0 && affected.length === 1
                ? type.describeResource(affected[0])
                : type.describeCount(affected.length),
        );
}
