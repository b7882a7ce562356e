export const PRESET_NAMES = ['home', 'sleep', 'away'];

/** Returns the mode in which a thermostat that has no mode attribute always is. */
export function getImplicitMode({ heatSetpointC, coolSetpointC }) {
    if (!coolSetpointC) {
        return 'heat';
    }
    return heatSetpointC ? 'heatCool' : 'cool';
}

/** Adds what the hub gives every thermostat, whether or not the device has it: mode off, and presets. */
export function addThermostatAttributes(constraints) {
    const { thermostat } = constraints;
    if (!thermostat) {
        return constraints;
    }
    const { values = [getImplicitMode(thermostat)] } = thermostat.mode ?? {};
    const hasSetpoint = thermostat.heatSetpointC !== undefined || thermostat.coolSetpointC !== undefined;
    return {
        ...constraints,
        thermostat: {
            ...thermostat,
            mode: { ...thermostat.mode, values: [...new Set(['off', ...values])] },
            ...(hasSetpoint && { preset: { values: [...PRESET_NAMES, 'program'] } }),
        },
    };
}
