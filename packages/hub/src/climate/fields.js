// A field is a writable attribute of a thermostat's resource, under the name that `requestedState` gives it.

const FIELD_REFERENCES = {
    mode: { capability: 'thermostat', attribute: 'mode' },
    heatSetpointC: { capability: 'thermostat', attribute: 'heatSetpointC' },
    coolSetpointC: { capability: 'thermostat', attribute: 'coolSetpointC' },
    preset: { capability: 'thermostat', attribute: 'preset' },
    fanMode: { capability: 'fan', attribute: 'mode' },
};

export function getFieldReference(field) {
    return FIELD_REFERENCES[field];
}

/** Returns the field that a command or report refers to, or undefined. */
export function findField({ capability, attribute }) {
    const field = capability === 'fan' ? 'fanMode' : attribute;
    return FIELD_REFERENCES[field]?.capability === capability ? field : undefined;
}
