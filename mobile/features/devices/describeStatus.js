import { getResourceAttribute, getValue } from '@ingle/domain/resources';
import { LOW_BATTERY_PERCENT } from '@ingle/domain/zoneHealth';
import { joinDetails } from '../../utils/formatText';
import { formatElapsedTime, formatTimestamp } from '../../utils/formatTime';
import { describeAttribute, describeValue } from './describeValue';
import { getPowerCapability, isTurnedOn } from './resourceState';

/** The capabilities whose value names a resource's state, most important first. */
const STATE_CAPABILITIES = ['lock', 'keypad', 'alarm', 'siren', 'zone', 'occupancy', 'button'];

const PREFERRED_CAPABILITIES_BY_CATEGORY = {
    motion: ['occupancy'],
    siren: ['siren'],
    door: ['zone'],
    window: ['zone'],
};

const MEASUREMENT_CAPABILITIES = ['temperature', 'humidity', 'illuminance', 'meter'];

/** What names the state of a resource that reports nothing else. */
const MINOR_READINGS = [
    { capability: 'meter', attribute: 'energyKwh' },
    { capability: 'zone', attribute: 'tampered' },
    { capability: 'battery', attribute: 'powerSource' },
    { capability: 'battery', attribute: 'percent' },
    { capability: 'battery', attribute: 'isLow' },
];

const FAULTS = [
    { capability: 'alarm', attribute: 'active' },
    { capability: 'siren', attribute: 'active' },
    { capability: 'zone', attribute: 'tampered' },
    { capability: 'lock', attribute: 'jammed' },
];

/** Returns the capability that names the state of a resource, or undefined for a switch or a plain sensor. */
export function getStateCapability(resource) {
    const candidates = [...(PREFERRED_CAPABILITIES_BY_CATEGORY[resource.category] ?? []), ...STATE_CAPABILITIES];
    // A capability may lack its default attribute: many sensors have a `zone` that reports only tampering.
    const capability = candidates.find((name) => getResourceAttribute(resource, name));
    return capability === 'button' && resource.category === 'sensor' ? undefined : capability;
}

/** Returns the current value of an attribute in the user's words, or undefined if it has not been reported. */
export function describeReading(resource, { capability, attribute }, temperatureUnit) {
    const value = getValue(resource, capability, attribute);
    return value === undefined
        ? undefined
        : describeValue({ capability, attribute, value }, { resource, temperatureUnit });
}

/** Returns "Smoke detected", "Jammed" or the like, or undefined when nothing is wrong. */
export function describeFault(resource) {
    const faults = resource.category === 'intrusion' ? [{ capability: 'zone' }, ...FAULTS] : FAULTS;
    const fault = faults.find(({ capability, attribute }) => getValue(resource, capability, attribute) === true);
    return fault && describeReading(resource, fault);
}

function describePower(resource) {
    if (getValue(resource, getPowerCapability(resource)) === undefined) {
        return undefined;
    }
    const details = ['level', 'fan', 'meter'].map((capability) => describeReading(resource, { capability }));
    return isTurnedOn(resource)
        ? joinDetails(
              'On',
              details.find((detail) => detail && detail !== 'On'),
          )
        : 'Off';
}

function describeState(resource, nowMs) {
    const capability = getStateCapability(resource);
    const text = capability && describeReading(resource, { capability });
    if (!text) {
        return capability === 'button' ? 'Not pressed yet' : undefined;
    }
    const value = getValue(resource, capability);
    const elapsedTime = formatElapsedTime(resource.changedAt[capability], nowMs);
    const duration = elapsedTime ? ` for ${elapsedTime}` : '';
    if (capability === 'occupancy') {
        return value ? 'Motion detected' : `Clear${duration}`;
    }
    return capability === 'zone' && value ? text + duration : text;
}

/** Returns `[{ capability, label, text }]` for the numeric readings that a resource has reported. */
export function listMeasurements(resource, temperatureUnit) {
    return MEASUREMENT_CAPABILITIES.map((capability) => ({
        capability,
        label: describeAttribute({ capability }),
        text: describeReading(resource, { capability }, temperatureUnit),
    })).filter(({ text }) => text);
}

function describeMeasurements(resource, temperatureUnit) {
    const texts = listMeasurements(resource, temperatureUnit).map(({ capability, text }) =>
        capability === 'humidity' ? `${text} humidity` : text,
    );
    return (
        joinDetails(...texts.slice(0, 2)) ||
        MINOR_READINGS.map((reference) => describeReading(resource, reference)).find(Boolean)
    );
}

/** Returns "12%", or "low" for a device that warns of a low battery without updating its percentage. */
export function describeLowBatteryLevel(resource) {
    return getValue(resource, 'battery') < LOW_BATTERY_PERCENT
        ? describeReading(resource, { capability: 'battery' })
        : 'low';
}

/** Returns a resource's state in one line: "On · 40%", "Clear for 6 min", "Last seen 14:10". */
export function describeStatus(resource, { temperatureUnit, nowMs }) {
    if (!resource.online) {
        return resource.lastSeen ? `Last seen ${formatTimestamp(resource.lastSeen, nowMs)}` : 'Not seen yet';
    }
    return (
        describeFault(resource) ??
        describePower(resource) ??
        describeState(resource, nowMs) ??
        describeMeasurements(resource, temperatureUnit) ??
        'No reading yet'
    );
}
