import { hasLowBattery } from '@ingle/domain/zoneHealth';
import { router } from 'expo-router';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { colors } from '../../constants/theme';
import { useNetwork } from '../../hooks/useNetwork';
import { LowBatteryChip } from '../devices/LowBatteryChip';
import { describeReason } from './describeReason';
import { formatRoomTemperature } from './setpointDisplay';
import { useThermostat } from './useThermostat';

function renderCorner(thermostat) {
    const { resource } = thermostat;
    if (!resource.online) {
        return <Chip label="Offline" color={colors.statusAlert} />;
    }
    return hasLowBattery(resource) ? (
        <LowBatteryChip resource={resource} isCompact />
    ) : (
        <Text variant="title" maxFontSizeMultiplier={1.2}>
            {formatRoomTemperature(thermostat)}
        </Text>
    );
}

export function ThermostatTile({ resourceId }) {
    const thermostat = useThermostat(resourceId);
    const { getPath } = useNetwork();

    if (!thermostat) {
        return null;
    }
    const { resource } = thermostat;
    const { icon, color, isActive, text } = describeReason(thermostat);
    const labelParts = [
        resource.name,
        formatRoomTemperature(thermostat),
        text,
        hasLowBattery(resource) && 'low battery',
    ];

    return (
        <Tile
            aria-label={labelParts.filter(Boolean).join(', ')}
            icon={icon}
            color={color}
            isActive={isActive}
            isOffline={!resource.online}
            title={resource.name}
            status={text}
            statusColor={color}
            corner={renderCorner(thermostat)}
            onPress={() => router.push(getPath(`thermostats/${resourceId}`))}
        />
    );
}
