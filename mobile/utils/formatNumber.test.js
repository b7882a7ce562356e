import { formatPower, formatTemperature } from './formatNumber';

test.each([
    [21, 'C', undefined, '21.0°'],
    [21, 'C', { isCompact: true }, '21°'],
    [21.5, 'F', undefined, '71°'],
    [-0.04, 'C', undefined, '0.0°'],
])('formats %d °C in %s with options %j as %s', (celsius, unit, options, expected) => {
    expect(formatTemperature(celsius, unit, options)).toBe(expected);
});

test.each([
    [0.44, '0.4 W'],
    [118.2, '118 W'],
    [999.7, '1 kW'],
    [-2350, '-2.35 kW'],
])('formats %d W as %s', (powerW, expected) => {
    expect(formatPower(powerW)).toBe(expected);
});
