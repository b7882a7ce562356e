import { PRESET_NAMES } from '@ingle/domain/climate/setpoints';
import {
    CalendarCog,
    Droplets,
    Fan,
    Flame,
    House,
    Leaf,
    Moon,
    Power,
    Snowflake,
    SunSnow,
    Thermometer,
    Zap,
} from '../../components/icons';
import { colors } from '../../constants/theme';
import { describeValue } from '../devices/describeValue';

const MODE_APPEARANCES = {
    off: { icon: Power },
    heat: { icon: Flame, color: colors.heatAccent },
    cool: { icon: Snowflake, color: colors.coolAccent },
    heatCool: { icon: SunSnow },
    fanOnly: { icon: Fan },
    dry: { icon: Droplets, color: colors.statusInfo },
    emergencyHeat: { icon: Zap, color: colors.statusWarning },
    deviceProgram: { icon: CalendarCog },
};

export const PRESET_APPEARANCES = {
    home: { label: 'Home', icon: House, color: colors.heatAccent, fillColor: colors.scheduleHome },
    sleep: { label: 'Sleep', icon: Moon, color: colors.accentText, fillColor: colors.scheduleSleep },
    away: { label: 'Away', icon: Leaf, color: colors.statusInfo, fillColor: colors.scheduleAway },
    custom: { label: 'Custom', icon: Thermometer, color: colors.statusGood, fillColor: colors.statusGood },
};

export const SETPOINT_APPEARANCES = {
    heatSetpointC: { label: 'Heat', name: 'heating target', ...MODE_APPEARANCES.heat },
    coolSetpointC: { label: 'Cool', name: 'cooling target', ...MODE_APPEARANCES.cool },
};

export const DIRECTION_APPEARANCES = {
    heating: { label: 'Heating', adjective: 'warm', ...MODE_APPEARANCES.heat },
    cooling: { label: 'Cooling', adjective: 'cool', ...MODE_APPEARANCES.cool },
};

export function getModeAppearance(mode) {
    return {
        label: describeValue({ capability: 'thermostat', attribute: 'mode', value: mode }, {}),
        ...MODE_APPEARANCES[mode],
    };
}

export function describeFanMode(fanMode) {
    return describeValue({ capability: 'fan', value: fanMode }, {});
}

export function createPresetOptions(presetNames = PRESET_NAMES) {
    return presetNames.map((value) => ({ value, ...PRESET_APPEARANCES[value] }));
}
