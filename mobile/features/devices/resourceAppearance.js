import { getResourceAttribute, getValue } from '@ingle/domain/resources';
import {
    AlarmSmoke,
    AppWindow,
    BellRing,
    CircleDot,
    DoorClosed,
    Droplet,
    Droplets,
    Fan,
    Flame,
    Gauge,
    Grip,
    Heater,
    Lamp,
    LampCeiling,
    Lock,
    Magnet,
    Plug,
    Power,
    Radar,
    ShieldAlert,
    Siren,
    Sun,
    Thermometer,
    Vibrate,
    Wind,
    Zap,
} from '../../components/icons';
import { colors } from '../../constants/theme';

const APPEARANCES_BY_CATEGORY = {
    light: { label: 'Light', icon: LampCeiling, color: colors.lightingAccent },
    lamp: { label: 'Lamp', icon: Lamp, color: colors.lightingAccent },
    socket: { label: 'Socket', icon: Plug, color: colors.coolAccent },
    switch: { label: 'Switch', icon: Power, color: colors.coolAccent },
    heater: { label: 'Heater', icon: Heater, color: colors.heatAccent },
    fan: { label: 'Fan', icon: Fan, color: colors.coolAccent },
    lock: { label: 'Lock', icon: Lock, color: colors.coolAccent },
    thermostat: { label: 'Thermostat', icon: Flame, color: colors.heatAccent },
    valve: { label: 'Radiator valve', icon: Heater, color: colors.heatAccent },
    meter: { label: 'Energy meter', icon: Zap, color: colors.accentText },
    siren: { label: 'Siren', icon: Siren, color: colors.accentText },
    keypad: { label: 'Keypad', icon: Grip, color: colors.statusInfo },
    door: { label: 'Door sensor', icon: DoorClosed, color: colors.statusInfo },
    window: { label: 'Window sensor', icon: AppWindow, color: colors.statusInfo },
    contact: { label: 'Contact sensor', icon: Magnet, color: colors.statusInfo },
    intrusion: { label: 'Intrusion sensor', icon: ShieldAlert, color: colors.accentText },
    vibration: { label: 'Vibration sensor', icon: Vibrate, color: colors.accentText },
    motion: { label: 'Motion sensor', icon: Radar, color: colors.accentText },
    alarm: { label: 'Alarm', icon: BellRing, color: colors.statusGood },
    button: { label: 'Button', icon: CircleDot, color: colors.accentText },
    sensor: { label: 'Sensor', icon: Gauge, color: colors.statusInfo },
};

export const SENSOR_ICONS = { temperature: Thermometer, humidity: Droplet, illuminance: Sun, meter: Zap };

const ALARM_ICONS = {
    smoke: AlarmSmoke,
    carbonMonoxide: Wind,
    gas: Wind,
    water: Droplets,
    heat: Flame,
    intrusion: ShieldAlert,
};

/** Returns `{ label, icon, color }`. */
export function getCategoryAppearance(category) {
    return APPEARANCES_BY_CATEGORY[category];
}

/** Returns what an alarm detects: the type that it last reported, or else the only one that it declares. */
export function getAlarmType(resource) {
    const declaredTypes = getResourceAttribute(resource, 'alarm', 'type')?.values;
    return getValue(resource, 'alarm', 'type') ?? (declaredTypes?.length === 1 ? declaredTypes[0] : 'general');
}

function getSpecificIcon(resource) {
    if (resource.category === 'alarm') {
        return ALARM_ICONS[getAlarmType(resource)];
    }
    if (resource.category === 'sensor') {
        return SENSOR_ICONS[Object.keys(SENSOR_ICONS).find((name) => resource.capabilities.includes(name))];
    }
    return undefined;
}

/** Returns `{ icon, color }`, which do not depend on whether the resource is on. */
export function getResourceAppearance(resource) {
    const { icon, color } = getCategoryAppearance(resource.category);
    return { icon: getSpecificIcon(resource) ?? icon, color };
}
