import { formatPercent, formatTemperature } from '../../utils/formatNumber';
import { formatCount, joinDetails } from '../../utils/formatText';
import { getResourceTotals } from './resourceTotals';

export function describeDeviceCount(count) {
    return count === 0 ? 'No devices yet' : formatCount(count, 'device');
}

/** Returns "2 lights on" or "Everything off" for `getResourceTotals`, or null when nothing can be switched. */
export function describeActivity({ switchableCount, onCount, lightOnCount }) {
    if (lightOnCount > 0) {
        return `${formatCount(lightOnCount, 'light')} on`;
    }
    if (onCount > 0) {
        return `${formatCount(onCount, 'device')} on`;
    }
    return switchableCount > 0 ? 'Everything off' : null;
}

/** Says "locked" only when every lock is online and has reported it. */
function describeLocks({ lockCount, lockedCount, unlockedCount }) {
    if (unlockedCount > 0) {
        return `${formatCount(unlockedCount, 'door')} unlocked`;
    }
    if (lockCount === 0 || lockedCount < lockCount) {
        return null;
    }
    return lockCount === 1 ? 'Door locked' : 'Doors locked';
}

/** Returns "19.8° inside · 3 lights on · Doors locked". */
export function describeHome(resources, temperatureUnit) {
    const totals = getResourceTotals(resources);
    const temperature =
        totals.temperatureC !== null && `${formatTemperature(totals.temperatureC, temperatureUnit)} inside`;
    return (
        joinDetails(temperature, describeActivity(totals), describeLocks(totals)) ||
        describeDeviceCount(resources.length)
    );
}

/** Returns "19.8° · 44% humidity", or the number of devices where nothing measures either. */
export function describeClimate(resources, temperatureUnit) {
    const { temperatureC, humidityPercent } = getResourceTotals(resources);
    const temperature = temperatureC !== null && formatTemperature(temperatureC, temperatureUnit);
    const humidity = humidityPercent !== null && `${formatPercent(humidityPercent)} humidity`;
    return joinDetails(temperature, humidity) || describeDeviceCount(resources.length);
}
