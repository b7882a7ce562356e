import { clampNumber, roundToStep } from '../numbers.js';
import { DIRECTIONS, listDirections } from './setpoints.js';

/** A device without mode off is turned off with the setpoints at which it does least. */
function getOffValues({ modes, ranges, hasSharedSetpoint }) {
    if (modes.includes('off')) {
        // Many devices leave mode off when they receive a setpoint.
        return { mode: 'off' };
    }
    const { heatSetpointC: heatRange, coolSetpointC: coolRange } = ranges;
    return {
        mode: modes.includes('heat') ? 'heat' : null,
        heatSetpointC: heatRange?.min ?? null,
        coolSetpointC: hasSharedSetpoint ? null : (coolRange?.max ?? null),
    };
}

function getActiveValues(effectiveState, { ranges, hasSharedSetpoint }) {
    const [direction = 'heating'] = listDirections(effectiveState.mode);
    const values = { mode: effectiveState.mode };
    for (const [attribute, { min, max, step }] of Object.entries(ranges)) {
        if (
            effectiveState[attribute] !== null &&
            (!hasSharedSetpoint || attribute === DIRECTIONS[direction].attribute)
        ) {
            values[attribute] = clampNumber(roundToStep(effectiveState[attribute], step), min, max);
        }
    }
    return values;
}

/** Returns the values that a device should report for `effectiveState`. Fields that do not apply are left out. */
export function getDeviceValues(effectiveState, traits) {
    const values = effectiveState.mode === 'off' ? getOffValues(traits) : getActiveValues(effectiveState, traits);
    const supportedValues = {
        ...values,
        mode: traits.hasMode ? values.mode : null,
        fanMode: traits.hasFanMode ? effectiveState.fanMode : null,
    };
    return Object.fromEntries(Object.entries(supportedValues).filter(([, value]) => value !== null));
}
