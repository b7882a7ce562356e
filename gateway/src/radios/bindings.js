import { CAPABILITIES } from '@ingle/domain/capabilities';
import { IngleError } from '@ingle/domain/errors';
import { MAX_NAME_LENGTH } from '@ingle/domain/fields';
import { MAX_RESOURCES_PER_DEVICE } from '@ingle/domain/resources';

// A binding links one value that a node declares to attributes of one capability:
// - `endpoint`: its name, or undefined for the node's root.
// - `capability`, and `attributes`, which holds the constraints of each attribute.
// - `category`, optional: what this binding suggests that the resource is.
// - `decodeValue(rawValue, context)` returns `{ [attribute]: value }`.
// - `encodeValue(value, context)`, for a writable attribute, returns the raw value.
// - `initialValues`, optional: for an attribute that the node never reports.

// A resource gets the first of these that one of its bindings suggests.
const CATEGORY_PRIORITY = [
    ...['valve', 'thermostat', 'lock', 'keypad', 'light', 'fan', 'alarm', 'siren', 'socket', 'switch'],
    ...['motion', 'contact', 'intrusion', 'vibration', 'meter', 'button'],
];

const MAX_EVENT_COUNT = 256;

const ALARM_LABELS = {
    smoke: 'smoke',
    carbonMonoxide: 'carbon monoxide',
    gas: 'gas',
    water: 'leak',
    heat: 'heat',
    intrusion: 'intrusion',
    general: 'alarm',
};

/** Returns the bindings of a keypad. Its entries arrive through the listener's `onArmRequest`. */
export function createKeypadBindings(keypadFields, otherEvents) {
    const armEvents = CAPABILITIES.keypad.armMode.values.map((armMode) => `${armMode}:press`);
    return [
        {
            capability: 'keypad',
            category: 'keypad',
            attributes: { armMode: {} },
            initialValues: { armMode: 'disarmed' },
            ...keypadFields,
        },
        { capability: 'button', attributes: { event: { values: [...armEvents, ...otherEvents] } } },
    ];
}

export function createAlarmBinding(alarmType, isActive) {
    return {
        capability: 'alarm',
        category: 'alarm',
        alarmType,
        attributes: { active: {}, type: { values: [alarmType] } },
        decodeValue: (rawValue) => ({ type: alarmType, active: isActive(rawValue) }),
    };
}

function isAuxiliary({ capability, attributes }) {
    return capability === 'battery' || 'tampered' in attributes;
}

/**
 * Returns the bindings with the `key` and `label` of their resource: one for each endpoint. A root that only has a
 * battery joins the first endpoint. Each further alarm type is its own resource, so that none clears another.
 */
export function assignResources(bindings) {
    const hasRootResource = bindings.some((binding) => binding.endpoint === undefined && !isAuxiliary(binding));
    const rootKey = hasRootResource ? 'main' : (bindings.find(({ endpoint }) => endpoint)?.endpoint ?? 'main');
    const hasSeveralEndpoints = bindings.some(({ endpoint = rootKey }) => endpoint !== rootKey);
    return bindings.map((binding) => {
        const { endpoint: key = rootKey, alarmType } = binding;
        const label = hasSeveralEndpoints && key !== 'main' ? key.replace(/^l(?=\d)/, '').replaceAll('_', ' ') : '';
        const firstAlarm = bindings.find((other) => other.alarmType && other.endpoint === binding.endpoint);
        return alarmType && alarmType !== firstAlarm.alarmType
            ? { ...binding, key: `${key}/${alarmType}`, label: `${label} ${ALARM_LABELS[alarmType]}`.trim() }
            : { ...binding, key, label };
    });
}

function describeResource(bindings) {
    const [{ key, label }] = bindings;
    const constraints = {};
    for (const { capability, attributes } of bindings) {
        constraints[capability] = { ...attributes, ...constraints[capability] };
    }
    if (constraints.button) {
        const events = new Set(bindings.flatMap(({ attributes }) => attributes.event?.values ?? []));
        constraints.button = { event: { values: [...events].slice(0, MAX_EVENT_COUNT) } };
    }
    const category = CATEGORY_PRIORITY.find((name) => bindings.some((binding) => binding.category === name));
    return { key, name: label.slice(0, MAX_NAME_LENGTH) || null, category: category ?? 'sensor', constraints };
}

/** Returns the resource descriptors for bindings that `assignResources` returned. */
export function describeResources(bindings) {
    return [...new Set(bindings.map(({ key }) => key))]
        .slice(0, MAX_RESOURCES_PER_DEVICE)
        .map((key) => describeResource(bindings.filter((binding) => binding.key === key)));
}

/** Returns `{ [attribute]: value }` as the reports that the listener's `onValues` takes. */
export function createReports({ key, capability }, valuesByAttribute = {}) {
    return Object.entries(valuesByAttribute)
        .filter(([, value]) => value !== undefined)
        .map(([attribute, value]) => ({ key, capability, attribute, value }));
}

export function requireWritableBinding(bindings, { key, capability, attribute }) {
    const binding = bindings.find(
        (other) =>
            other.key === key && other.capability === capability && attribute in other.attributes && other.encodeValue,
    );
    if (!binding) {
        throw new IngleError('UNSUPPORTED_ATTRIBUTE', `key=${key} has no writable ${capability}.${attribute}`);
    }
    return binding;
}

/** Returns the fields of a binding for an enum. `valuesByRawValue` may map several raw values to one of ours. */
export function createEnumFields(attribute, valuesByRawValue, rawValues) {
    const values = [...new Set(rawValues.map((rawValue) => valuesByRawValue[rawValue]).filter(Boolean))];
    return {
        attributes: { [attribute]: { values } },
        decodeValue: (rawValue) => ({ [attribute]: valuesByRawValue[rawValue] }),
        encodeValue: (value) => rawValues.find((rawValue) => valuesByRawValue[rawValue] === value),
    };
}

/** False for an enum of which the node has none of our values. */
export function hasUsableAttributes({ attributes }) {
    return Object.values(attributes).every(({ values }) => values?.length !== 0);
}
