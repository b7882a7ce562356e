import { IngleError } from './errors.js';

export const THERMOSTAT_MODES = ['off', 'heat', 'cool', 'heatCool', 'fanOnly', 'dry', 'emergencyHeat', 'deviceProgram'];

/** The `colour.hex` of a light that shows a shade of white, which `colour.temperatureK` then gives. */
export const WHITE_HEX = '#ffffff';

/** Each attribute's type, widest range and writability. A capability's first attribute is its default. */
export const CAPABILITIES = {
    onOff: { on: { type: 'boolean', isWritable: true } },
    level: { percent: { type: 'number', min: 0, max: 100, step: 1, isWritable: true } },
    colour: {
        hex: { type: 'string', pattern: /^#[0-9a-f]{6}$/i, isWritable: true },
        temperatureK: { type: 'number', min: 1000, max: 20000, step: 50, isWritable: true },
    },
    lock: { locked: { type: 'boolean', isWritable: true }, jammed: { type: 'boolean' } },
    meter: {
        powerW: { type: 'number', min: -1e6, max: 1e6, step: 5 },
        energyKwh: { type: 'number', min: 0, max: 1e9, step: 1 },
    },
    siren: { active: { type: 'boolean', isWritable: true } },
    keypad: {
        armMode: { type: 'enum', values: ['disarmed', 'armedHome', 'armedNight', 'armedAway'], isWritable: true },
    },
    zone: { triggered: { type: 'boolean' }, tampered: { type: 'boolean' } },
    temperature: { celsius: { type: 'number', min: -100, max: 500, step: 0.5 } },
    illuminance: { lux: { type: 'number', min: 0, max: 1e6, step: 10 } },
    humidity: { percent: { type: 'number', min: 0, max: 100, step: 1 } },
    occupancy: { occupied: { type: 'boolean' } },
    thermostat: {
        heatSetpointC: { type: 'number', min: 0, max: 100, step: 0.5, isWritable: true },
        coolSetpointC: { type: 'number', min: 0, max: 100, step: 0.5, isWritable: true },
        mode: { type: 'enum', values: THERMOSTAT_MODES, isWritable: true },
        // 'manual' is only reported; a resource's constraints keep it from being commanded.
        preset: { type: 'enum', values: ['home', 'sleep', 'away', 'program', 'manual'], isWritable: true },
        operatingState: { type: 'enum', values: ['idle', 'heating', 'cooling', 'fanOnly'] },
    },
    fan: { mode: { type: 'enum', values: ['off', 'low', 'medium', 'high', 'on', 'auto'], isWritable: true } },
    battery: {
        percent: { type: 'number', min: 0, max: 100, step: 1 },
        isLow: { type: 'boolean' },
        powerSource: { type: 'enum', values: ['battery', 'mains'] },
    },
    alarm: {
        active: { type: 'boolean' },
        type: { type: 'enum', values: ['smoke', 'carbonMonoxide', 'gas', 'water', 'heat', 'intrusion', 'general'] },
    },
    // An event has no lasting value: every report is a new occurrence, also when it equals the last one.
    button: { event: { type: 'string', pattern: /^[\w-]{1,40}:[\w-]{1,40}$/, isEvent: true } },
};

export const CAPABILITY_NAMES = Object.keys(CAPABILITIES);

const DEFAULT_ATTRIBUTES = new Map(CAPABILITY_NAMES.map((name) => [name, Object.keys(CAPABILITIES[name])[0]]));

/** Returns the attribute that an action, condition or report refers to. */
export function resolveAttribute({ capability, attribute }) {
    return attribute ?? DEFAULT_ATTRIBUTES.get(capability);
}

/** Returns the table entry of an attribute, or undefined when the table has none. */
export function getAttributeDefinition(capability, attribute) {
    const isKnown = DEFAULT_ATTRIBUTES.has(capability) && Object.hasOwn(CAPABILITIES[capability], attribute);
    return isKnown ? CAPABILITIES[capability][attribute] : undefined;
}

const TYPE_CHECKS = {
    boolean: (value) => typeof value === 'boolean',
    number: (value) => Number.isFinite(value),
    enum: (value, { values }) => values.includes(value),
    string: (value, { pattern }) => typeof value === 'string' && pattern.test(value),
};

function isInRange({ type, min, max }, value) {
    return type !== 'number' || (value >= min && value <= max);
}

export function isValidValue(definition, value) {
    return TYPE_CHECKS[definition.type](value, definition) && isInRange(definition, value);
}

/** Throws INVALID_VALUE or VALUE_OUT_OF_RANGE (with the range in `details`) unless `value` fits `definition`. */
export function validateValue(definition, attribute, value) {
    if (!TYPE_CHECKS[definition.type](value, definition)) {
        throw new IngleError('INVALID_VALUE', `${attribute}=${value} is not a supported ${definition.type} value`);
    }
    if (!isInRange(definition, value)) {
        const { min, max } = definition;
        throw new IngleError('VALUE_OUT_OF_RANGE', `${attribute}=${value} is outside ${min}..${max}`, { min, max });
    }
}
