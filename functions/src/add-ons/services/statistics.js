/** Returns the quantile `fraction` of `values`, interpolated linearly. */
export function getQuantile(values, fraction) {
    const sortedValues = values.toSorted((first, second) => first - second);
    const position = (sortedValues.length - 1) * fraction;
    const lowerValue = sortedValues[Math.floor(position)];
    return lowerValue + (sortedValues[Math.ceil(position)] - lowerValue) * (position % 1);
}

export function getMedian(values) {
    return getQuantile(values, 0.5);
}

/** An hourly series holds null where the value is unknown. */
export function listKnownValues(values) {
    return values.filter(Number.isFinite);
}

/** Returns at most `count` of `items`, in descending order of `getScore(item)`. */
export function listHighest(items, count, getScore) {
    return items.toSorted((first, second) => getScore(second) - getScore(first)).slice(0, count);
}
