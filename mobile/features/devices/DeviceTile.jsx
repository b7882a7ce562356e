import { getValue } from '@ingle/domain/resources';
import { hasLowBattery } from '@ingle/domain/zoneHealth';
import { router } from 'expo-router';
import { Chip } from '../../components/Chip';
import { Eye } from '../../components/icons';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { colors, sizes } from '../../constants/theme';
import { useCommand } from '../../hooks/useCommand';
import { useLink } from '../../hooks/useLink';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { usePreferences } from '../../hooks/usePreferences';
import { describeStatus, getStateCapability, listMeasurements } from './describeStatus';
import { LowBatteryChip } from './LowBatteryChip';
import { getPowerCapability, getPowerCommand, isLight, isOnValue, isTurnedOn } from './resourceState';
import { getStateAppearance } from './stateAppearance';

/** Returns the element that marks a problem or a restriction, or null. */
function renderMarker(resource, hasControls) {
    if (!resource.online) {
        return <Chip label="Offline" color={colors.statusAlert} />;
    }
    if (hasLowBattery(resource)) {
        return <LowBatteryChip resource={resource} isCompact />;
    }
    return hasControls && !resource.canControl ? <Eye size={sizes.smallIcon} color={colors.mutedText} /> : null;
}

/** Returns `{ status, corner }`. A plain sensor shows its main reading in the corner, unless a marker is there. */
function getTileContent(resource, status, temperatureUnit) {
    const isPlainSensor = !getPowerCapability(resource) && !getStateCapability(resource);
    const marker = renderMarker(resource, !isPlainSensor);
    const [main, secondary] = isPlainSensor ? listMeasurements(resource, temperatureUnit) : [];
    if (marker || !main) {
        return { status, corner: marker };
    }
    return {
        status: secondary ? `${secondary.label} ${secondary.text}` : main.label,
        corner: (
            <Text variant={main.text.length > 5 ? 'value' : 'title'} maxFontSizeMultiplier={1.2}>
                {main.text}
            </Text>
        ),
    };
}

function getAccessibilityLabel(resource, status) {
    const markers = [
        !resource.online && 'offline',
        hasLowBattery(resource) && 'low battery',
        !resource.canControl && 'view only',
    ];
    return [resource.name, status, ...markers.filter(Boolean)].join(', ');
}

/** The tile of any resource but a thermostat. Its icon switches the resource, where it can be switched. */
export function DeviceTile({ resource }) {
    const { getPath } = useNetwork();
    const { temperatureUnit } = usePreferences();
    const { sendCommand, getPendingValue, isPending, disabledReason } = useCommand(resource.id);
    const link = useLink(resource.hubId);
    const nowMs = useNow();

    const { icon, color, isActive } = getStateAppearance(resource);
    const isOn = isTurnedOn(resource);
    const willBeOn = isPending ? isOnValue(getPendingValue(getPowerCapability(resource))) : isOn;
    const toggleCommand = getPowerCommand(resource, !willBeOn);
    const status = isPending
        ? `Turning ${willBeOn ? 'on' : 'off'}…`
        : describeStatus(resource, { temperatureUnit, nowMs });
    const levelPercent = getValue(resource, 'level') ?? (isLight(resource) ? 100 : undefined);
    const fillFraction = isOn && resource.online ? levelPercent / 100 : 0;

    return (
        <Tile
            aria-label={getAccessibilityLabel(resource, status)}
            icon={icon}
            color={color}
            isActive={isActive && link.state !== 'offline'}
            title={resource.name}
            {...getTileContent(resource, status, temperatureUnit)}
            statusColor={isActive && resource.online ? color : undefined}
            fillFraction={levelPercent === undefined ? undefined : fillFraction}
            isOffline={!resource.online}
            isPending={isPending}
            onPress={() => router.push(getPath(`resources/${resource.id}`))}
            onIconPress={toggleCommand && (() => sendCommand(toggleCommand))}
            iconLabel={resource.name}
            iconProps={{
                role: 'switch',
                'aria-checked': isOn,
                isDisabled: Boolean(disabledReason),
                accessibilityHint: disabledReason,
            }}
        />
    );
}
