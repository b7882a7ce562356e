import { formatSetpoints, getSetpointScale } from './setpointDisplay';

const RANGE = { min: 5, max: 30, step: 0.5 };
const RANGES = { heatSetpointC: RANGE, coolSetpointC: RANGE };

test.each([
    [RANGE, 'F', { min: 41, max: 86, step: 1 }],
    [{ min: 7, max: 32, step: 0.5 }, 'F', { min: 45, max: 89, step: 1 }],
    [{ min: 4.4, max: 32.2, step: 5 / 9 }, 'C', { min: 4.5, max: 32, step: 0.5 }],
    [{ min: 16, max: 30, step: 1 }, 'C', { min: 16, max: 30, step: 1 }],
])('keeps the scale of %j in °%s within the range', (range, unit, expectedScale) => {
    expect(getSetpointScale(range, unit)).toMatchObject(expectedScale);
});

test.each([
    ['heat', 'C', '21°'],
    ['cool', 'C', '24.5°'],
    ['off', 'C', '21°'],
    ['heatCool', 'F', '70°–76°'],
])('shows the setpoints of mode %s in °%s as %s', (mode, unit, expectedText) => {
    expect(formatSetpoints({ heatSetpointC: 21, coolSetpointC: 24.5 }, { mode, unit, ranges: RANGES })).toBe(
        expectedText,
    );
});
