import { getMean, getSum } from '@ingle/domain/numbers';
import { getValue, hasCapability } from '@ingle/domain/resources';
import { getPowerCapability, isLight, isTurnedOn } from '../devices/resourceState';

function listValues(resources, capability) {
    return resources.map((resource) => getValue(resource, capability)).filter((value) => value !== undefined);
}

function getMeanValue(resources, capability) {
    const values = listValues(resources, capability);
    return values.length > 0 ? getMean(values) : null;
}

export function isOpening(resource) {
    return resource.category === 'door' || resource.category === 'window';
}

/** Returns the counts and readings of a zone or a home. Offline resources contribute no values. */
export function getResourceTotals(resources) {
    const onlineResources = resources.filter((resource) => resource.online);
    const turnedOn = onlineResources.filter(isTurnedOn);
    const powerValues = listValues(onlineResources, 'meter');
    const lockValues = listValues(onlineResources, 'lock');
    const thermostats = onlineResources.filter((resource) => hasCapability(resource, 'thermostat'));
    // A socket or relay reports the temperature of its own electronics, not the room's.
    const roomSensors = onlineResources.filter((resource) => !getPowerCapability(resource));

    return {
        temperatureC: getMeanValue(thermostats, 'temperature') ?? getMeanValue(roomSensors, 'temperature'),
        humidityPercent: getMeanValue(roomSensors, 'humidity'),
        powerW: powerValues.length > 0 ? getSum(powerValues) : null,
        switchableCount: onlineResources.length - roomSensors.length,
        onCount: turnedOn.length,
        lightCount: resources.filter(isLight).length,
        lightOnCount: turnedOn.filter(isLight).length,
        lockCount: resources.filter((resource) => hasCapability(resource, 'lock')).length,
        lockedCount: lockValues.filter((isLocked) => isLocked).length,
        unlockedCount: lockValues.filter((isLocked) => !isLocked).length,
        openCount: listValues(onlineResources.filter(isOpening), 'zone').filter(Boolean).length,
    };
}
