import {
    formatEnergy,
    formatIlluminance,
    formatPercent,
    formatPower,
    formatTemperature,
} from '../../utils/formatNumber';
import { capitalizeFirst } from '../../utils/formatText';
import { getColourName, getWhiteName } from './colourNames';
import { getAlarmType } from './resourceAppearance';

// A wording has a `label` and a `value` text, and may have an `action` (imperative) and a `change` (past tense).
// Each text is an object keyed by value, or a function. `value` functions receive the value and the temperature
// unit; `action` and `change` functions receive the `value` text.

const ALARM_NAMES = {
    smoke: 'Smoke',
    carbonMonoxide: 'Carbon monoxide',
    gas: 'Gas',
    water: 'Leak',
    heat: 'Heat',
    intrusion: 'Intrusion',
    general: 'Alarm',
};

const GESTURE_NAMES = {
    press: 'pressed',
    single: 'pressed',
    double: 'pressed twice',
    triple: 'pressed three times',
    hold: 'held',
    release: 'released',
};

function splitWords(identifier) {
    return identifier
        .replace(/([a-z])([A-Z])/g, '$1 $2')
        .replace(/[_-]+/g, ' ')
        .toLowerCase();
}

/** Returns "Button 1" for "1", and "Top left button" for "top_left". */
export function describeButton(buttonId) {
    return /^\d+$/.test(buttonId) ? `Button ${buttonId}` : `${capitalizeFirst(splitWords(buttonId))} button`;
}

export function describeGesture(gesture) {
    return Object.hasOwn(GESTURE_NAMES, gesture) ? GESTURE_NAMES[gesture] : splitWords(gesture);
}

function describeButtonEvent(event) {
    const [buttonId, gesture] = event.split(':');
    return `${describeButton(buttonId)} ${describeGesture(gesture)}`;
}

function createDetectorWording(name) {
    return { label: name, value: { true: `${name} detected`, false: `No ${name.toLowerCase()}` } };
}

function createSetpointWording(label, verb) {
    return {
        label,
        value: (celsius, unit) => formatTemperature(celsius, unit, { isCompact: true }),
        action: (text) => `${verb} to ${text}`,
    };
}

const CONTACT_WORDING = {
    label: 'Open or closed',
    value: { true: 'Open', false: 'Closed' },
    change: { true: 'Opened', false: 'Closed' },
};

const ZONE_WORDINGS_BY_CATEGORY = {
    door: CONTACT_WORDING,
    window: CONTACT_WORDING,
    contact: CONTACT_WORDING,
    lock: { ...CONTACT_WORDING, value: { true: 'Door open', false: 'Door closed' } },
    intrusion: createDetectorWording('Intrusion'),
    vibration: createDetectorWording('Vibration'),
};

const WORDINGS = {
    'onOff.on': {
        label: 'On or off',
        value: { true: 'On', false: 'Off' },
        action: { true: 'Turn on', false: 'Turn off' },
        change: { true: 'Turned on', false: 'Turned off' },
    },
    'level.percent': { label: 'Brightness', value: formatPercent },
    'colour.hex': { label: 'Colour', value: getColourName },
    'colour.temperatureK': { label: 'Shade of white', value: getWhiteName },
    'lock.locked': {
        label: 'Lock',
        value: { true: 'Locked', false: 'Unlocked' },
        action: { true: 'Lock', false: 'Unlock' },
        change: { true: 'Locked', false: 'Unlocked' },
    },
    'lock.jammed': { label: 'Jam', value: { true: 'Jammed', false: 'Not jammed' } },
    'meter.powerW': { label: 'Power', value: formatPower },
    'meter.energyKwh': { label: 'Meter reading', value: formatEnergy },
    'siren.active': {
        label: 'Siren',
        value: { true: 'Sounding', false: 'Silent' },
        action: { true: 'Sound', false: 'Silence' },
        change: { true: 'Sounded', false: 'Silenced' },
    },
    'keypad.armMode': {
        label: 'Alarm mode',
        value: {
            disarmed: 'Disarmed',
            armedHome: 'Armed for home',
            armedNight: 'Armed for night',
            armedAway: 'Armed for away',
        },
        action: {
            disarmed: 'Disarm',
            armedHome: 'Arm for home',
            armedNight: 'Arm for night',
            armedAway: 'Arm for away',
        },
        change: (text) => text,
    },
    'zone.triggered': { label: 'Sensor', value: { true: 'Triggered', false: 'Clear' } },
    'zone.tampered': { label: 'Tampering', value: { true: 'Tampered with', false: 'Not tampered with' } },
    'temperature.celsius': { label: 'Temperature', value: formatTemperature },
    'illuminance.lux': { label: 'Light level', value: formatIlluminance },
    'humidity.percent': { label: 'Humidity', value: formatPercent },
    'occupancy.occupied': {
        label: 'Motion',
        value: { true: 'Motion', false: 'No motion' },
        change: { true: 'Motion detected', false: 'Motion stopped' },
    },
    'thermostat.heatSetpointC': createSetpointWording('Heating target', 'Heat'),
    'thermostat.coolSetpointC': createSetpointWording('Cooling target', 'Cool'),
    'thermostat.mode': {
        label: 'Mode',
        value: {
            off: 'Off',
            heat: 'Heat',
            cool: 'Cool',
            heatCool: 'Auto',
            fanOnly: 'Fan only',
            dry: 'Dry',
            emergencyHeat: 'Emergency heat',
            deviceProgram: 'Own program',
        },
    },
    'thermostat.preset': {
        label: 'Preset',
        value: { home: 'Home', sleep: 'Sleep', away: 'Away', program: 'Schedule', manual: 'Custom temperature' },
        action: {
            home: 'Set to Home',
            sleep: 'Set to Sleep',
            away: 'Set to Away',
            program: 'Resume the schedule',
            manual: 'Hold the temperature',
        },
        change: {
            home: 'Set to Home',
            sleep: 'Set to Sleep',
            away: 'Set to Away',
            program: 'Resumed the schedule',
            manual: 'Held a custom temperature',
        },
    },
    'thermostat.operatingState': {
        label: 'Activity',
        value: { idle: 'Idle', heating: 'Heating', cooling: 'Cooling', fanOnly: 'Fan running' },
    },
    'fan.mode': {
        label: 'Fan speed',
        value: { off: 'Off', low: 'Low', medium: 'Medium', high: 'High', on: 'On', auto: 'Auto' },
    },
    'battery.percent': { label: 'Battery', value: formatPercent },
    'battery.isLow': { label: 'Battery warning', value: { true: 'Battery low', false: 'Battery OK' } },
    'battery.powerSource': { label: 'Power source', value: { battery: 'On battery', mains: 'On mains power' } },
    'alarm.active': { label: 'Alarm', value: { true: 'Alarm raised', false: 'No alarm' } },
    'alarm.type': {
        label: 'Kind of alarm',
        value: ALARM_NAMES,
        change: (text) => `Kind of alarm: ${text.toLowerCase()}`,
    },
    'button.event': { label: 'Button', value: describeButtonEvent },
    // The hub adds this series to every resource's history.
    'availability.online': {
        label: 'Connection',
        value: { true: 'Online', false: 'Offline' },
        change: { true: 'Came back online', false: 'Went offline' },
    },
};

/** Returns the wording of an attribute. `resource` is optional, and adapts it to the kind of device. */
export function getAttributeWording(capability, attribute, resource) {
    const key = `${capability}.${attribute}`;
    if (!resource) {
        return WORDINGS[key];
    }
    if (key === 'alarm.active' && getAlarmType(resource) !== 'general') {
        return createDetectorWording(ALARM_NAMES[getAlarmType(resource)]);
    }
    if (key === 'level.percent' && !['light', 'lamp'].includes(resource.category)) {
        return { ...WORDINGS[key], label: 'Level' };
    }
    return (key === 'zone.triggered' && ZONE_WORDINGS_BY_CATEGORY[resource.category]) || WORDINGS[key];
}
