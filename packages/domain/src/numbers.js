export function clampNumber(value, min, max) {
    return Math.min(Math.max(value, min), max);
}

/** Rounds to the nearest multiple of `step`, without binary floating-point residue. */
export function roundToStep(value, step) {
    return Number((Math.round(value / step) * step).toFixed(6));
}

export function getSum(values) {
    return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values) {
    return getSum(values) / values.length;
}
