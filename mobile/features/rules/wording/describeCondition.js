import { getValue } from '@ingle/domain/resources';
import { getRequiredDurationMs, isButtonCondition } from '@ingle/domain/rules/conditions';
import { formatTemperature } from '../../../utils/formatNumber';
import { capitalizeFirst } from '../../../utils/formatText';
import { formatDuration } from '../../../utils/formatTime';
import { describeButton, describeGesture } from '../../devices/attributeWordings';
import { describeAttribute, describeValue } from '../../devices/describeValue';
import { getResourceName } from '../../scenes/actions/getResourceName';
import { emphasizeName, emphasizeValue, lowercaseFirst } from './sentenceParts';

// `home` is `{ getResource, getZoneName, temperatureUnit }`.

const OPERATOR_WORDS = { lt: 'below ', gt: 'above ' };
const ROOM_CAPABILITIES = ['occupancy', 'temperature', 'humidity', 'illuminance'];
const GENERIC_SENSOR_NAME = /^(motion|room|temperature|light)? ?(sensor)?$/;

// Measurements that need their name to be understood: "has humidity above 70%".
const NAMED_MEASUREMENTS = [
    'humidity.percent',
    'illuminance.lux',
    'battery.percent',
    'meter.powerW',
    'meter.energyKwh',
    'thermostat.heatSetpointC',
    'thermostat.coolSetpointC',
];

const PARTICIPLES = { is: 'been', 'is set to': 'been set to', has: 'had', detects: 'detected', reports: 'reported' };

const VERBS = {
    'occupancy.occupied': 'has',

    'colour.hex': 'is set to',
    'colour.temperatureK': 'is set to',
    'fan.mode': 'is set to',
    'thermostat.mode': 'is set to',
    'thermostat.preset': 'is set to',
    'battery.isLow': 'reports',
    'alarm.active': 'reports',
    'alarm.type': 'reports',
};

/** Returns the room of a sensor that is named only for it, such as "Office motion", and otherwise undefined. */
function findRoomName({ capability }, resource, { getZoneName }) {
    if (!resource?.zoneId || !ROOM_CAPABILITIES.includes(capability)) {
        return undefined;
    }
    const zoneName = getZoneName(resource.zoneId);
    const ownName = resource.name.toLowerCase().replace(zoneName.toLowerCase(), '').trim();
    return GENERIC_SENSOR_NAME.test(ownName) ? zoneName : undefined;
}

/** Returns `{ verb, state }`, such as "is" and "below 4°". Without `op`, `value` is a reading. */
function getPredicate({ capability, attribute, op, value }, resource, { temperatureUnit }) {
    const reference = { capability, attribute, value: op === 'absentFor' ? false : value };
    const valueText =
        capability === 'temperature'
            ? formatTemperature(value, temperatureUnit, { isCompact: true })
            : lowercaseFirst(describeValue(reference, { resource, temperatureUnit }));
    const key = `${capability}.${attribute}`;
    if (NAMED_MEASUREMENTS.includes(key)) {
        return {
            verb: 'has',
            state: `${lowercaseFirst(describeAttribute(reference))} ${OPERATOR_WORDS[op] ?? 'at '}${valueText}`,
        };
    }
    if (capability !== 'occupancy' && /^no | detected$/.test(valueText)) {
        return { verb: 'detects', state: valueText.replace(' detected', '') };
    }
    return { verb: VERBS[key] ?? 'is', state: `${OPERATOR_WORDS[op] ?? ''}${valueText.replace(/^door /, '')}` };
}

function describeDuration(condition, hysteresisMin) {
    const durationMs = getRequiredDurationMs(condition, { hysteresisMin });
    return durationMs > 0 ? ` for ${formatDuration(durationMs)}` : '';
}

/** Returns the parts of "Office has no motion for 10 min". */
export function getConditionClause(condition, hysteresisMin, home) {
    const resource = home.getResource(condition.resourceId);
    const roomName = findRoomName(condition, resource, home);
    const subject = emphasizeName(roomName ?? getResourceName(resource));
    const { verb, state } = getPredicate(condition, resource, home);
    if (isButtonCondition(condition)) {
        const [buttonId, gesture] = condition.value.split(':');
        return [
            emphasizeValue(`${lowercaseFirst(describeButton(buttonId))} is ${describeGesture(gesture)}`),
            ' on ',
            subject,
        ];
    }
    const subjectVerb = condition.capability === 'occupancy' && !roomName ? 'detects' : verb;
    return [subject, ` ${subjectVerb} `, emphasizeValue(state + describeDuration(condition, hysteresisMin))];
}

/** Returns "No motion for 10 min". */
export function describeCondition(condition, hysteresisMin, home) {
    const { state } = getPredicate(condition, home.getResource(condition.resourceId), home);
    return capitalizeFirst(state) + describeDuration(condition, hysteresisMin);
}

/** Returns "Office has had no motion", which "since" and a time can follow. */
export function describeOngoingState(condition, home) {
    const resource = home.getResource(condition.resourceId);
    const { verb, state } = getPredicate(condition, resource, home);
    return `${findRoomName(condition, resource, home) ?? getResourceName(resource)} has ${PARTICIPLES[verb]} ${state}`;
}

/** Returns a reading as "no motion" or "19.5°". */
export function describeReadingValue({ resourceId, capability, attribute, value }, { getResource, temperatureUnit }) {
    return lowercaseFirst(
        describeValue({ capability, attribute, value }, { resource: getResource(resourceId), temperatureUnit }),
    );
}

/** Returns what a condition reads at present: "19.5° now" or "offline". A button has no lasting value. */
export function describeCurrentReading(condition, home) {
    const resource = home.getResource(condition.resourceId);
    if (!resource?.online) {
        return resource && 'offline';
    }
    if (isButtonCondition(condition)) {
        return undefined;
    }
    const value = getValue(resource, condition.capability, condition.attribute);
    if (value === undefined) {
        return 'no reading yet';
    }
    const isClear = condition.capability === 'occupancy' && !value;
    return `${isClear ? 'clear' : describeReadingValue({ ...condition, value }, home)} now`;
}
