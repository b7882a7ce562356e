import { SECOND_MS } from '@ingle/domain/durations';
import { getValue } from '@ingle/domain/resources';
import { createClimateFeature } from '@ingle/hub/climate/climateFeature';
import { createSimulatedFeature } from '@ingle/hub/simulated/simulatedFeature';
import { createMemoryStore } from '@ingle/hub/storage/memoryStore';
import { createTestClock } from '@ingle/hub/testing/testClock';
import { startTestHub } from '@ingle/hub/testing/testHub';
import { COMFORT_SETPOINT_C, DAILY_PROGRAM } from './house.js';
import { INITIAL_TEMPERATURE_C, runHouse } from './runHouse.js';

const MONDAY_MS = Date.parse('2027-01-04T00:00:00Z');
const UNUSED_COOL_SETPOINT_C = 30;

const TRANSITIONS = [0, 1, 2, 3, 4, 5, 6].flatMap((day) =>
    DAILY_PROGRAM.map(({ time, setpointC }) => ({
        day,
        time,
        setpoints: { heatSetpointC: setpointC, coolSetpointC: UNUSED_COOL_SETPOINT_C },
    })),
);

/** Sets the thermostat up as its owner would, with nothing but the equipment type and the setpoints. */
async function setUpThermostat(owner, { equipmentType, setpointProfile }, sensor, heater) {
    const settings = { equipmentType, temperatureSensorIds: [sensor.id], heaterId: heater.id };
    const { resourceId } = await owner.sendRequest('createVirtualThermostat', { name: 'House', settings });
    if (setpointProfile === 'program') {
        const program = { isEnabled: true, isPreheatEnabled: true, transitions: TRANSITIONS };
        await owner.sendRequest('updateThermostatProgram', { resourceIds: [resourceId], ...program });
    } else {
        await owner.executeCommand({ resourceId, capability: 'thermostat', value: COMFORT_SETPOINT_C });
    }
    await owner.executeCommand({ resourceId, capability: 'thermostat', attribute: 'mode', value: 'heat' });
}

/** Runs a house against the real hub, with one virtual thermostat on a virtual clock. */
export async function simulateHub(house) {
    const clock = createTestClock(MONDAY_MS);
    const testHub = await startTestHub({
        features: [createSimulatedFeature, createClimateFeature],
        clock,
        // Nothing restarts the hub or reads its history, so its writes are discarded.
        store: { ...createMemoryStore(), commit() {} },
    });
    const { registry, sessions } = testHub.context;
    const sensor = await testHub.addSimulatedDevice('roomSensor');
    const heater = await testHub.addSimulatedDevice('switch');
    const reportTemperature = (value) =>
        registry.applyReports([{ resourceId: sensor.id, capability: 'temperature', value }]);
    reportTemperature(INITIAL_TEMPERATURE_C);
    await setUpThermostat(testHub.owner, house, sensor, heater);
    sessions.endAllSessions();

    const result = runHouse(house, (elapsedSeconds, readingC) => {
        const nowMs = MONDAY_MS + elapsedSeconds * SECOND_MS;
        clock.runTimersUntil(nowMs - 1);
        clock.skipTo(nowMs);
        if (readingC !== undefined) {
            reportTemperature(readingC);
        }
        clock.runTimersUntil(nowMs);
        return getValue(registry.getResource(heater.id), 'onOff');
    });
    await testHub.stop();
    return result;
}
