import { formatList } from '../../utils/formatText';

/** `deviceCount` is null until a hub has sent its resources. */
function describeDevices(deviceCount) {
    if (deviceCount === null) {
        return 'Any devices in it move to Unassigned and keep working.';
    }
    if (deviceCount === 0) {
        return 'It has no devices.';
    }
    return deviceCount === 1
        ? 'Its device moves to Unassigned and keeps working.'
        : `Its ${deviceCount} devices move to Unassigned and keep working.`;
}

/** Returns the consequences of deleting a zone, for its devices and for the members who were granted it. */
export function describeZoneDeletion(zone, deviceCount, memberships) {
    const memberNames = memberships
        .filter(
            ({ status, accessMode, zoneIds }) =>
                status === 'active' && accessMode === 'zones' && zoneIds.includes(zone.id),
        )
        .map(({ displayName }) => displayName);
    const devices = describeDevices(deviceCount);
    return memberNames.length === 0
        ? devices
        : `${devices} ${formatList(memberNames)} will lose the access that this zone gives.`;
}
