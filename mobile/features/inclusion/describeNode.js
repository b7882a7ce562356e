import { CircleSlash, ShieldAlert, TriangleAlert } from '../../components/icons';
import { colors } from '../../constants/theme';
import { joinDetails } from '../../utils/formatText';
import { getCategoryAppearance } from '../devices/resourceAppearance';

const MAX_ABILITY_COUNT = 3;

// In the order in which they are listed.
const ABILITY_NAMES = {
    thermostat: 'Thermostat',
    lock: 'Lock/unlock',
    keypad: 'Keypad',
    alarm: 'Alarm',
    siren: 'Siren',
    onOff: 'On/off',
    level: 'Dimming',
    colour: 'Colour',
    fan: 'Fan',
    meter: 'Energy',
    occupancy: 'Motion',
    zone: 'Contact',
    button: 'Buttons',
    temperature: 'Temperature',
    humidity: 'Humidity',
    illuminance: 'Light level',
    battery: 'Battery',
};

const APPEARANCES_BY_STATUS = {
    interviewing: { color: colors.mutedText, title: 'New device', subtitle: 'Asking what it can do…' },
    unsupported: {
        icon: CircleSlash,
        color: colors.mutedText,
        title: 'Not supported',
        subtitle: 'It joined, but has nothing that Ingle can read or control.',
    },
    insecure: {
        icon: ShieldAlert,
        color: colors.statusAlert,
        title: 'Joined without security',
        subtitle: 'Ingle won’t use it like this. Remove it, then add it again next to the gateway and check its PIN.',
    },
    interviewFailed: {
        icon: TriangleAlert,
        color: colors.statusWarning,
        title: 'Stopped answering',
        subtitle: 'Remove it, then add it again closer to the gateway. Press its button now and then to keep it awake.',
    },
};

export function getModelName({ manufacturer, model }) {
    return [manufacturer, model].filter(Boolean).join(' ');
}

export function describeAbilities(capabilities) {
    const isImplied = (capability) => capability === 'temperature' && capabilities.includes('thermostat');
    const names = Object.entries(ABILITY_NAMES)
        .filter(([capability]) => capabilities.includes(capability) && !isImplied(capability))
        .map(([, name]) => name);
    return joinDetails(...names.slice(0, MAX_ABILITY_COUNT));
}

/** Returns `{ icon, color, title, subtitle }` for a node that has joined and is not set up. */
export function describeNode(node) {
    if (node.status === 'ready') {
        const { icon, color, label } = getCategoryAppearance(node.category);
        return { icon, color, title: label, subtitle: describeAbilities(node.capabilities) };
    }
    const appearance = APPEARANCES_BY_STATUS[node.status];
    return node.status === 'unsupported'
        ? { ...appearance, title: getModelName(node) || appearance.title }
        : appearance;
}
