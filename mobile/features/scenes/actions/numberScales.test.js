import { getNumberScale } from './numberScales';

const SETPOINT_RANGE = { min: 7, max: 29.5, step: 0.5 };

test('every whole °F in range is stored within the device’s range and shown unchanged', () => {
    const { min, max, convertToStored, convertToDisplay } = getNumberScale('heatSetpointC', SETPOINT_RANGE, 'F');
    const degrees = Array.from({ length: max - min + 1 }, (_, index) => min + index);

    const storedValues = degrees.map(convertToStored);

    expect(storedValues.map(convertToDisplay)).toEqual(degrees);
    expect(storedValues.every((celsius) => celsius >= SETPOINT_RANGE.min && celsius <= SETPOINT_RANGE.max)).toBe(true);
});

test('the temperature unit does not affect other attributes', () => {
    expect(getNumberScale('percent', { min: 0, max: 100, step: 1 }, 'F').convertToDisplay(40)).toBe(40);
});
