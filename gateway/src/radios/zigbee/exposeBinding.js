import { access } from 'zigbee-herdsman-converters';

export function isSettable(expose) {
    return (expose.access & access.SET) !== 0;
}

export function findFeature(expose, ...names) {
    return names.map((name) => expose.features.find((feature) => feature.name === name)).find(Boolean);
}

function markReadOnly(attributes) {
    return Object.fromEntries(
        Object.entries(attributes).map(([name, constraints]) => [name, { ...constraints, isWritable: false }]),
    );
}

/** Returns `fields` as the binding of one exposed property. It is read-only unless the property is settable. */
export function bindExpose(expose, fields) {
    return {
        endpoint: expose.endpoint,
        endpointName: expose.endpoint,
        property: expose.property,
        isGettable: (expose.access & access.GET) !== 0,
        isReported: (expose.access & access.STATE) !== 0,
        ...fields,
        ...(fields.encodeValue &&
            !isSettable(expose) && { encodeValue: undefined, attributes: markReadOnly(fields.attributes) }),
    };
}

/** `value_on` gives the polarity: a contact sensor, for example, exposes `false` for open. */
export function decodeBinary(expose, rawValue) {
    return [expose.value_on, expose.value_off].includes(rawValue) ? rawValue === expose.value_on : undefined;
}

export function bindSensor(expose, capability, attribute, fields) {
    const decodeValue = (rawValue) => ({
        [attribute]: expose.type === 'binary' ? decodeBinary(expose, rawValue) : rawValue,
    });
    return bindExpose(expose, { capability, attributes: { [attribute]: {} }, decodeValue, ...fields });
}

export function bindSwitch(expose, capability, attribute, fields) {
    const encodeValue = (value) => (value ? expose.value_on : expose.value_off);
    return bindSensor(expose, capability, attribute, { encodeValue, ...fields });
}
