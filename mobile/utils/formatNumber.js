import { convertFromCelsius } from '@ingle/domain/temperature';
import { getFormatter } from './getFormatter';

export function formatNumber(value, maximumFractionDigits = 0, minimumFractionDigits = 0) {
    // Intl prints "-0" for a small negative value.
    const isZero = Number(value.toFixed(maximumFractionDigits)) === 0;
    return getFormatter('NumberFormat', { minimumFractionDigits, maximumFractionDigits }).format(isZero ? 0 : value);
}

export function formatPercent(percent) {
    return `${formatNumber(percent)}%`;
}

/** Returns "21.0°" ("21°" when compact) for `unit` 'C', and whole degrees for 'F'. */
export function formatTemperature(celsius, unit, { isCompact = false } = {}) {
    const fractionDigits = unit === 'F' ? 0 : 1;
    return `${formatNumber(convertFromCelsius(celsius, unit), fractionDigits, isCompact ? 0 : fractionDigits)}°`;
}

export function formatIlluminance(lux) {
    return `${formatNumber(lux)} lux`;
}

export function formatPower(powerW) {
    const magnitudeW = Math.round(Math.abs(powerW));
    if (magnitudeW >= 1000) {
        return `${formatNumber(powerW / 1000, 2)} kW`;
    }
    return `${formatNumber(powerW, magnitudeW < 10 ? 1 : 0)} W`;
}

export function formatEnergy(energyKwh) {
    return `${formatNumber(energyKwh, Math.abs(energyKwh) < 1 ? 2 : 1)} kWh`;
}
