import * as z from 'zod';

/**
 * The hourly series that an add-on can request. Each hour holds the attribute's time-weighted mean; with
 * `matchedValue`, the fraction of the hour in which it had that value; with `isConsumption`, the energy used.
 */
export const HOURLY_SERIES = {
    consumedKwh: { capability: 'meter', attribute: 'energyKwh', isConsumption: true },
    powerW: { capability: 'meter', attribute: 'powerW' },
    temperatureC: { capability: 'temperature', attribute: 'celsius' },
    humidityPercent: { capability: 'humidity', attribute: 'percent' },
    illuminanceLux: { capability: 'illuminance', attribute: 'lux' },
    batteryPercent: { capability: 'battery', attribute: 'percent' },
    heatingFraction: { capability: 'thermostat', attribute: 'operatingState', matchedValue: 'heating' },
    occupiedFraction: { capability: 'occupancy', attribute: 'occupied', matchedValue: true },
};

export const seriesNameSchema = z.enum(Object.keys(HOURLY_SERIES));
