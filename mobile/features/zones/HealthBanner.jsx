import { getZoneHealth } from '@ingle/domain/zoneHealth';
import { router } from 'expo-router';
import { Banner } from '../../components/Banner';
import { useHubSelector } from '../../hooks/useHubSelector';
import { useNetwork } from '../../hooks/useNetwork';
import { joinDetails } from '../../utils/formatText';
import { describeProblems, hasProblem, HEALTH_APPEARANCES } from './zoneProblems';

/** Says what is wrong in a zone, and opens the affected resource or the list of them. */
export function HealthBanner({ zoneId, isInZone }) {
    const { getPath } = useNetwork();
    const { health, text, subpath } = useHubSelector('resources', (resources) => {
        const affected = resources.filter(isInZone).filter(hasProblem);
        return {
            health: getZoneHealth(affected),
            text: joinDetails(...describeProblems(affected)),
            subpath: affected.length === 1 ? `resources/${affected[0].id}` : `groups/problems?zoneId=${zoneId}`,
        };
    });

    if (health === 'good') {
        return null;
    }
    const { icon, color } = HEALTH_APPEARANCES[health];
    return <Banner icon={icon} color={color} isTinted title={text} onPress={() => router.push(getPath(subpath))} />;
}
