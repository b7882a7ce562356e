import { createEmulatedDevice } from './emulatedDevice.js';

// A device with a real model id uses that model's converters. The others get a definition generated from their clusters.

const createBatteryCluster = () => ({ batteryVoltage: 30, batteryPercentageRemaining: 160 });
const createZoneCluster = () => ({ zoneState: 0, zoneType: 0, zoneStatus: 0, iasCieAddr: '0x0000000000000000' });

function createDevice([manufacturerName, modelId], clusters, commandHandlers) {
    const isOnBattery = 'genPowerCfg' in clusters;
    return createEmulatedDevice({
        manufacturerName,
        modelId,
        isOnBattery,
        endpoints: { 1: clusters },
        commandHandlers,
    });
}

function createAttributeSetter(cluster, getValues) {
    return ({ clusters, payload }) => {
        Object.assign(clusters[cluster], getValues(payload));
    };
}

const SWITCH_HANDLERS = {
    on: createAttributeSetter('genOnOff', () => ({ onOff: 1 })),
    onWithTimedOff: createAttributeSetter('genOnOff', ({ ontime }) => ({ onOff: 1, onTime: ontime })),
    off: createAttributeSetter('genOnOff', () => ({ onOff: 0 })),
};

const LIGHT_HANDLERS = {
    ...SWITCH_HANDLERS,
    moveToColor: createAttributeSetter('lightingColorCtrl', ({ colorx, colory }) => ({
        colorMode: 1,
        currentX: colorx,
        currentY: colory,
    })),
    moveToColorTemp: createAttributeSetter('lightingColorCtrl', ({ colortemp }) => ({
        colorMode: 2,
        colorTemperature: colortemp,
    })),
    moveToLevelWithOnOff({ clusters, payload: { level } }) {
        clusters.genLevelCtrl.currentLevel = level;
        clusters.genOnOff.onOff = level > 0 ? 1 : 0;
    },
};

const ZONE_HANDLERS = { enrollRsp: createAttributeSetter('ssIasZone', () => ({ zoneState: 1 })) };

function createLockHandler(lockState) {
    return ({ device }) => {
        if (!device.isRefusing) {
            device.reportAttributes('closuresDoorLock', { lockState });
        }
        return { status: device.isRefusing ? 1 : 0 };
    };
}

export const ZIGBEE_DEVICES = {
    valve: () =>
        createDevice(['Viessmann', '7637434'], {
            genPowerCfg: createBatteryCluster(),
            hvacThermostat: { localTemp: 1950, occupiedHeatingSetpoint: 2000, systemMode: 4 },
            hvacUserInterfaceCfg: { keypadLockout: 0 },
        }),
    thermostat: () =>
        createDevice(['Centralite', '3157100'], {
            genPowerCfg: createBatteryCluster(),
            hvacThermostat: {
                localTemp: 2100,
                occupiedHeatingSetpoint: 2000,
                occupiedCoolingSetpoint: 2600,
                systemMode: 4,
                runningState: 0,
            },
            hvacFanCtrl: { fanMode: 5 },
        }),
    tuyaValve: () =>
        createDevice(
            ['_TZE200_hue3yfsn', 'TS0601'],
            { genPowerCfg: {}, manuSpecificTuya: {} },
            {
                dataRequest: ({ device, payload }) => device.sendCommand('manuSpecificTuya', 'dataReport', payload),
            },
        ),
    light: () =>
        createDevice(
            ['Example', 'Colour bulb'],
            {
                genOnOff: { onOff: 0 },
                genLevelCtrl: { currentLevel: 254 },
                lightingColorCtrl: {
                    colorCapabilities: 0x18,
                    colorMode: 2,
                    colorTemperature: 370,
                    colorTempPhysicalMin: 153,
                    colorTempPhysicalMax: 454,
                    currentX: 30000,
                    currentY: 27000,
                },
            },
            LIGHT_HANDLERS,
        ),
    socket: () =>
        createDevice(
            ['Example', 'Metering plug'],
            {
                genOnOff: { onOff: 0, onTime: 0 },
                haElectricalMeasurement: {
                    activePower: 0,
                    acPowerMultiplier: 1,
                    acPowerDivisor: 1,
                    rmsCurrent: 0,
                    acCurrentMultiplier: 1,
                    acCurrentDivisor: 1,
                    rmsVoltage: 230,
                    acVoltageMultiplier: 1,
                    acVoltageDivisor: 1,
                },
                seMetering: { currentSummDelivered: 1250, multiplier: 1, divisor: 100 },
            },
            SWITCH_HANDLERS,
        ),
    doubleSwitch: () =>
        createEmulatedDevice({
            manufacturerName: 'Example',
            modelId: 'Double switch',
            endpoints: { 1: { genOnOff: { onOff: 0 } }, 2: { genOnOff: { onOff: 0 } } },
            commandHandlers: { on: SWITCH_HANDLERS.on, off: SWITCH_HANDLERS.off },
        }),
    lock: () =>
        createDevice(
            ['Yale', 'YRD226 TSDB'],
            {
                genPowerCfg: { ...createBatteryCluster(), batteryAlarmState: 0 },
                closuresDoorLock: { lockState: 1 },
                genAlarms: {},
            },
            { lockDoor: createLockHandler(1), unlockDoor: createLockHandler(2) },
        ),
    roomSensor: () =>
        createDevice(['Example', 'Room sensor'], {
            genPowerCfg: createBatteryCluster(),
            msTemperatureMeasurement: { measuredValue: 2050 },
            msRelativeHumidity: { measuredValue: 4500 },
            msIlluminanceMeasurement: { measuredValue: 20001 },
            msOccupancySensing: { occupancy: 0 },
        }),
    contact: () =>
        createDevice(
            ['Visonic', 'MCT-340 E'],
            {
                genPowerCfg: createBatteryCluster(),
                msTemperatureMeasurement: { measuredValue: 2000 },
                ssIasZone: createZoneCluster(),
            },
            ZONE_HANDLERS,
        ),
    smokeAlarm: () =>
        createDevice(
            ['Heiman', 'SMOK_V16'],
            { genPowerCfg: createBatteryCluster(), ssIasZone: createZoneCluster() },
            ZONE_HANDLERS,
        ),
    siren: () =>
        createDevice(['Heiman', 'WarningDevice'], {
            genPowerCfg: createBatteryCluster(),
            ssIasWd: { maxDuration: 240 },
        }),
    keypad: () =>
        createDevice(['Centralite', '3400'], {
            genPowerCfg: createBatteryCluster(),
            msTemperatureMeasurement: { measuredValue: 2000 },
        }),
    remote: () => createDevice(['eWeLink', 'WB01'], { genPowerCfg: createBatteryCluster() }),
    pressureSensor: () =>
        createDevice(['Example', 'Barometer'], {
            genPowerCfg: createBatteryCluster(),
            msPressureMeasurement: { measuredValue: 1013 },
        }),
};
