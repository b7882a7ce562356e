import { convertToCelsius } from '@ingle/domain/temperature';
import { LOW_BATTERY_PERCENT } from '@ingle/domain/zoneHealth';
import { BinarySensorType, CentralSceneKeys, RateType } from 'zwave-js';
import { createAlarmBinding } from '../bindings.js';
import { getTemperatureUnit } from './thermostatBindings.js';

const ELECTRIC_METER_TYPE = 1;
const METER_ATTRIBUTES = { W: 'powerW', kWh: 'energyKwh' };

const GESTURES = {
    [CentralSceneKeys.KeyPressed]: 'press',
    [CentralSceneKeys.KeyPressed2x]: 'double',
    [CentralSceneKeys.KeyPressed3x]: 'triple',
    [CentralSceneKeys.KeyHeldDown]: 'hold',
    [CentralSceneKeys.KeyReleased]: 'release',
};

function createSensorBinding(capability, attribute, convertValue, category) {
    return {
        capability,
        category,
        attributes: { [attribute]: {} },
        decodeValue: (rawValue, metadata) => ({ [attribute]: convertValue(rawValue, metadata) }),
    };
}

/** Ignores a report in any other unit, such as illuminance in percent. */
function createMeasurementBinder(capability, attribute, unit, category) {
    const convertValue = (value, metadata) => (metadata.unit === unit ? value : undefined);
    return ({ metadata }) =>
        metadata.unit === unit && createSensorBinding(capability, attribute, convertValue, category);
}

function bindMeter({ metadata: { unit, ccSpecific } }) {
    const isConsumption = ccSpecific?.meterType === ELECTRIC_METER_TYPE && ccSpecific.rateType !== RateType.Produced;
    return (
        isConsumption &&
        unit in METER_ATTRIBUTES &&
        createSensorBinding('meter', METER_ATTRIBUTES[unit], Number, 'meter')
    );
}

const createAlarm = (alarmType) => (isActive) => createAlarmBinding(alarmType, isActive);
const createZone = (category) => (isActive) => createSensorBinding('zone', 'triggered', isActive, category);
const createTamper = (isActive) => createSensorBinding('zone', 'tampered', isActive);
const createMotion = (isActive) => createSensorBinding('occupancy', 'occupied', isActive, 'motion');
const createJam = (isActive) => createSensorBinding('lock', 'jammed', isActive);
const createPowerSource = (isOnBattery) =>
    createSensorBinding('battery', 'powerSource', (state) => (isOnBattery(state) ? 'battery' : 'mains'));

const BINARY_SENSORS = {
    Smoke: createAlarm('smoke'),
    CO: createAlarm('carbonMonoxide'),
    Heat: createAlarm('heat'),
    Water: createAlarm('water'),
    Tamper: createTamper,
    Motion: createMotion,
    'Door/Window': createZone('contact'),
    Tilt: createZone('contact'),
    'Glass Break': createZone('intrusion'),
};

// By `notification type:variable`, with the states that count as active.
const NOTIFICATIONS = {
    'Smoke Alarm:Sensor status': [createAlarm('smoke'), [1, 2]],
    'CO Alarm:Sensor status': [createAlarm('carbonMonoxide'), [1, 2]],
    'Heat Alarm:Heat sensor status': [createAlarm('heat'), [1, 2]],
    'Water Alarm:Sensor status': [createAlarm('water'), [1, 2]],
    'Gas alarm:Combustible gas status': [createAlarm('gas'), [1, 2]],
    'Access Control:Door state': [createZone('contact'), [22, 0x1600, 0x1601]],
    'Access Control:Opening state': [createZone('contact'), [1, 2]],
    'Access Control:Lock state': [createJam, [11]],
    'Home Security:Sensor status': [createAlarm('intrusion'), [1, 2]],
    'Home Security:Cover status': [createTamper, [3]],
    'Home Security:Motion sensor status': [createMotion, [7, 8]],
    'Power Management:Mains status': [createPowerSource, [2]],
};

/** A sensor with no type is used only if the node has no notifications, which say what it senses. */
function bindBinarySensor({ metadata, hasNotifications }) {
    const sensorType = BinarySensorType[metadata.ccSpecific?.sensorType];
    const isUntyped = ['General Purpose', 'Any'].includes(sensorType);
    return (isUntyped && !hasNotifications ? createZone('contact') : BINARY_SENSORS[sensorType])?.(Boolean);
}

function bindNotification({ valueId: { property, propertyKey } }) {
    const [createBinding, activeStates] = NOTIFICATIONS[`${property}:${propertyKey}`] ?? [];
    return createBinding && { ...createBinding((state) => activeStates.includes(state)), pollValueIds: [] };
}

function bindScene({ valueId, metadata }) {
    const getEvent = (key) => GESTURES[key] && `${Number(valueId.propertyKey)}:${GESTURES[key]}`;
    const values = Object.keys(metadata.states ?? GESTURES)
        .map(getEvent)
        .filter(Boolean);
    return {
        ...createSensorBinding('button', 'event', getEvent, 'button'),
        attributes: { event: { values } },
        pollValueIds: [],
    };
}

/** A low-battery warning is a notification that leaves the level unchanged. The next level replaces it. */
function bindBattery() {
    return {
        capability: 'battery',
        attributes: { percent: {}, isLow: {} },
        decodeValue: (percent) => ({ percent, isLow: percent < LOW_BATTERY_PERCENT }),
    };
}

export const SENSOR_BINDERS = {
    'Multilevel Sensor:Air temperature': () =>
        createSensorBinding('temperature', 'celsius', (degrees, metadata) =>
            convertToCelsius(degrees, getTemperatureUnit(metadata)),
        ),
    'Multilevel Sensor:Humidity': createMeasurementBinder('humidity', 'percent', '%'),
    'Multilevel Sensor:Illuminance': createMeasurementBinder('illuminance', 'lux', 'Lux'),
    'Multilevel Sensor:Power': createMeasurementBinder('meter', 'powerW', 'W', 'meter'),
    'Meter:value': bindMeter,
    'Battery:level': bindBattery,
    'Central Scene:scene': bindScene,
    'Binary Sensor': bindBinarySensor,
    Notification: bindNotification,
};
