// A position on the dial is a fraction: 0 at its lower left end and 1 at its lower right end.
// Points are relative to the dial's centre. The functions are worklets, because dragging runs on the UI thread.

const SWEEP_RADIANS = 1.5 * Math.PI;

export const TRACK_WIDTH = 16;

export function getDialPoint(fraction, radius) {
    'worklet';
    const angle = (fraction - 0.5) * SWEEP_RADIANS;
    return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** In the gap at the bottom of the dial, the result is below 0 or above 1. */
export function getPointFraction(x, y) {
    'worklet';
    return Math.atan2(x, -y) / SWEEP_RADIANS + 0.5;
}

export function getValueFraction(degrees, { min, max }) {
    'worklet';
    return Math.min(Math.max((degrees - min) / (max - min), 0), 1);
}

/** Returns the value at `fraction` of `scale`, rounded to a step and kept within `limits`. */
export function getFractionValue(fraction, scale, limits) {
    'worklet';
    const degrees = Math.round((scale.min + fraction * (scale.max - scale.min)) / limits.step) * limits.step;
    return Math.min(Math.max(degrees, limits.min), limits.max);
}

export function getArcPath(fromFraction, toFraction, radius) {
    'worklet';
    const from = getDialPoint(fromFraction, radius);
    const to = getDialPoint(Math.max(toFraction, fromFraction), radius);
    const largeArcFlag = (toFraction - fromFraction) * SWEEP_RADIANS > Math.PI ? 1 : 0;
    return `M ${from.x} ${from.y} A ${radius} ${radius} 0 ${largeArcFlag} 1 ${to.x} ${to.y}`;
}
