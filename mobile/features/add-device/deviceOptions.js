import { Cpu, Flame, FlaskConical, Router } from '../../components/icons';
import { colors } from '../../constants/theme';
import { RADIO_APPEARANCES } from '../inclusion/radioAppearance';

function createRadioOption(kind, description) {
    const { name, icon, color } = RADIO_APPEARANCES[kind];
    return { subpath: `radio?kind=${kind}`, icon, color, title: `${name} device`, description, needsGateway: true };
}

const DEVICE_OPTIONS = [
    createRadioOption('zigbee', 'Lights, sensors, valves and more'),
    createRadioOption('zwave', 'Locks, thermostats, sirens and more'),
    {
        subpath: 'kit',
        icon: Cpu,
        color: colors.statusGood,
        title: 'Kit device',
        description: 'Made for Ingle, on your Wi-Fi',
        // A device that was reset pairs again into its own slot. The next screen blocks a new one.
        isOfferedAtLimit: true,
    },
    {
        subpath: 'thermostat',
        icon: Flame,
        color: colors.heatAccent,
        title: 'Make a thermostat',
        description: 'From a sensor and a switch you have',
        needsGateway: true,
        isOfferedAtLimit: true,
    },
    {
        subpath: 'simulated',
        icon: FlaskConical,
        color: colors.accentText,
        title: 'Simulated device',
        description: 'Try anything without hardware',
        needsDeveloper: true,
    },
];

function getUnavailableReason(option, { hasGateway, isLimitReached }) {
    if (option.needsGateway && !hasGateway) {
        return 'Needs a gateway';
    }
    return isLimitReached && !option.isOfferedAtLimit ? 'Your plan has no room for more' : undefined;
}

/** Returns the kinds of device that the user can choose from, each with an `unavailableReason` where one applies. */
export function listDeviceOptions({ isDeveloper, ...networkState }) {
    return DEVICE_OPTIONS.filter(({ needsDeveloper }) => isDeveloper || !needsDeveloper).map((option) => ({
        ...option,
        unavailableReason: getUnavailableReason(option, networkState),
    }));
}

export function getGatewayOption({ hasGateway }) {
    return {
        subpath: 'gateway',
        icon: Router,
        color: colors.coolAccent,
        title: 'Gateway',
        description: hasGateway ? 'Add another site, such as a shop' : 'Runs your home day and night',
    };
}
