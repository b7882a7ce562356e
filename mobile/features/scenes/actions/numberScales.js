import { roundToStep } from '@ingle/domain/numbers';
import { convertFromCelsius, convertToCelsius } from '@ingle/domain/temperature';

const UNITS_BY_ATTRIBUTE = { percent: '%', lux: 'lux', powerW: 'W', energyKwh: 'kWh', temperatureK: 'K' };
const DISPLAY_PRECISION = 0.1;
const STORED_PRECISION = 0.01;

/** Returns how a numeric attribute is shown and typed: its `unit`, its range and `step` in that unit, and conversions. */
export function getNumberScale(attribute, { min, max, step }, temperatureUnit) {
    const unit = UNITS_BY_ATTRIBUTE[attribute] ?? `°${temperatureUnit}`;
    if (unit !== '°F') {
        return { unit, min, max, step, convertToDisplay: (value) => value, convertToStored: (value) => value };
    }
    const convertToDisplay = (celsius) => roundToStep(convertFromCelsius(celsius, 'F'), DISPLAY_PRECISION);
    return {
        unit,
        min: Math.ceil(convertFromCelsius(min, 'F')),
        max: Math.floor(convertFromCelsius(max, 'F')),
        step: 1,
        convertToDisplay,
        convertToStored: (degrees) => roundToStep(convertToCelsius(degrees, 'F'), STORED_PRECISION),
    };
}
