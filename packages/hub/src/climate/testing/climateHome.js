import { PROGRAM_TEMPLATES } from '@ingle/domain/climate/programEditing';
import { OUTPUT_SETTING_NAMES } from '@ingle/domain/climate/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';
import { startTestHub } from '../../testing/testHub.js';
import { createClimateFeature } from '../climateFeature.js';
import { getFieldReference } from '../fields.js';
import { createFakeDevices } from './fakeDevices.js';

export const SETPOINT_RANGE = { min: 5, max: 35, step: 0.5 };

const THERMOSTAT_CONSTRAINTS = {
    heatSetpointC: SETPOINT_RANGE,
    coolSetpointC: SETPOINT_RANGE,
    mode: { values: ['off', 'heat', 'cool', 'heatCool'] },
};

/** With the test clock's start, a Monday at 09:00, the next transition is Sleep at 22:30. */
const HOME_ALL_DAY = PROGRAM_TEMPLATES.homeAllDay;

/** Returns the instant of `HH:mm` on the test clock's first day, or `dayOffset` days later. */
export function getTestTime(time, dayOffset = 0) {
    return Date.parse(`2027-01-11T${time}Z`) + dayOffset * DAY_MS;
}

/** Settling promises after every timer is slow, so after the first minute they settle once per 5 min. */
async function advanceClock(clock, endMs) {
    await clock.advanceTo(Math.min(endMs, clock.getWallTimeMs() + MINUTE_MS));
    while (clock.getWallTimeMs() < endMs) {
        clock.runTimersUntil(Math.min(endMs, clock.getWallTimeMs() + 5 * MINUTE_MS));
        await clock.advanceBy(0);
    }
}

/** Returns the operations on one thermostat that the tests share. They act as the owner. */
function createThermostatHandle(home, id) {
    const sendRequest = (method, params) =>
        home.owner.sendRequest(method, { resourceId: id, resourceIds: [id], ...params });
    const startCommand = (field, value, cause) => {
        const action = { resourceId: id, ...getFieldReference(field), value };
        return cause ? home.context.commands.executeCommand(action, cause) : home.owner.executeCommand(action);
    };
    return {
        id,
        sendRequest,
        startCommand,
        /** Waits out the interval in which writes collapse, so that each command stands alone. */
        async sendCommand(field, value, cause) {
            await home.clock.advanceBy(SECOND_MS);
            return startCommand(field, value, cause);
        },
        getState: () => home.owner.getItem('resources', id).state.thermostat,
        getStatus: () => home.owner.getItem('thermostats', id),
        getConfiguration: () => home.owner.getItem('thermostatConfigurations', id),
        getLog: async () => (await sendRequest('getThermostatLog')).entries,
        updateSettings: (settings) => sendRequest('updateThermostatSettings', { settings }),
        startProgram: (fields) =>
            sendRequest('updateThermostatProgram', {
                isEnabled: true,
                isPreheatEnabled: false,
                transitions: HOME_ALL_DAY,
                ...fields,
            }),
        listAlertReasons: () =>
            home.owner
                .listItems('alerts')
                .filter((alert) => alert.type === 'thermostat' && alert.resourceId === id && alert.resolvedAt === null)
                .map(({ reason }) => reason),
    };
}

/** Starts a test hub with the climate feature and fake devices. */
export async function startClimateHome({ extraFeatures = [], ...hubOptions } = {}) {
    const fakes = createFakeDevices();
    const home = await startTestHub({
        features: [fakes.createFeature, createClimateFeature, ...extraFeatures],
        ...hubOptions,
    });

    return Object.assign(home, {
        addSensor: (celsius = 20) => fakes.addDevice('Sensor', { temperature: {} }, { 'temperature.celsius': celsius }),
        addContact: () => fakes.addDevice('Bay window', { zone: {} }, { 'zone.triggered': false }),
        addRelay: (constraints = {}) => fakes.addDevice('Relay', { onOff: { on: constraints } }, { 'onOff.on': false }),
        getThermostat: (id) => createThermostatHandle(home, id),

        /** Advances the clock while every device that is not silent repeats its values, as real ones do. */
        async runUntil(endMs) {
            do {
                await advanceClock(home.clock, Math.min(endMs, home.clock.getWallTimeMs() + HOUR_MS));
                fakes.reportAllDevices();
            } while (home.clock.getWallTimeMs() < endMs);
            await home.clock.advanceBy(0);
        },
        runFor: (durationMs) => home.runUntil(home.clock.getWallTimeMs() + durationMs),

        /** Returns `{ device, thermostat }` for a device in mode heat at 21/24 °C, in a room at 20 °C. */
        async addDeviceThermostat(thermostat = THERMOSTAT_CONSTRAINTS, values = {}) {
            const device = await fakes.addDevice(
                'Thermostat',
                { thermostat, temperature: {} },
                {
                    'thermostat.mode': 'heat',
                    'thermostat.heatSetpointC': 21,
                    ...(!thermostat.heatSetpointC.isShared && { 'thermostat.coolSetpointC': 24 }),
                    'temperature.celsius': 20,
                    ...values,
                },
            );
            return { device, thermostat: createThermostatHandle(home, device.id) };
        },

        async addVirtualThermostat(settings, type = 'room') {
            const { resourceId, deviceId } = await home.owner.sendRequest('createVirtualThermostat', {
                type,
                name: 'Study',
                settings,
            });
            return { deviceId, ...createThermostatHandle(home, resourceId) };
        },
    });
}

export async function startDeviceThermostat(constraints, values, hubOptions) {
    const home = await startClimateHome(hubOptions);
    return { home, ...(await home.addDeviceThermostat(constraints, values)) };
}

/** Starts a virtual thermostat at 21/24 °C with a sensor, a heater, and a relay for each of `extraRoles`. */
export async function startVirtualThermostat({
    roomC = 15,
    mode = 'heat',
    extraRoles = [],
    relayConstraints,
    ...settings
} = {}) {
    const home = await startClimateHome();
    const sensor = await home.addSensor(roomC);
    const relays = {};
    for (const role of ['heater', ...extraRoles]) {
        relays[role] = await home.addRelay(relayConstraints);
        settings[OUTPUT_SETTING_NAMES[role]] = relays[role].id;
    }
    const thermostat = await home.addVirtualThermostat({ temperatureSensorIds: [sensor.id], ...settings });
    await thermostat.startCommand('mode', mode);
    return { home, sensor, thermostat, relays, ...relays };
}
