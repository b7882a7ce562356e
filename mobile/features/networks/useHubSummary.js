import { Router, Smartphone } from '../../components/icons';
import { useAccount } from '../../hooks/useAccount';
import { useHubSelector } from '../../hooks/useHubSelector';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTime } from '../../utils/formatTime';
import { describeDeviceCount } from '../zones/describeHome';

function describeStatus({ state, errorCode, lastSeenAt, hasSnapshot }, deviceCount, nowMs) {
    if (errorCode === 'HUB_ON_OTHER_PHONE') {
        return 'Another of your phones';
    }
    if (!hasSnapshot) {
        return 'Not reached yet';
    }
    return state === 'offline' ? `Last seen ${formatDayAndTime(lastSeenAt, nowMs)}` : describeDeviceCount(deviceCount);
}

/** Returns the `{ icon, title, statusText }` that present one of the hubs from `useHubs`. */
export function useHubSummary(hub) {
    const { embeddedHubId } = useAccount();
    const nowMs = useNow();
    const deviceCount = useHubSelector(
        'resources',
        (resources) => new Set(resources.filter(({ hubId }) => hubId === hub.id).map(({ deviceId }) => deviceId)).size,
    );

    return {
        icon: hub.kind === 'gateway' ? Router : Smartphone,
        title: hub.id === embeddedHubId ? 'This phone' : hub.siteName,
        statusText: describeStatus(hub.link, deviceCount, nowMs),
    };
}
