/** Converts °C to `unit` ('C' or 'F'), unrounded. */
export function convertFromCelsius(celsius, unit) {
    return unit === 'F' ? (celsius * 9) / 5 + 32 : celsius;
}

/** Converts a temperature in `unit` ('C' or 'F') to °C, unrounded. */
export function convertToCelsius(degrees, unit) {
    return unit === 'F' ? ((degrees - 32) * 5) / 9 : degrees;
}
