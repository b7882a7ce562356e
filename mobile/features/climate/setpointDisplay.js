import { clampSetpoints, DIRECTIONS, listDirections, TOLERANCE_C } from '@ingle/domain/climate/setpoints';
import { roundToStep } from '@ingle/domain/numbers';
import { getValue } from '@ingle/domain/resources';
import { convertFromCelsius } from '@ingle/domain/temperature';
import { formatTemperature } from '../../utils/formatNumber';

/** Returns a setpoint's range in the display unit: whole °F, and half °C unless the device takes only whole ones. */
export function getSetpointScale(range, unit) {
    const step = unit === 'F' || range.step >= 1 ? 1 : 0.5;
    return {
        unit,
        step,
        min: Math.ceil(convertFromCelsius(range.min - TOLERANCE_C, unit) / step) * step,
        max: Math.floor(convertFromCelsius(range.max + TOLERANCE_C, unit) / step) * step,
    };
}

export function convertToScale(celsius, { unit, step }) {
    return roundToStep(convertFromCelsius(celsius, unit), step);
}

/** Returns the setpoints that matter in the thermostat's mode. A mode that uses none, such as off, shows its first. */
export function listShownAttributes({ mode, ranges }) {
    const attributes = listDirections(mode)
        .map((direction) => DIRECTIONS[direction].attribute)
        .filter((attribute) => ranges[attribute]);
    return attributes.length > 0 ? attributes : Object.keys(ranges).slice(0, 1);
}

export function formatSetpoint(celsius, unit) {
    return celsius === null ? '–' : formatTemperature(celsius, unit, { isCompact: true });
}

/** Returns "21°", or "21°–24°" in Auto. */
export function formatSetpoints(setpoints, thermostat) {
    const clampedSetpoints = clampSetpoints(setpoints, thermostat.ranges);
    return listShownAttributes(thermostat)
        .map((attribute) => formatSetpoint(clampedSetpoints[attribute], thermostat.unit))
        .join('–');
}

/** An offline device shows its last reading. */
export function formatRoomTemperature({ resource, status, unit }) {
    const temperatureC = status.roomTemperatureC ?? (resource.online ? undefined : getValue(resource, 'temperature'));
    return temperatureC === undefined ? undefined : formatTemperature(temperatureC, unit);
}
