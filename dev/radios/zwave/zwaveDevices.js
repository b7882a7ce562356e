import { SecurityClass } from '@zwave-js/core';
import * as zwave from 'zwave-js';
import { acceptRequest, answerRequest } from './mockBehaviors.js';
import { createMockDevice } from './mockDevice.js';

const {
    BinarySensorType,
    ColorComponent,
    DoorLockMode,
    EntryControlEventTypes,
    ThermostatFanMode,
    ThermostatMode,
    ThermostatSetpointType,
} = zwave;

export const SENSOR_TYPES = { temperature: 1, illuminance: 3, humidity: 5 };
export const NOTIFICATION_TYPES = { smoke: 1, carbonMonoxide: 2, accessControl: 6, homeSecurity: 7 };
export const CELSIUS_SCALE = 0;
export const FAHRENHEIT_SCALE = 1;
export const METER_SCALES = { kilowattHours: 0, watts: 2 };
const WAKE_UP_INTERVAL_SECONDS = 300;

const answerBattery = answerRequest(zwave.BatteryCCGet, zwave.BatteryCCReport, () => ({ level: 80 }));

const answerIdle = answerRequest(
    zwave.NotificationCCGet,
    zwave.NotificationCCReport,
    (mockNode, { notificationType }) => ({ notificationType, notificationEvent: 0 }),
);

// The default behaviour refuses every setpoint above the minimum.
const acceptSetpoint = acceptRequest(zwave.ThermostatSetpointCCSet, ({ setpointType, value }, mockNode) =>
    mockNode.state.set(`ThermostatSetpoint_setpoint_${setpointType}`, value),
);

const THERMOSTAT_BEHAVIORS = [
    answerRequest(zwave.MultilevelSensorCCGet, zwave.MultilevelSensorCCReport, () => ({
        type: SENSOR_TYPES.temperature,
        scale: FAHRENHEIT_SCALE,
        value: 68,
    })),
    acceptSetpoint,
    acceptRequest(zwave.ThermostatFanModeCCSet, ({ mode }, mockNode) => mockNode.state.set('fanMode', mode)),
    answerRequest(zwave.ThermostatFanModeCCGet, zwave.ThermostatFanModeCCReport, (mockNode) => ({
        mode: mockNode.state.get('fanMode') ?? ThermostatFanMode['Auto low'],
    })),
    answerRequest(zwave.ThermostatFanModeCCSupportedGet, zwave.ThermostatFanModeCCSupportedReport, () => ({
        supportedModes: [ThermostatFanMode['Auto low'], ThermostatFanMode.Low],
    })),
    answerRequest(zwave.ThermostatOperatingStateCCGet, zwave.ThermostatOperatingStateCCReport, () => ({
        state: zwave.ThermostatOperatingState.Idle,
    })),
];

const KEYPAD_BEHAVIORS = [
    answerRequest(zwave.EntryControlCCKeySupportedGet, zwave.EntryControlCCKeySupportedReport, () => ({
        supportedKeys: [...Buffer.from('0123456789')],
    })),
    answerRequest(zwave.EntryControlCCEventSupportedGet, zwave.EntryControlCCEventSupportedReport, () => ({
        supportedDataTypes: [zwave.EntryControlDataTypes.ASCII],
        supportedEventTypes: [EntryControlEventTypes.DisarmAll, EntryControlEventTypes.ArmAway],
        minKeyCacheSize: 1,
        maxKeyCacheSize: 8,
        minKeyCacheTimeout: 1,
        maxKeyCacheTimeout: 10,
    })),
    answerRequest(zwave.EntryControlCCConfigurationGet, zwave.EntryControlCCConfigurationReport, () => ({
        keyCacheSize: 8,
        keyCacheTimeout: 2,
    })),
];

function createLock(securityClass) {
    return createMockDevice({
        securityClass,
        commandClasses: {
            Supervision: {},
            'Door Lock': {
                version: 4,
                supportedOperationTypes: [1],
                supportedDoorLockModes: [DoorLockMode.Unsecured, DoorLockMode.Secured],
            },
            Notification: {
                version: 8,
                notificationTypesAndEvents: { [NOTIFICATION_TYPES.accessControl]: [1, 2, 11] },
            },
            Battery: {},
        },
        behaviors: [answerBattery, answerIdle],
    });
}

export const ZWAVE_DEVICES = {
    thermostat: () =>
        createMockDevice({
            securityClass: SecurityClass.S2_Authenticated,
            commandClasses: {
                Supervision: {},
                'Thermostat Mode': {
                    version: 3,
                    supportedModes: ['Off', 'Heat', 'Cool', 'Auto'].map((name) => ThermostatMode[name]),
                },
                'Thermostat Setpoint': {
                    version: 3,
                    setpoints: {
                        [ThermostatSetpointType.Heating]: { minValue: 41, maxValue: 86, defaultValue: 68, scale: '°F' },
                        [ThermostatSetpointType.Cooling]: { minValue: 50, maxValue: 95, defaultValue: 77, scale: '°F' },
                    },
                },
                'Thermostat Fan Mode': {},
                'Thermostat Operating State': {},
                'Multilevel Sensor': {
                    version: 11,
                    sensors: { [SENSOR_TYPES.temperature]: { supportedScales: [CELSIUS_SCALE, FAHRENHEIT_SCALE] } },
                },
            },
            behaviors: THERMOSTAT_BEHAVIORS,
        }),
    valve: () =>
        createMockDevice({
            capabilities: { isListening: false, isFrequentListening: false },
            commandClasses: {
                'Thermostat Setpoint': {
                    version: 3,
                    setpoints: {
                        [ThermostatSetpointType.Heating]: { minValue: 4, maxValue: 28, defaultValue: 20, scale: '°C' },
                    },
                },
                'Wake Up': {},
                Battery: {},
            },
            behaviors: [
                acceptSetpoint,
                answerBattery,
                acceptRequest(zwave.WakeUpCCNoMoreInformation, (request, mockNode) =>
                    mockNode.state.set('isAsleep', true),
                ),
                answerRequest(zwave.WakeUpCCIntervalGet, zwave.WakeUpCCIntervalReport, () => ({
                    wakeUpInterval: WAKE_UP_INTERVAL_SECONDS,
                    controllerNodeId: 1,
                })),
            ],
        }),
    lock: () => createLock(SecurityClass.S2_AccessControl),
    insecureLock: () => createLock(undefined),
    light: () =>
        createMockDevice({
            commandClasses: {
                'Multilevel Switch': { version: 4, defaultValue: 0, primarySwitchType: zwave.SwitchType['Down/Up'] },
                'Color Switch': {
                    version: 3,
                    colorComponents: Object.fromEntries(
                        ['Warm White', 'Cold White', 'Red', 'Green', 'Blue'].map((name) => [ColorComponent[name], 0]),
                    ),
                },
            },
        }),
    socket: () =>
        createMockDevice({
            commandClasses: {
                'Binary Switch': { defaultValue: false },
                Meter: {
                    version: 4,
                    meterType: 1,
                    supportedScales: Object.values(METER_SCALES),
                    supportedRateTypes: [zwave.RateType.Consumed],
                    getValue: (scale) => (scale === METER_SCALES.watts ? 0 : 12.5),
                },
            },
        }),
    siren: () =>
        createMockDevice({
            commandClasses: {
                'Sound Switch': {
                    version: 2,
                    defaultToneId: 1,
                    defaultVolume: 50,
                    tones: [{ name: 'Alarm', duration: 60 }],
                },
            },
        }),
    multisensor: () =>
        createMockDevice({
            commandClasses: {
                'Binary Sensor': { version: 2, supportedSensorTypes: [BinarySensorType.Motion], getValue: () => false },
                'Multilevel Sensor': {
                    version: 11,
                    sensors: {
                        [SENSOR_TYPES.illuminance]: { supportedScales: [1] },
                        [SENSOR_TYPES.humidity]: { supportedScales: [0] },
                    },
                    getValue: (sensorType) => (sensorType === SENSOR_TYPES.humidity ? 45 : 120),
                },
                Notification: {
                    version: 8,
                    notificationTypesAndEvents: {
                        [NOTIFICATION_TYPES.smoke]: [2],
                        [NOTIFICATION_TYPES.carbonMonoxide]: [2],
                        [NOTIFICATION_TYPES.accessControl]: [22, 23],
                        [NOTIFICATION_TYPES.homeSecurity]: [3],
                    },
                },
            },
            behaviors: [answerIdle],
        }),
    remote: () =>
        createMockDevice({
            commandClasses: { 'Central Scene': { version: 2 } },
            behaviors: [
                answerRequest(zwave.CentralSceneCCSupportedGet, zwave.CentralSceneCCSupportedReport, () => ({
                    sceneCount: 2,
                    supportsSlowRefresh: false,
                    supportedKeyAttributes: { 1: [0, 3], 2: [0] },
                })),
            ],
        }),
    keypad: () => createMockDevice({ commandClasses: { 'Entry Control': {} }, behaviors: KEYPAD_BEHAVIORS }),
};
