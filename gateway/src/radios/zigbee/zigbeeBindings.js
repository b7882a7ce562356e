import { assignResources, createAlarmBinding, hasUsableAttributes } from '../bindings.js';
import { bindAction } from './actionBindings.js';
import { bindClimate, bindFanMode } from './climateBindings.js';
import { bindExpose, bindSensor, bindSwitch, decodeBinary, findFeature, isSettable } from './exposeBinding.js';
import { bindLevel, bindLight } from './lightBindings.js';

export const SIREN_DURATION_SECONDS = 240;

// By `type:name`, as [capability, attribute, category, unit].
const SENSORS = {
    'numeric:temperature': ['temperature', 'celsius', undefined, '°C'],
    'numeric:local_temperature': ['temperature', 'celsius', undefined, '°C'],
    'numeric:humidity': ['humidity', 'percent', undefined, '%'],
    'numeric:illuminance': ['illuminance', 'lux', undefined, 'lx'],
    'numeric:power': ['meter', 'powerW', 'meter', 'W'],
    'numeric:total_power': ['meter', 'powerW', 'meter', 'W'],
    'numeric:active_power': ['meter', 'powerW', 'meter', 'W'],
    'numeric:energy': ['meter', 'energyKwh', 'meter', 'kWh'],
    'numeric:battery': ['battery', 'percent', undefined, '%'],
    'binary:battery_low': ['battery', 'isLow'],
    'binary:occupancy': ['occupancy', 'occupied', 'motion'],
    'binary:presence': ['occupancy', 'occupied', 'motion'],
    'binary:contact': ['zone', 'triggered', 'contact'],
    'binary:vibration': ['zone', 'triggered', 'vibration'],
    'binary:alarm_1': ['zone', 'triggered', 'contact'],
    'binary:tamper': ['zone', 'tampered'],
};

const ALARM_TYPES = {
    'binary:smoke': 'smoke',
    'binary:carbon_monoxide': 'carbonMonoxide',
    'binary:gas': 'gas',
    'binary:water_leak': 'water',
    'binary:sos': 'general',
    'binary:alarm': 'general',
};

function hasConverter(definition, key) {
    return definition.toZigbee.some((converter) => converter.key?.includes(key));
}

function bindRelay(state, { definition, supportsTimedOff }) {
    const category = /plug|socket|outlet|power strip/i.test(definition.description) ? 'socket' : 'switch';
    const on = isSettable(state) && supportsTimedOff(state) ? { supportsTimeout: true } : {};
    return bindSwitch(state, 'onOff', 'on', { category, attributes: { on } });
}

/** Settings such as `window_detection` and `child_lock` also have the types `switch` and `lock`. */
function findStateFeature(expose) {
    return expose.features.find(({ name, property }) => name === 'state' && property.startsWith('state'));
}

function bindLock(expose) {
    const state = findStateFeature(expose);
    const lockState = findFeature(expose, 'lock_state');
    const decodeJam = (rawValue) => ({ jammed: rawValue === 'not_fully_locked' });
    return (
        state && [
            // A jammed lock also reports UNLOCK, so the jam comes first and fails a pending unlock.
            lockState && bindSensor(lockState, 'lock', 'jammed', { decodeValue: decodeJam }),
            bindSwitch(state, 'lock', 'locked', { category: 'lock' }),
        ]
    );
}

function bindFan(expose) {
    const [state, mode, speed] = ['state', 'mode', 'speed'].map((name) => findFeature(expose, name));
    return [
        state && bindSwitch(state, 'onOff', 'on', { category: 'fan' }),
        mode && bindFanMode(mode, 'fan'),
        speed && bindLevel(speed),
    ];
}

/** A ceiling fan and its light share an endpoint, but are two resources. */
function bindFanBesideLight(expose, { exposes }) {
    const hasLight = exposes.some(({ type, endpoint }) => type === 'light' && endpoint === expose.endpoint);
    return bindFan(expose).map((binding) => binding && { ...binding, ...(hasLight && { endpoint: 'fan' }) });
}

const SIREN_FIELDS = { category: 'siren', initialValues: { active: false } };

function bindWarning(expose) {
    const encodeValue = (active) =>
        active
            ? { mode: 'emergency', level: 'high', strobe: true, duration: SIREN_DURATION_SECONDS }
            : { mode: 'stop', level: 'low', strobe: false, duration: 0 };
    return bindExpose(expose, { capability: 'siren', attributes: { active: {} }, encodeValue, ...SIREN_FIELDS });
}

// By the expose's `type`, or `type:name`. Each returns a binding, several, or nothing.
const BINDERS = {
    climate: (expose, { definition }) => bindClimate(expose, definition.description),
    light: bindLight,
    lock: bindLock,
    fan: bindFanBesideLight,
    switch: (expose, context) => findStateFeature(expose) && bindRelay(findStateFeature(expose), context),
    'binary:state': (expose, context) => isSettable(expose) && bindRelay(expose, context),
    'binary:alarm': (expose) => isSettable(expose) && bindSwitch(expose, 'siren', 'active', SIREN_FIELDS),
    'composite:warning': bindWarning,
    'enum:fan_mode': (expose) => bindFanMode(expose, 'fan'),
    'enum:battery_state': (expose) =>
        expose.values.includes('low') &&
        bindSensor(expose, 'battery', 'isLow', { decodeValue: (state) => ({ isLow: state === 'low' }) }),
    'enum:power_source': (expose) =>
        bindSensor(expose, 'battery', 'powerSource', {
            decodeValue: (source) => ({ powerSource: source === 'battery' ? 'battery' : 'mains' }),
        }),
    // A lock's actions say how it was operated; they are not buttons.
    'enum:action': (expose, { definition, exposes }) =>
        !exposes.some((other) => other.type === 'lock' && findStateFeature(other)) &&
        bindAction(expose, hasConverter(definition, 'arm_mode')),
};

function bindReading(expose, signature) {
    if (signature in ALARM_TYPES) {
        return bindExpose(
            expose,
            createAlarmBinding(ALARM_TYPES[signature], (rawValue) => decodeBinary(expose, rawValue)),
        );
    }
    const [capability, attribute, category, unit] = SENSORS[signature] ?? [];
    return capability && (expose.unit ?? unit) === unit && bindSensor(expose, capability, attribute, { category });
}

function isSameAttribute(first, second) {
    return (
        first.key === second.key &&
        first.capability === second.capability &&
        Object.keys(first.attributes).some((attribute) => attribute in second.attributes)
    );
}

export function listExposes({ exposes }, device) {
    return typeof exposes === 'function' ? exposes(device, {}) : exposes;
}

/**
 * Returns the bindings for what a converter definition exposes, one for each attribute.
 * `supportsTimedOff(expose)` says whether a relay implements `onWithTimedOff`.
 */
export function createZigbeeBindings(definition, device, supportsTimedOff = () => false) {
    const exposes = listExposes(definition, device);
    const context = { definition, exposes, supportsTimedOff };
    const unassignedBindings = exposes
        .filter(({ category }) => category !== 'config')
        // A thermostat's own temperature takes precedence over any other that the device exposes.
        .sort((first, second) => (second.type === 'climate') - (first.type === 'climate'))
        .flatMap((expose) => {
            const signature = `${expose.type}:${expose.name}`;
            return (BINDERS[expose.type] ?? BINDERS[signature])?.(expose, context) || bindReading(expose, signature);
        })
        .filter((binding) => binding && hasUsableAttributes(binding));
    const bindings = assignResources(unassignedBindings);
    return bindings.filter((binding) => bindings.find((other) => isSameAttribute(binding, other)) === binding);
}
