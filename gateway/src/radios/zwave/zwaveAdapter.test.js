import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { SECOND_MS } from '@ingle/domain/durations';
import { INCLUSION_DURATION_SECONDS } from '@ingle/domain/radios/inclusion';
import { convertToCelsius } from '@ingle/domain/temperature';
import * as zwave from 'zwave-js';
import { waitUntil } from '../../../../dev/gateway/waitUntil.js';
import { startMockController } from '../../../../dev/radios/zwave/mockController.js';
import {
    CELSIUS_SCALE,
    FAHRENHEIT_SCALE,
    METER_SCALES,
    NOTIFICATION_TYPES,
    SENSOR_TYPES,
    ZWAVE_DEVICES,
} from '../../../../dev/radios/zwave/zwaveDevices.js';
import { startRadioTestHub } from '../testing/radioTestHub.js';
import { CONFIRMED, defineSharedRadioTests } from '../testing/sharedRadioTests.js';
import { saveColdRoomRule, saveSchedule } from '../testing/thermostatAutomations.js';

const NOTIFICATION_EVENTS = { idle: 0, manualLock: 1, detected: 2, coverRemoved: 3, jammed: 11, doorOpen: 22 };
const KEYPAD_PIN = '73914652';

let simulator;
let hub;
let isButtonPressed = true;

before(async () => {
    simulator = await startMockController({ selectLeavingDevice: (devices) => isButtonPressed && devices.at(-1) });
    hub = await startRadioTestHub({ kind: 'zwave', simulator, environment: { INGLE_ZWAVE_PORT: simulator.url } });
});

after(() => hub.dispose());

async function addDevice(deviceName) {
    const device = await ZWAVE_DEVICES[deviceName]();
    return [device, ...(await hub.addDevice(device))];
}

function listHeatSetpoints(device) {
    return device.receivedSets
        .filter(({ setpointType }) => setpointType === zwave.ThermostatSetpointType.Heating)
        .map(({ value, scale }) => `${value} ${scale === FAHRENHEIT_SCALE ? '°F' : '°C'}`);
}

function reportTemperature(device, value, scale) {
    return device.sendReport(zwave.MultilevelSensorCCReport, { type: SENSOR_TYPES.temperature, scale, value });
}

function sendNotification(device, typeName, eventName) {
    const fields = {
        notificationType: NOTIFICATION_TYPES[typeName],
        notificationEvent: NOTIFICATION_EVENTS[eventName],
    };
    return device.sendReport(zwave.NotificationCCReport, fields);
}

defineSharedRadioTests({ kind: 'zwave', devices: ZWAVE_DEVICES, getHub: () => hub, getSimulator: () => simulator });

test('a thermostat that uses °F', async (context) => {
    const [device, thermostat] = await addDevice('thermostat');
    const waitForHeatSetpoint = (text) => waitUntil(() => listHeatSetpoints(device).at(-1) === text);

    await context.test('takes its mode, fan mode and a setpoint in whole °F', async () => {
        assert.deepEqual(await hub.sendCommand(thermostat, 'thermostat.mode', 'heat'), CONFIRMED);
        assert.deepEqual(await hub.sendCommand(thermostat, 'fan', 'on'), CONFIRMED);
        assert.deepEqual(await hub.sendCommand(thermostat, 'thermostat', convertToCelsius(71, 'F')), CONFIRMED);

        assert.deepEqual(listHeatSetpoints(device), ['71 °F']);
    });

    await context.test('reports its operating state, and its temperature in either scale', async () => {
        await device.sendReport(zwave.ThermostatOperatingStateCCReport, {
            state: zwave.ThermostatOperatingState.Heating,
        });
        await reportTemperature(device, 19.5, CELSIUS_SCALE);
        await hub.waitForValues(thermostat, { temperature: 19.5, 'thermostat.operatingState': 'heating' });

        await reportTemperature(device, 77, FAHRENHEIT_SCALE);
        await hub.waitForValues(thermostat, { temperature: 25 });
    });

    await context.test('runs its schedule', async () => {
        await hub.clock.advanceBy(SECOND_MS);
        const changeAtMs = await saveSchedule(hub, thermostat);
        await waitForHeatSetpoint('64 °F');

        await hub.clock.advanceTo(changeAtMs);

        await waitForHeatSetpoint('70 °F');
        await hub.waitForValues(thermostat, { thermostat: 21 });
    });

    await context.test('runs a rule when it reports a cold room', async () => {
        await hub.clock.advanceBy(SECOND_MS);
        saveColdRoomRule(hub, thermostat);

        await reportTemperature(device, 59, FAHRENHEIT_SCALE);

        await waitForHeatSetpoint('73 °F');
        await hub.waitForValues(thermostat, { thermostat: 23 });
    });
});

test('gives a sleeping valve only the last queued setpoint when it wakes', async () => {
    const [device, valve] = await addDevice('valve');
    await waitUntil(() => device.mockNode.state.get('isAsleep'));
    // A later transaction completes only after zwave-js has processed the one that sent the valve to sleep.
    await addDevice('socket');

    for (const celsius of [22, 22.5]) {
        assert.deepEqual(await hub.sendCommand(valve, 'thermostat', celsius), { status: 'queued' });
        await hub.clock.advanceBy(SECOND_MS);
    }
    assert.equal(hub.getResource(valve).online, true);
    await device.sendReport(zwave.WakeUpCCWakeUpNotification);

    await waitUntil(() => listHeatSetpoints(device).length > 0);
    assert.deepEqual(listHeatSetpoints(device), ['22.5 °C']);
});

test('a lock', async (context) => {
    const [device, lock] = await addDevice('lock');

    await context.test('reports a jam until it is next operated', async () => {
        await sendNotification(device, 'accessControl', 'jammed');
        await hub.waitForValues(lock, { 'lock.jammed': true });

        await sendNotification(device, 'accessControl', 'manualLock');
        await hub.waitForValues(lock, { lock: true, 'lock.jammed': false });
    });

    await context.test('reports a low battery warning that leaves the level unchanged', async () => {
        await device.sendReport(zwave.BatteryCCReport, { level: 'low' });

        await hub.waitForValues(lock, { battery: 80, 'battery.isLow': true });
    });
});

test('refuses a lock that joined without security, and removes its node', async () => {
    const { address, status } = await hub.includeNode(await ZWAVE_DEVICES.insecureLock());

    assert.equal(status, 'insecure');
    await assert.rejects(hub.sendRadioRequest('setUpNode', { address, name: 'Door' }), { code: 'NODE_NOT_READY' });
    await hub.sendRadioRequest('removeNode', { address });
    assert.ok(hub.getRadio().nodes.every((node) => node.address !== address));
});

test('lists a node as insecure when its PIN is declined', async () => {
    const node = await hub.includeNode(await ZWAVE_DEVICES.thermostat(), null);

    assert.equal(node.status, 'insecure');
});

test('lists a node as insecure when its PIN is wrong', async () => {
    const device = await ZWAVE_DEVICES.lock();

    const node = await hub.includeNode(device, String(Number(device.pin) ^ 1).padStart(5, '0'));

    assert.equal(node.status, 'insecure');
});

test('reports power and energy', async () => {
    const [device, socket] = await addDevice('socket');
    await hub.sendCommand(socket, 'onOff', true);

    await device.sendReport(zwave.MeterCCReport, {
        type: 1,
        scale: METER_SCALES.watts,
        rateType: 1,
        value: 118,
        deltaTime: 0,
    });

    await hub.waitForValues(socket, { onOff: true, 'meter.powerW': 118, 'meter.energyKwh': 12.5 });
});

test('a multisensor', async (context) => {
    const [device, sensor, carbonMonoxideAlarm] = await addDevice('multisensor');

    await context.test('reports humidity, illuminance and occupancy', async () => {
        await device.sendReport(zwave.BinarySensorCCReport, { type: zwave.BinarySensorType.Motion, value: true });

        await hub.waitForValues(sensor, { humidity: 45, illuminance: 120, occupancy: true });
    });

    await context.test('reports an open door and tampering', async () => {
        await sendNotification(device, 'accessControl', 'doorOpen');
        await sendNotification(device, 'homeSecurity', 'coverRemoved');

        await hub.waitForValues(sensor, { zone: true, 'zone.tampered': true });
    });

    await context.test('keeps one alarm active when another clears', async () => {
        await sendNotification(device, 'smoke', 'detected');
        await sendNotification(device, 'carbonMonoxide', 'detected');
        await hub.waitForValues(carbonMonoxideAlarm, { alarm: true, 'alarm.type': 'carbonMonoxide' });

        await sendNotification(device, 'carbonMonoxide', 'idle');

        await hub.waitForValues(carbonMonoxideAlarm, { alarm: false });
        await hub.waitForValues(sensor, { alarm: true, 'alarm.type': 'smoke' });
    });
});

test('reports a central scene as a button event', async () => {
    const [device, remote] = await addDevice('remote');

    await device.sendReport(zwave.CentralSceneCCNotification, {
        sequenceNumber: 1,
        sceneNumber: 1,
        keyAttribute: zwave.CentralSceneKeys.KeyPressed2x,
    });

    await hub.waitForValues(remote, { button: '1:double' });
    assert.deepEqual(remote.constraints.button.event.values, ['1:press', '1:double', '2:press']);
});

test('arms from a keypad, and keeps its PIN out of logs and events', async () => {
    const [device, keypad] = await addDevice('keypad');

    await device.sendReport(zwave.EntryControlCCNotification, {
        sequenceNumber: 1,
        dataType: zwave.EntryControlDataTypes.ASCII,
        eventType: zwave.EntryControlEventTypes.ArmAway,
        eventData: KEYPAD_PIN,
    });

    await hub.waitForValues(keypad, { keypad: 'armedAway' });
    assert.doesNotMatch(hub.getLogText() + JSON.stringify(hub.owner.events), new RegExp(KEYPAD_PIN));
});

test('keeps a device whose button is not pressed within 60 s of its removal', async (context) => {
    const [, socket] = await addDevice('socket');
    isButtonPressed = false;
    context.after(() => (isButtonPressed = true));

    const removal = hub.owner.sendRequest('removeDevice', { deviceId: socket.deviceId });
    const rejection = assert.rejects(removal, { code: 'REMOVAL_UNCONFIRMED' });
    await hub.clock.advanceBy(INCLUSION_DURATION_SECONDS * SECOND_MS);

    await rejection;
    assert.deepEqual(await hub.sendCommand(socket, 'onOff', true), CONFIRMED);
});
