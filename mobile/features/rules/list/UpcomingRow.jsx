import { getValue } from '@ingle/domain/resources';
import { router } from 'expo-router';
import { CalendarClock, Sunrise, Sunset } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useNetwork } from '../../../hooks/useNetwork';
import { useResource } from '../../../hooks/useResource';
import { formatTemperature } from '../../../utils/formatNumber';
import { joinDetails } from '../../../utils/formatText';
import { formatTime } from '../../../utils/formatTime';
import { describeValue } from '../../devices/describeValue';
import { getResourceAppearance } from '../../devices/resourceAppearance';
import { describeEffect } from '../wording/describeRule';

const SUN_ICONS = { sunrise: Sunrise, sunset: Sunset };
const CHANGE_REASONS = { vacationStart: 'Vacation starts', vacationEnd: 'Vacation ends', holdEnd: 'Hold ends' };

function EventRow({ event, subpath, ...rowProps }) {
    const { getPath } = useNetwork();
    const time = <Text variant="value">{formatTime(event.at, event.timeZone)}</Text>;
    return <ListRow detail={time} onPress={() => router.push(getPath(subpath))} {...rowProps} />;
}

export function UpcomingRunRow({ event, rule, home }) {
    return (
        <EventRow
            event={event}
            subpath={`rule/${rule.id}`}
            icon={SUN_ICONS[rule.schedule?.sunEvent] ?? CalendarClock}
            title={rule.name}
            subtitle={joinDetails(
                describeEffect(rule, home),
                rule.conditions.length > 0 && 'if its conditions are met',
            )}
        />
    );
}

export function UpcomingChangeRow({ event, home }) {
    const { resourceId, reason, preset, heatSetpointC, coolSetpointC } = event;
    const resource = useResource(resourceId);
    if (!resource) {
        return null;
    }
    const setpointsByMode = { cool: [coolSetpointC], heatCool: [heatSetpointC, coolSetpointC] };
    const setpoints = setpointsByMode[getValue(resource, 'thermostat', 'mode')] ?? [heatSetpointC ?? coolSetpointC];

    return (
        <EventRow
            event={event}
            subpath={`thermostats/${resourceId}`}
            {...getResourceAppearance(resource)}
            title={resource.name}
            subtitle={joinDetails(
                CHANGE_REASONS[reason],
                preset && describeValue({ capability: 'thermostat', attribute: 'preset', value: preset }),
                setpoints
                    .map((celsius) => formatTemperature(celsius, home.temperatureUnit, { isCompact: true }))
                    .join(' to '),
            )}
        />
    );
}
