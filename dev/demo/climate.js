import { PROGRAM_TEMPLATES } from '@ingle/domain/climate/programEditing';
import { MINUTE_MS } from '@ingle/domain/durations';

const THERMOSTAT_ID = 'thermostat';

const VALVES = [
    { id: 'bedroomValve', name: 'Bedroom radiator', zoneId: 'bedroom', state: { battery: { percent: 71 } } },
    { id: 'bathroomValve', name: 'Towel rail', zoneId: 'bathroom', state: { battery: { percent: 84 } } },
];

const DEVICES = [
    { id: THERMOSTAT_ID, model: 'thermostat', name: 'Thermostat', zoneId: 'livingRoom' },
    ...VALVES.map((valve) => ({ ...valve, model: 'radiatorValve' })),
    { id: 'boilerRelay', model: 'boilerRelay', name: 'Boiler relay', zoneId: 'cellar' },
    { id: 'officeSensor', model: 'heatedRoomSensor', name: 'Office sensor', zoneId: 'office' },
    { id: 'officeHeater', model: 'heaterRelay', name: 'Panel heater', zoneId: 'office' },
];

export async function setUp(demo) {
    for (const device of DEVICES) {
        await demo.addDevice(device);
    }
    const valveIds = VALVES.map(({ id }) => id);
    await demo.sendRequest('createVirtualThermostat', {
        type: 'boiler',
        name: 'Boiler',
        zoneId: 'cellar',
        settings: { demandThermostatIds: valveIds, heaterId: 'boilerRelay' },
    });
    const office = await demo.sendRequest('createVirtualThermostat', {
        name: 'Office heating',
        zoneId: 'office',
        settings: { equipmentType: 'electric', temperatureSensorIds: ['officeSensor'], heaterId: 'officeHeater' },
    });
    await demo.sendCommand(office.resourceId, 'thermostat.mode', 'heat');
    await demo.sendRequest('updateThermostatSettings', {
        resourceId: THERMOSTAT_ID,
        settings: { windowContactIds: ['bayWindow'] },
    });

    const startProgram = (resourceIds, transitions) =>
        demo.sendRequest('updateThermostatProgram', { resourceIds, transitions, isEnabled: true });
    await demo.sendRequest('updateThermostatPreset', {
        resourceIds: ['bedroomValve'],
        preset: 'home',
        setpoints: { heatSetpointC: 19.5, coolSetpointC: 24 },
    });
    await startProgram([THERMOSTAT_ID, ...valveIds], PROGRAM_TEMPLATES.outOnWeekdays);
    await startProgram([office.resourceId], PROGRAM_TEMPLATES.workplace);

    demo.scheduleDaily({ time: '20:10', days: [0, 3], jitterMinutes: 30 }, () =>
        demo.setValue(THERMOSTAT_ID, 'thermostat', 22),
    );
    demo.scheduleAt(demo.endMs - 2 * MINUTE_MS, () => demo.sendCommand(THERMOSTAT_ID, 'thermostat', 22.5));
}
