import assert from 'node:assert/strict';
import { rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { SECOND_MS } from '@ingle/domain/durations';
import { waitUntil } from '../../../../dev/gateway/waitUntil.js';
import { startCoordinatorEmulator } from '../../../../dev/radios/zigbee/coordinatorEmulator.js';
import { ZIGBEE_DEVICES } from '../../../../dev/radios/zigbee/zigbeeDevices.js';
import { MAINS_TIMEOUT_MS } from '../availabilityMonitor.js';
import { startRadioTestHub } from '../testing/radioTestHub.js';
import { CONFIRMED, defineSharedRadioTests } from '../testing/sharedRadioTests.js';
import { saveColdRoomRule, saveSchedule } from '../testing/thermostatAutomations.js';
import { SIREN_DURATION_SECONDS } from './zigbeeBindings.js';

const ZONE_STATUS_BITS = { alarm: 1, tamper: 4, lowBattery: 8 };
const ARM_MODES = { disarm: 0, armAll: 3 };
const INVALID_CODE_NOTIFICATION = 4;
const KEYPAD_PIN = '73914652';

let simulator;
let hub;

before(async () => {
    simulator = await startCoordinatorEmulator();
    const environment = { INGLE_ZIGBEE_PORT: simulator.url, INGLE_ZIGBEE_ADAPTER: 'zstack' };
    hub = await startRadioTestHub({ kind: 'zigbee', simulator, environment });
});

after(() => hub.dispose());

async function addDevice(deviceName) {
    const device = ZIGBEE_DEVICES[deviceName]();
    return [device, ...(await hub.addDevice(device))];
}

function sendZoneStatus(device, zonestatus) {
    device.sendCommand('ssIasZone', 'statusChangeNotification', { zonestatus, extendedstatus: 0, zoneID: 1, delay: 0 });
}

function enterKeypadCode(device, armmode) {
    device.sendCommand('ssIasAce', 'arm', { armmode, code: KEYPAD_PIN, zoneid: 1 });
    return waitUntil(() => device.receivedCommands.find(({ name }) => name === 'armRsp'));
}

defineSharedRadioTests({ kind: 'zigbee', devices: ZIGBEE_DEVICES, getHub: () => hub, getSimulator: () => simulator });

test('never forms a second network, even after a start with its keys missing', async () => {
    await addDevice('socket');
    const keysPath = path.join(hub.dataDirectory, 'zigbee', 'keys.json');
    await rename(keysPath, `${keysPath}.moved`);

    await hub.restart();
    await hub.waitForRadioStatus('unavailable');
    assert.equal(hub.getRadio().errorCode, 'RADIO_KEYS_MISSING');
    await rename(`${keysPath}.moved`, keysPath);
    await hub.retryUntilReady();

    assert.equal(simulator.formedNetworkKeys.length, 1);
});

test('closes the port after a start that fails, so that a retry can open it', async () => {
    const backupPath = path.join(hub.dataDirectory, 'zigbee', 'coordinator.json');
    await hub.stop();
    await writeFile(backupPath, 'corrupt');

    await hub.start();
    await hub.waitForRadioStatus('unavailable');

    await waitUntil(() => !simulator.isConnected());
    await rm(backupPath);
    await hub.retryUntilReady();
});

test('reads a thermostat and writes its mode, setpoint and fan mode', async () => {
    const [device, thermostat] = await addDevice('thermostat');
    const { hvacThermostat, hvacFanCtrl } = device.endpoints[1];

    device.reportAttributes('hvacThermostat', { localTemp: 1925, runningState: 1 });
    await hub.waitForValues(thermostat, { temperature: 19.25, 'thermostat.operatingState': 'heating' });
    assert.deepEqual(await hub.sendCommand(thermostat, 'thermostat.mode', 'cool'), CONFIRMED);
    assert.deepEqual(await hub.sendCommand(thermostat, 'thermostat.coolSetpointC', 24), CONFIRMED);
    assert.deepEqual(await hub.sendCommand(thermostat, 'fan', 'on'), CONFIRMED);

    assert.deepEqual(
        [hvacThermostat.systemMode, hvacThermostat.occupiedCoolingSetpoint, hvacFanCtrl.fanMode],
        [3, 2400, 4],
    );
});

test('runs a thermostat’s schedule', async () => {
    const [device, thermostat] = await addDevice('thermostat');
    const changeAtMs = await saveSchedule(hub, thermostat);
    await waitUntil(() => device.endpoints[1].hvacThermostat.occupiedHeatingSetpoint === 1800);

    await hub.clock.advanceTo(changeAtMs);

    await waitUntil(() => device.endpoints[1].hvacThermostat.occupiedHeatingSetpoint === 2100);
    await hub.waitForValues(thermostat, { thermostat: 21 });
});

test('runs a rule that raises a thermostat’s setpoint when it reports a cold room', async () => {
    const [device, thermostat] = await addDevice('thermostat');
    saveColdRoomRule(hub, thermostat);

    device.reportAttributes('hvacThermostat', { localTemp: 1600 });

    await waitUntil(() => device.endpoints[1].hvacThermostat.occupiedHeatingSetpoint === 2300);
    await hub.waitForValues(thermostat, { thermostat: 23 });
});

test('fails a setpoint that the thermostat refuses', async () => {
    const [device, thermostat] = await addDevice('thermostat');
    device.isRefusing = true;

    assert.deepEqual(await hub.sendCommand(thermostat, 'thermostat', 22), {
        status: 'failed',
        errorCode: 'DEVICE_REFUSED',
    });
});

test('gives a sleeping valve only the last queued setpoint when it wakes', async () => {
    const [device, valve] = await addDevice('valve');
    device.setReachable(false);

    for (const celsius of [22, 23]) {
        assert.deepEqual(await hub.sendCommand(valve, 'thermostat', celsius), { status: 'queued' });
        await hub.clock.advanceBy(SECOND_MS);
    }
    assert.equal(hub.getResource(valve).online, true);
    device.setReachable(true);
    device.reportAttributes('hvacThermostat', { localTemp: 1900 });

    await waitUntil(() => device.receivedWrites.length > 0);
    assert.deepEqual(device.receivedWrites, [{ occupiedHeatingSetpoint: 2300 }]);
});

test('confirms a Tuya valve’s setpoint from its datapoint report', async () => {
    const [device, valve] = await addDevice('tuyaValve');

    assert.deepEqual(await hub.sendCommand(valve, 'thermostat', 21.5), CONFIRMED);

    assert.equal(device.receivedCommands.at(-1).payload.dpValues[0].data.readUInt32BE(), 215);
});

test('turns a relay on with onWithTimedOff when the command has a timeout', async () => {
    const [device, socket] = await addDevice('socket');
    const action = { resourceId: socket.id, capability: 'onOff', value: true };

    const result = await hub.context.commands.sendToDevice(action, { type: 'thermostat' }, { timeoutSeconds: 1800 });

    assert.deepEqual(result, CONFIRMED);
    assert.deepEqual(device.receivedCommands, [
        { name: 'onWithTimedOff', payload: { ctrlbits: 0, ontime: 18000, offwaittime: 0 } },
    ]);
});

test('makes one resource of each endpoint, with no timeout where the relay has none', async () => {
    const [device, firstRelay, secondRelay] = await addDevice('doubleSwitch');

    assert.deepEqual(await hub.sendCommand(secondRelay, 'onOff', true), CONFIRMED);

    assert.deepEqual([device.endpoints[1].genOnOff.onOff, device.endpoints[2].genOnOff.onOff], [0, 1]);
    assert.deepEqual(firstRelay.constraints, { onOff: { on: {} } });
});

test('reports power and energy', async () => {
    const [device, socket] = await addDevice('socket');

    device.reportAttributes('haElectricalMeasurement', { activePower: 118 });

    await hub.waitForValues(socket, { 'meter.powerW': 118, 'meter.energyKwh': 12.5 });
});

test('reports temperature, humidity, illuminance, occupancy and battery', async () => {
    const [device, sensor] = await addDevice('roomSensor');

    device.reportAttributes('msOccupancySensing', { occupancy: 1 });

    await hub.waitForValues(sensor, {
        temperature: 20.5,
        humidity: 45,
        illuminance: 100,
        occupancy: true,
        battery: 80,
    });
});

test('reports an open contact as triggered, with its tamper and low battery flags', async () => {
    const [device, contact] = await addDevice('contact');
    await hub.waitForValues(contact, { zone: false });

    sendZoneStatus(device, ZONE_STATUS_BITS.alarm | ZONE_STATUS_BITS.tamper | ZONE_STATUS_BITS.lowBattery);

    await hub.waitForValues(contact, { zone: true, 'zone.tampered': true, 'battery.isLow': true });
});

test('reports smoke as an alarm', async () => {
    const [device, alarm] = await addDevice('smokeAlarm');

    sendZoneStatus(device, ZONE_STATUS_BITS.alarm);

    await hub.waitForValues(alarm, { alarm: true, 'alarm.type': 'smoke' });
});

test('reports a remote’s action as a button event', async () => {
    const [device, remote] = await addDevice('remote');

    device.sendCommand('genOnOff', 'on', {});

    await hub.waitForValues(remote, { button: '1:double' });
});

test('shows a siren as silent after its 240 s warning', async () => {
    const [, siren] = await addDevice('siren');
    await hub.sendCommand(siren, 'siren', true);

    await hub.clock.advanceBy(SIREN_DURATION_SECONDS * SECOND_MS);

    assert.equal(hub.getResource(siren).state.siren.active, false);
});

test('arms from a keypad, and keeps its PIN out of logs and events', async () => {
    const [device, keypad] = await addDevice('keypad');

    const response = await enterKeypadCode(device, ARM_MODES.armAll);

    assert.equal(response.payload.armnotification, ARM_MODES.armAll);
    await hub.waitForValues(keypad, { keypad: 'armedAway' });
    assert.doesNotMatch(hub.getLogText() + JSON.stringify(hub.owner.events), new RegExp(KEYPAD_PIN));
});

test('does not disarm on a keypad code, which it cannot verify', async () => {
    const [device, keypad] = await addDevice('keypad');
    await hub.sendCommand(keypad, 'keypad', 'armedAway');

    const response = await enterKeypadCode(device, ARM_MODES.disarm);

    assert.equal(response.payload.armnotification, INVALID_CODE_NOTIFICATION);
    await hub.waitForValues(keypad, { keypad: 'armedAway', button: 'disarmed:press' });
});

test('lists a device with nothing but a battery that we support as unsupported', async () => {
    const node = await hub.includeNode(ZIGBEE_DEVICES.pressureSensor());

    assert.deepEqual([node.status, node.model], ['unsupported', 'Barometer']);
});

test('keeps a device that does not confirm its removal', async () => {
    const [device, sensor] = await addDevice('roomSensor');
    device.setReachable(false);

    await assert.rejects(hub.owner.sendRequest('removeDevice', { deviceId: sensor.deviceId }), {
        code: 'REMOVAL_UNCONFIRMED',
    });

    assert.equal(hub.getResource(sensor).id, sensor.id);
});

test('after 10 min of silence, marks a mains device offline but not a sleeping one', async () => {
    const [socketDevice, socket] = await addDevice('socket');
    const [sensorDevice, sensor] = await addDevice('roomSensor');
    socketDevice.setReachable(false);
    sensorDevice.setReachable(false);

    await hub.clock.advanceBy(MAINS_TIMEOUT_MS);

    await waitUntil(() => !hub.getResource(socket).online);
    assert.equal(hub.getResource(sensor).online, true);
});
